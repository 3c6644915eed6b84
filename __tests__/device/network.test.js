import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../src/device/network.js';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test('turns off the reachability probe', () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to online %s, whatever the reachability', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetwork().fetchIsOnline()).toBe(expected);
});

test('does not repeat an unchanged state', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [true, true, false, false].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
