import { useTranslation } from 'react-i18next';
import { getFactorTermId, type Factor } from '../features/fortune';
import type { TermId } from '../features/glossary';
import { useTerms } from './useTerms';

type FactorDescription = { termId: TermId; sentence: string };

/** Returns a function that gives a factor's traditional term and its meaning in plain words. */
export function useFactorDescriber(): (factor: Factor) => FactorDescription {
  const { t } = useTranslation('fortune');
  const { getTermName } = useTerms();

  function getSentence(factor: Factor): string {
    switch (factor.kind) {
      case 'element':
        return t(`factors.${factor.key}.${factor.delta > 0 ? 'helpful' : 'taxing'}`, {
          element: getTermName(`element.${factor.reading.element}`),
        });
      case 'relation':
        return t(`factors.${factor.key}`, { pillar: t(`natalPillars.${factor.position}`) });
      case 'ten_god':
      case 'star':
        return t(`factors.${factor.key}`);
    }
  }

  return factor => ({ termId: getFactorTermId(factor), sentence: getSentence(factor) });
}
