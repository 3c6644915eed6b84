import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DAY_MS } from '../../../../domain/time.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import ProjectDateTimePicker from '../../app/ProjectDateTimePicker.js';
import Chip from '../../ui/Chip.js';
import ChipRow from '../../ui/ChipRow.js';
import PressableField from '../../ui/PressableField.js';

const QUICK_DAY_COUNT = 7;

function DateTimeField({ value, onChange, ...fieldProps }) {
  const { formatWeekdayDate, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(timestampMs) {
    setIsOpen(false);
    onChange(timestampMs);
  }

  return (
    <>
      <PressableField
        icon="calendar-outline"
        value={`${formatWeekdayDate(value)} · ${formatTime(value)}`}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen ? (
        <ProjectDateTimePicker
          mode="datetime"
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

export default function ScheduleStep({ control }) {
  const { t } = useTranslation('task');
  const { getDayOffset, formatDay, formatDuration, formatWeekdayDate } = useFormatters();
  const { field: start } = useController({ control, name: 'startAt' });
  const { field: end, fieldState } = useController({ control, name: 'endAt' });
  const startDayOffset = getDayOffset(start.value);
  const dayCount = getDayOffset(end.value - 1) - startDayOffset + 1;
  const duration =
    end.value - start.value > DAY_MS
      ? t('form.dayCount', { dayCount })
      : formatDuration(end.value - start.value);

  // As in a calendar, moving the start keeps the duration.
  function moveStart(startAt) {
    const endAt = end.value + startAt - start.value;
    start.onChange(startAt);
    end.onChange(end.value > start.value ? endAt : end.value);
  }

  return (
    <>
      <ChipRow>
        {range(QUICK_DAY_COUNT).map((dayOffset) => {
          const startAt = start.value + (dayOffset - startDayOffset) * DAY_MS;
          return (
            <Chip
              key={dayOffset}
              label={dayOffset <= 1 ? formatDay(startAt) : formatWeekdayDate(startAt)}
              isSelected={dayOffset === startDayOffset}
              onPress={() => moveStart(startAt)}
            />
          );
        })}
      </ChipRow>
      <DateTimeField label={t('form.start')} value={start.value} onChange={moveStart} />
      <DateTimeField
        label={t('form.end')}
        value={end.value}
        hint={end.value > start.value ? t('form.duration', { duration }) : null}
        error={fieldState.error && t(fieldState.error.message)}
        onChange={end.onChange}
      />
    </>
  );
}
