import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../domain/time.js';
import { PROJECT_CENTER, createStaffedProject } from '../support/fixtures.js';
import { dragMarker } from '../support/mapSteps.js';
import { waitForEmptyQueue } from '../support/queueSteps.js';
import { renderApp } from '../support/renderApp.js';
import { moveNorth } from '../support/shiftSteps.js';
import { createMajorAccount, readProjectDocuments } from '../support/taskFixtures.js';
import { openTask, pressMap } from '../support/taskSteps.js';
import { fillField, pressButton } from '../support/userSteps.js';

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

async function fillAccount() {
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
  await fillAccount();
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
  await fillAccount();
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

test('Save opens the pin picker when only the pin is missing', async () => {
  await renderApp({ user: prospector });
  await fillAccount();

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
