import { getDayPeriod } from '../../../domain/home/dayPeriod.js';

test.each([
  ['00:30', 'evening'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])("%s on the project's clock is %s", (time, expected) => {
  expect(getDayPeriod(Date.parse(`2027-01-09T${time}:00+08:00`), 480)).toBe(expected);
});
