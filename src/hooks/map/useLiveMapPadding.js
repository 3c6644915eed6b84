import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../ui/useIsLargeText.js';

const CHIP_ROW_HEIGHT = 56;
export const RAIL_WIDTH = 52;
export const REGULAR_PANEL_HEIGHT = 236;
const MAX_PANEL_RATIO = 0.35;
const LARGE_TEXT_PANEL_RATIO = 0.4;

/**
 * Returns the edges of the Live map that its controls and its collapsed panel cover. It is the same
 * for every panel, because a change of padding cancels a camera animation on Android.
 */
export function useLiveMapPadding() {
  const top = useSafeAreaInsets().top + CHIP_ROW_HEIGHT;
  const { height } = useWindowDimensions();
  const bottom = useIsLargeText()
    ? Math.round(height * LARGE_TEXT_PANEL_RATIO)
    : Math.min(REGULAR_PANEL_HEIGHT, Math.round(height * MAX_PANEL_RATIO));
  return useMemo(() => ({ top, right: RAIL_WIDTH, bottom, left: 0 }), [top, bottom]);
}
