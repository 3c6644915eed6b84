import { getGreetingName } from '../../src/utils/longName.js';
import { preventLineBreaks } from '../../src/utils/preventLineBreaks.js';

test.each(['Li Na', '欧阳娜娜'])('keeps the short name %s', (displayName) => {
  expect(getGreetingName(displayName)).toBe(displayName);
});

test.each([
  ['Alexandria Montgomery-Featherstone', 'Alexandria'],
  ['阿卜杜热合曼·买买提艾力', '阿卜杜热合曼'],
])('shortens %s to its first word', (displayName, expectedName) => {
  expect(getGreetingName(displayName)).toBe(expectedName);
});

test('returns null when the first word is wider than a line', () => {
  expect(getGreetingName('Venkatanarasimharaju Rao')).toBeNull();
});

test('preventLineBreaks joins the characters of a Chinese name', () => {
  expect(preventLineBreaks('陈思远')).toBe('陈\u2060思\u2060远\u2060');
});

test('preventLineBreaks joins a digit to the Chinese character after it', () => {
  expect(preventLineBreaks('10日')).toBe('10\u2060日\u2060');
});
