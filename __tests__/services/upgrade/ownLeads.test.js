import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { listOwnLeads, readOwnLeads, syncOwnLeads } from '../../support/lead/ownLeadSteps.js';
import { uploadQueue } from '../../support/queue/queueSteps.js';
import { restartServices } from '../../support/startServices.js';
import { FIXTURE_IDS } from '../../support/upgrade/readFixtures.js';
import { startUpgradedServices } from '../../support/upgrade/startUpgradedServices.js';

isolateDatabasePerTest();

test('the leads that 1.1.1 cached survive a second offline start', async () => {
  const { fixtures, services } = await startUpgradedServices();

  const restarted = await restartServices(services);

  expect(listOwnLeads(restarted)).toHaveLength(fixtures.phone.storage.cache.list.rows.length);
});

test("the first sync replaces them with the server's migrated leads", async () => {
  const { services } = await startUpgradedServices();
  // The queue of the fixture would change leads during the comparison.
  await uploadQueue(services);

  expect(await syncOwnLeads(services)).toEqual(
    await readOwnLeads({ id: FIXTURE_IDS.users.prospector }),
  );
});
