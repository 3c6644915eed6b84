// Records on a wrong clock. The time is not simulated: the clock asks the emulator.

import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { isUploadedLate } from '../../../domain/clock/lateUpload.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { matchTime, restartWithSkew, startOfflineSince } from '../../support/clock/clockSteps.js';
import { createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { buildTestLead, createLead } from '../../support/lead/leadFixtures.js';
import {
  addFollowUp,
  addLead,
  getUploadStates,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import {
  MAJOR_ACCOUNT_VALUES,
  addTestCheckIn,
  createTask,
} from '../../support/task/taskFixtures.js';
import { listFixtureQueueItems, readFixtures } from '../../support/upgrade/readFixtures.js';

let manager;
let prospector;

beforeAll(async () => {
  ({ manager, prospector } = await createStaffedProject());
});

async function startOnSkewedClock(skewMs) {
  const device = createFakeDeviceCore();
  device.clock.setSkew(skewMs);
  const services = await startServices({ user: prospector, device, isTimeSimulated: false });
  await services.clock.verify();
  return services;
}

/** The clock is set while the app is closed, so only the server can tell that it is wrong. */
async function startOfflineWithWrongOffset(skewMs) {
  const services = await startOnSkewedClock(0);
  services.device.network.setIsOnline(false);
  return restartWithSkew(services, skewMs, { isTimeSimulated: false });
}

async function saveLead(services) {
  return `leads/${await addLead(services)}`;
}

async function saveFollowUp(services) {
  const id = createUniqueId();
  await addFollowUp(services, { id, leadId: (await createLead(prospector)).id });
  return `followUps/${id}`;
}

async function saveStatusChange(services, leadOverrides) {
  const lead = await createLead(prospector, leadOverrides);
  await services.leads.setFieldStatus(lead, 'lost');
  return `leads/${lead.id}`;
}

async function saveMajorAccount(services) {
  const id = createUniqueId();
  await services.tasks.addMajorAccount(id, MAJOR_ACCOUNT_VALUES);
  return `tasks/${id}`;
}

async function saveCheckIn(services, task) {
  return `checkIns/${await addTestCheckIn(services, task)}`;
}

function createClosedTask() {
  const endAt = Date.now() - 2 * HOUR_MS;
  return createTask(manager, [prospector], { startAt: endAt - 4 * HOUR_MS, endAt });
}

test.each([40, 400])(
  "a lead added on a clock %d days behind has today's date",
  async (dayCount) => {
    const services = await startOnSkewedClock(-dayCount * DAY_MS);

    const documentPath = await saveLead(services);
    await uploadQueue(services);

    const lead = await readDocument(documentPath);
    expect(lead.createdAt).toEqual(matchTime());
    expect(lead.uploadedAt).toEqual(matchTime());
  },
);

test('setting the clock back 4 hours does not reopen a closed check-in', async () => {
  const task = await createClosedTask();
  const services = await startOnSkewedClock(0);

  services.device.clock.setSkew(-4 * HOUR_MS);
  const shift = await startShift(services);

  expect(shift.startedAt).toEqual(matchTime());
  await expect(saveCheckIn(services, task)).rejects.toMatchObject({
    reason: 'checkIn:windowEnded',
  });
});

test('a check-in on a set-back clock that cannot be verified is stored as late', async () => {
  const task = await createClosedTask();
  const offlineServices = await startOfflineSince(prospector, Date.now() - 5 * HOUR_MS);
  offlineServices.device.clock.setNow(Date.now());
  const services = await restartWithSkew(offlineServices, -4 * HOUR_MS);
  const shift = await startShift(services);
  const documentPath = await saveCheckIn(services, task);

  await uploadQueue(await restartWithSkew(services, 0));

  expect(isUploadedLate(await readDocument(documentPath))).toBe(true);
  expect(isUploadedLate(await readDocument(`shifts/${shift.id}`))).toBe(true);
});

test.each([
  ['lead', saveLead, 'createdAt'],
  ['follow-up', saveFollowUp, 'createdAt'],
  ['status change', saveStatusChange, 'lostAt'],
  ['major account', saveMajorAccount, 'startAt'],
])(
  'a %s queued on a clock 3 days ahead uploads with the real time',
  async (description, saveRecord, timeField) => {
    const services = await startOfflineWithWrongOffset(3 * DAY_MS);
    const documentPath = await saveRecord(services);

    await uploadQueue(services);

    expect((await readDocument(documentPath))[timeField]).toEqual(matchTime());
  },
);

test('a lead queued on a fast clock uploads with the real time after a restart', async () => {
  let services = await startOfflineWithWrongOffset(3 * HOUR_MS);
  const documentPath = await saveLead(services);

  services = await restartWithSkew(services, 0, { isTimeSimulated: false });
  await uploadQueue(services);

  expect((await readDocument(documentPath)).createdAt).toEqual(matchTime());
});

test.each([
  ['3 hours fast', 3 * HOUR_MS],
  ['40 days behind', -40 * DAY_MS],
])('a lead that 1.1.1 queued on a clock %s uploads with the real time', async (name, skewMs) => {
  const { device, stop } = await startOfflineWithWrongOffset(0);
  await stop();
  device.clock.setSkew(skewMs);
  const queuedAt = device.clock.now();
  const lead = buildTestLead(prospector, { createdAt: queuedAt });
  const storedItem = listFixtureQueueItems(readFixtures()).find(
    ({ documentId }) => documentId === 'leadPending',
  );
  const item = { ...storedItem, sequence: 1, documentId: lead.id, payload: lead, queuedAt };
  await device.storage.removeItem('clock');
  await device.storage.setItem(`queue/${prospector.id}/000000000001`, JSON.stringify(item));

  await uploadQueue(await startServices({ device, isTimeSimulated: false }));

  expect((await readDocument(`leads/${lead.id}`)).createdAt).toEqual(matchTime());
});

test('a lead that was queued before the clock was set keeps its time', async () => {
  let services = await startOfflineWithWrongOffset(0);
  const documentPath = await saveLead(services);

  services = await restartWithSkew(services, 15 * MINUTE_MS, { isTimeSimulated: false });
  await uploadQueue(services);

  expect((await readDocument(documentPath)).createdAt).toEqual(matchTime());
});

test('a corrected status change applies to a lead that is dated hours ahead', async () => {
  const services = await startOfflineWithWrongOffset(3 * DAY_MS);
  const documentPath = await saveStatusChange(services, { createdAt: Date.now() + DAY_MS / 2 });

  await uploadQueue(services);

  expect(await readDocument(documentPath)).toMatchObject({ status: 'lost' });
});

test('a corrected item is not corrected again after a failed upload and a restart', async () => {
  let services = await startOfflineWithWrongOffset(3 * HOUR_MS);
  const documentPath = await saveLead(services);
  await services.clock.verify();
  await services.queue.correctTimes();

  services = await restartWithSkew(services, 3 * HOUR_MS, { isTimeSimulated: false });
  await uploadQueue(services);

  expect(getUploadStates(services)).toEqual(['uploaded']);
  expect((await readDocument(documentPath)).createdAt).toEqual(matchTime());
});
