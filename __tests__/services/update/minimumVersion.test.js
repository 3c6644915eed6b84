import { readDocument } from '../../../functions/src/database.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { addLead, getUploadStates, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import {
  readShiftDocuments,
  rewindClock,
  startShift,
  walkDistance,
} from '../../support/shift/shiftSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';
import {
  NEXT_VERSION,
  requireUpdate,
  saveMinimumVersion,
} from '../../support/update/minimumVersionSteps.js';

let services;

isolateDatabasePerTest();

beforeEach(async () => {
  const { prospector } = await createStaffedProject();
  services = await startServices({ user: prospector });
});

function installUpdate() {
  services.device.system.appVersion = NEXT_VERSION;
  return restartServices(services);
}

test('an app at the minimum uploads', async () => {
  await saveMinimumVersion(services.device.system.appVersion);

  await addLead(services);
  await services.queue.flush();

  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('an app below the minimum keeps a record and does not upload it', async () => {
  await requireUpdate(services);

  const leadId = await addLead(services);
  await services.queue.flush();

  expect(getUploadStates(services)).toEqual(['pending']);
  expect(await readDocument(`leads/${leadId}`)).toBeNull();
});

test('the record uploads after the update', async () => {
  await requireUpdate(services);
  const leadId = await addLead(services);

  await waitForEmptyQueue(await installUpdate());

  expect(await readDocument(`leads/${leadId}`)).toMatchObject({ name: 'Zhou Yan' });
});

test('the record uploads when the minimum is lowered', async () => {
  await requireUpdate(services);
  const leadId = await addLead(services);
  await services.queue.flush();

  await saveMinimumVersion('1.0.0');
  await waitForEmptyQueue(services);

  expect(await readDocument(`leads/${leadId}`)).toMatchObject({ name: 'Zhou Yan' });
});

test('a minimum raised while the phone was offline applies to its first upload', async () => {
  services.device.network.setIsOnline(false);
  await addLead(services);
  await saveMinimumVersion(NEXT_VERSION);

  services.device.network.setIsOnline(true);
  await services.queue.flush();

  expect(getUploadStates(services)).toEqual(['pending']);
});

test('the background task learns the minimum without a listener', async () => {
  rewindClock(services.device);
  const shift = await startShift(services);
  await waitForEmptyQueue(services);
  services.minimumVersion.stop();
  await saveMinimumVersion(NEXT_VERSION);
  services.device.appState.setIsActive(false);

  services.device.clock.setNow(Date.now() - 60_000);
  await walkDistance(services.device, 30);

  expect(services.minimumVersion.store.getState().isUpdateRequired).toBe(true);
  expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(1);
});

test('a route recorded below the minimum uploads whole after the update', async () => {
  rewindClock(services.device);
  const shift = await startShift(services);
  await waitForEmptyQueue(services);
  await requireUpdate(services);
  await walkDistance(services.device, 104);
  const pointCountBeforeUpdate = (await readShiftDocuments('trackPoints', shift)).length;

  await waitForEmptyQueue(await installUpdate());

  expect(pointCountBeforeUpdate).toBe(1);
  expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(5);
});
