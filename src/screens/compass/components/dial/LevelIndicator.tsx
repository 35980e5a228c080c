import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { isLevel } from '../../../../features/compass';
import type { CompassState, CompassStore } from '../../../../store/compassStore';
import { radius, useTheme } from '../../../../theme';
import { useAnimatedAngle } from '../../hooks/useAnimatedAngle';

type Props = { store: CompassStore };

const VIAL_SIZE = 40;
const TARGET_SIZE = 20;
const BUBBLE_SIZE = 12;
const MAX_BUBBLE_OFFSET = (VIAL_SIZE - BUBBLE_SIZE) / 2;
/** The tilt at which the bubble touches the edge of the vial. */
const FULL_SCALE_DEGREES = 18;

/** Clamped, so that turning the phone over does not add a full turn to the animated angle. */
function selectPitch(state: CompassState): number {
  return clamp(state.tilt.pitchDegrees, -FULL_SCALE_DEGREES, FULL_SCALE_DEGREES);
}

function selectRoll(state: CompassState): number {
  return state.tilt.rollDegrees;
}

/** A spirit level: the bubble moves towards the raised edge of the phone. */
export function LevelIndicator({ store }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { colors } = useTheme();
  const isPhoneLevel = useStore(store, state => isLevel(state.tilt));
  const pitchDegrees = useAnimatedAngle(store, selectPitch);
  const rollDegrees = useAnimatedAngle(store, selectRoll);
  const bubbleStyle = useAnimatedStyle(() => {
    const tiltDegrees = Math.hypot(pitchDegrees.get(), rollDegrees.get());
    const scale = MAX_BUBBLE_OFFSET / Math.max(tiltDegrees, FULL_SCALE_DEGREES);
    return {
      transform: [
        { translateX: rollDegrees.get() * scale },
        { translateY: -pitchDegrees.get() * scale },
      ],
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t(isPhoneLevel ? 'dial.level' : 'dial.tilted')}
      style={[styles.vial, { backgroundColor: colors.surfaceContainerHighest }]}
    >
      <View style={[styles.target, { borderColor: colors.outline }]} />
      <Animated.View
        style={[
          styles.bubble,
          { backgroundColor: isPhoneLevel ? colors.wood : colors.primary },
          bubbleStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  vial: {
    width: VIAL_SIZE,
    height: VIAL_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  bubble: { width: BUBBLE_SIZE, height: BUBBLE_SIZE, borderRadius: radius.pill },
});
