import { getLeadPeriod, matchesLeadFilter } from '../../../domain/lead/leadFilter.js';

const toDayStart = (day) => Date.parse(`${day}T00:00:00+08:00`);

test.each([
  ['today', '2027-01-06', '2027-01-07'],
  ['yesterday', '2027-01-05', '2027-01-06'],
  ['thisWeek', '2027-01-04', '2027-01-11'],
  ['lastWeek', '2026-12-28', '2027-01-04'],
  ['thisMonth', '2027-01-01', '2027-02-01'],
  ['lastMonth', '2026-12-01', '2027-01-01'],
])('on 6 January, %s runs from %s to %s', (periodName, startDay, endDay) => {
  expect(getLeadPeriod(periodName, toDayStart('2027-01-06'), 480)).toEqual({
    startAt: toDayStart(startDay),
    endAt: toDayStart(endDay),
  });
});

test.each([
  [99, false],
  [100, true],
  [200, false],
])('a lead created at %i matches the period from 100 to 200: %s', (createdAt, expected) => {
  const filter = { scope: { projectId: 'project' }, period: { startAt: 100, endAt: 200 } };

  expect(matchesLeadFilter({ projectId: 'project', createdAt }, filter)).toBe(expected);
});
