import { createI18n } from '../../src/i18n/createI18n.js';

test.each([
  ['en', '123,456 leads'],
  ['zh', '获客 123,456'],
])('a count in a text of language %s has thousands separators', (language, expectedText) => {
  expect(createI18n(language).t('task:leadCount', { count: 123_456 })).toBe(expectedText);
});

test('a phone number in a text has no thousands separators', () => {
  const text = createI18n('en').t('alert:call', { name: '13800138000' });

  expect(text).toBe('Call 13800138000');
});
