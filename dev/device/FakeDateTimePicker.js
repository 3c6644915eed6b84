// A date and time picker made of steppers.

import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { toProjectDate } from '../../domain/period.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import PickerDialog from '../../src/device/PickerDialog.js';
import { clampToRange } from '../../src/device/pickerRange.js';

const DAY_FORMAT = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' };

const padNumber = (number) => String(number).padStart(2, '0');

const DAY_COLUMN = {
  unit: 'day',
  stepMs: DAY_MS,
  formatValue: (date, languageCode) =>
    new Intl.DateTimeFormat(languageCode, DAY_FORMAT).format(date),
};
const TIME_COLUMNS = [
  { unit: 'hour', stepMs: HOUR_MS, formatValue: (date) => padNumber(date.getHours()) },
  { unit: 'minute', stepMs: 5 * MINUTE_MS, formatValue: (date) => padNumber(date.getMinutes()) },
];
const COLUMNS_BY_MODE = {
  date: [DAY_COLUMN],
  time: TIME_COLUMNS,
  datetime: [DAY_COLUMN, ...TIME_COLUMNS],
};
const ROW_STEPS = [-2, -1, 0, 1, 2];

function Cell({ label, unit, stepCount, colors, onPress }) {
  const isSelected = stepCount === 0;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${unit} ${label}`}
      onPress={onPress}
      style={[styles.cell, isSelected && { backgroundColor: colors.divider }]}
    >
      <Text
        style={[styles.label, isSelected && styles.selectedLabel, { color: colors.textPrimary }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export default function FakeDateTimePicker({
  device: { pickers },
  mode,
  value,
  minimumAt,
  maximumAt,
  utcOffsetMinutes,
  languageCode,
  onConfirm,
  ...dialogProps
}) {
  const range = { minimumAt, maximumAt };
  const [selectedAt, setSelectedAt] = useState(clampToRange(value, range));

  const confirmNextDate = useEffectEvent(() => {
    const { nextDate } = pickers.store.getState();
    if (nextDate !== null) {
      pickers.setNextDate(null);
      onConfirm(clampToRange(nextDate, range));
    }
  });
  useEffect(() => confirmNextDate(), []);

  function renderCell({ unit, stepMs, formatValue }, stepCount) {
    const timestampMs = selectedAt + stepCount * stepMs;
    return (
      <Cell
        key={stepCount}
        label={formatValue(toProjectDate(timestampMs, utcOffsetMinutes), languageCode)}
        unit={unit}
        stepCount={stepCount}
        colors={dialogProps.colors}
        onPress={() => setSelectedAt(clampToRange(timestampMs, range))}
      />
    );
  }

  return (
    <PickerDialog {...dialogProps} onConfirm={() => onConfirm(selectedAt)}>
      <View testID="date-time-picker" style={styles.columns}>
        {COLUMNS_BY_MODE[mode].map((column) => (
          <View key={column.unit}>
            {ROW_STEPS.map((stepCount) => renderCell(column, stepCount))}
          </View>
        ))}
      </View>
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 6, paddingVertical: 10 },
  cell: {
    minWidth: 60,
    height: 44,
    paddingHorizontal: 16,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 18, opacity: 0.62, fontVariant: ['tabular-nums'] },
  selectedLabel: { fontWeight: '600', opacity: 1 },
});
