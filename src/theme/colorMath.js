// Arithmetic on `#RRGGBB` colors.

function formatChannel(value) {
  return Math.round(value).toString(16).padStart(2, '0');
}

export function parseChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Returns `color` as `#RRGGBBAA`, with `opacity` between 0 and 1. */
export function applyOpacity(color, opacity) {
  return `${color}${formatChannel(opacity * 255)}`;
}

/** Returns the opaque result of drawing `foreground` at `opacity` over `background`. */
export function blendColors(foreground, background, opacity) {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map(
    (channel, index) => channel * opacity + backgroundChannels[index] * (1 - opacity),
  );
  return `#${channels.map(formatChannel).join('')}`;
}
