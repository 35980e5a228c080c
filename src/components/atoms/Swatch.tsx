import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, swatches, useTheme } from '../../theme';

type Props = { color: keyof typeof swatches };

export function Swatch({ color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.swatch, { backgroundColor: swatches[color], borderColor: colors.outline }]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
