// New tasks take days and daily hours. An edit takes hours, and for a single task also dates.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getPeriodRange } from '../../../../domain/period.js';
import { getDailyEndAt } from '../../../../domain/task/taskForm.js';
import { DAY_MS } from '../../../../domain/time.js';
import { useSession } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import ProjectDateTimePicker from '../../app/ProjectDateTimePicker.js';
import PressableField from '../../ui/PressableField.js';
import DayPicker from './DayPicker.js';

function TimeField({ hasDate, value, onChange, ...fieldProps }) {
  const { formatWeekdayDate, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(timestampMs) {
    setIsOpen(false);
    onChange(timestampMs);
  }

  return (
    <>
      <PressableField
        icon={hasDate ? 'calendar-outline' : 'time-outline'}
        value={hasDate ? `${formatWeekdayDate(value)} · ${formatTime(value)}` : formatTime(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen ? (
        <ProjectDateTimePicker
          mode={hasDate ? 'datetime' : 'time'}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

export default function ScheduleStep({ control, editedCount }) {
  const { t } = useTranslation('task');
  const { utcOffsetMinutes } = useSession().project;
  const { getDayOffset, formatDuration } = useFormatters();
  const { field: start } = useController({ control, name: 'startAt' });
  const { field: end, fieldState: endState } = useController({ control, name: 'endAt' });
  const { field: days, fieldState: daysState } = useController({ control, name: 'dayOffsets' });
  const getDayStartAt = (time) => getPeriodRange('day', time, utcOffsetMinutes).startAt;
  const dayStartAt = getDayStartAt(start.value);
  const hasDate = editedCount === 1;

  function getDurationHint() {
    const durationMs = end.value - start.value;
    const dayCount = getDayOffset(end.value - 1) - getDayOffset(start.value) + 1;
    if (durationMs <= 0) return null;
    if (durationMs > DAY_MS)
      return t('form.duration', { duration: t('form.dayCount', { dayCount }) });
    const key = dayCount > 1 ? 'weekPlan:days.endsNextDay' : 'form.duration';
    return t(key, { duration: formatDuration(durationMs) });
  }

  function changeDays(dayStartTimes) {
    days.onChange(dayStartTimes.map((time) => (time - dayStartAt) / DAY_MS));
    // Whether the end has passed depends on the days.
    end.onChange(end.value);
  }

  // As in a calendar, moving the start keeps the duration.
  function moveStart(pickedAt) {
    const startAt = hasDate ? pickedAt : dayStartAt + pickedAt - getDayStartAt(pickedAt);
    const endAt = end.value + startAt - start.value;
    start.onChange(startAt);
    end.onChange(end.value > start.value ? endAt : end.value);
  }

  function moveEnd(pickedAt) {
    end.onChange(hasDate ? pickedAt : getDailyEndAt(start.value, pickedAt, utcOffsetMinutes));
  }

  return (
    <>
      {editedCount === 0 ? (
        <DayPicker
          value={days.value.map((dayOffset) => dayStartAt + dayOffset * DAY_MS)}
          error={daysState.error && t(daysState.error.message)}
          onChange={changeDays}
        />
      ) : null}
      <TimeField
        label={t('form.start')}
        hasDate={hasDate}
        value={start.value}
        onChange={moveStart}
      />
      <TimeField
        label={t('form.end')}
        hasDate={hasDate}
        value={end.value}
        hint={getDurationHint()}
        error={endState.error && t(endState.error.message)}
        onChange={moveEnd}
      />
    </>
  );
}
