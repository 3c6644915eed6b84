import { noop } from 'es-toolkit/function';

import { createQueueStorage } from '../../src/services/queue/queueStorage.js';
import { createStoredValue } from '../../src/services/storedValue.js';
import { createStaffedProject } from '../support/fixtures.js';
import { addLead, waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { restartServices, startServices } from '../support/startServices.js';
import { waitUntil } from '../support/waitUntil.js';

let prospector;
let services;
let device;
let brochureUri;

beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
  ({ device } = services);
  brochureUri = device.files.getDocumentUri('brochures/attachment-1/Prices.pdf');
  await device.files.write(brochureUri, '%PDF-1.7');
  services = await restartServices(services);
});

async function signOut() {
  await services.session.signOut();
  const storedCheckpoint = createStoredValue(device.storage, 'accessCleanup');
  await waitUntil(async () => (await storedCheckpoint.read()).userId === null);
}

async function readStoredItems() {
  return (await createQueueStorage(device.storage, prospector.id).readAll()).items;
}

test("a restart keeps the signed-in user's files", async () => {
  services = await restartServices(services);

  expect(await device.files.getSize(brochureUri)).not.toBeNull();
});

test('a deletion that the end of the process interrupted is repeated at the next start', async () => {
  const deletion = jest.spyOn(device.files, 'deleteDirectory').mockReturnValue(new Promise(noop));
  await services.session.signOut();
  await waitUntil(() => deletion.mock.calls.length > 0);
  deletion.mockRestore();

  services = await restartServices(services);

  expect(await device.files.getSize(brochureUri)).toBeNull();
});

test('a restart deletes the last export', async () => {
  const exportUri = device.files.getCacheUri('exports/export-1/leads.csv');
  await device.files.write(exportUri, 'Chen Jing');

  services = await restartServices(services);

  expect(await device.files.getSize(exportUri)).toBeNull();
});

test('sign-out removes delivered reminders from the notification tray', async () => {
  const { store } = device.notifications;
  store.setState({ deliveredReminders: [{ id: 'lead-1', title: 'Follow up with Chen Jing' }] });

  await signOut();

  expect(store.getState().deliveredReminders).toEqual([]);
});

test('sign-out removes the uploaded queue items and keeps the pending one', async () => {
  await addLead(services, { name: 'Chen Jing' });
  await waitForEmptyQueue(services);
  device.network.setIsOnline(false);
  await addLead(services, { name: 'Zhou Yan' });

  await signOut();

  expect(await readStoredItems()).toMatchObject([{ payload: { name: 'Zhou Yan' } }]);
});
