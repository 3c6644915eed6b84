import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const KEYBOARD_EVENTS = ['keyboardDidShow', 'keyboardDidHide'];

function subscribeToKeyboard(listener) {
  const subscriptions = KEYBOARD_EVENTS.map((name) => Keyboard.addListener(name, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** Returns the y coordinate of the keyboard's top edge, or null while it is hidden. */
export function useKeyboardTop() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.metrics()?.screenY ?? null);
}
