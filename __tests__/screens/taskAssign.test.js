import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { readDocument } from '../../functions/src/database.js';
import { createStaffedProject } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { startShift } from '../support/shiftSteps.js';
import { startProxy } from '../support/startServices.js';
import { createTask, readProjectDocuments } from '../support/taskFixtures.js';
import { openTask, pressMap, takeCheckInPhoto } from '../support/taskSteps.js';
import { fillField, pressButton, pressControl } from '../support/userSteps.js';

const TITLE = 'Sunrise Mall stand';
const SOUTHWEST = { lat: 31.22, lng: 121.47 };
const SOUTHEAST = { lat: 31.22, lng: 121.48 };
const NORTHEAST = { lat: 31.23, lng: 121.48 };
const NORTHWEST = { lat: 31.23, lng: 121.47 };
const CROSSING_VERTICES = [SOUTHWEST, NORTHEAST, SOUTHEAST, NORTHWEST];

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject({ mapDatum: 'gcj02' }));
});

async function drawArea(modeName, points) {
  await pressButton('Assign task');
  await fillField('Title', TITLE);
  await pressControl('radio', modeName);
  await pressButton('Next');
  await pressButton('Choose on the map');
  for (const point of points) await pressMap('Task area map', point);
}

async function goToStep(stepName) {
  await pressButton('Next');
  await screen.findByRole('progressbar', { name: new RegExp(stepName) });
}

async function fillUntilSchedule(point = SOUTHWEST) {
  await drawArea(/^Check-in/, [point]);
  await pressButton('Done');
  await goToStep('Schedule');
}

async function selectAssignee() {
  await goToStep('Assignees');
  await pressControl('checkbox', /Li Na/);
}

async function submitTask() {
  await pressButton('Assign task');
  await screen.findByRole('heading', { name: 'Results' });
  return readProjectDocuments('tasks', project);
}

describe('a new task', () => {
  test('opens the Area step of a check-in without an error', async () => {
    await renderApp({ user: manager });
    await pressButton('Assign task');
    await fillField('Title', TITLE);
    await pressControl('radio', /^Check-in/);

    await goToStep('Area');

    expect(screen.queryByText('Place a point on the map.')).not.toBeOnTheScreen();
  });

  test('saves a hand-drawn polygon', async () => {
    await renderApp({ user: manager });
    await drawArea(/^Route/, [SOUTHWEST, SOUTHEAST, NORTHEAST]);
    await pressButton('Done');
    await goToStep('Schedule');
    await selectAssignee();

    expect(await submitTask()).toMatchObject([
      {
        title: TITLE,
        mode: 'route',
        area: expect.stringContaining('Polygon'),
        assigneeIds: [prospector.id],
      },
    ]);
  });

  test('saves the radius of the slider', async () => {
    await renderApp({ user: manager });
    await drawArea(/^Check-in/, [SOUTHWEST]);
    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 450.00001);
    await pressButton('Done');
    await goToStep('Schedule');
    await selectAssignee();

    expect(await submitTask()).toMatchObject([{ mode: 'checkin', radiusM: 450 }]);
  });

  test('a pin picked on a GCJ-02 map accepts a check-in at the matching GPS position', async () => {
    const { close } = await renderApp({ user: manager });
    await fillUntilSchedule({ lat: 31.22846, lng: 121.47822 });
    await selectAssignee();
    await submitTask();
    await close();
    const { device, services } = await renderApp({ user: prospector });
    await startShift(services);
    device.location.setPosition({ lat: 31.2304, lng: 121.4737 });

    await takeCheckInPhoto();
    await pressButton('Check in');

    await screen.findByText('Uploaded');
    const [checkIn] = await readProjectDocuments('checkIns', project);
    expect(checkIn.distanceM).toBeLessThan(5);
  });

  test('cannot be assigned offline, and says why', async () => {
    const { device } = await renderApp({ user: manager });
    await fillUntilSchedule();
    await selectAssignee();

    device.network.setIsOnline(false);

    expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign task' })).toBeDisabled();
  });

  test('keeps its values after a failed save, and the retry makes one task', async () => {
    const { portOverrides, setMode } = await startProxy('firestore');
    await renderApp({ user: manager, portOverrides });
    await fillUntilSchedule();
    await selectAssignee();
    setMode('loseResponses');
    await pressButton('Assign task');
    await screen.findByText(/We couldn't reach the server/);

    setMode('up');

    expect(await submitTask()).toMatchObject([{ title: TITLE }]);
  });

  test('asks before it is discarded', async () => {
    await renderApp({ user: manager });
    await fillUntilSchedule();

    await pressButton('Close');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('goes one step back', async () => {
      await renderApp({ user: manager });
      await fillUntilSchedule();

      DeviceEventEmitter.emit('hardwareBackPress');

      expect(await screen.findByRole('progressbar', { name: /Area/ })).toBeOnTheScreen();
    });

    test('closes the area editor and keeps the drawing', async () => {
      await renderApp({ user: manager });
      await drawArea(/^Route/, [SOUTHWEST, SOUTHEAST, NORTHEAST]);

      DeviceEventEmitter.emit('hardwareBackPress');

      expect(await screen.findByText('An area with 3 corners')).toBeOnTheScreen();
    });
  });
}

describe('inline messages', () => {
  test('a self-intersecting polygon cannot be confirmed', async () => {
    await renderApp({ user: manager });

    await drawArea(/^Route/, CROSSING_VERTICES);

    expect(await screen.findByText(/The outline crosses itself/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('Undo removes the vertex that crossed the outline', async () => {
    await renderApp({ user: manager });
    await drawArea(/^Route/, CROSSING_VERTICES);

    await pressButton('Undo');
    await pressButton('Done');

    expect(await screen.findByText('An area with 3 corners')).toBeOnTheScreen();
  });

  test('an end before the start', async () => {
    const { device } = await renderApp({ user: manager });
    await fillUntilSchedule();
    device.pickers.setNextDate(Date.now() - HOUR_MS);

    await pressButton('Ends');

    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  });

  test('no assignee', async () => {
    await renderApp({ user: manager });
    await fillUntilSchedule();
    await goToStep('Assignees');

    await pressButton('Assign task');

    expect(await screen.findByText('Choose at least one person.')).toBeOnTheScreen();
  });
});

describe('an existing task', () => {
  let task;
  let device;

  beforeEach(async () => {
    task = await createTask(manager, [prospector]);
    ({ device } = await renderApp({ user: manager }));
    await pressButton('All tasks');
    await openTask(task.title);
    await pressButton('Task actions');
  });

  async function skipToLastStep() {
    for (const stepName of ['Area', 'Schedule', 'Assignees']) await goToStep(stepName);
  }

  test('an edit changes only the edited field', async () => {
    await pressButton('Edit task');
    await fillField('Title', TITLE);
    await skipToLastStep();

    await pressButton('Save changes');

    await screen.findByRole('heading', { name: TITLE });
    expect(await readProjectDocuments('tasks', project)).toEqual([
      { ...task, title: TITLE, updatedAt: expect.any(Number) },
    ]);
  });

  test('a duplicate runs at the same hours on the next day', async () => {
    await pressButton('Duplicate for another day');
    await skipToLastStep();

    const tasks = await submitTask();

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

  test('its actions are disabled offline, with the reason', async () => {
    device.network.setIsOnline(false);

    expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel task' })).toBeDisabled();
  });
});
