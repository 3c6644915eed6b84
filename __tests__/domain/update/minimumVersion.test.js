import { isBelowMinimum } from '../../../domain/update/minimumVersion.js';

test.each([
  ['2.9.0', '2.10.0', true],
  ['2.10.0', '2.9.0', false],
  ['2.0.0', '2.0.0', false],
  ['2.0.9', '2.0.10', true],
  ['9.9.9', '10.0.0', true],
  ['3.0.0', '2.5.5', false],
])('app %s with minimum %s is below it: %s', (appVersion, version, expected) => {
  expect(isBelowMinimum(appVersion, { version })).toBe(expected);
});

test.each([null, {}, { version: 3 }, { version: 'latest' }])('%j blocks no app', (minimum) => {
  expect(isBelowMinimum('2.0.0', minimum)).toBe(false);
});
