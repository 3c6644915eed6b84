import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getPeriodRange } from '../../../domain/period.js';
import { HOUR_MS } from '../../../domain/time.js';
import { PROJECT_CENTER, createStaffedProject, createTeam } from '../../support/fixtures.js';
import { dragMarker } from '../../support/map/mapSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { moveNorth, startShift } from '../../support/shift/shiftSteps.js';
import { startProxy } from '../../support/startServices.js';
import { readProjectDocuments } from '../../support/task/taskFixtures.js';
import { goToNextStep, pressMap, takeCheckInPhoto } from '../../support/task/taskSteps.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';

const TITLE = 'Sunrise Mall stand';
const GCJ02_PROJECT_CENTER = { lat: 31.22846, lng: 121.47822 };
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

async function fillDetails(modeName) {
  await pressButton('Assign task');
  await fillField('Title', TITLE);
  await pressControl('radio', modeName);
}

async function drawArea(modeName, points) {
  await fillDetails(modeName);
  await goToNextStep('Schedule');
  await goToNextStep('Area');
  await pressButton('Choose on the map');
  for (const point of points) await pressMap('Task area map', point);
}

async function fillDetailsAndArea(point = SOUTHWEST) {
  await drawArea(/^Check-in/, [point]);
  await pressButton('Done');
}

async function selectAssignee() {
  await goToNextStep('Assignees');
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
    await fillDetails(/^Check-in/);
    await goToNextStep('Schedule');

    await goToNextStep('Area');

    expect(screen.queryByText('Place a point on the map.')).not.toBeOnTheScreen();
  });

  test('says how to move the pin once it is placed', async () => {
    await renderApp({ user: manager });
    await drawArea(/^Check-in/, []);
    await screen.findByText('Tap the map to place the point.');

    await pressMap('Task area map', SOUTHWEST);

    expect(await screen.findByText('Tap elsewhere, or hold the pin to drag it.')).toBeOnTheScreen();
  });

  test('saves a hand-drawn polygon', async () => {
    await renderApp({ user: manager });
    await drawArea(/^Route/, [SOUTHWEST, SOUTHEAST, NORTHEAST]);
    await pressButton('Done');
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
    await selectAssignee();

    expect(await submitTask()).toMatchObject([{ mode: 'checkin', radiusM: 450 }]);
  });

  test('a pin picked on a GCJ-02 map accepts a check-in at the matching GPS position', async () => {
    const { close } = await renderApp({ user: manager });
    await fillDetailsAndArea(GCJ02_PROJECT_CENTER);
    await selectAssignee();
    await submitTask();
    await close();
    const { device, services } = await renderApp({ user: prospector });
    await startShift(services);
    device.location.setPosition(PROJECT_CENTER);

    await takeCheckInPhoto();
    await pressButton('Check in');

    await screen.findByText('Uploaded');
    const [checkIn] = await readProjectDocuments('checkIns', project);
    expect(checkIn.distanceM).toBeLessThan(5);
  });

  test('offers the invite when the team has nobody to assign', async () => {
    await renderApp({ user: (await createTeam(project)).manager });
    await pressButton('All tasks');
    await fillDetailsAndArea();
    await goToNextStep('Assignees');

    await pressButton('Invite staff');

    expect(await screen.findByRole('button', { name: 'Copy code' })).toBeOnTheScreen();
  });

  test('cannot be assigned offline, and says why', async () => {
    const { device } = await renderApp({ user: manager });
    await fillDetailsAndArea();
    await selectAssignee();

    device.network.setIsOnline(false);

    expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign task' })).toBeDisabled();
  });

  test('keeps its values after a failed save, and the retry makes one task', async () => {
    const { portOverrides, setMode } = await startProxy('firestore');
    await renderApp({ user: manager, portOverrides });
    await fillDetailsAndArea();
    await selectAssignee();
    setMode('loseResponses');
    await pressButton('Assign task');
    await screen.findByText(/We couldn't reach the server/);

    setMode('up');

    expect(await submitTask()).toMatchObject([{ title: TITLE }]);
  });

  test('asks before it is discarded', async () => {
    await renderApp({ user: manager });
    await fillDetailsAndArea();

    await pressButton('Close');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('dragging', () => {
  test('a vertex across an edge makes the outline cross itself', async () => {
    await renderApp({ user: manager });
    await drawArea(/^Route/, [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST]);

    dragMarker(await screen.findByLabelText('Corner 4'), { x: 400, y: 100 });

    expect(await screen.findByText(/The outline crosses itself/)).toBeOnTheScreen();
  });

  test('a vertex can be undone', async () => {
    await renderApp({ user: manager });
    await drawArea(/^Route/, [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST]);
    const vertex = await screen.findByLabelText('Corner 4');
    const { coordinate } = vertex.props;
    dragMarker(vertex, { x: 400, y: 100 });
    await screen.findByText(/The outline crosses itself/);

    await pressButton('Undo');

    expect(screen.getByLabelText('Corner 4')).toHaveProp('coordinate', coordinate);
  });

  test('the pin north on a GCJ-02 map keeps its GPS longitude', async () => {
    await renderApp({ user: manager });
    await drawArea(/^Check-in/, [GCJ02_PROJECT_CENTER]);

    dragMarker(await screen.findByLabelText('Pin'), { x: 0, y: -100 });
    await pressButton('Done');
    await selectAssignee();

    const [{ pointLat, pointLng }] = await submitTask();
    expect(pointLat).toBeGreaterThan(moveNorth(PROJECT_CENTER, 400).lat);
    expect(pointLng).toBeCloseTo(PROJECT_CENTER.lng, 4);
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('goes one step back', async () => {
      await renderApp({ user: manager });
      await fillDetailsAndArea();

      DeviceEventEmitter.emit('hardwareBackPress');

      expect(await screen.findByRole('progressbar', { name: /Schedule/ })).toBeOnTheScreen();
    });

    test('closes the area editor and keeps the drawing', async () => {
      await renderApp({ user: manager });
      await drawArea(/^Route/, [SOUTHWEST, SOUTHEAST, NORTHEAST]);

      DeviceEventEmitter.emit('hardwareBackPress');

      expect(await screen.findByText('An area with 3 corners')).toBeOnTheScreen();
    });
  });
}

describe('validation', () => {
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

  test('an end before the start is refused', async () => {
    const { device } = await renderApp({ user: manager });
    await fillDetails(/^Route/);
    await goToNextStep('Schedule');
    const today = getPeriodRange('day', Date.now(), project.utcOffsetMinutes);
    device.pickers.setNextDate(today.startAt + 16 * HOUR_MS);
    await pressButton('Starts');
    device.pickers.setNextDate(today.startAt + 15 * HOUR_MS);

    await pressButton('Ends');

    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  });

  test('a task without an assignee is refused', async () => {
    await renderApp({ user: manager });
    await fillDetailsAndArea();
    await goToNextStep('Assignees');

    await pressButton('Assign task');

    expect(await screen.findByText('Choose at least one person.')).toBeOnTheScreen();
  });
});
