import { getBatteryLevelAsync } from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import { createFakeDevice } from '../../dev/device/createFakeDevice.js';
import { createCoreDevice } from '../../src/device/createCoreDevice.js';
import { createDevice } from '../../src/device/createDevice.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ AndroidImportance: {}, setNotificationHandler() {} }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-passkeys', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');

function listMembers(device) {
  return Object.entries(device).flatMap(([capabilityName, capability]) =>
    Object.keys(capability).map((memberName) => `${capabilityName}.${memberName}`),
  );
}

test('the fake offers every member of the real device', () => {
  expect(listMembers(createFakeDevice())).toEqual(
    expect.arrayContaining(listMembers(createDevice(createCoreDevice()))),
  );
});

test("moves the screen reader's focus with an accessibility event", () => {
  const view = {};

  createDevice(createCoreDevice()).accessibility.moveFocus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

test.each([
  [-1, null],
  [0.8199999928474426, 0.82],
])('maps the native battery level %d to %s', async (nativeLevel, expectedLevel) => {
  getBatteryLevelAsync.mockResolvedValue(nativeLevel);

  expect(await createDevice(createCoreDevice()).battery.getLevel()).toBe(expectedLevel);
});

test("opens location settings by intent on Android and the app's settings on iOS", async () => {
  const [openPage, expectedArguments] = Platform.select({
    android: [startActivityAsync, ['android.settings.LOCATION_SOURCE_SETTINGS', undefined]],
    ios: [Linking.openSettings, []],
  });

  await createDevice(createCoreDevice()).system.openLocationServicesSettings();

  expect(openPage).toHaveBeenCalledWith(...expectedArguments);
});
