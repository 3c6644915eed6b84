// Entries as release 1.0.0 stores them. They are written out, not built by the app's code, so that
// a change of format without a migration fails here.

import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { getPeriodKeys, getPeriodRange } from '../../../domain/period.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { getUploadStates, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { readShiftDocuments } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import { createTask } from '../../support/task/taskFixtures.js';

let project;
let manager;
let prospector;
let device;
let savedAt;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  device = createFakeDeviceCore();
  savedAt = Date.now() - MINUTE_MS;
});

async function uploadStoredEntries(entries) {
  const { stop } = await startServices({ user: prospector, device });
  await stop();
  for (const [index, entry] of entries.entries()) {
    const sequence = index + 1;
    const item = {
      schemaVersion: 1,
      sequence,
      queuedAt: savedAt,
      uploaded: false,
      rejection: null,
      ...entry,
    };
    await device.storage.setItem(
      `queue/${prospector.id}/00000000000${sequence}`,
      JSON.stringify(item),
    );
  }
  const services = await startServices({ device });
  await waitForEmptyQueue(services);
  return services;
}

function buildLeadPayload(id) {
  return {
    id,
    projectId: project.id,
    teamId: prospector.teamId,
    ownerId: prospector.id,
    ownerName: 'Li Na',
    createdBy: prospector.id,
    createdByName: 'Li Na',
    name: 'Zhou Yan',
    phone: '13800000000',
    intention: 'A',
    notes: '',
    searchTokens: ['z'],
    sourceTaskId: null,
    sourceTaskTitle: null,
    sourceLat: null,
    sourceLng: null,
    status: 'new',
    fieldStatus: 'new',
    fieldStatusAt: savedAt,
    lostAt: null,
    erpCustomerId: null,
    erpStatus: null,
    erpStatusAt: null,
    erpPushError: null,
    visitedAt: null,
    subscribedAt: null,
    signedAt: null,
    nextFollowUpAt: null,
    lastFollowUpAt: null,
    lastFollowUpNote: null,
    deleted: false,
    createdAt: savedAt,
    updatedAt: savedAt,
  };
}

test('uploads a version 1 lead with its edit and follow-up', async () => {
  const leadId = createUniqueId();
  const edit = {
    kind: 'edit',
    userId: prospector.id,
    changedAt: savedAt,
    name: '周燕',
    intention: 'B',
    notes: '',
  };
  const followUp = {
    id: createUniqueId(),
    projectId: project.id,
    leadId,
    authorId: prospector.id,
    authorName: 'Li Na',
    origin: 'field',
    method: 'call',
    status: null,
    note: 'Called',
    nextAt: null,
    createdAt: savedAt,
  };

  await uploadStoredEntries([
    { type: 'lead', documentId: leadId, parentId: null, payload: buildLeadPayload(leadId) },
    { type: 'leadChange', documentId: createUniqueId(), parentId: leadId, payload: edit },
    { type: 'followUp', documentId: followUp.id, parentId: leadId, payload: followUp },
  ]);

  expect(await readDocument(`leads/${leadId}`)).toMatchObject({
    name: '周燕',
    lastFollowUpNote: 'Called',
  });
});

test('uploads a version 1 lead that was rejected before its user joined again', async () => {
  const payload = buildLeadPayload(createUniqueId());
  const rejection = { reason: 'queue:noAccess', details: {} };

  await uploadStoredEntries([
    { type: 'lead', documentId: payload.id, parentId: null, payload, rejection },
  ]);

  expect(await readDocument(`leads/${payload.id}`)).toMatchObject({ name: 'Zhou Yan' });
});

test('uploads a version 1 check-in', async () => {
  const task = await createTask(manager, [prospector]);
  const id = createUniqueId();
  const fields = {
    id,
    projectId: project.id,
    teamId: prospector.teamId,
    userId: prospector.id,
    userName: 'Li Na',
    taskId: task.id,
    taskTitle: '地铁 3 号口',
    lat: task.pointLat,
    lng: task.pointLng,
    accuracyM: 8.5,
    distanceM: 0,
    photoPath: `checkInPhotos/${id}`,
    createdAt: savedAt,
  };
  const photoFileName = `checkIns/${id}.jpg`;
  const payload = { ...fields, thumbnail: '/9j/', status: 'pending', photoFileName };
  await device.files.write(device.files.getDocumentUri(photoFileName), 'photo');

  await uploadStoredEntries([{ type: 'checkIn', documentId: id, parentId: task.id, payload }]);

  expect(await readDocument(`checkIns/${id}`)).toEqual({
    ...fields,
    thumbnail: Buffer.from('/9j/', 'base64'),
    status: 'uploaded',
    uploadedAt: expect.any(Number),
  });
});

test('uploads a version 1 shift with its point and end', async () => {
  const { utcOffsetMinutes } = project;
  const shift = {
    id: createUniqueId(),
    projectId: project.id,
    teamId: prospector.teamId,
    userId: prospector.id,
    dayKey: getPeriodKeys(savedAt, utcOffsetMinutes).day,
  };
  const expiresAt = getPeriodRange('day', savedAt, utcOffsetMinutes).endAt - MINUTE_MS;
  const start = {
    ...shift,
    userName: 'Li Na',
    startedAt: savedAt,
    endedAt: null,
    expiresAt,
    status: 'active',
  };
  const point = {
    lat: 31.23,
    lng: 121.47,
    accuracyM: 8,
    recordedAt: savedAt,
    isMocked: false,
    followsGap: false,
    batteryLevel: 0.8,
  };

  const services = await uploadStoredEntries([
    { type: 'shiftStart', documentId: shift.id, parentId: null, payload: start },
    {
      type: 'trackPoint',
      documentId: `${shift.id}_${savedAt}`,
      parentId: shift.id,
      payload: { shift, point },
    },
    {
      type: 'shiftEnd',
      documentId: `${shift.id}_end`,
      parentId: shift.id,
      payload: { endedAt: savedAt },
    },
  ]);

  expect(getUploadStates(services)).toEqual(['uploaded', 'uploaded']);
  expect(await readShiftDocuments('trackPoints', shift)).toMatchObject([point]);
});
