import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import ConfirmSheet from '../../src/components/ui/ConfirmSheet.js';
import MenuSheet from '../../src/components/ui/MenuSheet.js';
import Sheet from '../../src/components/ui/Sheet.js';
import SuccessSheet from '../../src/components/ui/SuccessSheet.js';
import { renderComponent } from './renderComponent.js';

afterEach(() => {
  jest.restoreAllMocks();
});

test('a closed sheet renders nothing', () => {
  renderComponent(<Sheet isOpen={false} title="Filters" />);

  expect(screen.toJSON()).toBeNull();
});

test('screen readers announce the title of an opened sheet', () => {
  renderComponent(<Sheet isOpen title="Filters" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Filters');
});

test("a sheet's scroll area ends above its footer while the keyboard is open", () => {
  renderComponent(<ConfirmSheet isOpen confirmLabel="Save" />);
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 76 } } });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(screen.getByTestId('sheet-viewport')).toHaveStyle({ marginBottom: 76 });
});

describe('the Android back button', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener');
  });

  function pressBack() {
    const [, listener] = BackHandler.addEventListener.mock.lastCall;
    return listener();
  }

  test('closes the sheet without leaving the screen', () => {
    const onClose = jest.fn();
    renderComponent(<Sheet isOpen title="Filters" onClose={onClose} />);

    const isHandled = pressBack();

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does not close a busy confirmation', () => {
    const onClose = jest.fn();
    renderComponent(<ConfirmSheet isOpen isBusy confirmLabel="Delete" onClose={onClose} />);

    pressBack();

    expect(onClose).not.toHaveBeenCalled();
  });
});

test('a failed confirmation shows its error and can be repeated', () => {
  renderComponent(<ConfirmSheet isOpen confirmLabel="Delete" error="No connection" />);

  expect(screen.getByRole('alert', { name: 'No connection' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('a menu closes before it runs the chosen item', () => {
  const calls = [];
  const items = [{ label: 'Edit', icon: 'create-outline', onPress: () => calls.push('edit') }];
  renderComponent(<MenuSheet isOpen items={items} onClose={() => calls.push('close')} />);

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

  expect(calls).toEqual(['close', 'edit']);
});

test('a success sheet plays one haptic per opening', () => {
  const { device } = renderComponent(<SuccessSheet isOpen={false} title="Checked in" />);

  screen.rerender(<SuccessSheet isOpen title="Checked in" />);
  screen.rerender(<SuccessSheet isOpen title="Checked in" message="Uploaded" />);

  expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('screen readers announce a success sheet', () => {
  renderComponent(<SuccessSheet isOpen title="Account saved" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Account saved');
});
