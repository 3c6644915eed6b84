import { listChartDays, listConversions, sumDayCounts } from '../../../domain/ranking/funnel.js';

const COUNTS = { leadCount: 20, visitCount: 10, subscriptionCount: 2, signingCount: 1 };
// Tuesday 2 February at 07:30 in Beijing, which is still Monday in UTC.
const NOW = Date.parse('2027-02-02T07:30:00+08:00');

const listRates = (counts) => listConversions(counts).map(({ rate }) => rate);

test('each rate compares a stage with the previous one', () => {
  expect(listRates(COUNTS)).toEqual([0.5, 0.2, 0.5]);
});

test('a stage after an empty one has no rate', () => {
  expect(listRates({ ...COUNTS, subscriptionCount: 0 })).toEqual([0.5, 0, null]);
});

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
