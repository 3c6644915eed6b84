// Documents that the rules accept, each with a unique ID. `overrides` replace stored fields.

import { randomInt, randomUUID } from 'node:crypto';

import { Bytes, serverTimestamp } from 'firebase/firestore';

import { getAfternoonUtcOffsetMinutes } from '../../../dev/seed/timeZone.js';
import { buildLead } from '../../../domain/lead/lead.js';
import { buildReservation } from '../../../domain/lead/leadAccess.js';
import { buildRouteSegments, buildTrackPoint } from '../../../domain/shift/routeSegment.js';
import { buildShift } from '../../../domain/shift/shift.js';
import { HOUR_MS } from '../../../domain/time.js';
import { PROJECT_ID, TEAM_NAME, TEAM_SCOPE } from './actors.js';

export const POSITION = { lat: 31.2304, lng: 121.4737 };
const OWNER = { id: 'owner', displayName: 'Li Na', ...TEAM_SCOPE };

// It is early afternoon in this project, so no test runs across its midnight.
export const PROJECT = {
  id: PROJECT_ID,
  name: 'Lakeview Residences',
  utcOffsetMinutes: getAfternoonUtcOffsetMinutes(Date.now()),
};

export function createBytes(sizeBytes) {
  return Bytes.fromBase64String(Buffer.alloc(sizeBytes).toString('base64'));
}

export function buildTestTask(overrides) {
  const now = Date.now();
  return {
    id: randomUUID(),
    ...TEAM_SCOPE,
    createdBy: 'manager',
    type: 'assigned',
    mode: 'checkin',
    title: 'Metro exit 2',
    scenario: 'other',
    instructions: '',
    seriesId: null,
    area: null,
    pointLat: POSITION.lat,
    pointLng: POSITION.lng,
    radiusM: 200,
    startAt: now - HOUR_MS,
    endAt: now + HOUR_MS,
    leadTarget: 5,
    assigneeIds: ['owner'],
    assigneeNames: ['Li Na'],
    status: 'open',
    createdAt: now - HOUR_MS,
    updatedAt: now - HOUR_MS,
    ...overrides,
  };
}

export function buildTestMajorAccountTask(createdBy, overrides) {
  return buildTestTask({
    type: 'major_account',
    createdBy,
    assigneeIds: [createdBy],
    ...overrides,
  });
}

export function buildTestMajorAccount(task, overrides) {
  return {
    id: task.id,
    taskId: task.id,
    ...TEAM_SCOPE,
    createdBy: task.createdBy,
    companyName: 'Harbor Logistics',
    contact: 'Ms Zhou',
    headcount: 300,
    address: '88 Century Avenue',
    ...POSITION,
    notes: '',
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildTestCheckIn(task, overrides) {
  const id = randomUUID();
  return {
    id,
    ...TEAM_SCOPE,
    userId: 'owner',
    userName: 'Li Na',
    taskId: task.id,
    taskTitle: task.title,
    ...POSITION,
    accuracyM: 10,
    distanceM: 0,
    photoPath: `checkInPhotos/${id}`,
    thumbnail: createBytes(16),
    status: 'uploaded',
    createdAt: Date.now(),
    uploadedAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildTestPhoto(checkIn, overrides) {
  return { id: checkIn.id, ...TEAM_SCOPE, userId: 'owner', data: createBytes(16), ...overrides };
}

export function buildTestShift({
  startedAt = Date.now() - 2 * HOUR_MS,
  utcOffsetMinutes = PROJECT.utcOffsetMinutes,
  ...overrides
} = {}) {
  const shift = buildShift({ id: randomUUID(), user: OWNER, startedAt, utcOffsetMinutes });
  return { ...shift, uploadedAt: serverTimestamp(), ...overrides };
}

/** Returns a point as the tracker records it, the input of `domain/shift/routeSegment.js`. */
function buildRecordedPoint(recordedAt) {
  return {
    ...POSITION,
    accuracyM: 10,
    recordedAt,
    batteryLevel: 0.8,
    isMocked: false,
    followsGap: false,
  };
}

export function buildTestPoint(shift, recordedAt = shift.startedAt) {
  const point = buildTrackPoint(shift, buildRecordedPoint(recordedAt));
  return { ...point, uploadedAt: serverTimestamp() };
}

export function buildTestSegment(shift, recordedAt = shift.startedAt) {
  const [segment] = buildRouteSegments(shift, [buildRecordedPoint(recordedAt)]);
  return { ...segment, uploadedAt: serverTimestamp() };
}

export function buildTestLead({ createdAt = Date.now(), ...overrides } = {}) {
  const lead = buildLead({
    id: randomUUID(),
    owner: OWNER,
    name: '陈静',
    phone: String(randomInt(13_000_000_000, 20_000_000_000)),
    intention: 'A',
    notes: '',
    sourceTask: { id: 'source-task', title: 'Metro exit 2' },
    sourcePoint: POSITION,
    createdAt,
  });
  return { ...lead, uploadedAt: serverTimestamp(), ...overrides };
}

export function buildTestLeadPhone(lead, overrides) {
  return { ...buildReservation(lead, TEAM_NAME), ...overrides };
}

export function buildTestFollowUp(lead, overrides) {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    leadId: lead.id,
    authorId: 'owner',
    authorName: 'Li Na',
    origin: 'field',
    method: 'call',
    status: null,
    note: 'Asked for floor plans',
    nextAt: null,
    createdAt: Date.now(),
    uploadedAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildTestAttachment(overrides) {
  const id = randomUUID();
  return {
    id,
    projectId: PROJECT_ID,
    createdBy: 'manager',
    title: 'Floor plans',
    pdfPath: `attachments/${id}/chunks`,
    sizeBytes: 1_000_000,
    chunkCount: 2,
    sha256: 'a1'.repeat(32),
    isComplete: false,
    createdAt: Date.now(),
    ...overrides,
  };
}
