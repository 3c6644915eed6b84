// Keeps the splash screen up until `children` can render.

import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useStartup } from '../../hooks/useStartup.js';

export default function StartupLoader({ children }) {
  const { splash } = useDevice();
  const { isDark } = useTheme();
  const { isReady, error } = useStartup();

  useEffect(() => {
    if (isReady) splash.hide();
  }, [isReady, splash]);

  if (error) throw error;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {isReady ? children : null}
    </>
  );
}
