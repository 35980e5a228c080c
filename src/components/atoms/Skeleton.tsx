import { useState, type ComponentClass, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { useServices } from '../../hooks/useServices';
import type { GradientProps } from '../../services/views';
import { radius, useTheme } from '../../theme';

type Props = { height: number };

/** A full-width loading placeholder. */
export function Skeleton({ height }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useServices().components;
  const isMotionReduced = useReducedMotion();
  // ShimmerPlaceholder animates over a numeric width, so the width is measured.
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      aria-busy
      aria-label={t('status.loading')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <ShimmerPlaceholder
        // The library's types require a class, but it renders any component.
        LinearGradient={Gradient as ComponentClass<GradientProps>}
        width={width}
        height={height}
        stopAutoRun={isMotionReduced}
        shimmerColors={[
          colors.surfaceContainer,
          colors.surfaceContainerHighest,
          colors.surfaceContainer,
        ]}
        shimmerStyle={{ borderRadius: radius.row }}
      />
    </View>
  );
}
