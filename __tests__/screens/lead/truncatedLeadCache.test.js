// An offline start of a prospector whose leads do not all fit in the stored cache.

import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { DAY_MS } from '../../../domain/time.js';
import { getOwnScope } from '../../../domain/scope.js';
import { getDataKey } from '../../../src/services/cache/liveQueries.service.js';
import { buildLeadsQuery } from '../../../src/services/queries/leads.query.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { buildTestLead, createLead } from '../../support/lead/leadFixtures.js';
import { isCached, openLeadList } from '../../support/lead/leadSteps.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { startServices } from '../../support/startServices.js';
import { fillField, pressButton } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let device;
let oldestLead;

// The long leads exist only in the cache, because saving 400 of them to the server is slow.
async function cacheLeads(prospector) {
  const longLeads = range(400).map((index) =>
    buildTestLead(prospector, { notes: '三'.repeat(1900) + index }),
  );
  const newestLead = buildTestLead(prospector, { nextFollowUpAt: Date.now() + DAY_MS });
  const leads = [newestLead, ...longLeads, oldestLead];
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
  oldestLead = await createLead(prospector, {
    notes: '三'.repeat(2000),
    nextFollowUpAt: Date.now() + DAY_MS,
  });
  await cacheLeads(prospector);
  device.network.setIsOnline(false);
  await renderApp({ device });
});

test('the list says that it is partial', async () => {
  await openLeadList();

  const list = within(screen.getByTestId('lead-list'));
  expect(await list.findByText('Partial list')).toBeOnTheScreen();
});

test('the list is no longer partial once the server has answered', async () => {
  await openLeadList();

  device.network.setIsOnline(true);

  await screen.findByText('All 1');
  expect(screen.queryByText('Partial list')).toBeNull();
});

test('the phone of a lead that was not stored is reported as unchecked', async () => {
  await pressButton('Add lead');

  await fillField('Phone', oldestLead.phone);

  expect(await screen.findByText(/Couldn't check for a duplicate/)).toBeOnTheScreen();
});
