import { MINUTE_MS } from '../../domain/time.js';
import { createI18n } from '../../src/i18n/createI18n.js';
import { createFormatters } from '../../src/utils/formatters.js';

test.each([
  [6, '6 min'],
  [240, '4h'],
  [266, '4h 26m'],
])('%d minutes are formatted as "%s"', (minuteCount, expectedText) => {
  const { formatDuration } = createFormatters({ t: createI18n('en').t });

  expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expectedText);
});
