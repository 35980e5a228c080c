import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { getShortestArcDegrees } from '../../../features/compass';
import type { CompassState, CompassStore } from '../../../store/compassStore';
import { motion } from '../../../theme';

/**
 * Follows an angle of the store along the shortest arc, without rendering. The value is not
 * normalized: a turn from 359° to 1° ends at 361. selectDegrees must be a stable function; while it
 * returns null the value stays where it is.
 */
export function useAnimatedAngle(
  store: CompassStore,
  selectDegrees: (state: CompassState) => number | null,
): SharedValue<number> {
  const animatedDegrees = useSharedValue(selectDegrees(store.getState()) ?? 0);

  useEffect(() => {
    let targetDegrees = selectDegrees(store.getState()) ?? 0;
    animatedDegrees.set(targetDegrees);
    return store.subscribe((state, previousState) => {
      const degrees = selectDegrees(state);
      if (degrees !== null && degrees !== selectDegrees(previousState)) {
        targetDegrees += getShortestArcDegrees(targetDegrees, degrees);
        animatedDegrees.set(withTiming(targetDegrees, motion.dialog));
      }
    });
  }, [animatedDegrees, selectDegrees, store]);

  return animatedDegrees;
}
