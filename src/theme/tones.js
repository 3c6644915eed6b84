// A tone pairs a text color with the tint that is drawn behind it.

import { blendColors } from './colorMath.js';

const TINT_OPACITY = 0.12;
const NEUTRAL_TINT_OPACITY = 0.08;

export const LEAD_STATUS_TONES = {
  new: 'info',
  contacted: 'neutral',
  visited: 'warning',
  subscribed: 'accent',
  signed: 'success',
  lost: 'danger',
};

export const INTENTION_TONES = { A: 'accent', B: 'warning', C: 'neutral' };

/** Tints are opaque, so a tone keeps its contrast over a card, a map or a photo. */
export function buildTones(colors) {
  function buildTone(color) {
    return { color, tint: blendColors(color, colors.background, TINT_OPACITY) };
  }

  return {
    accent: buildTone(colors.accentText),
    success: buildTone(colors.success),
    warning: buildTone(colors.warning),
    danger: buildTone(colors.danger),
    info: buildTone(colors.info),
    neutral: {
      color: colors.textSecondary,
      tint: blendColors(colors.textPrimary, colors.background, NEUTRAL_TINT_OPACITY),
    },
  };
}
