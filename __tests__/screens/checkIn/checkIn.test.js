import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../../domain/time.js';
import { PROJECT_CENTER, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';
import { startProxy } from '../../support/startServices.js';
import { isCached } from '../../support/storedCache.js';
import { createTask, readProjectDocuments } from '../../support/task/taskFixtures.js';
import { openTask, renderNearTask, takeCheckInPhoto } from '../../support/task/taskSteps.js';
import { pressButton } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let project;
let prospector;
let task;

beforeEach(async () => {
  const staff = await createStaffedProject();
  ({ project, prospector } = staff);
  task = await createTask(staff.manager, [prospector]);
});

describe('position', () => {
  test('Home shows the distance to the point during a shift', async () => {
    const { device } = await renderNearTask(prospector, task, 80);

    await device.location.emitFix();

    expect(await screen.findByText(/80 m away/)).toBeOnTheScreen();
  });

  test('reads no location off shift', async () => {
    const { device } = await renderApp({ user: prospector });
    device.location.setPermission({ level: 'background' });

    await pressButton('Check in');

    await screen.findByText('Start your shift first');
    expect(device.location.getReadCount()).toBe(0);
  });

  test('continues with the distance once the shift has started', async () => {
    await renderApp({ user: prospector });
    await pressButton('Check in');

    await pressButton('Start shift');
    await pressButton('Continue');
    await pressButton('Allow in background');

    expect(await screen.findByText('In range')).toBeOnTheScreen();
  });

  test.each([
    ['Simulated location', 'Check again', (location) => location.setPosition({ isMocked: true })],
    ['Weak GPS signal', 'Check again', (location) => location.setPosition({ accuracyM: 150 })],
    ["Can't find your location", 'Check again', (location) => location.setHasSignal(false)],
    [
      'Location access is off',
      'Open settings',
      (location) => location.setPermission({ level: 'denied' }),
    ],
  ])('shows "%s" with "%s"', async (title, actionLabel, injectFault) => {
    const { device } = await renderNearTask(prospector, task, 80);
    injectFault(device.location);

    await pressButton('Check in');

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: actionLabel })).toBeEnabled();
  });

  test('Check again takes a new fix', async () => {
    const { device } = await renderNearTask(prospector, task, 350);
    await pressButton('Check in');
    await screen.findByText('Too far');
    device.location.setPosition(moveNorth(PROJECT_CENTER, 120));

    await pressButton('Check again');

    expect(await screen.findByText('120 m')).toBeOnTheScreen();
  });

  test('the distance follows a prospector who walks into range', async () => {
    const { device } = await renderNearTask(prospector, task, 350);
    await pressButton('Check in');
    await screen.findByText('Too far');

    await device.location.emitFix(moveNorth(PROJECT_CENTER, 190));

    expect(await screen.findByText('190 m')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open camera' })).toBeEnabled();
  });

  test('an inaccurate fix on the way keeps the last distance', async () => {
    const { device } = await renderNearTask(prospector, task, 350);
    await pressButton('Check in');
    await screen.findByText('Too far');

    await device.location.emitFix(moveNorth(PROJECT_CENTER, 300));
    await device.location.emitFix({ ...moveNorth(PROJECT_CENTER, 100), accuracyM: 150 });

    await screen.findByText(/100 m away/, { includeHiddenElements: true });
    expect(await screen.findByText('300 m')).toBeOnTheScreen();
  });

  test('"Weak GPS signal" clears with the next accurate fix', async () => {
    const { device } = await renderNearTask(prospector, task, 80);
    device.location.setPosition({ accuracyM: 150 });
    await pressButton('Check in');
    await screen.findByText('Weak GPS signal');

    await device.location.emitFix({ accuracyM: 10 });

    expect(await screen.findByText('In range')).toBeOnTheScreen();
  });

  test('refuses a photo that was taken 3 km away, also after returning', async () => {
    const { device } = await renderNearTask(prospector, task, 80);
    await pressButton('Check in');
    await pressButton('Open camera');
    device.location.setPosition(moveNorth(PROJECT_CENTER, 3000));
    await pressButton('Take photo');
    await screen.findByLabelText('Your check-in photo');

    await device.location.emitFix(PROJECT_CENTER);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /This photo was taken 3,?000 m away/,
    );
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  });

  test('says when a task that has not started opens', async () => {
    await saveDocument('tasks', { ...task, startAt: Date.now() + HOUR_MS });
    await renderApp({ user: prospector });
    await openTask(task.title);

    await pressButton('Check in');

    expect(await screen.findByText(/^Opens: Today \d\d:\d\d$/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('resumes when access is granted in settings', async () => {
    const { device } = await renderNearTask(prospector, task, 80);
    device.camera.setRequestAnswer('denied');
    await pressButton('Check in');
    await pressButton('Open camera');
    await pressButton('Open settings');

    device.appState.setIsActive(false);
    device.camera.setPermission('granted');
    device.appState.setIsActive(true);

    expect(await screen.findByTestId('photo-camera')).toBeOnTheScreen();
  });

  test('Retry starts a camera that was unavailable', async () => {
    const { device } = await renderNearTask(prospector, task, 80);
    device.camera.setIsAvailable(false);
    await pressButton('Check in');
    await pressButton('Open camera');
    await screen.findByText("The camera didn't start");
    device.camera.setIsAvailable(true);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('upload', () => {
  test('three taps at 3 s latency make one check-in', async () => {
    const { device, close } = await renderNearTask(prospector, task, 80);
    await waitUntil(() => isCached(device, task.id));
    await close();
    const { portOverrides } = await startProxy('firestore', { roundTripMs: 3000 });
    await renderApp({ device, portOverrides });
    await takeCheckInPhoto();
    const button = screen.getByRole('button', { name: 'Check in' });

    fireEvent.press(button);
    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Uploaded');
    expect(await readProjectDocuments('checkIns', project)).toHaveLength(1);
  });

  test('an offline check-in waits, then uploads', async () => {
    const { device } = await renderNearTask(prospector, task, 80);
    await takeCheckInPhoto();
    device.network.setIsOnline(false);
    await pressButton('Check in');
    await screen.findByText('Waiting to upload');

    device.network.setIsOnline(true);

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  test('Home replaces the button with the time of the check-in', async () => {
    await renderNearTask(prospector, task, 80);
    await takeCheckInPhoto();
    await pressButton('Check in');

    await pressButton('Done');

    expect(await screen.findByText(/^Checked in \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });

  test('Task detail shows why a check-in was rejected', async () => {
    const { device } = await renderNearTask(prospector, task, 80);
    await openTask(task.title);
    await takeCheckInPhoto();
    device.network.setIsOnline(false);
    await pressButton('Check in');
    await pressButton('Done');
    await device.files.deleteDirectory(device.files.getDocumentUri('checkIns'));

    device.network.setIsOnline(true);

    expect(
      await screen.findByText('The photo is no longer on this phone. Check in again.'),
    ).toBeOnTheScreen();
  });
});
