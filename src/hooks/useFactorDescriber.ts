import { useTranslation } from 'react-i18next';
import type { Factor } from '../features/fortune';
import type { TermId } from '../features/glossary';
import { useTerms } from './useTerms';

type FactorDescription = { termId: TermId; sentence: string };

/** Returns a function that gives a factor's traditional term and its meaning in plain words. */
export function useFactorDescriber(): (factor: Factor) => FactorDescription {
  const { t } = useTranslation('fortune');
  const { getTermName } = useTerms();
  return factor => {
    switch (factor.kind) {
      case 'element':
        return {
          termId: `tenGod.${factor.reading.tenGod}`,
          sentence: t(`factors.${factor.key}.${factor.delta > 0 ? 'helpful' : 'taxing'}`, {
            element: getTermName(`element.${factor.reading.element}`),
          }),
        };
      case 'ten_god':
        return { termId: `tenGod.${factor.reading.tenGod}`, sentence: t(`factors.${factor.key}`) };
      case 'relation':
        return {
          termId: `relation.${factor.key}`,
          sentence: t(`factors.${factor.key}`, { pillar: t(`natalPillars.${factor.position}`) }),
        };
      case 'star':
        return { termId: `star.${factor.key}`, sentence: t(`factors.${factor.key}`) };
    }
  };
}
