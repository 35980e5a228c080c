import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../../theme';

type Props = { columnIndex: number; columnCount: number };

/** Tints one of the equal columns of its parent. Render it before the parent's rows. */
export function ColumnHighlight({ columnIndex, columnCount }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.highlight,
        {
          left: `${(100 * columnIndex) / columnCount}%`,
          width: `${100 / columnCount}%`,
          backgroundColor: colors.surfaceContainer,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.field },
});
