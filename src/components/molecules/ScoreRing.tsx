import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { MAX_SCORE } from '../../features/fortune';
import { motion, useTheme } from '../../theme';
import { Stack } from '../atoms/Stack';

type Props = { score: number; size: number; children: ReactNode };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 7;

/** A decorative ring that fills clockwise to a score, around its children. */
export function ScoreRing({ score, size, children }: Props): ReactElement {
  const { colors } = useTheme();
  const ringRadius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const filledFraction = useSharedValue(0);
  useEffect(() => {
    filledFraction.set(withTiming(score / MAX_SCORE, motion.hero));
  }, [filledFraction, score]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));

  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: ringRadius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <Stack align="center" justify="center" style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.surfaceContainerHighest} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors.secondary}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </Stack>
  );
}

// An SVG circle's stroke starts at three o'clock.
const styles = StyleSheet.create({ ring: { transform: [{ rotate: '-90deg' }] } });
