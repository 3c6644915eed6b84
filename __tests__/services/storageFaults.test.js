import { signIn } from '../support/buildServices.js';
import { createMember, createStaffedProject } from '../support/fixtures.js';
import { createLead, readProjectLeads } from '../support/lead/leadFixtures.js';
import {
  addLead,
  failCommits,
  getQueueItems,
  getUploadStates,
  uploadQueue,
  waitForEmptyQueue,
} from '../support/queue/queueSteps.js';
import { restartServices, startServices } from '../support/startServices.js';
import { readProjectDocuments } from '../support/task/taskFixtures.js';

let project;
let team;
let prospector;
let services;
let storage;

beforeEach(async () => {
  ({ project, team, prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
  ({ storage } = services.device);
  services.device.network.setIsOnline(false);
  services.device.location.setPermission({ level: 'background' });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

function failStorageMethod(methodName) {
  return jest.spyOn(storage, methodName).mockRejectedValue(new Error('SQLITE_FULL'));
}

async function uploadAndReadShifts() {
  await uploadQueue(services);
  return readProjectDocuments('shifts', project);
}

test('a save whose write took effect but reported failure is absent after a restart', async () => {
  const { multiSet } = storage;
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (entries) => {
    await multiSet(entries);
    throw new Error('Failed to write manifest file');
  });
  await expect(addLead(services)).rejects.toMatchObject({ reason: 'common:storageFailed' });

  services = await restartServices(services);

  expect(getQueueItems(services)).toEqual([]);
});

describe('while storage is full', () => {
  async function uploadAndReadLeadNames() {
    failStorageMethod('multiSet');
    services.device.network.setIsOnline(true);
    await services.queue.flush();
    return (await readProjectLeads(project)).map((lead) => lead.name).sort();
  }

  test('every queued lead uploads and leaves the queue', async () => {
    await addLead(services, { name: 'He Jun' });
    await addLead(services, { name: 'Zhou Yan' });

    expect(await uploadAndReadLeadNames()).toEqual(['He Jun', 'Zhou Yan']);
    expect(getQueueItems(services)).toEqual([]);
  });

  test('a rejected lead blocks no later one', async () => {
    const { phone } = await createLead(prospector, { name: 'He Jun' });
    await addLead(services, { name: 'Mr He', phone });
    await addLead(services, { name: 'Zhou Yan' });

    expect(await uploadAndReadLeadNames()).toEqual(['He Jun', 'Zhou Yan']);
    expect(getUploadStates(services)).toEqual(['rejected']);
  });

  test('Retry uploads a rejected lead', async () => {
    await addLead(services, { name: 'He Jun' });
    const denial = { code: 'permission-denied' };
    jest.spyOn(services.database, 'commitBatch').mockRejectedValueOnce(denial);
    await uploadQueue(services);
    failStorageMethod('multiSet');

    await services.queue.retry(getQueueItems(services));

    expect(await readProjectLeads(project)).toMatchObject([{ name: 'He Jun' }]);
  });
});

test('the user stays signed in when the app starts with full storage', async () => {
  failStorageMethod('setItem');

  services = await restartServices(services);

  expect(await services.session.isAuthenticatedAs(prospector.id)).toBe(true);
});

test("pruning the previous user's uploaded items keeps the next user's pending items", async () => {
  services.device.network.setIsOnline(true);
  await addLead(services);
  await waitForEmptyQueue(services);
  const uploadedItems = getQueueItems(services);
  await signIn(services, await createMember(team));
  services.device.network.setIsOnline(false);
  await addLead(services);

  await services.queue.prune(uploadedItems);

  expect(getUploadStates(services)).toEqual(['pending']);
});

test('items whose first read failed are shown once a later read succeeds', async () => {
  await addLead(services);
  await services.session.signOut();
  services = await restartServices(services);
  const failingRead = failStorageMethod('multiGet');
  services.device.network.setIsOnline(true);
  await signIn(services, prospector);
  failingRead.mockRestore();
  failCommits(services);

  await services.queue.flush();

  expect(getUploadStates(services)).toEqual(['pending']);
});

test('a shift whose start reported failure is not uploaded', async () => {
  failStorageMethod('setItem');
  await expect(services.tracker.startShift()).rejects.toThrow('SQLITE_FULL');

  expect(await uploadAndReadShifts()).toEqual([]);
});

test('a shift whose start was stored but not queued uploads after a restart', async () => {
  const failingWrite = failStorageMethod('multiSet');
  await services.tracker.startShift();
  failingWrite.mockRestore();

  services = await restartServices(services);
  await services.tracker.stopShift();

  expect(await uploadAndReadShifts()).toMatchObject([{ status: 'ended' }]);
});

test('a shift whose end is queued does not resume after a restart', async () => {
  await services.tracker.startShift();
  const failingRemoval = failStorageMethod('removeItem');
  await services.tracker.stopShift();
  failingRemoval.mockRestore();

  services = await restartServices(services);

  expect(services.tracker.store.getState()).toMatchObject({ shift: null, mode: null });
});
