// Text variants, and the choice between Geist and the system font.

import { clamp } from 'es-toolkit/math/clamp';

import { containsChinese } from '../utils/textWidth.js';

/** The limit on the system font scale for titles, and for labels that must stay on one line. */
export const COMPACT_FONT_SCALE = 1.4;
const MAX_SCALED_READING_SIZE = 32;

const FONT_FAMILIES = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  mono: 'GeistMono_400Regular',
};

const SYSTEM_FONT_WEIGHTS = {
  [FONT_FAMILIES.regular]: '400',
  [FONT_FAMILIES.medium]: '500',
  [FONT_FAMILIES.semibold]: '600',
  [FONT_FAMILIES.bold]: '700',
  [FONT_FAMILIES.mono]: '400',
};

function buildVariant(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

export const TYPOGRAPHY = {
  display: buildVariant('bold', 42, 50, -0.84),
  largeTitle: buildVariant('bold', 34, 41, -0.68),
  title: buildVariant('bold', 28, 35, -0.56),
  stat: buildVariant('bold', 26, 32, -0.52),
  section: buildVariant('bold', 19, 25, -0.19),
  input: buildVariant('regular', 18, 24),
  rowTitle: buildVariant('semibold', 16, 22),
  button: buildVariant('semibold', 15, 20),
  body: buildVariant('regular', 15, 22),
  label: buildVariant('medium', 14, 20),
  caption: buildVariant('regular', 13, 18),
  footnote: buildVariant('regular', 12, 16),
  overline: { ...buildVariant('mono', 12, 16, 0.96), textTransform: 'uppercase' },
  badge: { ...buildVariant('mono', 12, 16, 0.48), textTransform: 'uppercase' },
};

/**
 * Returns the style of `variant` for `text`; `weight` overrides the variant's own. Geist has no
 * Chinese glyphs, and the platform's fallback would draw them at regular weight.
 */
export function getTextStyle({ variant, weight, text }) {
  const style = TYPOGRAPHY[variant];
  const fontFamily = weight ? FONT_FAMILIES[weight] : style.fontFamily;
  if (containsChinese(text)) {
    const fontWeight = SYSTEM_FONT_WEIGHTS[fontFamily];
    return { ...style, fontFamily: 'System', fontWeight, letterSpacing: 0 };
  }
  // Each Geist weight is its own family, so a weight inherited from enclosing text is reset.
  return { ...style, fontFamily, fontWeight: 'normal' };
}

/** Returns the limit on the system font scale: 200% for reading sizes, less for larger ones. */
export function getMaxFontScale(variant) {
  return clamp(MAX_SCALED_READING_SIZE / TYPOGRAPHY[variant].fontSize, COMPACT_FONT_SCALE, 2);
}
