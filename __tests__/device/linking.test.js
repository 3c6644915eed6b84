import * as Linking from 'expo-linking';

import { linking } from '../../src/device/linking.js';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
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
