import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Photo } from '../../../services/camera';
import { radius, useTheme } from '../../../theme';

type Props = {
  photo: Photo;
  label: string;
  /** Sets the size of the frame. The photo is centred in it, uncropped. */
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function PhotoFrame({ photo, label, style, children }: Props): ReactElement {
  const { colors } = useTheme();
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${photo.base64}` }), [photo]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors.heroStart }, style]}
    >
      <Image source={source} resizeMode="contain" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.row, overflow: 'hidden' } });
