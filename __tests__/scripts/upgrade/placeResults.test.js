import { countBy } from 'es-toolkit/array';

import { getPeriod } from '../../../domain/period.js';
import { readDocument, readDocuments } from '../../../functions/src/database.js';
import { rebuildRankings } from '../../../functions/src/ranking/rebuildRankings.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { readSourceResults } from '../../support/ranking/readSourceResults.js';
import { listFixtureDocuments } from '../../support/upgrade/readFixtures.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

isolateDatabasePerTest();

async function readMigratedResults(grouping) {
  const allLeads = listFixtureDocuments(await upgradeProject(), 'leads');
  const project = await readDocument('projects/lakeview');
  const timestampMs = allLeads.find((lead) => lead.sourceTaskId && !lead.deleted).createdAt;
  const { startAt, endAt } = getPeriod('month', timestampMs, project.utcOffsetMinutes);
  const leads = allLeads.filter(
    ({ projectId, deleted, createdAt }) =>
      projectId === project.id && !deleted && createdAt >= startAt && createdAt < endAt,
  );
  const rows = await readSourceResults(project, { grouping, timestampMs });
  return { leads, rows: rows.filter((row) => row.leadCount > 0) };
}

test("leads from 1.1.1 appear under their tasks' titles", async () => {
  const { leads, rows } = await readMigratedResults('place');

  expect(Object.fromEntries(rows.map((row) => [row.place, row.leadCount]))).toEqual(
    countBy(leads, (lead) => lead.sourceTaskTitle),
  );
});

test('leads from 1.1.1 appear under "other"', async () => {
  const { leads, rows } = await readMigratedResults('scenario');

  expect(rows).toMatchObject([{ scenario: 'other', leadCount: leads.length }]);
});

test('a rebuild changes no result that the migration wrote', async () => {
  const readResults = () =>
    Promise.all(['rankings', 'teamSchedules'].map((collection) => readDocuments({ collection })));
  await upgradeProject();
  const migratedResults = await readResults();

  await rebuildRankings('lakeview');

  expect(await readResults()).toEqual(migratedResults);
});
