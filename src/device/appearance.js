// The colors of what the platform draws: dialogs, sheets, the navigation bar and the root view.

import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

export const appearance = {
  /** `preference` is `system`, `light` or `dark`. */
  setPreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },

  setWindowColors({ isDark, backgroundColor }) {
    setBackgroundColorAsync(backgroundColor);
    // React Native colors the buttons only when it creates the activity.
    if (Platform.OS === 'android') NavigationBar.setStyle(isDark ? 'light' : 'dark');
  },
};
