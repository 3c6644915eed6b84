// An offline start of a prospector whose leads do not all fit in the stored cache.

import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { DAY_MS } from '../../domain/time.js';
import { getOwnScope } from '../../domain/scope.js';
import { getDataKey } from '../../src/services/cache/liveQueries.service.js';
import { buildLeadsQuery } from '../../src/services/queries/leads.query.js';
import { createStaffedProject } from '../support/fixtures.js';
import { buildTestLead, createLead } from '../support/leadFixtures.js';
import { isCached, openLeadList } from '../support/leadSteps.js';
import { createTestDevice, renderApp } from '../support/renderApp.js';
import { startServices } from '../support/startServices.js';
import { waitUntil } from '../support/waitUntil.js';

let device;

// The long leads exist only in the cache, because each one on the server would run its triggers.
async function cacheLeads(prospector, oldestLead) {
  const longLeads = range(400).map((index) =>
    buildTestLead(prospector, { notes: '三'.repeat(1900) + index }),
  );
  const leads = [...longLeads, oldestLead];
  const { cache, reminders, stop } = await startServices({ user: prospector, device });
  await cache.queryClient.fetchQuery({
    queryKey: getDataKey(buildLeadsQuery({ scope: getOwnScope(prospector) })),
    queryFn: () => leads,
    meta: { isPersisted: true },
  });
  await reminders.syncReminders(leads, { isTruncated: false });
  await waitUntil(() => isCached(device, leads[0].id));
  await stop();
}

beforeEach(async () => {
  const { prospector } = await createStaffedProject();
  device = createTestDevice();
  device.notifications.setPermission('granted');
  const oldestLead = await createLead(prospector, {
    notes: '三'.repeat(2000),
    nextFollowUpAt: Date.now() + DAY_MS,
  });
  await cacheLeads(prospector, oldestLead);
  device.network.setIsOnline(false);
  await renderApp({ device });
  await openLeadList();
});

test('the list says that it is partial', async () => {
  expect(await screen.findByText('Partial list')).toBeOnTheScreen();
});

test('the list is no longer partial once the server has answered', async () => {
  device.network.setIsOnline(true);

  await screen.findByText('All 1');
  expect(screen.queryByText('Partial list')).toBeNull();
});

test('the reminder of a lead that was not stored stays scheduled', async () => {
  expect(await device.notifications.listReminders()).toHaveLength(1);
});
