import { listChartDays, sumDayCounts } from '../../../domain/ranking/funnel.js';

// Tuesday 2 February at 07:30 in Beijing, which is still Monday in UTC.
const NOW = Date.parse('2027-02-02T07:30:00+08:00');

test.each([
  ['day', 7, '2027-01-27', '2027-02-02'],
  ['week', 7, '2027-02-01', '2027-02-07'],
  ['month', 28, '2027-02-01', '2027-02-28'],
])('the chart of a %s has %i days, from %s to %s', (periodType, ...expected) => {
  const dayKeys = listChartDays(periodType, NOW, 480).map(({ day }) => day);

  expect([dayKeys.length, dayKeys[0], dayKeys.at(-1)]).toEqual(expected);
});

test('totals one day over the rankings that have it', () => {
  const rankings = [
    { dailyCounts: { '2027-02-01': '20,10,2,1', '2027-02-02': '20,10,2,1' } },
    { dailyCounts: { '2027-02-02': '20,10,2,1' } },
    { dailyCounts: { '2027-02-01': '20,10,2,1' } },
  ];

  expect(sumDayCounts(rankings, '2027-02-02').leadCount).toBe(40);
});
