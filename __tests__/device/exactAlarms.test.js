import { Platform } from 'react-native';

import { exactAlarms } from '../../src/device/exactAlarms.js';

jest.mock('react-native-permissions', () => ({
  async canScheduleExactAlarms() {
    if (jest.requireActual('react-native').Platform.OS === 'ios') throw new Error('Not supported');
    return false;
  },
}));

test('reads the setting on Android, and is always allowed on iOS', async () => {
  expect(await exactAlarms.getIsAllowed()).toBe(Platform.OS === 'ios');
});
