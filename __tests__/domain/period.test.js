import {
  getPeriodKeys,
  getPeriodRange,
  toProjectDate,
  toTimestampMs,
} from '../../domain/period.js';

const BEIJING_OFFSET_MINUTES = 480;

test('assigns 07:30 Beijing time to the Beijing day', () => {
  const keys = getPeriodKeys(Date.parse('2027-01-08T23:30:00Z'), BEIJING_OFFSET_MINUTES);

  expect(keys).toEqual({ day: '2027-01-09', week: '2027-01-04', month: '2027-01' });
});

test('keeps the last millisecond of Sunday in the week that began the previous year', () => {
  const keys = getPeriodKeys(Date.parse('2027-01-03T23:59:59.999+08:00'), BEIJING_OFFSET_MINUTES);

  expect(keys.week).toBe('2026-12-28');
});

test("starts every period at the project's midnight", () => {
  const keys = getPeriodKeys(Date.parse('2027-02-01T00:00:00+08:00'), BEIJING_OFFSET_MINUTES);

  expect(keys).toEqual({ day: '2027-02-01', week: '2027-02-01', month: '2027-02' });
});

test('applies a negative offset with half an hour', () => {
  expect(getPeriodKeys(Date.parse('2027-01-01T03:29:00Z'), -210).day).toBe('2026-12-31');
});

test.each([
  ['day', '2028-02-29', '2028-03-01'],
  ['week', '2028-02-28', '2028-03-06'],
  ['month', '2028-02-01', '2028-03-01'],
])('returns the %s range that contains a leap day', (periodType, startDay, endDay) => {
  const timestampMs = Date.parse('2028-02-29T07:30:00+08:00');

  expect(getPeriodRange(periodType, timestampMs, BEIJING_OFFSET_MINUTES)).toEqual({
    startAt: Date.parse(`${startDay}T00:00:00+08:00`),
    endAt: Date.parse(`${endDay}T00:00:00+08:00`),
  });
});

test("reads the project's wall clock from a project date", () => {
  const projectDate = toProjectDate(Date.parse('2027-01-08T23:30:00Z'), BEIJING_OFFSET_MINUTES);

  expect(projectDate.getHours()).toBe(7);
});

test('converts a project date back to its timestamp', () => {
  const projectDate = toProjectDate(1_800_000_000_000, BEIJING_OFFSET_MINUTES);

  expect(toTimestampMs(projectDate, BEIJING_OFFSET_MINUTES)).toBe(1_800_000_000_000);
});
