import { omit } from 'es-toolkit/object';

import { getPeriod, getPeriodKeys, getPreviousPeriod } from '../../../domain/period.js';
import {
  buildComparison,
  getComparedDurationMs,
  selectComparedRankings,
} from '../../../domain/ranking/comparison.js';
import { encodeCohort } from '../../../domain/ranking/cohort.js';
import { sumCounts } from '../../../domain/ranking/ranking.js';
import { buildRankingFromActivities } from '../../../domain/ranking/rankingDocument.js';
import { listSourceResults } from '../../../domain/ranking/sourceResults.js';

const LEAD_COHORT = encodeCohort({ ...sumCounts([]), leadCount: 1, qualifiedCount: 0 });

/** `time` is a wall-clock time of 2027, such as '03-10 10:40'. */
function parseTime(time, utcOffsetMinutes) {
  return Date.parse(`2027-${time.replace(' ', 'T')}:00Z`) - utcOffsetMinutes * 60_000;
}

/** Returns the comparison at `now`, and both periods' rankings of leads added at `leadTimes`. */
function buildPeriods({
  periodType,
  now,
  leadTimes,
  subjectType = 'member',
  utcOffsetMinutes = 480,
}) {
  const nowMs = parseTime(now, utcOffsetMinutes);
  const period = getPeriod(periodType, nowMs, utcOffsetMinutes);
  const periods = { period, previousPeriod: getPreviousPeriod(period, utcOffsetMinutes) };
  const allActivities = leadTimes
    .map((time) => parseTime(time, utcOffsetMinutes))
    .map((occurredAt) => ({
      occurredAt,
      dayKey: getPeriodKeys(occurredAt, utcOffsetMinutes).day,
      countField: 'leadCount',
      cohort: LEAD_COHORT,
      source: { taskId: 'booth', place: 'Mall/North', scenario: 'mall' },
    }));
  const rankingsByPeriod = Object.values(periods).map(({ startAt, endAt }) => {
    const activities = allActivities.filter(
      ({ occurredAt }) => occurredAt >= startAt && occurredAt < endAt,
    );
    return [buildRankingFromActivities({ key: { periodType, subjectType }, activities })];
  });
  const durationMs = getComparedDurationMs(periods, nowMs);
  return { comparison: buildComparison(periods, durationMs, utcOffsetMinutes), rankingsByPeriod };
}

function compareRankings(options) {
  const { comparison, rankingsByPeriod } = buildPeriods(options);
  return selectComparedRankings(comparison, rankingsByPeriod);
}

function compareLeadCounts(options) {
  return compareRankings(options).map((rankings) => sumCounts(rankings).leadCount);
}

// 10 March is a Wednesday. Each period has one lead before the limit and one after it.
const RUNNING_PERIODS = [
  ['day', ['03-10 09:59', '03-10 10:00', '03-09 09:59', '03-09 10:00']],
  ['week', ['03-09 23:59', '03-10 00:00', '03-02 23:59', '03-03 00:00']],
  ['month', ['03-09 23:59', '03-10 00:00', '02-09 23:59', '02-10 00:00']],
];

test.each(RUNNING_PERIODS)(
  'a running %s is compared through its last whole interval',
  (periodType, leadTimes) => {
    expect(compareLeadCounts({ periodType, now: '03-10 10:40', leadTimes })).toEqual([1, 1]);
  },
);

test.each(RUNNING_PERIODS)(
  "a place's running %s is compared in the same way",
  (periodType, leadTimes) => {
    const compared = compareRankings({
      periodType,
      now: '03-10 10:40',
      leadTimes,
      subjectType: 'source',
    });

    const rows = compared.flatMap((rankings) =>
      listSourceResults({ grouping: 'place', rankings, workedTasks: [] }),
    );

    const expectedRow = { place: 'Mall/North', leadCount: 1 };
    expect(rows).toMatchObject([expectedRow, expectedRow]);
  },
);

test('the end of March is compared through as many days as February has', () => {
  const leadTimes = ['03-28 12:00', '03-29 12:00', '02-28 12:00'];

  expect(compareLeadCounts({ periodType: 'month', now: '03-31 10:00', leadTimes })).toEqual([1, 1]);
});

test('both days end at the same time in a zone with a half-hour offset', () => {
  const leadTimes = ['03-10 10:29', '03-10 10:31', '03-09 10:29', '03-09 10:31'];

  const options = { periodType: 'day', now: '03-10 10:40', leadTimes, utcOffsetMinutes: 330 };

  expect(compareLeadCounts(options)).toEqual([1, 1]);
});

test('a week has no change on its first day', () => {
  const leadTimes = ['03-08 09:00', '03-01 09:00'];

  expect(compareRankings({ periodType: 'week', now: '03-08 10:40', leadTimes })).toBeNull();
});

test('a ranking without hourly counts gives no change', () => {
  const [periodType, leadTimes] = RUNNING_PERIODS[0];
  const { comparison, rankingsByPeriod } = buildPeriods({
    periodType,
    now: '03-10 10:40',
    leadTimes,
  });
  const [rankings, [previous]] = rankingsByPeriod;

  expect(
    selectComparedRankings(comparison, [rankings, [omit(previous, ['hourlyCounts'])]]),
  ).toBeNull();
});
