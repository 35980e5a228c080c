import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the window height without the status bar and the home indicator. */
export function useSafeAreaHeight(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().height - insets.top - insets.bottom;
}
