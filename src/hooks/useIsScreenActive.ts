import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Returns true while the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { appState } = useServices();
  const subscribe = useCallback((listener: () => void) => appState.subscribe(listener), [appState]);
  const isForeground = useSyncExternalStore(subscribe, () => appState.isForeground());
  return useIsFocused() && isForeground;
}
