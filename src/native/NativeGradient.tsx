import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../services/views';

/** LinearGradient mispaints padding on iOS, so it is only used as a childless background. */
export function NativeGradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} style={StyleSheet.absoluteFill} />;
}
