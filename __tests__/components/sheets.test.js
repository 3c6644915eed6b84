import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import ConfirmSheet from '../../src/components/ui/ConfirmSheet.js';
import MenuSheet from '../../src/components/ui/MenuSheet.js';
import Sheet from '../../src/components/ui/Sheet.js';
import SuccessSheet from '../../src/components/ui/SuccessSheet.js';
import { mockAndroidBack } from '../support/mockAndroidBack.js';
import { renderComponent } from './renderComponent.js';

// The focus tests read the current props of a ref, which only the preset's class has.
jest.mock('react-native/Libraries/Text/Text', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Text'),
);

test('a closed sheet renders nothing', () => {
  renderComponent(<Sheet isOpen={false} title="Filters" />);

  expect(screen.toJSON()).toBeNull();
});

describe("the screen reader's focus", () => {
  function finishOpeningAnimation() {
    fireEvent(screen.getByRole('heading'), 'change', 0);
  }

  function listFocusedTexts({ accessibility }) {
    return accessibility.moveFocus.mock.calls.map(([view]) => view.props.children);
  }

  test.each([
    ['sheet', Sheet],
    ['success sheet', SuccessSheet],
  ])('moves to the title of an opened %s', (description, Component) => {
    const { device } = renderComponent(<Component isOpen title="Checked in" />);

    finishOpeningAnimation();

    expect(listFocusedTexts(device)).toEqual(['Checked in']);
  });

  test('does not move while the sheet is still off screen', () => {
    const { device } = renderComponent(<Sheet isOpen title="Filters" />);

    expect(listFocusedTexts(device)).toEqual([]);
  });

  test('returns to a title that changes', () => {
    const { device } = renderComponent(<Sheet isOpen title="Sign out?" />);
    finishOpeningAnimation();
    device.accessibility.moveFocus.mockClear();

    screen.rerender(<Sheet isOpen title="2 items are still queued" />);

    expect(listFocusedTexts(device)).toEqual(['2 items are still queued']);
  });
});

test("a sheet's scroll area ends above its footer while the keyboard is open", () => {
  renderComponent(<ConfirmSheet isOpen confirmLabel="Save" />);
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 76 } } });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(screen.getByTestId('sheet-viewport')).toHaveStyle({ marginBottom: 76 });
});

describe('the Android back button', () => {
  let pressBack;

  beforeEach(() => {
    pressBack = mockAndroidBack();
  });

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
