import { AccessibilityInfo } from 'react-native';

export const accessibility = {
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
