import { startJsonServer } from '../../../dev/server/httpServer.js';
import { applyEvents } from '../../../functions/src/erp/applyEvents.js';
import { handleLeadWrite } from '../../../functions/src/erp/pushHandlers.js';
import { updateLeadRankings } from '../../../functions/src/ranking/updateLeadRankings.js';
import { buildErpEvent, setErpFailureMode } from '../../support/erp/erpClient.js';
import {
  changeLead,
  createProjectWithLead,
  createPushSettings,
  readLead,
} from '../../support/erp/erpFixtures.js';
import { createUniqueId, createUniquePhone } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { readRanking } from '../../support/ranking/rankingFixtures.js';

let project, lead;

isolateDatabasePerTest();

beforeEach(async () => {
  ({ project, lead } = await createProjectWithLead());
});

/** Pushes a new version of the lead, to which the ERP replies with `status`. */
async function pushVersion(status, fields = { notes: createUniqueId() }) {
  await setErpFailureMode(project, status === 200 ? { type: 'none' } : { type: 'status', status });
  await handleLeadWrite(await changeLead(lead, fields), createPushSettings());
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

describe('an accepted lead whose number is corrected', () => {
  beforeEach(() => pushVersion(200));

  test.each([
    [0, [409]],
    [1, [409, 200]],
    [1, [200, 409]],
    [1, [422]],
  ])('scores %i after the ERP replies %j', async (expectedScore, [firstStatus, ...statuses]) => {
    await pushVersion(firstStatus, { phone: createUniquePhone() });
    for (const status of statuses) await pushVersion(status);

    expect(await readScore()).toBe(expectedScore);
  });

  test("receives no event of the previous number's customer once the ERP names another", async () => {
    const { erpCustomerId } = await readLead(lead);
    const server = await startJsonServer(0, () => ({ body: { erpCustomerId: 'K2' } }));
    const change = await changeLead(lead, { phone: createUniquePhone() });
    await handleLeadWrite(change, { ...createPushSettings(), url: server.url });
    await server.stop();

    await applyEvents([buildErpEvent(project, lead, { erpCustomerId })], Date.now());

    expect(await readLead(lead)).toMatchObject({ erpCustomerId: 'K2', visitedAt: null });
  });
});
