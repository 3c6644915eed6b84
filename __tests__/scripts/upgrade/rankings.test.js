import { readDocuments } from '../../../functions/src/database.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { runAdminCommand } from '../../support/runAdminCommand.js';
import { listFixtureDocuments } from '../../support/upgrade/readFixtures.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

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

test('rankings are unchanged after the migration', async () => {
  expect(await readRankings()).toMatchObject(storedRankings);
});

test('rankings are unchanged after rebuild-rankings', async () => {
  const { exitCode } = await runAdminCommand(['rebuild-rankings', 'lakeview']);

  expect(exitCode).toBe(0);
  expect(await readRankings()).toMatchObject(storedRankings);
});
