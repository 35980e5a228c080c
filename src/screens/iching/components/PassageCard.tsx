import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Glyph } from '../../../components/atoms/Glyph';
import { HEXAGRAM_LINE_COUNT, type Passage } from '../../../features/iching';
import { useHexagramTexts } from '../../../hooks/useHexagramTexts';
import { useTerms } from '../../../hooks/useTerms';

type Props = Passage & { showsHexagramName?: boolean };

/** A judgement or a line: the plain-language reading above the classical text. */
export function PassageCard({
  hexagramNumber,
  lineIndex,
  showsHexagramName = false,
}: Props): ReactElement {
  const { t } = useTranslation('iching');
  const { getTermName } = useTerms();
  const { getName, getReading, getClassicalText } = useHexagramTexts();
  const { judgement, lines } = getClassicalText(hexagramNumber);

  function getPassageName(): string {
    if (lineIndex === null) {
      return getTermName('concept.judgement');
    }
    return lineIndex < HEXAGRAM_LINE_COUNT
      ? t('hexagram.line', { number: lineIndex + 1 })
      : t('hexagram.allChanging');
  }

  const passage = getPassageName();
  return (
    <Card gap="xs">
      <AppText role="heading" variant="eyebrow" color="secondary">
        {showsHexagramName
          ? t('hexagram.passageSource', { name: getName(hexagramNumber), passage })
          : passage}
      </AppText>
      <AppText>{getReading({ hexagramNumber, lineIndex })}</AppText>
      <Glyph size="small" color="onSurfaceVariant" isVerbatim selectable accessibilityLanguage="zh">
        {lineIndex === null ? judgement : lines[lineIndex]}
      </Glyph>
    </Card>
  );
}
