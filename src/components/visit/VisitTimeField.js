// The day and the hour of a visit as one tap each, and the native picker for any other time.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getDayStartAt,
  listSlotDays,
  listSlots,
  moveToDay,
} from '../../../domain/visit/visitSlots.js';
import { useNow, useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import ProjectDateTimePicker from '../app/ProjectDateTimePicker.js';
import Chip from '../ui/Chip.js';
import Field from '../ui/Field.js';

export default function VisitTimeField({ value, onChange }) {
  const { t } = useTranslation('visit');
  const styles = useStyles(createStyles);
  const { getDayOffset, formatDay, formatPattern, formatTime } = useFormatters();
  const today = useToday();
  const nowMs = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedDayStartAt = getDayStartAt(value, today);
  const dayStartTimes = listSlotDays(today, nowMs);
  const slotTimes = listSlots(selectedDayStartAt, nowMs);

  function formatDayLabel(dayStartAt) {
    return getDayOffset(dayStartAt) > 1
      ? formatPattern(dayStartAt, t('sheet.dayPattern'))
      : formatDay(dayStartAt);
  }

  function confirmPicker(visitAt) {
    setIsPickerOpen(false);
    onChange(visitAt);
  }

  return (
    <>
      <Field label={t('sheet.day')}>
        <View style={styles.choices}>
          {dayStartTimes.map((dayStartAt) => (
            <Chip
              key={dayStartAt}
              label={formatDayLabel(dayStartAt)}
              isSelected={dayStartAt === selectedDayStartAt}
              onPress={() => onChange(moveToDay(value, dayStartAt, { today, nowMs }))}
            />
          ))}
        </View>
      </Field>
      <Field label={t('sheet.time')}>
        <View style={styles.choices}>
          {slotTimes.map((slotAt) => (
            <Chip
              key={slotAt}
              label={formatTime(slotAt)}
              isSelected={slotAt === value}
              onPress={() => onChange(slotAt)}
            />
          ))}
          <Chip
            icon="calendar-outline"
            label={t('sheet.otherTime')}
            isSelected={!dayStartTimes.includes(selectedDayStartAt) || !slotTimes.includes(value)}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </Field>
      {isPickerOpen ? (
        <ProjectDateTimePicker
          mode="datetime"
          value={value}
          minimumAt={nowMs}
          onConfirm={confirmPicker}
          onCancel={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}

const createStyles = () => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
});
