import { handleLeadWrite } from '../../../functions/src/erp/pushHandlers.js';
import { updateLeadRankings } from '../../../functions/src/ranking/updateLeadRankings.js';
import { setErpFailureMode } from '../../support/erp/erpClient.js';
import {
  changeLead,
  createProjectWithLead,
  createPushSettings,
  readLead,
} from '../../support/erp/erpFixtures.js';
import { createUniqueId } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { readRanking } from '../../support/ranking/rankingFixtures.js';

let project, lead;

isolateDatabasePerTest();

beforeEach(async () => {
  ({ project, lead } = await createProjectWithLead());
});

/** Pushes a new version of the lead, to which the ERP replies with `status`. */
async function pushVersion(status) {
  await setErpFailureMode(project, status === 200 ? { type: 'none' } : { type: 'status', status });
  await handleLeadWrite(await changeLead(lead, { notes: createUniqueId() }), createPushSettings());
  await updateLeadRankings(null, await readLead(lead));
}

async function readScore() {
  const ranking = await readRanking({ id: lead.teamId, projectId: project.id });
  return ranking?.score ?? 0;
}

test.each([
  [0, [409]],
  [1, [409, 200]],
  [0, [409, 409]],
  [0, [409, 422]],
  [1, [422]],
  [1, [200, 409]],
])('a lead scores %i after the ERP replies %j', async (expectedScore, statuses) => {
  for (const status of statuses) await pushVersion(status);

  expect(await readScore()).toBe(expectedScore);
});

test('a lead that was refused under 1.1.1 keeps its point after another 409', async () => {
  await changeLead(lead, { erpPushError: 'HTTP 409' });

  await pushVersion(409);

  expect(await readScore()).toBe(1);
});
