import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import { addTestCheckIn, createCheckIn, createTask } from '../../support/task/taskFixtures.js';
import { openTask } from '../../support/task/taskSteps.js';
import { pressButton, pressText } from '../../support/userSteps.js';

let manager;
let prospector;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
});

function createEndedTask(title, endAt = Date.now() - HOUR_MS) {
  const startAt = endAt - HOUR_MS;
  return createTask(manager, [prospector], { title, createdAt: startAt, startAt, endAt });
}

async function createTenCheckInsElsewhere() {
  const task = await createTask(manager, [prospector], { title: 'Elsewhere', status: 'cancelled' });
  await Promise.all(range(10).map(() => createCheckIn(prospector, task)));
}

test('"Checked in" stays after 10 check-ins elsewhere', async () => {
  const task = await createTask(manager, [prospector]);
  await createCheckIn(prospector, task, { createdAt: Date.now() - MINUTE_MS });
  await createTenCheckInsElsewhere();

  await renderApp({ user: prospector });

  expect(await screen.findByText(/^Checked in \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

test('the offline summary counts 11 check-ins that were uploaded in the background', async () => {
  const task = await createTask(manager, [prospector]);
  const services = await startServices({ user: prospector });
  await startShift(services);
  for (let count = 0; count < 11; count += 1) await addTestCheckIn(services, task);
  await waitForEmptyQueue(services);
  await services.queuePruning.pruneCachedItems();
  await services.stop();
  services.device.network.setIsOnline(false);
  await renderApp({ device: services.device });

  await pressButton('Stop shift');
  await pressButton('Stop now');

  expect(await screen.findByLabelText('Check-ins: 11')).toBeOnTheScreen();
});

test("a task's earlier check-ins can be listed", async () => {
  const task = await createTask(manager, [prospector]);
  await createCheckIn({ ...prospector, id: 'leaver', displayName: 'Zhang Wei' }, task, {
    createdAt: Date.now() - MINUTE_MS,
  });
  await Promise.all(range(50).map(() => createCheckIn(prospector, task)));
  await renderApp({ user: manager });
  await openTask(task.title);

  await pressText('Show earlier check-ins');

  expect(await screen.findByText('Zhang Wei')).toBeOnTheScreen();
});

test("a check-in shows its member's present name", async () => {
  const task = await createTask(manager, [prospector]);
  await createCheckIn({ ...prospector, displayName: 'Former name' }, task);
  await renderApp({ user: manager });

  await openTask(task.title);

  await screen.findByText(/from the point$/);
  expect(screen.queryByText('Former name')).toBeNull();
});

test('a row reads "Missed" once its window has passed', async () => {
  const task = await createTask(manager, [prospector]);
  const { device } = await renderApp({ user: prospector });
  await screen.findByRole('button', { name: 'Check in' });
  device.network.setIsOnline(false);

  device.clock.setNow(task.endAt + MINUTE_MS);

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('Task detail explains a missed check-in and offers none', async () => {
  const task = await createEndedTask('Morning booth');
  await renderApp({ user: prospector });

  await openTask(task.title);

  expect(await screen.findByText(/Ask your manager to extend it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

test('a past task reads "Missed" only when it has no check-in, however old', async () => {
  const endAt = Date.now() - 2 * DAY_MS;
  const attendedTask = await createEndedTask('Attended booth', endAt);
  await createEndedTask('Skipped booth', endAt - DAY_MS);
  await createCheckIn(prospector, attendedTask, { createdAt: endAt });
  await createTenCheckInsElsewhere();
  await renderApp({ user: prospector });
  await pressButton('Past and upcoming');

  await pressButton('Past');

  await screen.findByText('Missed');
  expect(screen.getByRole('button', { name: /Skipped booth/ })).toHaveTextContent(/Missed/);
  expect(screen.getByRole('button', { name: /Attended booth/ })).not.toHaveTextContent(/Missed/);
});
