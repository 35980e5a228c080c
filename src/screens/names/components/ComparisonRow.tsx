import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { TONE_COLORS } from '../../../components/atoms/tones';
import type { NameAnalysis } from '../../../features/names';
import { radius, spacing, useTheme } from '../../../theme';

export type ComparisonCell = { value: string; caption: string; isHighlighted: boolean };

type Props = {
  label?: string;
  analyses: NameAnalysis[];
  /** Returns null if an unknown character leaves the cell without a value. */
  getCell: (analysis: NameAnalysis) => ComparisonCell | null;
};

/** Three columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;

/** One aspect of each compared name, in the columns of ComparisonHero. */
export function ComparisonRow({ label, analyses, getCell }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderCell(analysis: NameAnalysis, index: number): ReactElement {
    const { value, caption, isHighlighted } = getCell(analysis) ?? { value: '–', caption: '' };
    const { background, foreground } = TONE_COLORS[isHighlighted ? 'gold' : 'neutral'];
    return (
      <Stack
        key={index}
        accessible
        role="group"
        aria-label={[analysis.fullName, value, caption].join(t('listSeparator'))}
        gap="none"
        justify="center"
        isFlexible
        style={[styles.cell, { backgroundColor: colors[background] }]}
      >
        <AppText
          variant="bodyStrong"
          isUserText
          color={foreground}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {value}
        </AppText>
        <AppText
          variant="caption"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </AppText>
      </Stack>
    );
  }

  return (
    <Stack gap="xxs">
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      <Row gap="xxs" align="stretch">
        {analyses.map(renderCell)}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: radius.field, paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
});
