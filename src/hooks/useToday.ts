import { useCallback, useSyncExternalStore } from 'react';
import { getLocalDate } from '../services/device';
import { useServices } from './useServices';

const MS_PER_MINUTE = 60_000;

/** Returns the local date as 'YYYY-MM-DD', and re-renders when that date changes. */
export function useToday(): string {
  const { clock, appState } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      // Checking at each minute boundary detects midnight and also a changed clock or time zone.
      let timeoutId: ReturnType<typeof setTimeout>;
      function scheduleCheck(): void {
        timeoutId = setTimeout(
          () => {
            listener();
            scheduleCheck();
          },
          MS_PER_MINUTE - (clock.getNow() % MS_PER_MINUTE),
        );
      }
      scheduleCheck();
      const unsubscribe = appState.subscribe(listener);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [clock, appState],
  );
  return useSyncExternalStore(subscribe, () => getLocalDate(clock));
}
