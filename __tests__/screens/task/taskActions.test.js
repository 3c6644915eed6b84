import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { createTask, readProjectDocuments } from '../../support/task/taskFixtures.js';
import { goToNextStep, openTask } from '../../support/task/taskSteps.js';
import { fillField, pressButton } from '../../support/userSteps.js';

const NEW_TITLE = 'Sunrise Mall stand';

let project;
let task;
let device;

beforeEach(async () => {
  const staff = await createStaffedProject({ mapDatum: 'gcj02' });
  ({ project } = staff);
  task = await createTask(staff.manager, [staff.prospector]);
  ({ device } = await renderApp({ user: staff.manager }));
  await pressButton('All tasks');
  await openTask(task.title);
  await pressButton('Task actions');
});

test('an edit changes only the edited field', async () => {
  await pressButton('Edit task');
  await fillField('Title', NEW_TITLE);
  for (const stepName of ['Schedule', 'Area', 'Assignees']) await goToNextStep(stepName);

  await pressButton('Save changes');

  await screen.findByRole('heading', { name: NEW_TITLE });
  expect(await readProjectDocuments('tasks', project)).toEqual([
    { ...task, title: NEW_TITLE, updatedAt: expect.any(Number) },
  ]);
});

test('an edit can be saved from the first step', async () => {
  await pressButton('Edit task');
  await fillField('Title', NEW_TITLE);

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: NEW_TITLE })).toBeOnTheScreen();
});

test('an edit keeps what another phone changed while the form was open', async () => {
  await pressButton('Edit task');
  await fillField('Title', NEW_TITLE);
  await saveDocument('tasks', { ...task, leadTarget: 20 });
  await screen.findByText('20 each', { includeHiddenElements: true });

  await pressButton('Save');

  await screen.findByRole('heading', { name: NEW_TITLE });
  expect(await readProjectDocuments('tasks', project)).toMatchObject([{ leadTarget: 20 }]);
});

test('an edit cannot move a running task into the past', async () => {
  await pressButton('Edit task');
  await goToNextStep('Schedule');
  device.pickers.setNextDate(task.startAt - DAY_MS);

  await pressButton('Starts');

  expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
});

test('a duplicate opens on its schedule', async () => {
  await pressButton('Duplicate for another day');

  expect(await screen.findByRole('progressbar', { name: /Schedule/ })).toBeOnTheScreen();
});

test('a duplicate runs at the same hours on the next day', async () => {
  await pressButton('Duplicate for another day');
  for (const stepName of ['Area', 'Assignees']) await goToNextStep(stepName);

  await pressButton('Assign task');

  await screen.findByRole('heading', { name: 'Results' });
  const tasks = await readProjectDocuments('tasks', project);
  expect(tasks.filter(({ id }) => id !== task.id)).toMatchObject([
    { title: task.title, startAt: task.startAt + DAY_MS, endAt: task.endAt + DAY_MS },
  ]);
});

test.each([
  ['Finish task', 'done', 'Finished'],
  ['Cancel task', 'cancelled', 'Cancelled'],
])('"%s" sets the status %s after a confirmation', async (actionLabel, status, badgeLabel) => {
  await pressButton(actionLabel);
  await screen.findByRole('button', { name: 'Keep it open' });

  await pressButton(actionLabel);

  await screen.findByText(badgeLabel);
  expect(await readDocument(`tasks/${task.id}`)).toMatchObject({ status });
});

test('the actions are disabled offline, with the reason', async () => {
  device.network.setIsOnline(false);

  expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel task' })).toBeDisabled();
});
