import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { PROJECT_CENTER, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { dragMarker } from '../../support/map/mapSteps.js';
import { waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';
import { createMajorAccount, readProjectDocuments } from '../../support/task/taskFixtures.js';
import { openTask, pressMap } from '../../support/task/taskSteps.js';
import { fillField, pressButton } from '../../support/userSteps.js';

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

async function fillMajorAccount() {
  await pressButton('+ Major account');
  await fillField('Company', ' 仁和医院 ');
  await fillField('Headcount', '约1,800人');
}

async function placePin() {
  await pressButton('Place the pin');
  await pressMap('Company location map', PROJECT_CENTER);
  await pressButton('Done');
}

test('a major account is saved offline and uploads with its task', async () => {
  const { device, services } = await renderApp({ user: prospector });
  device.network.setIsOnline(false);
  await fillMajorAccount();
  await placePin();
  await pressButton('Save account');
  await screen.findByText('Waiting to upload');

  device.network.setIsOnline(true);

  await waitForEmptyQueue(services);
  const [task] = await readProjectDocuments('tasks', project);
  expect(task).toMatchObject({ type: 'major_account', title: '仁和医院' });
  expect(await readProjectDocuments('majorAccounts', project)).toMatchObject([
    { taskId: task.id, headcount: 1800 },
  ]);
});

test('the pin is saved where it was dragged', async () => {
  const { services } = await renderApp({ user: prospector });
  await fillMajorAccount();
  await pressButton('Place the pin');
  await pressMap('Company location map', PROJECT_CENTER);

  dragMarker(await screen.findByLabelText('Pin'), { x: 0, y: -100 });
  await pressButton('Done');
  await pressButton('Save account');

  await screen.findByText('Your results');
  await waitForEmptyQueue(services);
  const [majorAccount] = await readProjectDocuments('majorAccounts', project);
  expect(majorAccount.lat).toBeGreaterThan(moveNorth(PROJECT_CENTER, 400).lat);
});

test('the pin picker says how to move a placed pin', async () => {
  await renderApp({ user: prospector });
  await pressButton('+ Major account');
  await pressButton('Place the pin');

  await pressMap('Company location map', PROJECT_CENTER);

  expect(await screen.findByText('Tap elsewhere, or hold the pin to drag it.')).toBeOnTheScreen();
});

test('Save opens the pin picker when only the pin is missing', async () => {
  await renderApp({ user: prospector });
  await fillMajorAccount();

  await pressButton('Save account');

  expect(await screen.findByLabelText('Company location map')).toBeOnTheScreen();
});

test('a major account takes leads a month after it was added', async () => {
  const task = await createMajorAccount(prospector, Date.now() - 30 * DAY_MS);
  await renderApp({ user: prospector });
  await openTask(task.title);

  await pressButton('Add lead');

  expect(await screen.findByRole('button', { name: 'Source task' })).toHaveTextContent(
    /Haitong Software/,
  );
});

test('a major account leaves Home when its creator finishes it', async () => {
  const task = await createMajorAccount(prospector);
  await renderApp({ user: prospector });
  await openTask(task.title);
  await pressButton('Task actions');
  await pressButton('Finish account');
  await pressButton('Finish account');
  await screen.findByText('Finished');

  await pressButton('Back');

  expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
});

test('a major account is shown to the manager with its details, read-only', async () => {
  const task = await createMajorAccount(prospector);
  await renderApp({ user: manager });

  await openTask(task.title);

  expect(await screen.findByText('Ms Qian, HR')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Task actions' })).toBeNull();
});

test('a major account cannot be edited until it has uploaded', async () => {
  const { services } = await renderApp({ user: prospector });
  await services.queue.stop();
  await fillMajorAccount();
  await placePin();
  await pressButton('Save account');

  await pressButton('Task actions');

  expect(
    await screen.findByText('Available once this major account has uploaded.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit account' })).toBeDisabled();
});

test('Home shows the new name of a major account that was edited right after its upload', async () => {
  await renderApp({ user: prospector });
  await fillMajorAccount();
  await placePin();
  await pressButton('Save account');
  await pressButton('Task actions');
  await pressButton('Edit account');
  await fillField('Company', '仁济医院');
  await pressButton('Save changes');
  await screen.findByRole('heading', { name: '仁济医院' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /仁济医院/ })).toBeOnTheScreen();
});

describe('editing a major account', () => {
  let task;
  let device;

  beforeEach(async () => {
    task = await createMajorAccount(prospector);
    ({ device } = await renderApp({ user: prospector }));
    await openTask(task.title);
    await pressButton('Task actions');
    await pressButton('Edit account');
  });

  test('changes only the edited field', async () => {
    const storedMajorAccount = await readDocument(`majorAccounts/${task.id}`);
    await fillField('Headcount', '1,200');

    await pressButton('Save changes');

    await screen.findByText('1,200');
    expect(await readDocument(`majorAccounts/${task.id}`)).toEqual({
      ...storedMajorAccount,
      headcount: 1200,
    });
    expect(await readDocument(`tasks/${task.id}`)).toEqual({
      ...task,
      updatedAt: expect.any(Number),
    });
  });

  test('moves the check-in point with the pin', async () => {
    await pressButton('Move the pin');
    await pressMap('Company location map', moveNorth(PROJECT_CENTER, 1000));
    await pressButton('Done');

    await pressButton('Save changes');

    await screen.findByRole('heading', { name: task.title });
    const { lat, lng } = await readDocument(`majorAccounts/${task.id}`);
    expect(lat).toBeGreaterThan(moveNorth(PROJECT_CENTER, 400).lat);
    expect(await readDocument(`tasks/${task.id}`)).toMatchObject({ pointLat: lat, pointLng: lng });
  });

  test('cannot be saved offline, and gives the reason', async () => {
    await screen.findByLabelText('Company');

    device.network.setIsOnline(false);

    expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  test('keeps the input when the major account was finished meanwhile', async () => {
    await fillField('Company', 'Haitong Cloud');
    await saveDocument('tasks', { ...task, status: 'done' });

    await pressButton('Save changes');

    await screen.findByText('This task has already been finished or cancelled.');
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Haitong Cloud');
  });
});
