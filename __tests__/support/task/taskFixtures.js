import { SAMPLE_PHOTO, SAMPLE_THUMBNAIL } from '../../../dev/device/samplePhoto.js';
import { buildCheckIn } from '../../../domain/checkIn/checkIn.js';
import { buildMajorAccount } from '../../../domain/task/majorAccount.js';
import { getTaskPoint } from '../../../domain/task/task.js';
import { HOUR_MS } from '../../../domain/time.js';
import { readDocument, readDocuments } from '../../../functions/src/database.js';
import { PROJECT_CENTER, createUniqueId, saveDocument } from '../fixtures.js';
import { moveNorth } from '../shift/shiftSteps.js';

export const MAJOR_ACCOUNT_VALUES = {
  companyName: 'Haitong Software',
  contact: 'Ms Qian, HR',
  headcount: 640,
  address: 'Tower B',
  point: PROJECT_CENTER,
  notes: '',
};

/** Returns, unsaved, a check-in task of 200 m around PROJECT_CENTER that runs for now ± 3 hours. */
export function buildTestTask(creator, assignees, overrides = {}) {
  const startAt = Date.now() - 3 * HOUR_MS;
  return {
    id: createUniqueId(),
    projectId: creator.projectId,
    teamId: creator.teamId,
    createdBy: creator.id,
    type: 'assigned',
    mode: 'checkin',
    title: 'Metro exit 3 booth',
    scenario: 'other',
    instructions: '',
    seriesId: null,
    area: null,
    pointLat: PROJECT_CENTER.lat,
    pointLng: PROJECT_CENTER.lng,
    radiusM: 200,
    startAt,
    endAt: startAt + 6 * HOUR_MS,
    leadTarget: 8,
    assigneeIds: assignees.map((user) => user.id),
    assigneeNames: assignees.map((user) => user.displayName),
    status: 'open',
    createdAt: startAt,
    updatedAt: startAt,
    ...overrides,
  };
}

export function createTask(creator, assignees, overrides) {
  return saveDocument('tasks', buildTestTask(creator, assignees, overrides));
}

/** Saves `changes` to the task `id` as its form does. */
export async function editTask({ tasks }, id, changes) {
  const task = await readDocument(`tasks/${id}`);
  await tasks.saveTasks({
    days: [{ id, offsetMs: 0 }],
    fields: { ...task, ...changes },
    baselines: [task],
  });
}

/** Saves a check-in of `user` 80 m from the point of `task`, and its photo. */
export async function createCheckIn(user, task, overrides = {}) {
  const checkIn = buildCheckIn({
    id: createUniqueId(),
    user,
    task,
    fix: { ...moveNorth(getTaskPoint(task), 80), accuracyM: 8 },
    distanceM: 80,
    thumbnail: Buffer.from(SAMPLE_THUMBNAIL.base64, 'base64'),
    createdAt: Date.now(),
  });
  const { id, projectId, teamId, userId } = checkIn;
  const data = Buffer.from(SAMPLE_PHOTO.base64, 'base64');
  await saveDocument('checkInPhotos', { id, projectId, teamId, userId, data });
  return saveDocument('checkIns', {
    ...checkIn,
    status: 'uploaded',
    uploadedAt: Date.now(),
    ...overrides,
  });
}

/** Takes a photo at the phone's position, queues a check-in to `task` and returns its ID. */
export async function addTestCheckIn({ checkIns, device }, task, id = createUniqueId()) {
  const capture = await checkIns.capturePhoto(device.camera.capturePhoto);
  await checkIns.addCheckIn({ id, task, capture });
  return id;
}

/** Saves a major account of `creator` and returns its task. */
export async function createMajorAccount(creator, createdAt = Date.now()) {
  const { task, majorAccount } = buildMajorAccount({
    ...MAJOR_ACCOUNT_VALUES,
    id: createUniqueId(),
    creator,
    createdAt,
  });
  await saveDocument('majorAccounts', majorAccount);
  return saveDocument('tasks', task);
}

export function readProjectDocuments(collection, project) {
  return readDocuments({ collection, filters: [['projectId', '==', project.id]] });
}
