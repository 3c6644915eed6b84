import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getPeriodRange } from '../../../domain/period.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { PROJECT_CENTER, createDirector, createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLiveMap, pressMarker } from '../../support/map/mapSteps.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import {
  buildWalk,
  createRoute,
  createShift,
  savePoints,
} from '../../support/shift/routeFixtures.js';
import {
  moveNorth,
  rewindClock,
  startShift,
  walkDistance,
} from '../../support/shift/shiftSteps.js';
import { startProxy } from '../../support/startServices.js';
import { createCheckIn, createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressText } from '../../support/userSteps.js';

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

/** Returns the time `minute` minutes after 09:00 in the project. */
function getMorningTime(minute, dayOffset = 0) {
  const { startAt } = getPeriodRange('day', Date.now(), project.utcOffsetMinutes);
  return startAt + dayOffset * DAY_MS + 9 * HOUR_MS + minute * MINUTE_MS;
}

/** Saves 800 m from 09:00 to 09:40, with a stop from 09:05 to 09:15 and a gap until 09:35. */
async function createMorningRoute(dayOffset = 0) {
  const shift = await createShift(prospector, project, {
    startedAt: getMorningTime(0, dayOffset),
    endedAt: getMorningTime(40, dayOffset),
    status: 'ended',
  });
  const buildSegment = (northM, endMinute, options) =>
    buildWalk({
      start: moveNorth(PROJECT_CENTER, northM),
      endAt: getMorningTime(endMinute, dayOffset),
      ...options,
    });
  await savePoints(shift, [
    ...buildSegment(0, 5, { count: 11 }),
    ...buildSegment(400, 15, { count: 20, stepM: 0 }),
    ...buildSegment(700, 40, { count: 11 }),
  ]);
}

async function openOwnReplay() {
  const app = await renderApp({ user: prospector });
  await pressButton("Open today's route");
  return app;
}

async function renderOffline() {
  const { portOverrides, setMode } = await startProxy('firestore');
  const app = await renderApp({ user: prospector, portOverrides });
  setMode('down');
  app.device.network.setIsOnline(false);
  return app;
}

function getStatusLine() {
  return screen.getByTestId('replay-status');
}

describe("a prospector's own day", () => {
  beforeEach(() => createMorningRoute());

  test('shows the distance, stops and gaps', async () => {
    await openOwnReplay();

    expect(await screen.findByLabelText('km: 0.8')).toBeOnTheScreen();
    expect(await screen.findByText('Stopped for 10 min')).toBeOnTheScreen();
    expect(await screen.findByText('Gap of 20 min')).toBeOnTheScreen();
  });

  test('shows a lead in the list and on the map', async () => {
    await createLead(prospector, { createdAt: getMorningTime(8) });

    await openOwnReplay();

    expect(await screen.findByText('09:08 · Lead added')).toBeOnTheScreen();
    expect(screen.getByTestId('replay-lead')).toBeOnTheScreen();
  });

  test('opens a lead from its row', async () => {
    await createLead(prospector, { createdAt: getMorningTime(8) });
    await openOwnReplay();

    await pressButton('Open Chen Jing');

    expect(await screen.findByRole('button', { name: 'Add follow-up' })).toBeOnTheScreen();
  });

  test('shows a check-in in the list and on the map', async () => {
    const task = await createTask(manager, [prospector]);
    await createCheckIn(prospector, task, { createdAt: getMorningTime(1) });

    await openOwnReplay();

    expect(await screen.findByText('09:01 · Checked in')).toBeOnTheScreen();
    expect(screen.getByTestId('check-in-marker')).toBeOnTheScreen();
  });

  test('check-ins at one place show a count and open a list', async () => {
    const task = await createTask(manager, [prospector]);
    await createCheckIn(prospector, task, { createdAt: getMorningTime(1), distanceM: 95 });
    await createCheckIn(prospector, task, { createdAt: getMorningTime(2) });
    await openOwnReplay();

    pressMarker(await screen.findByLabelText('2 check-ins'));
    await pressText('09:01');

    expect(await screen.findByText(/^Today 09:01 · 95 m/)).toBeOnTheScreen();
  });

  test('the scrubber selects a time', async () => {
    await openOwnReplay();

    fireEvent(await screen.findByLabelText('Time of day'), 'valueChange', 0.5);

    await waitFor(() => expect(getStatusLine()).toHaveTextContent('09:20No location recorded'));
  });

  test('a row moves the replay to its event', async () => {
    await openOwnReplay();

    await pressText('Stopped for 10 min');

    await waitFor(() => expect(getStatusLine()).toHaveTextContent('09:05Stopped'));
  });

  test('playback from an event stops at the end of the route', async () => {
    await openOwnReplay();
    await pressText('Gap of 20 min');
    await waitFor(() => expect(getStatusLine()).toHaveTextContent(/^09:15/));

    await pressButton('Play');

    await waitFor(() => expect(getStatusLine()).toHaveTextContent('09:40Last location'));
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('changes speed', async () => {
    await openOwnReplay();

    await pressButton('Speed: 300 times');

    expect(await screen.findByText('900×')).toBeOnTheScreen();
  });

  test('is translated into Chinese', async () => {
    await renderApp({ user: prospector, device: createTestDevice({ languageCode: 'zh' }) });

    await pressButton('查看今日轨迹');

    expect(await screen.findByText('停留 10 分钟')).toBeOnTheScreen();
  });
});

describe('a shift from 09:00 to 17:00', () => {
  async function openYesterday(points) {
    const shift = await createShift(prospector, project, {
      startedAt: getMorningTime(0, -1),
      endedAt: getMorningTime(480, -1),
      status: 'ended',
    });
    await savePoints(shift, points);
    await openOwnReplay();
    await pressButton('Previous day');
  }

  test('whose last point is at 09:52 has a 7-hour gap until its real end', async () => {
    await openYesterday(buildWalk({ count: 105, endAt: getMorningTime(52, -1) }));

    await screen.findByText('Gap of 7h 8m');
    const [startRow, gapRow, endRow] = screen.getAllByTestId('replay-event');
    expect(startRow).toHaveTextContent(/Shift started09:00$/);
    expect(gapRow).toHaveTextContent(/09:52–17:00$/);
    expect(endRow).toHaveTextContent(/Shift ended17:00$/);
  });

  test('without a point is one gap', async () => {
    await openYesterday([]);

    expect(await screen.findByLabelText('Gaps: 1')).toBeOnTheScreen();
    expect(screen.getByText('09:00–17:00')).toBeOnTheScreen();
  });
});

describe('choosing a day', () => {
  test("steps from an empty day to yesterday's route", async () => {
    await createMorningRoute(-1);
    await openOwnReplay();
    await screen.findByText('No route on this day');

    await pressButton('Previous day');

    expect(await screen.findByLabelText('km: 0.8')).toBeOnTheScreen();
  });

  test('stops at the oldest retained day', async () => {
    await createMorningRoute(-89);
    const { device } = await openOwnReplay();
    device.pickers.setNextDate(getMorningTime(0, -89));

    await pressButton('Choose a day: Today');

    expect(await screen.findByLabelText('km: 0.8')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  });

  test('offers no future day', async () => {
    await openOwnReplay();

    expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
  });
});

describe('offline', () => {
  test('replays a route that is still queued', async () => {
    const { device, services } = await renderOffline();
    rewindClock(device);
    await startShift(services);
    await walkDistance(device, 210);

    await pressButton("Open today's route");

    expect(await screen.findByLabelText('km: 0.2')).toBeOnTheScreen();
  });

  test('does not present an unloaded day as empty', async () => {
    await renderOffline();
    await pressButton("Open today's route");

    await pressButton('Previous day');

    expect(await screen.findByText('This will load when you have signal again.')).toBeOnTheScreen();
  });
});

describe("a member's day", () => {
  async function openMemberReplay(user) {
    await openLiveMap({ user });
    await pressText('Li Na');
    await pressButton('Replay route');
    await screen.findByText("Li Na's route");
  }

  test.each(['manager', 'director'])('opens for a %s, with its leads', async (role) => {
    await createMorningRoute();
    await createLead(prospector, { createdAt: getMorningTime(8) });

    await openMemberReplay(role === 'manager' ? manager : await createDirector(project));

    expect(await screen.findByLabelText('km: 0.8')).toBeOnTheScreen();
    expect(await screen.findByText('09:08 · Lead added')).toBeOnTheScreen();
  });

  test('includes a lead that has since passed to another owner', async () => {
    await createMorningRoute();
    await createLead(prospector, { createdAt: getMorningTime(8), ownerId: manager.id });

    await openMemberReplay(manager);

    expect(await screen.findByText('09:08 · Lead added')).toBeOnTheScreen();
  });

  test('flags mocked locations', async () => {
    await createRoute(prospector, project, { isMocked: true });

    await openMemberReplay(manager);

    expect(await screen.findByText(/came from an app that simulates location/)).toBeOnTheScreen();
  });
});
