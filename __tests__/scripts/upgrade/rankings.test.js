import { groupBy } from 'es-toolkit/array';
import { mapValues, pick } from 'es-toolkit/object';

import {
  COUNT_FIELDS,
  mergeRankingsBySubject,
  sortRankings,
  sumCounts,
} from '../../../domain/ranking/ranking.js';
import { readDocuments } from '../../../functions/src/database.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { runAdminCommand } from '../../support/runAdminCommand.js';
import { listFixtureDocuments } from '../../support/upgrade/readFixtures.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

const RESULT_FIELDS = ['subjectId', 'subjectName', ...COUNT_FIELDS, 'score', 'lastActivityAt'];

let storedRankings;

isolateDatabasePerTest();

beforeEach(async () => {
  storedRankings = listFixtureDocuments(await upgradeProject(), 'rankings');
});

/** The subject types are those of 1.1.1. */
async function readRankings() {
  const rankings = await readDocuments({ collection: 'rankings' });
  return rankings.filter(({ subjectType }) => ['member', 'team'].includes(subjectType));
}

/** Returns each subject's results by period, as the project's ranking shows them. */
function summarizeRankings(rankings) {
  const rankingsByPeriod = groupBy(rankings, (row) => `${row.periodType} ${row.periodKey}`);
  return mapValues(rankingsByPeriod, (documents) =>
    sortRankings(mergeRankingsBySubject(documents)).map((row) => pick(row, RESULT_FIELDS)),
  );
}

test("the migration changes nobody's points", async () => {
  expect(summarizeRankings(await readRankings())).toEqual(summarizeRankings(storedRankings));
});

test('rebuild-rankings changes no migrated ranking', async () => {
  const migratedRankings = await readRankings();

  const { exitCode } = await runAdminCommand(['rebuild-rankings', 'lakeview']);

  expect(exitCode).toBe(0);
  expect(await readRankings()).toEqual(migratedRankings);
});

test("each team's members add up to the team after the migration", async () => {
  const rankingsByType = groupBy(await readRankings(), (row) => row.subjectType);
  const sumByTeam = (rows) =>
    mapValues(
      groupBy(rows, (row) => `${row.periodType} ${row.periodKey} ${row.teamId}`),
      sumCounts,
    );

  expect(sumByTeam(rankingsByType.member)).toEqual(sumByTeam(rankingsByType.team));
});
