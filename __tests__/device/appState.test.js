import { appState } from '../../src/device/appState.js';
import { mockAppState } from './support/appState.js';

test('counts the inactive state as active', () => {
  mockAppState('inactive');

  expect(appState.getIsActive()).toBe(true);
});

test('reports only moves to and from the background', () => {
  const setAppState = mockAppState('active');
  const listener = jest.fn();
  appState.subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
