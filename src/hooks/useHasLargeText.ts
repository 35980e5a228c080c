import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.4;

/** Returns true when the system font scale is too large for side-by-side or pinned text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
