// The two themes that `useTheme` returns.

import { applyOpacity } from './colorMath.js';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { DARK_MAP_THEME, LIGHT_MAP_THEME } from './mapTheme.js';
import { buildTones } from './tones.js';
import { TYPOGRAPHY } from './typography.js';

const SHARED_TOKENS = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 22, xxl: 32, gutter: 22, mapGutter: 16, field: 22 },
  radii: { banner: 10, control: 12, card: 16, hero: 22, sheet: 22, full: 999 },
  sizes: { touchTarget: 44, button: 52, circle: 42 },
  shadows: { floating: `0 2px 8px ${applyOpacity('#000000', 0.14)}` },
  typography: TYPOGRAPHY,
};

export const LIGHT_THEME = {
  ...SHARED_TOKENS,
  isDark: false,
  colors: LIGHT_COLORS,
  tones: buildTones(LIGHT_COLORS),
  map: LIGHT_MAP_THEME,
};

export const DARK_THEME = {
  ...SHARED_TOKENS,
  isDark: true,
  colors: DARK_COLORS,
  tones: buildTones(DARK_COLORS),
  map: DARK_MAP_THEME,
};
