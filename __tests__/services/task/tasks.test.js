import { pick } from 'es-toolkit/object';

import { getScope } from '../../../domain/scope.js';
import { readDocument } from '../../../functions/src/database.js';
import { TASK_PAGE_SIZE, buildPastTasksQuery } from '../../../src/services/queries/tasks.query.js';
import { createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { getQueueItems, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';
import {
  MAJOR_ACCOUNT_VALUES,
  buildTestTask,
  createTask,
  readProjectDocuments,
} from '../../support/task/taskFixtures.js';

const FORM_FIELD_NAMES = [
  'title',
  'mode',
  'area',
  'pointLat',
  'pointLng',
  'radiusM',
  'startAt',
  'endAt',
  'leadTarget',
  'assigneeIds',
  'assigneeNames',
];

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

test('a save that is repeated after a lost response keeps one task, with the latest values', async () => {
  const { tasks } = await startServices({ user: manager });
  const fields = pick(buildTestTask(manager, [prospector]), FORM_FIELD_NAMES);
  const id = createUniqueId();
  await tasks.saveTask(id, fields, []);

  await tasks.saveTask(id, { ...fields, title: 'Corrected title' }, [fields]);

  expect(await readProjectDocuments('tasks', project)).toMatchObject([
    { id, title: 'Corrected title' },
  ]);
});

test('refuses to edit a task that was cancelled meanwhile', async () => {
  const { tasks } = await startServices({ user: manager });
  const task = await createTask(manager, [prospector], { status: 'cancelled' });

  const saving = tasks.saveTask(task.id, pick(task, FORM_FIELD_NAMES), [task]);

  await expect(saving).rejects.toMatchObject({ reason: 'task:closed' });
});

test('a repeated cancellation keeps the time of the first', async () => {
  const { tasks } = await startServices({ user: manager });
  const task = await createTask(manager, [prospector], { status: 'cancelled' });

  await tasks.closeTask(task.id, 'cancelled');

  expect(await readDocument(`tasks/${task.id}`)).toEqual(task);
});

test('finishing a major account removes its open copy from the queue', async () => {
  const services = await startServices({ user: prospector });
  const id = createUniqueId();
  await services.tasks.addMajorAccount(id, MAJOR_ACCOUNT_VALUES);
  await waitForEmptyQueue(services);

  await services.tasks.closeTask(id, 'done');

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
