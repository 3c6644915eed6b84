import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { appearance } from '../../src/device/appearance.js';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const DARK_WINDOW_COLORS = { isDark: true, backgroundColor: '#14161D' };

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the preference %s sets the native color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setPreference(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('colors the root view', () => {
  appearance.setWindowColors(DARK_WINDOW_COLORS);

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#14161D');
});

test('a dark window has light navigation buttons, on Android only', () => {
  appearance.setWindowColors(DARK_WINDOW_COLORS);

  expect(NavigationBar.setStyle.mock.calls).toEqual(
    Platform.select({ android: [['light']], ios: [] }),
  );
});
