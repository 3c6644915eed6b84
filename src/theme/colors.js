// Color tokens of the light and dark appearances.

import { applyOpacity } from './colorMath.js';

const SHARED_COLORS = {
  accent: '#E8743A',
  onAccent: '#14161D',
  heroStart: '#1B1E27',
  heroEnd: '#45281C',
  // Camera previews and photos have a dark surround, and QR codes a white one, in both appearances.
  mediaBackground: '#0B0C11',
  onMedia: '#F4EFE6',
  qrBackground: '#FFFFFF',
  qrForeground: '#14161D',
};

function buildColors(palette) {
  return {
    ...SHARED_COLORS,
    ...palette,
    textSecondary: applyOpacity(palette.textPrimary, 0.66),
    inputBorder: applyOpacity(palette.textPrimary, 0.5),
    buttonBorder: applyOpacity(palette.textPrimary, 0.3),
    divider: applyOpacity(palette.textPrimary, 0.12),
  };
}

export const LIGHT_COLORS = buildColors({
  background: '#F4EFE6',
  surface: '#FCFAF5',
  surfaceInset: '#E8DFD0',
  textPrimary: '#14161D',
  accentText: '#9C4318',
  success: '#46653A',
  warning: '#775C14',
  danger: '#A03848',
  onDanger: '#FCFAF5',
  info: '#2B5F80',
  scrim: applyOpacity('#14161D', 0.48),
});

export const DARK_COLORS = buildColors({
  background: '#14161D',
  surface: '#1B1E27',
  surfaceInset: '#0B0C11',
  textPrimary: '#F4EFE6',
  accentText: '#E8743A',
  success: '#8FB07A',
  warning: '#C9A24B',
  danger: '#D97886',
  onDanger: '#14161D',
  info: '#88BBC7',
  scrim: applyOpacity('#000000', 0.64),
});
