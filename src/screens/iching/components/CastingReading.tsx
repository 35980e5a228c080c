import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/molecules/Notice';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { selectPassages, type CastingResult } from '../../../features/iching';
import { HexagramSection } from './HexagramSection';
import { PassageCard } from './PassageCard';

type Props = { result: CastingResult };

/** The passages that Zhu Xi's rules select, then the rest of the casting. No passage appears twice. */
export function CastingReading({ result }: Props): ReactElement {
  const { t } = useTranslation('iching');
  const { primary, transformed, changingLineIndexes } = result;
  const { rule, passages } = selectPassages(result);

  function isSelected(hexagramNumber: number, lineIndex: number | null): boolean {
    return passages.some(
      passage => passage.hexagramNumber === hexagramNumber && passage.lineIndex === lineIndex,
    );
  }

  const remainingLineIndexes = changingLineIndexes.filter(index => !isSelected(primary, index));
  return (
    <>
      <SectionTitle title={t('result.readFirst')} />
      {passages.map((passage, index) => (
        <PassageCard key={index} {...passage} showsHexagramName />
      ))}
      <Notice tone="neutral" message={t(`rule.${rule}`)} />
      <HexagramSection
        kind="primary"
        hexagramNumber={primary}
        showsJudgement={!isSelected(primary, null)}
      />
      {remainingLineIndexes.length > 0 && <SectionTitle title={t('result.changingLines')} />}
      {remainingLineIndexes.map(lineIndex => (
        <PassageCard key={lineIndex} hexagramNumber={primary} lineIndex={lineIndex} />
      ))}
      {transformed !== null && (
        <HexagramSection
          kind="transformed"
          hexagramNumber={transformed}
          showsJudgement={!isSelected(transformed, null)}
        />
      )}
    </>
  );
}
