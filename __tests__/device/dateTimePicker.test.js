import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DateTimePicker from '../../src/device/DateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirm(date) {
      // The date dialog, then the time dialog.
      act(() => this.getProps().onValueChange({}, date));
      act(() => this.getProps().onValueChange({}, date));
    },
    cancel() {
      this.getProps().onDismiss();
    },
  },
  ios: {
    getProps: () => screen.UNSAFE_getByType('NativePicker').props,
    confirm(date) {
      act(() => this.getProps().onValueChange({}, date));
      fireEvent.press(screen.getByText('Done'));
    },
    cancel: () => fireEvent.press(screen.getByText('Cancel')),
  },
});

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DateTimePicker
      mode="datetime"
      value={Date.parse('2027-01-09T07:30+08:00')}
      utcOffsetMinutes={480}
      colors={{}}
      confirmLabel="Done"
      cancelLabel="Cancel"
      {...callbacks}
      {...props}
    />,
  );
  return callbacks;
}

test("opens on the project's wall clock", () => {
  renderPicker();

  const { timeZoneName, value } = nativePicker.getProps();
  expect([timeZoneName, value.toISOString()]).toEqual(['UTC', '2027-01-09T07:30:00.000Z']);
});

test('asks for no date in time mode', () => {
  renderPicker({ mode: 'time' });

  expect(nativePicker.getProps().mode).toBe('time');
});

test("confirms once, with the picked time in the project's zone", () => {
  const { onConfirm } = renderPicker();

  nativePicker.confirm(new Date('2027-01-12T10:00Z'));

  expect(onConfirm.mock.calls).toEqual([[Date.parse('2027-01-12T10:00+08:00')]]);
});

test('never confirms a time before minimumAt', () => {
  const minimumAt = Date.parse('2027-01-09T07:00+08:00');
  const { onConfirm } = renderPicker({ minimumAt });

  nativePicker.confirm(new Date('2027-01-09T06:00Z'));

  expect(onConfirm).toHaveBeenCalledWith(minimumAt);
});

test('reports a cancellation', () => {
  const { onCancel } = renderPicker();

  nativePicker.cancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
