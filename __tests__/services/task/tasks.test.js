import { getScope } from '../../../domain/scope.js';
import { readDocument } from '../../../functions/src/database.js';
import { TASK_PAGE_SIZE, buildPastTasksQuery } from '../../../src/services/queries/tasks.query.js';
import { createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { getQueueItems, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';
import { MAJOR_ACCOUNT_VALUES, createTask, editTask } from '../../support/task/taskFixtures.js';

let manager;
let prospector;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
});

test('refuses to edit a task that was cancelled meanwhile', async () => {
  const { tasks } = await startServices({ user: manager });
  const task = await createTask(manager, [prospector], { status: 'cancelled' });

  const saving = editTask({ tasks }, task.id, { title: 'Corrected title' });

  await expect(saving).rejects.toMatchObject({ reason: 'task:closed' });
});

test('a repeated cancellation keeps the time of the first', async () => {
  const { tasks } = await startServices({ user: manager });
  const task = await createTask(manager, [prospector], { status: 'cancelled' });

  await tasks.closeTasks([task.id], 'cancelled');

  expect(await readDocument(`tasks/${task.id}`)).toEqual(task);
});

test('finishing a major account removes its open copy from the queue', async () => {
  const services = await startServices({ user: prospector });
  const id = createUniqueId();
  await services.tasks.addMajorAccount(id, MAJOR_ACCOUNT_VALUES);
  await waitForEmptyQueue(services);

  await services.tasks.closeTasks([id], 'done');

  expect(getQueueItems(services)).toEqual([]);
});

test('paging skips no task when many share an end time', async () => {
  const { database } = await startServices({ user: prospector });
  const createPastTask = () => createTask(manager, [prospector], { startAt: 1000, endAt: 2000 });
  await Promise.all(Array.from({ length: TASK_PAGE_SIZE + 2 }, createPastTask));
  const fetchPage = (lastTask) =>
    database.fetchDocuments(
      buildPastTasksQuery({ scope: getScope(prospector), endAt: 3000, lastTask }),
    );

  const firstPage = await fetchPage(null);

  expect(await fetchPage(firstPage.at(-1))).toHaveLength(2);
});
