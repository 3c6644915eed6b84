import { AppError } from '../../../domain/appError.js';
import { toMajorAccountSubject } from '../../../domain/task/majorAccountFollowUp.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { getUploadStates, uploadQueue } from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';
import {
  MAJOR_ACCOUNT_VALUES,
  createMajorAccount,
  readProjectDocuments,
} from '../../support/task/taskFixtures.js';

const NEXT_AT = Date.now() + DAY_MS;

let project;
let manager;
let prospector;
let task;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  task = await createMajorAccount(prospector);
});

async function startOffline(user) {
  const services = await startServices({ user });
  services.device.network.setIsOnline(false);
  return services;
}

function addFollowUp({ tasks }, overrides, majorAccountTask = task) {
  return tasks.addMajorAccountFollowUp(toMajorAccountSubject(majorAccountTask), {
    id: createUniqueId(),
    method: 'call',
    note: 'Talk agreed',
    nextAt: NEXT_AT,
    createdAt: Date.now(),
    ...overrides,
  });
}

async function readNextAt(taskId = task.id) {
  return (await readDocument(`tasks/${taskId}`)).nextFollowUpAt;
}

test('a follow-up of a major account that was also added offline sets its next date', async () => {
  const services = await startOffline(prospector);
  const id = createUniqueId();
  await services.tasks.addMajorAccount(id, MAJOR_ACCOUNT_VALUES);
  await addFollowUp(services, {}, { ...task, id });

  await uploadQueue(services);

  expect(await readNextAt(id)).toBe(NEXT_AT);
});

test("a manager's follow-up is stored and leaves the owner's date", async () => {
  const services = await startOffline(manager);
  await addFollowUp(services);

  await uploadQueue(services);

  expect(await readProjectDocuments('accountFollowUps', project)).toHaveLength(1);
  expect(await readNextAt()).toBeUndefined();
});

test('an earlier follow-up that uploads late keeps the later date', async () => {
  const services = await startOffline(prospector);
  await addFollowUp(services);
  await addFollowUp(services, { nextAt: null, createdAt: Date.now() - HOUR_MS });

  await uploadQueue(services);

  expect(await readNextAt()).toBe(NEXT_AT);
});

test('a follow-up uploads after the major account was finished on another phone', async () => {
  const services = await startOffline(prospector);
  await addFollowUp(services);
  await (await startServices({ user: prospector })).tasks.closeTasks([task.id], 'done');

  await uploadQueue(services);

  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('a lost reply stores one follow-up and rejects nothing', async () => {
  const services = await startOffline(prospector);
  const { runTransaction } = services.database;
  jest.spyOn(services.database, 'runTransaction').mockImplementationOnce(async (...parameters) => {
    await runTransaction(...parameters);
    throw new AppError('common:unreachable', 'ECONNRESET');
  });
  await addFollowUp(services);

  await uploadQueue(services);

  expect(getUploadStates(services)).toEqual(['uploaded']);
  expect(await readProjectDocuments('accountFollowUps', project)).toHaveLength(1);
});

test('a follow-up of a major account that changed owner meanwhile names the new owner', async () => {
  const services = await startOffline(prospector);
  await addFollowUp(services);
  await updateFields(`tasks/${task.id}`, {
    createdBy: manager.id,
    assigneeIds: [manager.id],
    assigneeNames: [manager.displayName],
  });

  await uploadQueue(services);

  expect(services.queue.store.getState().items[0].rejection).toMatchObject({
    reason: 'queue:majorAccountReassigned',
    details: { ownerName: manager.displayName },
  });
});
