import { screen, waitFor, within } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { AppError } from '../../../domain/appError.js';
import { getPeriodRange } from '../../../domain/period.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { PROJECT_CENTER, createMember, createStaffedProject } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';
import { createTask, readProjectDocuments } from '../../support/task/taskFixtures.js';
import { goToNextStep, openTask, pressMap } from '../../support/task/taskSteps.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';

const WEEK_PLAN_TIMEOUT_MS = 180_000;
const SQUARE = [
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 0],
].map(([north, east]) => ({
  lat: 31.22 + north / 100,
  lng: 121.47 + east / 100,
}));
const GROUPS = [
  { title: 'Riverside', scenario: 'Street', points: SQUARE, names: ['An', 'Bai', 'Cao'] },
  { title: 'Old town', scenario: 'Street', points: SQUARE, names: ['Du', 'Fan', 'Gao'] },
  {
    title: 'Sunrise Mall',
    scenario: 'Mall booth',
    points: [SQUARE[0]],
    names: ['He', 'Jin', 'Ke'],
  },
  { title: 'Lake Gardens', scenario: 'Community', points: [SQUARE[2]], names: ['Lu', 'Ma', 'Ni'] },
];

let project;
let team;
let manager;
let prospector;
let nextMondayAt;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject({ mapDatum: 'gcj02' }));
  nextMondayAt = getPeriodRange('week', Date.now(), project.utcOffsetMinutes).endAt;
});

/** Creates a task from 09:00 to 18:00, `dayOffset` days after next Monday. */
function createDayTask(dayOffset, overrides, assignees = [prospector]) {
  const startAt = nextMondayAt + dayOffset * DAY_MS + 9 * HOUR_MS;
  return createTask(manager, assignees, { startAt, endAt: startAt + 9 * HOUR_MS, ...overrides });
}

async function readTasks() {
  return sortBy(await readProjectDocuments('tasks', project), ['startAt']);
}

async function openNextWeek() {
  const app = await renderApp({ user: manager });
  await pressButton('Week plan');
  await pressButton('Next week');
  return app;
}

/** Runs `taps` in order and returns their count. Focusing a text field is one tap. */
async function countTaps(taps) {
  for (const tap of taps) await tap();
  return taps.length;
}

function listGroupTaps({ title, scenario, points, names }) {
  return [
    () => pressButton('Assign task'),
    () => fillField('Title', title),
    () => pressButton(scenario),
    () => goToNextStep('Schedule'),
    () => goToNextStep('Area'),
    () => pressButton('Choose on the map'),
    ...points.map((point) => () => pressMap('Task area map', point)),
    () => pressButton('Done'),
    () => goToNextStep('Assignees'),
    ...names.map((name) => () => pressControl('checkbox', new RegExp(`^${name} Li`))),
    () => pressButton('Assign 6 tasks'),
  ];
}

describe('taps from Home for four groups of three and six days', () => {
  test(
    'the first week takes 60',
    async () => {
      const names = GROUPS.flatMap((group) => group.names);
      await Promise.all(names.map((name) => createMember(team, { displayName: `${name} Li` })));
      await renderApp({ user: manager });

      const tapCount = await countTaps([
        () => pressButton('Week plan'),
        () => pressButton('Next week'),
        ...GROUPS.flatMap(listGroupTaps),
      ]);

      await screen.findByRole('heading', { name: 'Week plan' });
      expect(await readTasks()).toHaveLength(24);
      expect(tapCount).toBe(60);
    },
    WEEK_PLAN_TIMEOUT_MS,
  );

  test('the next week takes 3', async () => {
    await Promise.all(
      GROUPS.flatMap(({ title }) =>
        range(-7, -1).map((offset) => createDayTask(offset, { title })),
      ),
    );
    await renderApp({ user: manager });

    const tapCount = await countTaps([
      () => pressButton('Week plan'),
      () => pressButton('Copy to next week'),
      () => pressButton('Assign 24 tasks'),
    ]);

    await waitFor(async () => expect(await readTasks()).toHaveLength(48));
    expect(tapCount).toBe(3);
  });
});

describe('Copy last week', () => {
  test('names the people whom it skips', async () => {
    await createDayTask(-7, {}, [prospector, { id: 'former', displayName: 'Wu Lei' }]);
    await openNextWeek();

    await pressButton('Copy last week');

    expect(await screen.findByText(/left the team: Wu Lei/)).toBeOnTheScreen();
  });

  test('has nothing to add the second time', async () => {
    await createDayTask(-7);
    await openNextWeek();
    await pressButton('Copy last week');
    await pressButton('Assign 1 task');
    await screen.findByRole('button', { name: /Li Na, Mon .*: Metro exit 3 booth/ });

    await pressButton('Copy last week');

    expect(await screen.findByText('Nothing to add')).toBeOnTheScreen();
  });
});

test('an overlap in the week view lists its tasks, and opens one', async () => {
  await Promise.all([createDayTask(1), createDayTask(1, { title: 'Park run' })]);
  await openNextWeek();

  await pressButton(/Li Na, Tue .* overlap/);
  await pressButton(/^Park run/);

  expect(await screen.findByRole('heading', { name: 'Park run' })).toBeOnTheScreen();
});

describe('the form, from an empty Tuesday', () => {
  async function openScheduleStep() {
    const app = await openNextWeek();
    await pressButton(/Li Na, Tue .*: no task/);
    await fillField('Title', 'Fair');
    await fillField(/Instructions/, 'North gate');
    await pressButton('Community');
    await goToNextStep('Schedule');
    return app;
  }

  test('assigns an earlier place to that person on the chosen days', async () => {
    const { lat } = moveNorth(PROJECT_CENTER, 900);
    await createDayTask(-20, { title: 'Lake Gardens', pointLat: lat });
    await openScheduleStep();
    await pressControl('checkbox', /^Thu/);
    await goToNextStep('Area');
    await pressButton('Lake Gardens');
    await pressButton('Use its name as the title');
    await goToNextStep('Assignees');

    await pressButton('Assign 2 tasks');

    await screen.findByRole('heading', { name: 'Week plan' });
    expect((await readTasks()).slice(1)).toMatchObject(
      [1, 3].map((dayOffset) => ({
        title: 'Lake Gardens',
        scenario: 'community',
        instructions: 'North gate',
        pointLat: lat,
        assigneeIds: [prospector.id],
        startAt: nextMondayAt + dayOffset * DAY_MS + 9 * HOUR_MS,
      })),
    );
  });

  test('assigns a day that was deselected and selected again between lost responses', async () => {
    await createDayTask(-20, { title: 'Lake Gardens' });
    const { database } = (await openScheduleStep()).services;
    const { runBatchTransaction } = database;
    jest.spyOn(database, 'runBatchTransaction').mockImplementation(async (...parameters) => {
      await runBatchTransaction(...parameters);
      throw new AppError('common:unreachable', 'ECONNRESET');
    });
    async function toggleThursdayAndSave() {
      await pressControl('checkbox', /^Thu/);
      await goToNextStep('Area');
      await pressButton('Lake Gardens');
      await goToNextStep('Assignees');
      await pressButton(/^Assign (2 tasks|task)$/);
      await screen.findByText(/We couldn't reach the server/);
      await pressButton('Back');
      await pressButton('Back');
    }
    await toggleThursdayAndSave();
    await toggleThursdayAndSave();

    await toggleThursdayAndSave();

    expect((await readTasks()).slice(1)).toMatchObject([{ status: 'open' }, { status: 'open' }]);
  });

  test("shows the sales office and only that day's tasks on the map", async () => {
    const teammate = await createMember(team, { displayName: 'Wu Lei' });
    await createDayTask(1, { title: 'Tuesday booth' }, [teammate]);
    await createDayTask(2, { title: 'Wednesday booth' }, [teammate]);
    await openScheduleStep();
    await goToNextStep('Area');

    await pressButton('Choose on the map');

    expect(await screen.findByLabelText('Sales office')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday booth')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Wednesday booth')).not.toBeOnTheScreen();
  });

  test('shows who is busy then', async () => {
    await createDayTask(1, { title: 'Park run' }, [
      await createMember(team, { displayName: 'Wu Lei' }),
    ]);
    await openScheduleStep();
    await goToNextStep('Area');
    await pressButton('Park run');

    await goToNextStep('Assignees');

    const getRow = (name) => within(screen.getByRole('checkbox', { name }));
    expect(getRow(/Wu Lei/).getByText(/^Busy: Park run/)).toBeOnTheScreen();
    expect(getRow(/Li Na/).getByText('Free')).toBeOnTheScreen();
  });
});

describe("Tuesday's task in a series from Monday to Wednesday", () => {
  beforeEach(async () => {
    await Promise.all(range(3).map((offset) => createDayTask(offset, { seriesId: 'series' })));
    await openNextWeek();
    await pressButton(/Li Na, Tue/);
    await pressButton('Task actions');
  });

  test.each([
    [/Only this day/, ['', 'North gate', '']],
    [/The remaining days/, ['', 'North gate', 'North gate']],
  ])('an edit of %s sets the instructions %j', async (choice, expected) => {
    await pressButton('Edit task');
    await pressButton(choice);
    await fillField(/Instructions/, 'North gate');

    await pressButton('Save');

    await screen.findByText('North gate');
    expect((await readTasks()).map(({ instructions }) => instructions)).toEqual(expected);
  });

  test('cancelling the remaining days keeps Monday', async () => {
    await pressButton('Cancel task');
    await pressButton(/The remaining days/);

    await pressButton('Cancel 2 days');

    await screen.findByText('Cancelled');
    expect((await readTasks()).map(({ status }) => status)).toEqual([
      'open',
      'cancelled',
      'cancelled',
    ]);
  });
});

describe('an assignee', () => {
  let device;

  beforeEach(async () => {
    const task = await createTask(manager, [prospector], {
      scenario: 'mall',
      instructions: 'North gate',
    });
    ({ device } = await renderApp({ user: prospector }));
    await openTask(task.title);
  });

  test('sees the scenario and the instructions', () => {
    expect(screen.getByText('Mall booth')).toBeOnTheScreen();
    expect(screen.getByText('North gate')).toBeOnTheScreen();
  });

  test('opens directions in GCJ-02', async () => {
    await pressButton('Directions');

    await pressButton('Amap');

    expect(device.linking.getOpenedUrls()).toEqual([expect.stringContaining('dlon=121.4782')]);
  });

  test('is told when the maps app is missing', async () => {
    jest.spyOn(device.linking, 'openDirections').mockRejectedValue(new Error('No activity found'));
    await pressButton('Directions');

    await pressButton('Baidu Maps');

    expect(await screen.findByText(/couldn't open the maps app/)).toBeOnTheScreen();
  });
});
