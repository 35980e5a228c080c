import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { TONE_COLORS } from '../../../components/atoms/tones';
import type { NameAnalysis } from '../../../features/names';
import { estimateMinLabelWidth, radius, SCREEN_GUTTER, spacing, useTheme } from '../../../theme';

export type ComparisonCell = { value: string; caption: string; isHighlighted: boolean };

type Props = {
  label?: string;
  analyses: NameAnalysis[];
  /** Returns null if an unknown character leaves the cell without a value. */
  getCell: (analysis: NameAnalysis) => ComparisonCell | null;
};

const EMPTY_CELL: ComparisonCell = { value: '–', caption: '', isHighlighted: false };
const CELL_PADDING = 2;
/** Three columns leave no room for larger text. */
const MAX_COLUMN_FONT_SCALE = 1.3;
const COLUMN_TEXT_PROPS = {
  align: 'center',
  maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE,
} as const;

/** Returns true if each caption fits its column of a card without a broken word. */
function useCanFitColumns(captions: string[]): boolean {
  const { script } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * (SCREEN_GUTTER + spacing.sm) - (captions.length - 1) * spacing.xxs;
  const captionWidth = estimateMinLabelWidth(captions, Math.min(fontScale, MAX_COLUMN_FONT_SCALE));
  return script.usesSystemFont || captionWidth + 2 * CELL_PADDING <= rowWidth / captions.length;
}

/** One aspect of each compared name: in the columns of ComparisonHero, or one name to a line. */
export function ComparisonRow({ label, analyses, getCell }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cells = analyses.map(analysis => getCell(analysis) ?? EMPTY_CELL);
  const hasColumns = useCanFitColumns(cells.map(({ caption }) => caption));
  const textProps = hasColumns ? COLUMN_TEXT_PROPS : {};
  const CellContainer = hasColumns ? Row : Stack;

  function renderCell(
    { value, caption, isHighlighted }: ComparisonCell,
    index: number,
  ): ReactElement {
    const { fullName } = analyses[index];
    const { background, foreground } = TONE_COLORS[isHighlighted ? 'gold' : 'neutral'];
    return (
      <View
        key={index}
        accessible
        role="group"
        aria-label={[fullName, value, caption].join(t('listSeparator'))}
        style={[
          styles.cell,
          hasColumns ? styles.column : styles.line,
          { backgroundColor: colors[background] },
        ]}
      >
        <AppText variant="bodyStrong" isUserText color={foreground} {...textProps}>
          {hasColumns || value === fullName ? value : `${fullName} · ${value}`}
        </AppText>
        <AppText variant="caption" color={foreground} {...textProps}>
          {caption}
        </AppText>
      </View>
    );
  }

  return (
    <Stack gap="xxs">
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      <CellContainer gap="xxs" align="stretch">
        {cells.map(renderCell)}
      </CellContainer>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: radius.field, paddingVertical: spacing.xs },
  column: { flex: 1, justifyContent: 'center', paddingHorizontal: CELL_PADDING },
  line: { paddingHorizontal: spacing.sm },
});
