import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { linking } from '../../src/device/linking.js';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
  openURL: jest.fn(),
}));

const INVITE_LINK = 'footfall://join/EAST7K2M';

// The native module keeps the latest link, from launch or later, until it is cleared.
beforeEach(() => {
  Linking.getLinkingURL.mockReturnValue(INVITE_LINK);
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
});

test('returns the link that launched the app only once', async () => {
  const urls = [await linking.getInitialUrl(), await linking.getInitialUrl()];

  expect(urls).toEqual([INVITE_LINK, null]);
});

test('reports a link that the running app receives only to its listener', async () => {
  const listener = jest.fn();
  linking.subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: INVITE_LINK });

  expect(listener).toHaveBeenCalledWith(INVITE_LINK);
  expect(await linking.getInitialUrl()).toBeNull();
});

test("opens directions in the platform's maps app, in the project's datum", async () => {
  const point = { lat: 31.2304, lng: 121.4737 };

  await linking.openDirections({ app: 'system', point, title: 'Booth', mapDatum: 'gcj02' });

  const prefix = Platform.select({ ios: 'https://maps.apple.com/?daddr=', android: 'geo:' });
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(`${prefix}31.2284`));
});
