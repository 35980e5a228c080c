import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import { createCompassStore, type CompassStore } from '../../../store/compassStore';

/** Returns a store that receives samples while the screen is focused and in the foreground. */
export function useCompassStore(): CompassStore {
  const { compass } = useServices();
  const isScreenActive = useIsScreenActive();
  const [store] = useState(createCompassStore);

  // A focus effect is cleaned up on blur even if the screen is frozen before it renders again.
  useFocusEffect(
    useCallback(() => {
      if (!isScreenActive) {
        return undefined;
      }
      const { clearRecentSamples, receiveSample, markUnavailable } = store.getState();
      clearRecentSamples();
      return compass.subscribe({ onSample: receiveSample, onUnavailable: markUnavailable });
    }, [compass, isScreenActive, store]),
  );

  return store;
}
