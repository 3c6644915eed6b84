import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { location } from '../../src/device/location.js';
import { mockAppState } from './support/appState.js';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { Fitness: 3 },
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const POSITION = {
  coords: { latitude: 31.23, longitude: 121.47, accuracy: 9 },
  timestamp: 1000.75,
};
const FIX = { lat: 31.23, lng: 121.47, accuracyM: 9, recordedAt: 1000, isMocked: false };

function mockPermission({ status = 'granted', isBackgroundGranted = false, isPrecise = true }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted: status === 'granted',
    canAskAgain: true,
    ...Platform.select({
      android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
      ios: { ios: { accuracy: isPrecise ? 'full' : 'reduced' } },
    }),
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: isBackgroundGranted });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
}

function runBackgroundTask(handleFixes, taskBody) {
  location.defineBackgroundTask(handleFixes);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask(taskBody);
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['undetermined', { status: 'undetermined' }],
  ['denied', { status: 'denied' }],
  ['foreground', {}],
  ['background', { isBackgroundGranted: true }],
])('reports the permission level %s', async (level, nativePermission) => {
  mockPermission(nativePermission);

  expect(await location.getPermission()).toMatchObject({ level });
});

test.each([true, false])('reports a granted permission with isPrecise %s', async (isPrecise) => {
  mockPermission({ isPrecise });

  expect(await location.getPermission()).toMatchObject({ level: 'foreground', isPrecise });
});

test('reads the background permission only after the user returns from Settings', async () => {
  const setAppState = mockAppState('background');
  mockPermission({});

  const request = location.requestBackgroundPermission();
  await flushPromises();
  mockPermission({ isBackgroundGranted: true });
  setAppState('active');

  expect(await request).toMatchObject({ level: 'background' });
});

test('converts a position to a fix with an integer time', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await location.getCurrentFix({ timeoutMs: 60_000 })).toEqual(FIX);
});

test('flags a mocked position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, mocked: true });

  expect(await location.getCurrentFix({ timeoutMs: 60_000 })).toMatchObject({ isMocked: true });
});

test('reads the negative accuracy of an invalid position as unknown', async () => {
  const coords = { ...POSITION.coords, accuracy: -1 };
  Location.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, coords });

  expect(await location.getCurrentFix({ timeoutMs: 60_000 })).toMatchObject({ accuracyM: null });
});

test('returns null when no fix arrives before the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await location.getCurrentFix({ timeoutMs: 1 })).toBeNull();
});

test('returns null when the platform has no position', async () => {
  const code = Platform.select({
    android: 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE',
    ios: 'ERR_LOCATION_UNAVAILABLE',
  });
  Location.getCurrentPositionAsync.mockRejectedValue(Object.assign(new Error(), { code }));

  expect(await location.getCurrentFix({ timeoutMs: 60_000 })).toBeNull();
});

test('rejects a fix request without permission', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

  await expect(location.getCurrentFix({ timeoutMs: 60_000 })).rejects.toThrow('Not authorized');
});

test('removes the native watcher on stop', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });

  const stop = await location.watchFixes(jest.fn());
  stop();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('requests background updates that continue while the user stands still', async () => {
  await location.startBackgroundUpdates({
    notificationTitle: 'On shift',
    notificationBody: 'Recording',
  });

  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(options).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });
});

test('asks for background fixes in batches 30 s apart', async () => {
  await location.startBackgroundUpdates({});

  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(options.deferredUpdatesInterval).toBe(30_000);
});

test('slows a restored task without the option that Android refuses in the background', async () => {
  await location.slowBackgroundUpdates();

  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(options.timeInterval).toBe(30_000);
  expect(options).not.toHaveProperty('foregroundService');
});

test.each([
  [true, 1],
  [false, 0],
])('stops background updates only when registered (%s)', async (isRegistered, callCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

  await location.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

test('finishes the background task only after its fixes are handled, with no React tree', async () => {
  const handledFixes = [];
  async function handleFixes(fixes) {
    await flushPromises();
    handledFixes.push(...fixes);
  }

  await runBackgroundTask(handleFixes, { data: { locations: [POSITION] }, error: null });

  expect(handledFixes).toEqual([FIX]);
});

test('passes a native error of the background task on to the task manager', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const task = runBackgroundTask(jest.fn(), { data: null, error: { code: 1, message: 'Denied' } });

  await expect(task).rejects.toThrow('code 1: Denied');
});
