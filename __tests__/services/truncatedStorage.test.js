import { readDocument } from '../../functions/src/database.js';
import { signIn } from '../support/buildServices.js';
import { createStaffedProject } from '../support/fixtures.js';
import { addLead, uploadQueue, waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { rewindClock, startShift, walkDistance } from '../support/shift/shiftSteps.js';
import { startServices } from '../support/startServices.js';
import { waitUntil } from '../support/waitUntil.js';

let prospector;
let device;
let shift;
let leadId;

// The app has stopped offline and on shift, with a lead in its queue and a value under every key.
beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
  const services = await startServices({ user: prospector });
  ({ device } = services);
  rewindClock(device);
  shift = await startShift(services);
  await waitForEmptyQueue(services);
  device.network.setIsOnline(false);
  leadId = await addLead(services);
  services.preferences.setState({ language: 'en' });
  await services.seenUpdates.markLeadsSeen(prospector.id, [{ id: leadId, status: 'visited' }]);
  await services.cache.save();
  await services.stop();
  await device.storage.setItem('minimumVersion', '{"schemaVersion":1,"value":null}');
  for (const level of ['warn', 'error']) jest.spyOn(console, level).mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

/** Cuts the values whose keys match `keyPattern` in half, and starts the app again. */
async function restartWithTruncated(keyPattern) {
  const keys = (await device.storage.getAllKeys()).filter((key) => keyPattern.test(key));
  if (keys.length === 0) throw new Error(`No stored key matches ${keyPattern}`);
  for (const [key, json] of await device.storage.multiGet(keys)) {
    await device.storage.setItem(key, json.slice(0, json.length / 2));
  }
  return startServices({ device });
}

test.each([/^session$/, /^shiftRecording$/, /^accessCleanup$/, /^routeSegment\//])(
  'the shift goes on and the queue uploads after %s is truncated',
  async (keyPattern) => {
    const services = await restartWithTruncated(keyPattern);

    await walkDistance(device, 50);
    await uploadQueue(services);

    expect(services.tracker.store.getState()).toMatchObject({
      shift: { id: shift.id },
      lastPoint: { recordedAt: expect.any(Number) },
    });
    expect(await readDocument(`leads/${leadId}`)).not.toBeNull();
  },
);

test('the queue uploads after every other value but the credentials is truncated', async () => {
  const services = await restartWithTruncated(/^(?!queue\/|firebase:)/);

  await uploadQueue(services);

  expect(await readDocument(`leads/${leadId}`)).not.toBeNull();
});

test('a truncated session is restored from the server', async () => {
  const { session } = await restartWithTruncated(/^session$/);

  device.network.setIsOnline(true);

  expect(await waitUntil(() => session.store.getState().profile)).toMatchObject(prospector);
});

test('truncated credentials keep the queue for the next sign-in', async () => {
  const services = await restartWithTruncated(/^firebase:/);
  device.network.setIsOnline(true);
  await waitUntil(() => services.session.store.getState().userId === null);

  await signIn(services, prospector);

  expect(await waitUntil(() => readDocument(`leads/${leadId}`))).toMatchObject({ id: leadId });
});

test('location stops when the running shift cannot be recovered', async () => {
  await device.files.delete(device.files.getDocumentUri('runningShift'));

  await restartWithTruncated(/^shiftRecording$/);

  expect(device.location.store.getState().backgroundUpdates).toBeNull();
});

test('a truncated route segment is deleted', async () => {
  await restartWithTruncated(/^routeSegment\//);

  expect((await device.storage.getAllKeys()).join()).not.toContain('routeSegment/');
});

test('a truncated queue item blocks no other', async () => {
  const services = await restartWithTruncated(/^queue\/.*0001$/);

  await uploadQueue(services);

  expect(await readDocument(`leads/${leadId}`)).not.toBeNull();
});
