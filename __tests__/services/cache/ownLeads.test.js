import { range } from 'es-toolkit/math';

import { matchesLeadFilter } from '../../../domain/lead/leadFilter.js';
import { getOwnScope } from '../../../domain/scope.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { getDatabase } from '../../../functions/src/database.js';
import { REFRESH_INTERVAL_MS } from '../../../src/services/ownLeads/ownLeads.service.js';
import { CHANGE_PAGE_SIZE } from '../../../src/services/queries/ownLeads.query.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { NO_MEMBERSHIP, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { buildTestLead, createLead, saveLeadBatch } from '../../support/lead/leadFixtures.js';
import { listOwnLeads, readOwnLeads, syncOwnLeads } from '../../support/lead/ownLeadSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';
import { isCached } from '../../support/storedCache.js';
import { waitUntil } from '../../support/waitUntil.js';

let manager;
let prospector;
let services;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
});

afterEach(() => jest.restoreAllMocks());

/** Saves the leads in one commit, so that they share a `writtenAt`, and syncs them. */
async function createSyncedLeads(leadCount) {
  const leads = range(leadCount).map(() => buildTestLead(prospector));
  await saveLeadBatch(leads);
  await syncOwnLeads(services);
  return leads;
}

/** Runs `changeServer` while the app is closed. */
async function restartAfter(changeServer) {
  await services.ownLeads.save();
  await services.stop();
  await changeServer();
  services = await startServices({ device: services.device });
}

function restartOffline() {
  return restartAfter(() => services.device.network.setIsOnline(false));
}

function setOwner(lead, owner) {
  return updateFields(`leads/${lead.id}`, { ownerId: owner.id });
}

/** Returns the list of the documents that the services receive from now on. */
function recordDocuments({ database, listeners }) {
  const received = [];
  const { listenToQuery } = listeners;
  const { fetchDocuments } = database;
  jest.spyOn(listeners, 'listenToQuery').mockImplementation((descriptor, { onData, onError }) =>
    listenToQuery(descriptor, {
      onData(documents) {
        received.push(...documents);
        onData(documents);
      },
      onError,
    }),
  );
  jest.spyOn(database, 'fetchDocuments').mockImplementation(async (descriptor) => {
    const documents = await fetchDocuments(descriptor);
    received.push(...documents);
    return documents;
  });
  return received;
}

test('downloads more leads than a page holds, although they share a write time', async () => {
  await createSyncedLeads(CHANGE_PAGE_SIZE + 5);

  expect(listOwnLeads(services)).toEqual(await readOwnLeads(prospector));
});

test("downloads a manager's own leads without the team's", async () => {
  await createLead(prospector);
  const { id } = await createLead(manager);

  expect(await syncOwnLeads(await startServices({ user: manager }))).toMatchObject([{ id }]);
});

test('a second start reads only the lead that changed', async () => {
  const [{ id }] = await createSyncedLeads(40);
  await restartAfter(() => updateFields(`leads/${id}`, { notes: 'Three bedrooms' }));
  const received = recordDocuments(services);

  await syncOwnLeads(services);

  expect(received).toMatchObject([{ id, notes: 'Three bedrooms' }]);
});

test('finds a lead that left without reading the others again', async () => {
  const [lead] = await createSyncedLeads(100);
  await restartAfter(() => setOwner(lead, manager));
  const received = recordDocuments(services);

  expect(await syncOwnLeads(services)).toEqual(await readOwnLeads(prospector));
  expect(received.length).toBeLessThanOrEqual(8);
});

test.each([
  ['a deletion', ([lead]) => updateFields(`leads/${lead.id}`, { deleted: true })],
  ['every lead leaves', (leads) => Promise.all(leads.map((lead) => setOwner(lead, manager)))],
  [
    'one lead leaves while another arrives',
    async ([lead]) => {
      await setOwner(lead, manager);
      await setOwner(await createLead(manager), prospector);
    },
  ],
  [
    'a write commits with an earlier time than the latest one on the phone',
    ([lead]) =>
      getDatabase()
        .doc(`leads/${lead.id}`)
        .update({ notes: 'Late', writeNonce: 7, writtenAt: new Date(Date.now() - MINUTE_MS) }),
  ],
  [
    'a stored value is truncated',
    async () => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      const { storage } = services.device;
      const key = (await storage.getAllKeys()).find((name) => /^ownLeads.*\/0$/.test(name));
      await storage.setItem(key, (await storage.getItem(key)).slice(0, 100));
    },
  ],
])("the phone's leads equal the server's after %s", async (description, applyChange) => {
  const leads = await createSyncedLeads(20);

  await restartAfter(() => applyChange(leads));

  expect(await syncOwnLeads(services)).toEqual(await readOwnLeads(prospector));
});

test('returning to the foreground removes a lead that an operator handed over', async () => {
  const [lead] = await createSyncedLeads(2);
  await syncOwnLeads(services);
  services.device.appState.setIsActive(false);
  await setOwner(lead, manager);

  services.device.appState.setIsActive(true);

  await waitUntil(() => listOwnLeads(services).length === 1);
  expect(listOwnLeads(services)).toEqual(await readOwnLeads(prospector));
});

test('a change to one lead writes at most 50 KB', async () => {
  const [{ id }] = await createSyncedLeads(100);
  await services.ownLeads.save();
  const multiSet = jest.spyOn(services.device.storage, 'multiSet');

  await updateFields(`leads/${id}`, { notes: 'Three bedrooms' });

  await waitUntil(() => isCached(services.device, 'Three bedrooms'));
  expect(JSON.stringify(multiSet.mock.calls).length).toBeLessThan(50_000);
});

test.each([
  ['chen', true],
  ['hen', true],
  ['chenjinx', false],
])('offline, the search for "%s" gives %s, as on the server', async (searchToken, expected) => {
  await createSyncedLeads(1);
  await restartOffline();

  const [lead] = listOwnLeads(services);

  expect(matchesLeadFilter(lead, { scope: getOwnScope(prospector), searchToken })).toBe(expected);
});

test('offline, a user without leads has an empty list', async () => {
  await syncOwnLeads(services);

  await restartOffline();

  expect(services.ownLeads.store.getState().leads).toEqual([]);
});

test('offline, an interrupted first download is not shown as the whole list', async () => {
  await saveLeadBatch(range(CHANGE_PAGE_SIZE + 5).map(() => buildTestLead(prospector)));
  const { ownLeads } = services;
  ownLeads.store.subscribe(() => queueMicrotask(ownLeads.stop));
  ownLeads.startSync();
  await waitUntil(() => isCached(services.device, 'Chen Jing'));

  const restarted = await restartServices(services);

  expect(restarted.ownLeads.store.getState().leads).toBeUndefined();
});

test.each([
  ['sign-out', () => services.session.signOut()],
  ['removal from the team', () => saveDocument('users', { ...prospector, ...NO_MEMBERSHIP })],
])('erases the leads on %s', async (description, changeAccess) => {
  await createSyncedLeads(1);

  await changeAccess();

  await waitUntil(() => services.ownLeads.store.getState().leads === undefined);
  expect(await isCached(services.device, 'Chen Jing')).toBe(false);
});

test('an open app removes a handed-over lead at its next periodic refresh', async () => {
  const [lead] = await createSyncedLeads(2);
  await restartAfter(() => {});
  const setInterval = jest.spyOn(globalThis, 'setInterval');
  await syncOwnLeads(services);
  const [refresh] = setInterval.mock.calls.find(([, delayMs]) => delayMs === REFRESH_INTERVAL_MS);
  await setOwner(lead, manager);

  refresh();

  await waitUntil(() => listOwnLeads(services).length === 1);
  expect(listOwnLeads(services)).toEqual(await readOwnLeads(prospector));
});

test('one new lead among 10,000 adds at most 50 KB of seen updates', async () => {
  const lead = buildTestLead(prospector);
  const leads = range(10_000).map((index) => ({ ...lead, id: `lead-${index}` }));
  await services.seenUpdates.registerLeads(prospector.id, leads);
  const multiSet = jest.spyOn(services.device.storage, 'multiSet');
  const setItem = jest.spyOn(services.device.storage, 'setItem');

  await services.seenUpdates.registerLeads(prospector.id, [lead, ...leads]);

  const json = JSON.stringify([multiSet.mock.calls, setItem.mock.calls]);
  expect(json).toContain(lead.id);
  expect(json.length).toBeLessThan(50_000);
});
