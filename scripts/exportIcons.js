// Renders the launcher, splash and notification icons from the logo's geometry into assets/.

import path from 'node:path';

import sharp from 'sharp';

import { LOGO_DOT, LOGO_GRID_SIZE, LOGO_ROUTE } from '../src/components/brand/logoGeometry.js';
import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors.js';

const OUTPUT_DIRECTORY = 'assets';

// Android reads only the alpha channel of themed and notification icons.
const MASK_COLORS = { textPrimary: '#FFFFFF', accent: '#FFFFFF' };

// Keeps the mark inside the central circle (66 of 108 dp) that every launcher mask preserves.
const ADAPTIVE_MARK_RATIO = 0.44;

const ICONS = [
  { fileName: 'icon.png', markRatio: 0.62, colors: DARK_COLORS, isOpaque: true },
  { fileName: 'adaptive-icon.png', markRatio: ADAPTIVE_MARK_RATIO, colors: DARK_COLORS },
  { fileName: 'monochrome-icon.png', markRatio: ADAPTIVE_MARK_RATIO, colors: MASK_COLORS },
  { fileName: 'splash-icon.png', markRatio: 0.66, colors: LIGHT_COLORS },
  { fileName: 'splash-icon-dark.png', markRatio: 0.66, colors: DARK_COLORS },
  { fileName: 'notification-icon.png', markRatio: 0.94, colors: MASK_COLORS, sizePx: 96 },
];

function buildSvg({ markRatio, colors, sizePx = 1024 }) {
  const viewSize = LOGO_GRID_SIZE / markRatio;
  const origin = (LOGO_GRID_SIZE - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <path d="${LOGO_ROUTE.path}" fill="none" stroke="${colors.textPrimary}"
      stroke-width="${LOGO_ROUTE.strokeWidth}" stroke-linecap="round"/>
    <circle cx="${LOGO_DOT.x}" cy="${LOGO_DOT.y}" r="${LOGO_DOT.radius}" fill="${colors.accent}"/>
  </svg>`;
}

for (const icon of ICONS) {
  const outputPath = path.join(OUTPUT_DIRECTORY, icon.fileName);
  const image = sharp(Buffer.from(buildSvg(icon)));
  if (icon.isOpaque) {
    image.flatten({ background: icon.colors.background });
  }
  await image.toFile(outputPath);
  console.log(`Wrote ${outputPath}`);
}
