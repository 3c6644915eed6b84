// Provides the light or dark theme. A nested provider overrides it for its subtree.

import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../theme/themes.js';

const ThemeContext = createContext(LIGHT_THEME);

/** `appearance` is `system`, `light` or `dark`. */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
