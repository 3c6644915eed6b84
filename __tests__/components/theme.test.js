import { renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { LEAD_STATUSES } from '../../domain/lead/leadStatus.js';
import { useStyles } from '../../src/hooks/ui/useStyles.js';
import { blendColors, parseChannels } from '../../src/theme/colorMath.js';
import { getMemberColor, MEMBER_COLORS } from '../../src/theme/memberColors.js';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/themes.js';
import { LEAD_STATUS_TONES } from '../../src/theme/tones.js';

const MIN_CONTRAST = 4.5;

function calculateLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio. `foreground` can have an alpha channel. */
function calculateContrast(foreground, background) {
  const opacity = parseInt(foreground.slice(7) || 'ff', 16) / 255;
  const luminances = [blendColors(foreground, background, opacity), background].map(
    calculateLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (appearance, { colors, tones }) => {
  test.each(Object.keys(tones))('%s text is readable on its tint and on both surfaces', (name) => {
    const { color, tint } = tones[name];

    for (const background of [tint, colors.background, colors.surface]) {
      expect(calculateContrast(color, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    }
  });

  test.each([
    ['onAccent', 'accent'],
    ['onDanger', 'danger'],
    ['textSecondary', 'surfaceInset'],
  ])('%s is readable on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test('every lead status has a tone', () => {
    expect(LEAD_STATUSES.filter((status) => !tones[LEAD_STATUS_TONES[status]])).toEqual([]);
  });
});

test.each(MEMBER_COLORS)('initials are readable on member color %s', (color) => {
  expect(calculateContrast(LIGHT_THEME.colors.onAccent, color)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

test('member IDs spread over the whole palette', () => {
  const colors = range(100).map((index) => getMemberColor(`member-${index}`));

  expect(new Set(colors)).toEqual(new Set(MEMBER_COLORS));
});

test('component instances share one style sheet', () => {
  const createStyles = ({ colors }) => ({ text: { color: colors.accent } });

  const first = renderHook(() => useStyles(createStyles));
  const second = renderHook(() => useStyles(createStyles));

  expect(second.result.current).toBe(first.result.current);
});
