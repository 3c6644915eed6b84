import { screen, userEvent } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { createMember, createStaffedProject, createTeam } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { createCountedLead } from '../../support/ranking/rankingFixtures.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { buildWalk, createRoute, savePoints } from '../../support/shift/routeFixtures.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressText } from '../../support/userSteps.js';

let project;
let team;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

function createStaleLead(overrides) {
  return createLead(prospector, { createdAt: Date.now() - 4 * DAY_MS - HOUR_MS, ...overrides });
}

test('counts the members on shift', async () => {
  await createMember(team, { displayName: 'Zhang Wei' });
  await createRoute(prospector, project);

  await renderApp({ user: manager });

  expect(await screen.findByLabelText('1 of 2 on shift')).toBeOnTheScreen();
});

test("shows the team's results of today", async () => {
  await createCountedLead(prospector, { signedAt: Date.now() });

  await renderApp({ user: manager });

  expect(await screen.findByLabelText('Signed: 1')).toBeOnTheScreen();
});

test('a team without members is offered its invite in place of Assign task', async () => {
  await renderApp({ user: (await createTeam(project)).manager });

  expect(await screen.findByLabelText('Show invite code')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Assign task')).toBeNull();
});

describe('Needs attention', () => {
  test('flags a member without signal by the clock alone', async () => {
    await createRoute(prospector, project);
    const { device } = await renderApp({ user: manager });
    await screen.findByText('All clear');

    device.clock.advance(11 * MINUTE_MS);

    expect(await screen.findByText(/^No signal for 1\d min/)).toBeOnTheScreen();
  });

  test("flags nobody while the manager's own phone is offline", async () => {
    await createRoute(prospector, project);
    const { device } = await renderApp({ user: manager });
    await screen.findByText('All clear');

    device.network.setIsOnline(false);
    device.clock.advance(11 * MINUTE_MS);

    expect(await screen.findByText('Alerts are paused')).toBeOnTheScreen();
    expect(screen.queryByText(/^No signal/)).toBeNull();
  });

  test('does not flag a member who kept walking while the manager was offline', async () => {
    const device = createTestDevice();
    device.clock.setNow(Date.now() - HOUR_MS);
    const shift = await createRoute(prospector, project, { endAt: device.clock.now() });
    await renderApp({ user: manager, device });
    await screen.findByText('All clear');
    device.network.setIsOnline(false);
    await screen.findByText('Alerts are paused');
    device.clock.advance(HOUR_MS);
    await savePoints(shift, buildWalk());
    await createStaleLead();

    device.network.setIsOnline(true);

    await screen.findByText(/^Intention A, untouched/);
    expect(screen.queryByText(/^No signal/)).toBeNull();
  });

  test('a member without signal stays flagged after the app returns from the background', async () => {
    await createRoute(prospector, project, { endAt: Date.now() - HOUR_MS });
    const { device } = await renderApp({ user: manager });
    await screen.findByText(/^No signal/);
    device.appState.setIsActive(false);
    await createStaleLead();

    device.appState.setIsActive(true);

    await screen.findByText(/^Intention A, untouched/);
    expect(screen.getByText(/^No signal/)).toBeOnTheScreen();
  });

  test('reads neither members nor shifts again after the background', async () => {
    const { device, services } = await renderApp({ user: manager });
    await screen.findByText('All clear');
    const listenToQuery = jest.spyOn(services.listeners, 'listenToQuery');
    device.appState.setIsActive(false);
    await createRoute(prospector, project, { endAt: Date.now() - HOUR_MS });

    device.appState.setIsActive(true);

    await screen.findByText(/^No signal/);
    const collections = listenToQuery.mock.calls.map(([descriptor]) => descriptor.collection);
    expect(collections).toContain('shiftStatuses');
    expect(collections.filter((name) => ['users', 'shifts'].includes(name))).toEqual([]);
  });

  test('a low battery opens the member on the map', async () => {
    await createRoute(prospector, project, { batteryLevel: 0.12 });
    await renderApp({ user: manager });

    await pressText('Battery at 12%');

    expect(await screen.findByTestId('map-details')).toHaveTextContent(/Li Na/);
  });

  test('a missed check-in opens its task', async () => {
    await createTask(manager, [prospector], { endAt: Date.now() - HOUR_MS });
    await renderApp({ user: manager });

    await pressText('Missed check-in');

    expect(await screen.findByRole('heading', { name: 'Metro exit 3 booth' })).toBeOnTheScreen();
  });

  test('an untouched A lead opens the lead', async () => {
    await createStaleLead({ name: 'Tian Yuan' });
    await renderApp({ user: manager });

    await pressText('Intention A, untouched for 4 days');

    expect(await screen.findByRole('heading', { name: 'Tian Yuan' })).toBeOnTheScreen();
  });

  test('an assignee who is not on shift can be called from the row', async () => {
    await createTask(manager, [prospector], { mode: 'route' });
    const { device } = await renderApp({ user: manager });

    await pressButton('Call Li Na');

    expect(device.linking.getOpenedUrls()).toEqual([`tel:${prospector.phone}`]);
  });

  test('a long list shows four rows until it is expanded', async () => {
    await Promise.all(Array.from({ length: 6 }, () => createStaleLead()));
    await renderApp({ user: manager });
    const showMoreLink = await screen.findByLabelText('Show 2 more');
    expect(screen.getAllByText(/^Intention A, untouched/)).toHaveLength(4);

    await userEvent.press(showMoreLink);

    expect(screen.getAllByText(/^Intention A, untouched/)).toHaveLength(6);
  });
});
