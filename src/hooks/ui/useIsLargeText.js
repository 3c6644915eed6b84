import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

/** Returns true when the system's font scale leaves no room for texts side by side. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MIN_LARGE_FONT_SCALE;
}
