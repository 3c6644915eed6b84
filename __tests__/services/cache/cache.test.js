import { range } from 'es-toolkit/math';

import { NO_MEMBERSHIP, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { restartServices, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let prospector;
let services;

beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
});

async function readStoredCache() {
  return (await services.device.storage.getItem('cache')) ?? '';
}

async function persistQuery(name, data) {
  await services.cache.queryClient.fetchQuery({
    queryKey: [name],
    queryFn: () => data,
    meta: { isPersisted: true },
  });
  await waitUntil(async () => (await readStoredCache()).includes(name));
}

async function restartAndReadQuery(name) {
  const { cache } = await restartServices(services);
  return cache.queryClient.getQueryData([name]);
}

test('restores a persisted query after a restart', async () => {
  await persistQuery('tasks', [{ title: 'Metro exit 3' }]);

  expect(await restartAndReadQuery('tasks')).toEqual([{ title: 'Metro exit 3' }]);
});

describe('with more data than one storage row holds', () => {
  const leads = range(3000).map((index) => ({ index, notes: '三'.repeat(500) + index }));

  beforeEach(async () => {
    await persistQuery('leads', leads);
    await persistQuery('tasks', [{ title: 'Metro exit 3' }]);
  });

  test('keeps the short lists whole', async () => {
    expect(await restartAndReadQuery('tasks')).toHaveLength(1);
  });

  test('keeps the start of the longest list', async () => {
    expect((await restartAndReadQuery('leads')).slice(0, 1000)).toEqual(leads.slice(0, 1000));
  });
});

test.each([
  ['sign-out', () => services.session.signOut()],
  ['removal from the team', () => saveDocument('users', { ...prospector, ...NO_MEMBERSHIP })],
])('erases customer data on %s', async (description, changeAccess) => {
  await persistQuery('leads', [{ name: 'Chen Jing' }]);

  await changeAccess();
  await waitUntil(() => services.session.store.getState().project === null);

  expect(await readStoredCache()).not.toContain('Chen Jing');
});
