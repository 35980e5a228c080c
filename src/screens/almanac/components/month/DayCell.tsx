import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Glyph } from '../../../../components/atoms/Glyph';
import { Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { getCellGlyphs, type AlmanacDay } from '../../../../features/almanac';
import { splitDate } from '../../../../features/calendar';
import { useFormatters } from '../../../../hooks/useFormatters';
import { radius, spacing, useTheme, type ColorRole } from '../../../../theme';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { DayMarker, MARKER_SIZE } from './DayMarker';

type Props = {
  day: AlmanacDay;
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  /** Read by screen readers. Present only when the day suits the event. */
  suitableLabel?: string;
  /** Read by screen readers. Present only when the day clashes. */
  clashLabel?: string;
  onSelect: (date: string) => void;
};

type CellColors = { fill: ColorRole; text: ColorRole; caption: ColorRole; accent: ColorRole };

const CELL_COLORS = {
  plain: {
    fill: 'surfaceBright',
    text: 'onSurface',
    caption: 'onSurfaceVariant',
    accent: 'primary',
  },
  suitable: {
    fill: 'secondaryContainer',
    text: 'onSecondaryContainer',
    caption: 'onSecondaryContainer',
    accent: 'primary',
  },
  selected: {
    fill: 'inverseSurface',
    text: 'onInverseSurface',
    caption: 'onInverseSurface',
    accent: 'onInverseSurface',
  },
} satisfies Record<string, CellColors>;

/** The largest font scale at which two characters fit a seventh of a 320 dp screen. */
export const MAX_CELL_FONT_SCALE = 1.3;

export const DayCell = memo(function DayCell({
  day,
  isSelected,
  isToday,
  isDisabled,
  suitableLabel,
  clashLabel,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { joinList, formatLunarDate, listObservances } = useAlmanacText();
  const unselectedColors = suitableLabel ? CELL_COLORS.suitable : CELL_COLORS.plain;
  const { fill, text, caption, accent } = isSelected ? CELL_COLORS.selected : unselectedColors;
  const observances = listObservances(day);
  const labels = [
    formatDate(day.date, 'weekdayDayMonth'),
    isToday ? t('month.today') : undefined,
    formatLunarDate(day.lunarDate),
    ...observances,
    suitableLabel,
    clashLabel,
  ];

  return (
    <Touchable
      testID={`day-${day.date}`}
      aria-label={joinList(labels.filter(label => label !== undefined))}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(day.date)}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: colors[fill], borderColor: colors[isToday ? 'inverseSurface' : fill] },
        ]}
      >
        <AppText variant="bodyStrong" color={text} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {splitDate(day.date).day}
        </AppText>
        <Glyph
          size="caption"
          color={observances.length > 0 ? accent : caption}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {getCellGlyphs(day)}
        </Glyph>
        <Row gap="none" style={styles.markers}>
          {suitableLabel && <DayMarker kind="suitable" color={text} />}
          {clashLabel && <DayMarker kind="clash" color={accent} />}
        </Row>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    margin: 2,
    paddingTop: spacing.xxs,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
  markers: { height: MARKER_SIZE },
});
