import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row, Stack } from '../../../components/atoms/Stack';
import { LineFigure } from '../../../components/molecules/LineFigure';
import { Term } from '../../../components/molecules/Term';
import { getHexagram, getTrigramLines } from '../../../features/iching';
import { useHexagramTexts } from '../../../hooks/useHexagramTexts';

type Props = { hexagramNumber: number };

const TRIGRAM_POSITIONS = ['upperTrigram', 'lowerTrigram'] as const;
const FIGURE_WIDTH = 44;

/** A hexagram's two trigrams and the classical Image that comments on them. */
export function TrigramsCard({ hexagramNumber }: Props): ReactElement {
  const { t } = useTranslation('iching');
  const { getImageText, getClassicalText } = useHexagramTexts();
  const hexagram = getHexagram(hexagramNumber);
  return (
    <Card gap="none">
      {TRIGRAM_POSITIONS.map(position => (
        <Row key={position}>
          <LineFigure lines={getTrigramLines(hexagram[position])} width={FIGURE_WIDTH} />
          <Stack isFlexible>
            <Term id={`trigram.${hexagram[position]}`} variant="bodyStrong" />
          </Stack>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t(`hexagram.${position}`)}
          </AppText>
        </Row>
      ))}
      <Term id="concept.image" />
      <Stack gap="xs">
        <AppText>{getImageText(hexagramNumber)}</AppText>
        <Glyph
          size="small"
          color="onSurfaceVariant"
          isVerbatim
          selectable
          accessibilityLanguage="zh"
        >
          {getClassicalText(hexagramNumber).image}
        </Glyph>
      </Stack>
    </Card>
  );
}
