import { readAccounts } from '../../../functions/src/auth/accounts.js';
import { readDocument } from '../../../functions/src/database.js';
import { revokeSessions } from '../../../scripts/commands/revokeSessions.js';
import { runMigration } from '../../../scripts/migration/runMigration.js';
import { MIGRATION_STEPS } from '../../../scripts/migration/steps.js';
import { createUniqueId, saveDocument } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { FIXTURE_IDS } from '../../support/upgrade/readFixtures.js';
import { startUpgradedServices } from '../../support/upgrade/startUpgradedServices.js';
import { loadProject } from '../../support/upgrade/upgradeSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

isolateDatabasePerTest();

test('a director who had two accounts keeps only the newer one', async () => {
  await loadProject();
  const director = await readDocument(`users/${FIXTURE_IDS.users.director}`);
  const olderId = createUniqueId();
  await saveDocument('users', { ...director, id: olderId, createdAt: director.createdAt - 1 });
  const passkey = await saveDocument('passkeys', { id: createUniqueId(), userId: olderId });

  await runMigration(MIGRATION_STEPS);

  expect(await readAccounts(director.phone)).toMatchObject([{ id: director.id }]);
  expect(await readDocument(`passkeys/${passkey.id}`)).toBeNull();
});

test('a session from 1.1.1 can be revoked', async () => {
  const { services } = await startUpgradedServices();
  const { store } = services.session;
  await revokeSessions(store.getState().profile.phone);

  services.device.network.setIsOnline(true);

  await waitUntil(() => store.getState().userId === null);
  expect(store.getState().profile).toBeNull();
});
