import { getPeriod, getPreviousPeriod } from '../../../domain/period.js';
import { calculateShare, calculateShareChange } from '../../../domain/ranking/cohort.js';
import { addChanges, addUnrankedRows } from '../../../domain/ranking/ranking.js';

// Monday 1 February at 07:30 in Beijing, which is still January in UTC.
const NOW = Date.parse('2027-02-01T07:30:00+08:00');

test.each([
  ['day', '2027-01-31'],
  ['week', '2027-01-25'],
  ['month', '2027-01'],
])('the %s before 1 February is %s', (periodType, expectedKey) => {
  expect(getPreviousPeriod(getPeriod(periodType, NOW, 480), 480).periodKey).toBe(expectedKey);
});

describe('addChanges', () => {
  const rows = [
    { subjectId: 'a', score: 4 },
    { subjectId: 'b', score: 1 },
  ];

  test('counts a subject without previous results from zero', () => {
    const changedRows = addChanges(rows, [rows, [{ subjectId: 'a', score: 9 }]], 'score');

    expect(changedRows.map((row) => row.change)).toEqual([-5, 1]);
  });

  test('gives no change while the previous period is unknown', () => {
    expect(addChanges(rows, null, 'score').map((row) => row.change)).toEqual([null, null]);
  });
});

test('a subject without points follows the ranked rows', () => {
  const rows = addUnrankedRows(
    [{ subjectId: 'b', rank: 1 }],
    [{ subjectId: 'a' }, { subjectId: 'b' }],
  );

  expect(rows).toMatchObject([
    { subjectId: 'b', rank: 1 },
    { subjectId: 'a', rank: null, score: 0 },
  ]);
});

test('a cohort without leads has no share', () => {
  expect(calculateShare({ leadCount: 0, visitCount: 0 }, 'visitCount')).toBeNull();
});

test('the change of a share is the difference of the shown percentages', () => {
  const cohorts = [
    { leadCount: 3, visitCount: 2 },
    { leadCount: 3, visitCount: 1 },
  ];

  expect(calculateShareChange(...cohorts, 'visitCount')).toBe(67 - 33);
});
