import { type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { Chart } from '../../../features/chart';
import { ELEMENTS } from '../../../features/cycle';
import { useFormatters } from '../../../hooks/useFormatters';
import { radius, useTheme } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { COLUMN_LABEL_PROPS } from './pillarLabels';

type Props = { shares: Chart['elementShares']; width: number };

export const PLOT_HEIGHT = 84;
const BAR_WIDTH = 36;
/** The tallest bar's share of the plot height. The rest holds its label. */
const TALLEST_BAR_RATIO = 0.8;

export function ElementBars({ shares, width }: Props): ReactElement {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const barSpacing = width / ELEMENTS.length - BAR_WIDTH;
  const bars = ELEMENTS.map(element => ({
    value: 100 * shares[element],
    frontColor: colors[element],
    topLabelComponent: () => (
      <AppText variant="caption" color="onSurfaceVariant" {...COLUMN_LABEL_PROPS}>
        {formatPercent(shares[element])}
      </AppText>
    ),
  }));

  return (
    <View style={{ marginLeft: barSpacing / 2 }}>
      <BarChart
        data={bars}
        maxValue={Math.max(...bars.map(bar => bar.value)) / TALLEST_BAR_RATIO}
        width={width}
        height={PLOT_HEIGHT}
        barWidth={BAR_WIDTH}
        barBorderRadius={radius.small}
        minHeight={2}
        spacing={barSpacing}
        initialSpacing={0}
        endSpacing={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideYAxisText
        hideRules
        disablePress
        disableScroll
      />
    </View>
  );
}
