// Entries as release 1.0.0 stores them. They are written out, not built by the app's code, so that
// a change of format without a migration fails here.

import { getPeriodKeys, getPeriodRange } from '../../domain/period.js';
import { MINUTE_MS } from '../../domain/time.js';
import { createStaffedProject, createUniqueId } from '../support/fixtures.js';
import { getUploadStates, waitForEmptyQueue } from '../support/queueSteps.js';
import { readShiftDocuments } from '../support/shiftSteps.js';
import { startServices } from '../support/startServices.js';
import { readDocument } from '../../functions/src/database.js';

let project;
let prospector;
let savedAt;

beforeEach(async () => {
  ({ project, prospector } = await createStaffedProject());
  savedAt = Date.now() - MINUTE_MS;
});

async function uploadStoredEntries(entries) {
  const { device, stop } = await startServices({ user: prospector });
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
