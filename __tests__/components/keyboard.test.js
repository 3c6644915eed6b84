import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import KeyboardInsetView from '../../src/components/ui/KeyboardInsetView.js';
import { renderComponent } from './renderComponent.js';

const KEYBOARD_EVENT = { endCoordinates: { screenY: 500, height: 300 } };

function emitKeyboardEvents(...eventNames) {
  return act(async () =>
    eventNames.forEach((name) => DeviceEventEmitter.emit(name, KEYBOARD_EVENT)),
  );
}

async function renderInsetView() {
  renderComponent(<KeyboardInsetView bottomInset={24} />);
  const layoutEvent = { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } };
  await act(async () => fireEvent(screen.root, 'layout', layoutEvent));
}

afterEach(() => emitKeyboardEvents('keyboardDidHide'));

test('pads the part of the keyboard that is above the bottom inset', async () => {
  await renderInsetView();

  await emitKeyboardEvents('keyboardWillShow', 'keyboardDidShow');

  expect(screen.root).toHaveStyle({ paddingBottom: 276 });
});

test('pads for a keyboard that stays open from the previous screen', async () => {
  await emitKeyboardEvents('keyboardWillShow', 'keyboardDidShow');

  await renderInsetView();
  // Only iOS repeats the event when another input takes the focus.
  if (Platform.OS === 'ios') await emitKeyboardEvents('keyboardWillShow');

  expect(screen.root).toHaveStyle({ paddingBottom: 276 });
});

test('removes the padding when the keyboard hides', async () => {
  await renderInsetView();
  await emitKeyboardEvents('keyboardWillShow', 'keyboardDidShow');

  await emitKeyboardEvents('keyboardWillHide', 'keyboardDidHide');

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
