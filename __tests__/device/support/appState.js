import { AppState } from 'react-native';

/** Makes the preset's AppState mock emit events. Returns a function that changes the state. */
export function mockAppState(initialState) {
  const listeners = new Set();
  AppState.currentState = initialState;
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function setAppState(state) {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}
