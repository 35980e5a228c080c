import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a narrow screen, or when enlarged text leaves as little room as one. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
