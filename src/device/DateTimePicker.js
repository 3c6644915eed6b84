// The platform's date and time picker as a modal that is open while it is mounted.

import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { toProjectDate, toTimestampMs } from '../../domain/period.js';
import PickerDialog from './PickerDialog.js';
import { clampToRange } from './pickerRange.js';

// The library's offset option is deprecated and a project has no zone name, so the picker runs in
// UTC on dates shifted to the project's wall clock.
function getNativeDateProps(selectedAt, { minimumAt, maximumAt, utcOffsetMinutes }) {
  return {
    timeZoneName: 'UTC',
    value: toProjectDate(selectedAt, utcOffsetMinutes),
    minimumDate: minimumAt ? toProjectDate(minimumAt, utcOffsetMinutes) : undefined,
    maximumDate: maximumAt ? toProjectDate(maximumAt, utcOffsetMinutes) : undefined,
  };
}

/** Android has no combined dialog, so 'datetime' asks for the date and then the time. */
function AndroidPicker(props) {
  const { mode, value, utcOffsetMinutes, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const [step, setStep] = useState({
    dialogMode: mode === 'time' ? 'time' : 'date',
    selectedAt: clampToRange(value, props),
  });

  const handleValueChange = useEffectEvent((date) => {
    // The time dialog ignores the range.
    const selectedAt = clampToRange(toTimestampMs(date, utcOffsetMinutes), props);
    if (mode === 'datetime' && step.dialogMode === 'date') {
      setStep({ dialogMode: 'time', selectedAt });
    } else {
      onConfirm(selectedAt);
    }
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeDateProps(step.selectedAt, props),
      mode: step.dialogMode,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: onCancel,
      onError: () => onCancel(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(step.dialogMode);
    };
  }, [step.dialogMode]);

  return null;
}

function IosPicker(props) {
  const { mode, value, utcOffsetMinutes, languageCode, isDark, colors, onConfirm } = props;
  const [selectedAt, setSelectedAt] = useState(clampToRange(value, props));

  return (
    <PickerDialog {...props} onConfirm={() => onConfirm(clampToRange(selectedAt, props))}>
      <NativeDateTimePicker
        {...getNativeDateProps(selectedAt, props)}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={languageCode}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentText}
        onValueChange={(event, date) => setSelectedAt(toTimestampMs(date, utcOffsetMinutes))}
      />
    </PickerDialog>
  );
}

export default Platform.select({ android: AndroidPicker, ios: IosPicker });
