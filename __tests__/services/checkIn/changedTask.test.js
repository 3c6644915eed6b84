// A check-in is queued offline, and its task changes before the phone reconnects.

import { HOUR_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { removeMember } from '../../../functions/src/team/removeMember.js';
import {
  PROJECT_CENTER,
  createMember,
  createStaffedProject,
  saveDocument,
} from '../../support/fixtures.js';
import { getQueueItems, uploadQueue } from '../../support/queue/queueSteps.js';
import { moveNorth, startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import {
  MAJOR_ACCOUNT_VALUES,
  addTestCheckIn,
  createMajorAccount,
  createTask,
  editTask,
} from '../../support/task/taskFixtures.js';

// Longer than the error of the two phones' clocks.
const EDIT_DELAY_MS = 5000;

let prospector;
let colleague;
let task;
let services;
let managerServices;

beforeEach(async () => {
  const { team, manager, ...staff } = await createStaffedProject();
  ({ prospector } = staff);
  colleague = await createMember(team);
  task = await createTask(manager, [prospector]);
  services = await startServices({ user: prospector });
  managerServices = await startServices({ user: manager });
  await startShift(services);
  await uploadQueue(services);
  services.device.network.setIsOnline(false);
});

function getReassignment() {
  return { assigneeIds: [colleague.id], assigneeNames: [colleague.displayName] };
}

function editTaskLater(changes) {
  managerServices.device.clock.advance(EDIT_DELAY_MS);
  return editTask(managerServices, task.id, changes);
}

test.each([
  ['reassigned', getReassignment],
  ['rescheduled', () => ({ startAt: Date.now() + HOUR_MS })],
  ['moved', () => ({ pointLat: 31.3 })],
  ['made a route task', () => ({ mode: 'route' })],
])('the manager sees a check-in whose task was then %s', async (description, getChanges) => {
  const id = await addTestCheckIn(services, task);
  await editTaskLater(getChanges());

  await uploadQueue(services);

  expect(await managerServices.database.fetchDocument('checkIns', id)).toMatchObject({
    userId: prospector.id,
  });
});

test('a check-in uploads after several edits and a cancellation', async () => {
  const id = await addTestCheckIn(services, task);
  await editTaskLater({ pointLat: 31.3 });
  await editTaskLater(getReassignment());
  await managerServices.tasks.closeTasks([task.id], 'cancelled');

  await uploadQueue(services);

  expect(await readDocument(`checkIns/${id}`)).toMatchObject({ status: 'uploaded' });
});

test('a check-in uploads when its task is reassigned during the upload', async () => {
  const id = await addTestCheckIn(services, task);
  const { commitBatch } = services.database;
  jest.spyOn(services.database, 'commitBatch').mockImplementationOnce(async (...parameters) => {
    await editTaskLater(getReassignment());
    return commitBatch(...parameters);
  });

  await uploadQueue(services);

  expect(await readDocument(`checkIns/${id}`)).toHaveProperty('taskRevisionId');
});

test('a check-in that was made after the reassignment is rejected', async () => {
  await editTask(managerServices, task.id, getReassignment());
  services.device.clock.advance(EDIT_DELAY_MS);
  await addTestCheckIn(services, task);

  await uploadQueue(services);

  expect(getQueueItems(services).at(-1).rejection.reason).toBe('checkIn:notAssigned');
});

test("a check-in uploads after its major account's pin was moved on another phone", async () => {
  const majorAccountTask = await createMajorAccount(prospector, Date.now() - HOUR_MS);
  const otherPhone = await startServices({ user: prospector });
  const id = await addTestCheckIn(services, majorAccountTask);
  const values = { ...MAJOR_ACCOUNT_VALUES, point: moveNorth(PROJECT_CENTER, 3000) };
  otherPhone.device.clock.advance(EDIT_DELAY_MS);
  await otherPhone.tasks.updateMajorAccount(majorAccountTask.id, values, [MAJOR_ACCOUNT_VALUES]);

  await uploadQueue(services);

  expect(await readDocument(`checkIns/${id}`)).toMatchObject({ status: 'uploaded' });
});

test('a check-in from before a removal uploads once the member is back in the team', async () => {
  const { id: memberId, teamId } = prospector;
  const sharedTask = await saveDocument('tasks', {
    ...task,
    assigneeIds: [memberId, colleague.id],
    assigneeNames: [prospector.displayName, colleague.displayName],
  });
  const id = await addTestCheckIn(services, sharedTask);
  await removeMember({ teamId, memberId, leadRecipientId: colleague.id });
  await saveDocument('users', prospector);

  await uploadQueue(services);

  expect(await readDocument(`checkIns/${id}`)).toMatchObject({ status: 'uploaded' });
});
