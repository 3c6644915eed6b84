import { pull } from 'es-toolkit/array';
import { BackHandler, Platform } from 'react-native';

import { addCleanup } from './cleanup.js';

/**
 * Makes the current test run as Android. Returns a function that presses the back button and
 * returns whether a listener handled it.
 */
export function mockAndroidBack() {
  const listeners = [];
  const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  addListenerSpy.mockImplementation((eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => pull(listeners, [listener]) };
  });
  addCleanup(() => {
    addListenerSpy.mockRestore();
    platformOverride.restore();
  });

  return () => listeners.some((listener) => listener());
}
