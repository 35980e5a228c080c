import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Stack';
import { spacing } from '../../../../theme';
import { Connector, type LineStyle } from './connectors';

type Props = { lineStyle: LineStyle; label: string; value?: string };

/** A sample of a diagram's line, with its meaning. */
export function LegendRow({ lineStyle, label, value }: Props): ReactElement {
  return (
    <Row accessible gap="xs" style={styles.row}>
      <View aria-hidden>
        <Svg width={28} height={8}>
          <Connector from={{ x: 2, y: 4 }} to={{ x: 26, y: 4 }} {...lineStyle} />
        </Svg>
      </View>
      <Row gap="none" justify="space-between" canWrap isFlexible>
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
        {value !== undefined && <AppText variant="label">{value}</AppText>}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xxs },
  label: { paddingRight: spacing.xs },
});
