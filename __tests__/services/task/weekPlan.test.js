import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { getTaskValues, toTaskFields } from '../../../domain/task/taskForm.js';
import { listNewDays } from '../../../domain/task/taskSeries.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { createStaffedProject, createUniqueId, saveDocument } from '../../support/fixtures.js';
import { startServices } from '../../support/startServices.js';
import { buildTestTask, readProjectDocuments } from '../../support/task/taskFixtures.js';

let project;
let tasks;
let seriesId;
let fields;

beforeEach(async () => {
  const staff = await createStaffedProject();
  const { manager, prospector } = staff;
  ({ project } = staff);
  ({ tasks } = await startServices({ user: manager }));
  seriesId = createUniqueId();
  fields = toTaskFields(getTaskValues(buildTestTask(manager, [prospector])), [prospector]);
});

function saveDays(dayOffsets, overrides) {
  const days = listNewDays(seriesId, dayOffsets);
  return tasks.saveTasks({ seriesId, days, fields, baselines: [], ...overrides });
}

function editDays(dayOffsets, changes) {
  return saveDays(dayOffsets, { fields: { ...fields, ...changes }, baselines: [fields] });
}

async function readTasks() {
  return sortBy(await readProjectDocuments('tasks', project), ['startAt']);
}

test('31 days create one task each, at the same hours', async () => {
  await saveDays(range(31));

  expect(await readTasks()).toMatchObject(
    range(31).map((index) => ({ seriesId, startAt: fields.startAt + index * DAY_MS })),
  );
});

test('no day is created when the rules refuse one', async () => {
  const [validCopy, invalidCopy] = range(2).map(() => ({ ...fields, id: createUniqueId() }));

  const saving = tasks.createMissingTasks([validCopy, { ...invalidCopy, title: '' }]);

  await expect(saving).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await readTasks()).toEqual([]);
});

test('a save that is repeated after a lost response keeps one task a day, with the latest values', async () => {
  await saveDays([0, 1]);

  await editDays([0, 1], { title: 'Corrected' });

  expect(await readTasks()).toMatchObject([{ title: 'Corrected' }, { title: 'Corrected' }]);
});

test('a day that is deselected after a lost response is cancelled, if it was created', async () => {
  await saveDays([0, 1]);
  const droppedIds = listNewDays(seriesId, [1, 5]).map(({ id }) => id);

  await saveDays([0, 2], { droppedIds, baselines: [fields] });

  expect((await readTasks()).map(({ status }) => status)).toEqual(['open', 'cancelled', 'open']);
});

test('a day that is selected again after two lost responses is reopened, with the latest values', async () => {
  await saveDays([0, 1]);
  const droppedIds = listNewDays(seriesId, [0]).map(({ id }) => id);
  const correctedFields = { ...fields, title: 'Corrected' };
  await saveDays([1], { droppedIds, fields: correctedFields, baselines: [fields] });

  const baselines = [fields, correctedFields];
  await saveDays([0, 1], { droppedIds, fields: correctedFields, baselines });

  expect(await readTasks()).toMatchObject(
    range(2).map(() => ({ status: 'open', title: 'Corrected' })),
  );
});

test('a deselected day that was finished meanwhile does not block the save', async () => {
  await saveDays([0]);
  const [{ id }] = await readTasks();
  await tasks.closeTasks([id], 'done');

  await saveDays([1], { droppedIds: [id], baselines: [fields] });

  expect((await readTasks()).map(({ status }) => status)).toEqual(['done', 'open']);
});

test("an edit of 31 check-in days stays within the rules' lookups, and moves each day's end", async () => {
  await saveDays(range(31));

  await editDays(range(31), { endAt: fields.endAt + HOUR_MS });

  expect(await readTasks()).toMatchObject(
    range(31).map((index) => ({ endAt: fields.endAt + HOUR_MS + index * DAY_MS })),
  );
});

test('an edit of the remaining days keeps what was changed on one day', async () => {
  await saveDays([0, 1]);
  await editDays([1], { leadTarget: 20 });

  await editDays([0, 1], { instructions: 'North gate' });

  expect(await readTasks()).toMatchObject([
    { instructions: 'North gate', leadTarget: fields.leadTarget },
    { instructions: 'North gate', leadTarget: 20 },
  ]);
});

test('an edit changes no day when one was cancelled meanwhile', async () => {
  await saveDays([0, 1]);
  const [firstTask, secondTask] = await readTasks();
  await saveDocument('tasks', { ...secondTask, status: 'cancelled' });

  const saving = editDays([0, 1], { title: 'Corrected' });

  await expect(saving).rejects.toMatchObject({ reason: 'task:closed' });
  expect((await readTasks())[0]).toEqual(firstTask);
});

test('31 days are cancelled in one commit', async () => {
  await saveDays(range(31));
  const ids = (await readTasks()).map(({ id }) => id);

  await tasks.closeTasks(ids, 'cancelled');

  expect(await readTasks()).toMatchObject(ids.map(() => ({ status: 'cancelled' })));
});

test('a copy of 70 tasks that is sent twice at once creates each task once', async () => {
  const copies = range(70).map(() => ({ ...fields, id: createUniqueId() }));

  await Promise.all([tasks.createMissingTasks(copies), tasks.createMissingTasks(copies)]);

  expect(await readTasks()).toHaveLength(70);
});
