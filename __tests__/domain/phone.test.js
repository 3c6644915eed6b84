import { formatPhone, normalizePhone } from '../../domain/phone.js';

describe('normalizePhone', () => {
  test.each([
    ['plain digits', '13800000000'],
    ['spaces', ' 138 0000 0000\n'],
    ['a country code and hyphens', '+86 138-0000-0000'],
    ['an international prefix', '0086 138 0000 0000'],
    ['a country code without a plus sign', '8613800000000'],
    ['parentheses and dots', '(+86) 138.0000.0000'],
    ['full-width characters', '＋８６　１３８－００００－００００'],
    ['direction marks and non-breaking hyphens', '\u202d138\u20110000\u20110000\u202c'],
    ['a tel: link', 'tel:+8613800000000'],
  ])('accepts %s', (description, text) => {
    expect(normalizePhone(text)).toBe('13800000000');
  });

  test.each([
    ['10 digits', '1380000000'],
    ['12 digits', '138000000001'],
    ['a first digit other than 1', '23800000000'],
    ['another country code', '+1 380 000 0000'],
    ['a letter', '138O0000000'],
    ['two numbers', '13800000000 13900000000'],
    ['an empty string', ''],
    ['null', null],
  ])('returns null for %s', (description, text) => {
    expect(normalizePhone(text)).toBeNull();
  });
});

test('formatPhone groups the digits as 3-4-4', () => {
  expect(formatPhone('13800138000')).toBe('138 0013 8000');
});
