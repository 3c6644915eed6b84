import { formatPhoneInput } from '../../src/utils/phoneInput.js';

const COMPLETE_TEXT = '138 0013 8000';

function typeCharacters(characters) {
  return [...characters].reduce((text, character) => formatPhoneInput(text + character, text), '');
}

test.each([
  ['138', '138'],
  ['1380', '138 0'],
  ['13800138', '138 0013 8'],
  ['13800138000', COMPLETE_TEXT],
  ['138 0013 8000', COMPLETE_TEXT],
  ['138-0013-8000', COMPLETE_TEXT],
  ['+8613800138000', COMPLETE_TEXT],
])('typing %s shows %s', (characters, expected) => {
  expect(typeCharacters(characters)).toBe(expected);
});

test.each([
  '+86 138-0013-8000',
  '(+86) 13800138000',
  '１３８００１３８０００',
  '\u202d138 0013 8000\u202c',
  '电话：13800138000（周女士）\n',
])('pasting %j shows the grouped number', (text) => {
  expect(formatPhoneInput(text, '')).toBe(COMPLETE_TEXT);
});

test('backspace at the end removes a digit together with the space before it', () => {
  expect(formatPhoneInput('138 ', '138 0')).toBe('138');
});

test.each([
  ['a digit', '138 013 8000'],
  ['a space', '1380013 8000'],
])('deleting %s in the middle leaves the other characters in place', (description, text) => {
  expect(formatPhoneInput(text, COMPLETE_TEXT)).toBe(text);
});

test('a twelfth digit is kept, so that the number is not silently cut', () => {
  expect(typeCharacters('138001380009')).toBe('138 0013 80009');
});

test('a paste with two numbers picks neither', () => {
  const text = '13800138000 / 13900139000';

  expect(formatPhoneInput(text, '')).toBe(text);
});

test.each(['+1 415 555 0132', 'Tel: +1 (415) 555-0132'])(
  'pasting the foreign number %j does not turn it into a mainland one',
  (text) => {
    expect(formatPhoneInput(text, '')).toBe(text);
  },
);
