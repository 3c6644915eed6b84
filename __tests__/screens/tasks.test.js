import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PHOTO } from '../../dev/device/samplePhoto.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { TASK_PAGE_SIZE } from '../../src/services/queries/tasks.query.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
  saveDocument,
} from '../support/fixtures.js';
import { createLead } from '../support/leadFixtures.js';
import { isCached } from '../support/leadSteps.js';
import { addLead } from '../support/queueSteps.js';
import { createCountedLead, updateCountedLead } from '../support/rankingFixtures.js';
import { renderApp } from '../support/renderApp.js';
import { startProxy } from '../support/startServices.js';
import { createCheckIn, createTask } from '../support/taskFixtures.js';
import { openTask } from '../support/taskSteps.js';
import { pressButton, pressControl } from '../support/userSteps.js';
import { waitUntil } from '../support/waitUntil.js';

let project;
let team;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

function createTaskOnDay(dayOffset, title) {
  const startAt = Date.now() + dayOffset * DAY_MS;
  return createTask(manager, [prospector], {
    title,
    mode: 'route',
    startAt,
    endAt: startAt + HOUR_MS,
  });
}

describe("today's tasks", () => {
  function createPageOfLaterTasks() {
    return Promise.all(Array.from({ length: TASK_PAGE_SIZE }, () => createTaskOnDay(2, 'Later')));
  }

  async function restartOfflineOnNextDay(cachedTask) {
    const { device, close } = await renderApp({ user: prospector });
    await waitUntil(() => isCached(device, cachedTask.id));
    await close();
    const { portOverrides, setMode } = await startProxy('firestore');
    setMode('down');
    device.network.setIsOnline(false);
    device.clock.advance(DAY_MS - 5 * HOUR_MS);
    await renderApp({ device, portOverrides });
  }

  test('include a task that spans several days', async () => {
    const schedule = { startAt: Date.now() - 2 * DAY_MS, endAt: Date.now() + 2 * DAY_MS };
    await createTask(manager, [prospector], { title: 'Home fair', ...schedule });

    await renderApp({ user: prospector });

    expect(await screen.findByText('Home fair')).toBeOnTheScreen();
  });

  test("exclude other days, cancelled tasks and a teammate's tasks", async () => {
    await createTaskOnDay(-1, 'Old town');
    await createTaskOnDay(1, 'Home fair');
    await createTask(manager, [prospector], { status: 'cancelled' });
    await createTask(manager, [await createMember(team)]);

    await renderApp({ user: prospector });

    expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
  });

  test('are complete when more than a page of tasks is planned ahead', async () => {
    await createTaskOnDay(0, 'Riverside');
    await createPageOfLaterTasks();

    await renderApp({ user: prospector });

    expect(await screen.findByText('Riverside')).toBeOnTheScreen();
  });

  test('show on a cold start without a network on the next day', async () => {
    const task = await createTaskOnDay(1, 'Home fair');

    await restartOfflineOnNextDay(task);

    expect(await screen.findByText('Home fair')).toBeOnTheScreen();
  });

  test('are complete offline when more than a page of tasks is planned ahead', async () => {
    await createTaskOnDay(1, 'Home fair');
    const [laterTask] = await createPageOfLaterTasks();

    await restartOfflineOnNextDay(laterTask);

    expect(await screen.findByText('Home fair')).toBeOnTheScreen();
  });

  test('do not count a rejected lead toward the target', async () => {
    const sourceTask = await createTaskOnDay(0, 'Riverside');
    const { phone } = await createLead(await createMember(team));
    const { device, services } = await renderApp({ user: prospector });
    await screen.findByLabelText('0 of 8 leads');
    device.network.setIsOnline(false);
    await addLead(services, { sourceTask, phone });
    await screen.findByLabelText('1 of 8 leads');

    device.network.setIsOnline(true);

    expect(await screen.findByLabelText('0 of 8 leads')).toBeOnTheScreen();
  });

  test("count own and queued leads toward the target, and not a teammate's", async () => {
    const sourceTask = await createTaskOnDay(0, 'Riverside');
    await createLead(prospector, { sourceTask });
    await createLead(await createMember(team), { sourceTask });
    const { device, services } = await renderApp({ user: prospector });
    await screen.findByLabelText('1 of 8 leads');
    device.network.setIsOnline(false);

    await addLead(services, { sourceTask });

    expect(await screen.findByLabelText('2 of 8 leads')).toBeOnTheScreen();
  });

  test("count a member's new lead on the manager's Home at once", async () => {
    const sourceTask = await createTaskOnDay(0, 'Riverside');
    await renderApp({ user: manager });
    await screen.findByLabelText('0 of 8 leads');

    await createCountedLead(prospector, { sourceTask });

    expect(await screen.findByLabelText('1 of 8 leads')).toBeOnTheScreen();
  });
});

describe('task list', () => {
  test.each([
    ['Past', 'Old town', 'Home fair'],
    ['Upcoming', 'Home fair', 'Old town'],
  ])('%s shows %s and not %s', async (groupLabel, expectedTitle, otherTitle) => {
    await createTaskOnDay(-1, 'Old town');
    await createTaskOnDay(1, 'Home fair');
    await renderApp({ user: prospector });
    await pressButton('Past and upcoming');

    await pressButton(groupLabel);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText(otherTitle)).toBeNull();
  });

  test("a director can limit it to one team's tasks", async () => {
    const west = await createTeam(project, { name: 'West Team' });
    await createTask(west.manager, [await createMember(west.team)], { title: 'West station' });
    await createTaskOnDay(0, 'Riverside');
    await renderApp({ user: await createDirector(project) });
    await pressButton('Project tasks');
    await screen.findByText('Riverside');

    await pressButton('All teams');
    await pressControl('radio', 'West Team');

    await screen.findByRole('button', { name: 'West Team' });
    expect(await screen.findByText('West station')).toBeOnTheScreen();
    expect(screen.queryByText('Riverside')).toBeNull();
  });

  test("shows a director each task's team", async () => {
    await createTaskOnDay(0, 'Riverside');
    await renderApp({ user: await createDirector(project) });

    await pressButton('Project tasks');

    expect(await screen.findByText(/^East Team · .* · Li Na$/)).toBeOnTheScreen();
  });

  test("shows a manager each task's results", async () => {
    const sourceTask = await createTaskOnDay(0, 'Riverside');
    await createLead(prospector, { sourceTask, intention: 'A', visitedAt: Date.now() });
    await createLead(prospector, { sourceTask, intention: 'C' });
    await renderApp({ user: manager });

    await pressButton('All tasks');

    expect(await screen.findByText('50% A/B · 1 visit · 0 signed')).toBeOnTheScreen();
  });
});

test('an open Task detail says so when the task is given to someone else', async () => {
  const task = await createTask(manager, [prospector]);
  const teammate = await createMember(team);
  await renderApp({ user: prospector });
  await openTask(task.title);

  await saveDocument('tasks', { ...task, assigneeIds: [teammate.id] });

  expect(await screen.findByText("This task isn't available")).toBeOnTheScreen();
});

describe("a manager's Task detail", () => {
  async function openTaskAsManager(task) {
    await renderApp({ user: manager });
    await pressButton('All tasks');
    await openTask(task.title);
  }

  test('applies the lead target to each assignee', async () => {
    const teammate = await createMember(team, { displayName: 'Zhang Wei' });
    const sourceTask = await createTask(manager, [prospector, teammate], { leadTarget: 8 });
    await createLead(prospector, { sourceTask });

    await openTaskAsManager(sourceTask);

    expect(await screen.findByText('1 of 16 leads')).toBeOnTheScreen();
    expect(await screen.findByLabelText('1 of 8 leads')).toBeOnTheScreen();
    expect(await screen.findByLabelText('0 of 8 leads')).toBeOnTheScreen();
  });

  test('shows the leads that remain on an open task', async () => {
    await openTaskAsManager(await createTask(manager, [prospector]));

    expect(await screen.findByText('8 to go')).toBeOnTheScreen();
  });

  test.each(['cancelled', 'done'])('omits the remaining leads of a %s task', async (status) => {
    await openTaskAsManager(await createTask(manager, [prospector], { status }));

    await screen.findByText('0 of 8 leads');
    expect(screen.queryByText('8 to go')).toBeNull();
  });

  test('omits the remaining leads of an open task of an earlier day', async () => {
    const task = await createTaskOnDay(-1, 'Old town');
    await renderApp({ user: manager });
    await pressButton('All tasks');
    await pressButton('Past');

    await openTask(task.title);

    await screen.findByText('0 of 8 leads');
    expect(screen.queryByText('8 to go')).toBeNull();
  });

  test('says that a finished task reached its target', async () => {
    const sourceTask = await createTask(manager, [prospector], { status: 'done', leadTarget: 1 });
    await createLead(prospector, { sourceTask });

    await openTaskAsManager(sourceTask);

    expect(await screen.findByText('Target reached')).toBeOnTheScreen();
  });

  test('counts a visit as soon as the ERP reports it', async () => {
    const sourceTask = await createTaskOnDay(-1, 'Old town');
    const lead = await createCountedLead(prospector, { sourceTask });
    await renderApp({ user: manager });
    await pressButton('All tasks');
    await pressButton('Past');
    await openTask(sourceTask.title);
    await screen.findByLabelText('Visits: 0');

    await updateCountedLead(lead, { status: 'visited', visitedAt: Date.now() });

    expect(await screen.findByLabelText('Visits: 1')).toBeOnTheScreen();
  });

  test('opens an assignee on the map', async () => {
    await openTaskAsManager(await createTask(manager, [prospector]));

    await pressButton(/Li Na/);

    expect(await screen.findByTestId('map-details')).toHaveTextContent(/Li Na/);
  });

  test("omits the upload status of a member's check-in", async () => {
    const task = await createTask(manager, [prospector]);
    await createCheckIn(prospector, task);

    await openTaskAsManager(task);

    await screen.findByText(/80 m from the point/);
    expect(screen.queryByText('Uploaded')).toBeNull();
  });

  test("opens a check-in's full photo", async () => {
    const task = await createTask(manager, [prospector]);
    await createCheckIn(prospector, task);
    await openTaskAsManager(task);

    await pressButton(/80 m from the point/);

    const source = { uri: `data:image/jpeg;base64,${SAMPLE_PHOTO.base64}` };
    await waitFor(() =>
      expect(screen.getByLabelText('Check-in photo by Li Na')).toHaveProp('source', source),
    );
  });
});
