import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** Returns true when the system font scale requires side-by-side content to stack. */
export function useIsLargeFont(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
