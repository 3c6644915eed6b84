import { range } from 'es-toolkit/math';

import { NO_MEMBERSHIP, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { isCached } from '../../support/storedCache.js';
import { restartServices, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let prospector;
let services;

beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
});

async function persistQuery(name, data) {
  await services.cache.queryClient.fetchQuery({
    queryKey: [name],
    queryFn: () => data,
    meta: { isPersisted: true },
  });
  await waitUntil(() => isCached(services.device, name));
}

async function restartAndReadQuery(name) {
  const { cache } = await restartServices(services);
  return cache.queryClient.getQueryData([name]);
}

test('restores a persisted query after a restart', async () => {
  await persistQuery('tasks', [{ title: 'Metro exit 3' }]);

  expect(await restartAndReadQuery('tasks')).toEqual([{ title: 'Metro exit 3' }]);
});

test('restores a list that is larger than one storage row', async () => {
  const leads = range(2000).map((index) => ({ id: `lead-${index}`, notes: '三'.repeat(500) }));
  await persistQuery('leads', leads);

  expect(await restartAndReadQuery('leads')).toEqual(leads);
});

test('restores a field that the first document of a list lacks', async () => {
  const tasks = [{ id: 'first' }, { id: 'second', seriesId: 'weekly' }];
  await persistQuery('tasks', tasks);

  expect(await restartAndReadQuery('tasks')).toEqual(tasks);
});

test('a change to one document of a long list writes at most 50 KB', async () => {
  const members = range(1000).map((index) => ({ id: `member-${index}`, name: 'x'.repeat(300) }));
  await persistQuery('members', members);
  const multiSet = jest.spyOn(services.device.storage, 'multiSet');

  services.cache.setPersistedData(['members'], structuredClone(members).with(500, { id: 'new' }));
  await services.cache.save();

  expect(JSON.stringify(multiSet.mock.calls).length).toBeLessThan(50_000);
});

test('drops a list that lost a document to a truncated value', async () => {
  const members = range(100).map((index) => ({ id: `member-${index}`, name: 'x'.repeat(300) }));
  await persistQuery('members', members);
  const { storage } = services.device;
  await storage.removeItem((await storage.getAllKeys()).find((key) => /^cache.*\/1$/.test(key)));
  await services.stop();

  expect(await restartAndReadQuery('members')).toBeUndefined();
});

test.each([
  ['sign-out', () => services.session.signOut()],
  ['removal from the team', () => saveDocument('users', { ...prospector, ...NO_MEMBERSHIP })],
])('erases customer data on %s', async (description, changeAccess) => {
  await persistQuery('leads', [{ name: 'Chen Jing' }]);

  await changeAccess();
  await waitUntil(() => services.session.store.getState().project === null);

  expect(await isCached(services.device, 'Chen Jing')).toBe(false);
});
