import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { TASK_PAGE_SIZE } from '../../../src/services/queries/tasks.query.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { addLead } from '../../support/queue/queueSteps.js';
import { createCountedLead } from '../../support/ranking/rankingFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { startProxy } from '../../support/startServices.js';
import { isCached } from '../../support/storedCache.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressControl } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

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
    await createCountedLead(prospector, { sourceTask, intention: 'A', visitedAt: Date.now() });
    await createCountedLead(prospector, { sourceTask, intention: 'C' });
    await renderApp({ user: manager });

    await pressButton('All tasks');

    expect(await screen.findByText('50% A/B · 1 visit · 0 signed')).toBeOnTheScreen();
  });
});
