import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// React Native moves the children out of a collapsable view, which would leave the region empty.
const LIVE_REGION_PROPS = { 'aria-live': 'polite', collapsable: false };

/**
 * Makes screen readers read `text` when it appears or changes. Spread the result onto the view that
 * shows it. A null `text` is not read.
 */
export function useLiveRegion(text) {
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return text ? LIVE_REGION_PROPS : null;
}
