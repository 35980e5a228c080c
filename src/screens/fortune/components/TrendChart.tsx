import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import type { SolarMonth } from '../../../features/calendar';
import { AREAS, MAX_SCORE, type Area, type MonthlyFortune } from '../../../features/fortune';
import { useFormatters } from '../../../hooks/useFormatters';
import { getTextStyle, useTheme } from '../../../theme';
import { AREA_COLORS } from './AreaIcon';

type Props = {
  fortunes: MonthlyFortune[];
  /** The other areas' lines are drawn faintly. */
  focusedArea: Area | null;
  onPressMonth: (month: SolarMonth) => void;
};

const PLOT_HEIGHT = 190;
const Y_AXIS_WIDTH = 28;
const SCORE_STEP = 20;
const MONTHS_PER_LABEL = 3;
const MAX_LABEL_FONT_SCALE = 1.2;

export function TrendChart({ fortunes, focusedArea, onPressMonth }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { colors, script } = useTheme();
  const { formatDate } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);

  const monthWidth = plotWidth / fortunes.length;
  const lowestScore = Math.min(...fortunes.flatMap(fortune => Object.values(fortune.areaScores)));
  const axisMinimum = Math.floor(lowestScore / SCORE_STEP) * SCORE_STEP;
  const dataSet = AREAS.map(area => {
    const isFocused = area === focusedArea;
    const color =
      colors[isFocused || focusedArea === null ? AREA_COLORS[area] : 'surfaceContainerHighest'];
    return {
      data: fortunes.map(fortune => ({ value: fortune.areaScores[area] })),
      color,
      dataPointsColor: color,
      hideDataPoints: !isFocused,
      thickness: isFocused ? 3 : 2,
      zIndex: isFocused ? 1 : 0,
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('trend.chartLabel')}
      onLayout={event => setPlotWidth(event.nativeEvent.layout.width - Y_AXIS_WIDTH)}
    >
      <View style={styles.plot}>
        {plotWidth > 0 && (
          <LineChart
            dataSet={dataSet}
            width={plotWidth}
            height={PLOT_HEIGHT}
            spacing={monthWidth}
            initialSpacing={monthWidth / 2}
            endSpacing={0}
            yAxisOffset={axisMinimum}
            maxValue={MAX_SCORE - axisMinimum}
            noOfSections={(MAX_SCORE - axisMinimum) / SCORE_STEP}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={[getTextStyle('caption', script), { color: colors.onSurfaceVariant }]}
            xAxisColor={colors.outlineVariant}
            xAxisLabelsHeight={0}
            rulesColor={colors.surfaceContainerHighest}
            allowFontScaling={false}
            curved
            disableScroll
          />
        )}
      </View>
      <Row gap="none" align="flex-start" style={styles.columns}>
        {fortunes
          .filter((_, index) => index % MONTHS_PER_LABEL === 0)
          .map(({ month }) => (
            <AppText
              key={month.startDate}
              variant="caption"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.column}
            >
              {formatDate(month.startDate, 'dayMonth')}
            </AppText>
          ))}
      </Row>
      {/* A shortcut for touch only: the list below the chart has a full-size button for each month. */}
      <Row aria-hidden gap="none" align="stretch" style={[StyleSheet.absoluteFill, styles.columns]}>
        {fortunes.map(({ month }) => (
          <Touchable
            key={month.startDate}
            tabIndex={-1}
            onPress={() => onPressMonth(month)}
            style={styles.column}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: PLOT_HEIGHT, pointerEvents: 'none' },
  columns: { marginLeft: Y_AXIS_WIDTH },
  column: { flex: 1 },
});
