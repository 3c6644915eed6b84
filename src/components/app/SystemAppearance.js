// Makes the system bars, dialogs and root view follow the app's appearance.

import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';

export default function SystemAppearance({ preference }) {
  const { appearance } = useDevice();
  const { colors, isDark } = useTheme();

  useEffect(() => {
    appearance.setPreference(preference);
  }, [appearance, preference]);

  useEffect(() => {
    appearance.setWindowColors({ isDark, backgroundColor: colors.background });
  }, [appearance, colors, isDark]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
