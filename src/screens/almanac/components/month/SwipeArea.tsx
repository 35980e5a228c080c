import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../../../theme';

type Props = {
  /** stepCount is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (stepCount: number) => void;
  children: ReactNode;
};

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;
/** The share of the finger's travel by which the content follows it. */
const FOLLOW_RATIO = 0.4;

export function SwipeArea({ onSwipe, children }: Props): ReactElement {
  const offsetX = useSharedValue(0);
  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    // A vertical drag belongs to the enclosing ScrollView.
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX * FOLLOW_RATIO);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
        // The new content enters from the opposite side.
        offsetX.set(-offsetX.get());
      }
      offsetX.set(withTiming(0, motion.tab));
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
