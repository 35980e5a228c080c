import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

/** One value for each entry of KEYFRAME_OFFSETS. elevation is a fraction of the artwork's size. */
type Reaction = {
  elevation: number[];
  rotationDegrees: number[];
  scaleX: number[];
  scaleY: number[];
};

type CompanionMotion = {
  style: AnimatedStyle<ViewStyle>;
  playReaction: (tapCount: number) => void;
};

const KEYFRAME_OFFSETS = [0, 0.25, 0.5, 0.75, 1];
const NO_OFFSET = [0, 0, 0, 0, 0];
const NO_SCALING = [1, 1, 1, 1, 1];
const REST: Reaction = {
  elevation: NO_OFFSET,
  rotationDegrees: NO_OFFSET,
  scaleX: NO_SCALING,
  scaleY: NO_SCALING,
};

const JUMP: Reaction = {
  ...REST,
  elevation: [0, -0.04, 0.2, -0.02, 0],
  scaleY: [1, 0.88, 1.06, 0.94, 1],
};
const SHAKE: Reaction = { ...REST, rotationDegrees: [0, -14, 12, -8, 0] };
const HORIZONTAL_FLIP: Reaction = {
  ...REST,
  scaleX: [1, -1, -1, -1, 1],
  elevation: [0, 0, 0.08, 0, 0],
};
const FULL_ROTATION: Reaction = {
  ...REST,
  elevation: [0, 0.12, 0.18, 0.12, 0],
  rotationDegrees: [0, 90, 180, 270, 360],
};
const REACTIONS = [JUMP, SHAKE, HORIZONTAL_FLIP, FULL_ROTATION];

const REACTION_TIMING = { duration: 700, easing: Easing.inOut(Easing.quad) };
const IDLE_TIMING = { duration: 1600, easing: Easing.inOut(Easing.sin) };
const IDLE_ELEVATION = 0.035;
const INFINITE_REPEAT_COUNT = -1;

/** Returns a style that oscillates while idle. Reanimated skips both motions under reduced motion. */
export function useCompanionMotion(artworkSize: number): CompanionMotion {
  const idleProgress = useSharedValue(0);
  const reactionProgress = useSharedValue(0);
  const reaction = useSharedValue(REST);

  useEffect(() => {
    idleProgress.set(withRepeat(withTiming(1, IDLE_TIMING), INFINITE_REPEAT_COUNT, true));
  }, [idleProgress]);

  const style = useAnimatedStyle(() => {
    const { elevation, rotationDegrees, scaleX, scaleY } = reaction.get();
    const sampleKeyframes = (values: number[]): number =>
      interpolate(reactionProgress.get(), KEYFRAME_OFFSETS, values);
    return {
      transform: [
        {
          translateY:
            -artworkSize * (sampleKeyframes(elevation) + idleProgress.get() * IDLE_ELEVATION),
        },
        { rotate: `${sampleKeyframes(rotationDegrees)}deg` },
        { scaleX: sampleKeyframes(scaleX) },
        { scaleY: sampleKeyframes(scaleY) },
      ],
    };
  });

  function playReaction(tapCount: number): void {
    reaction.set(REACTIONS[tapCount % REACTIONS.length]);
    reactionProgress.set(0);
    reactionProgress.set(withTiming(1, REACTION_TIMING));
  }

  return { style, playReaction };
}
