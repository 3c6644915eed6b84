// Steps through, or picks one of, the days whose routes are still kept.

import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getOldestReplayDayAt } from '../../../domain/replay/routeReplay.js';
import { DAY_MS } from '../../../domain/time.js';
import { useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import ProjectDateTimePicker from '../app/ProjectDateTimePicker.js';
import Chip from '../ui/Chip.js';
import Paginator from '../ui/Paginator.js';

export default function DayPicker({ dayStartAt, onChange }) {
  const { t } = useTranslation('replay');
  const styles = useStyles(createStyles);
  const { formatDay, getDayOffset } = useFormatters();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const oldestDayAt = getOldestReplayDayAt(today.startAt);

  function handleConfirm(timestampMs) {
    setIsCalendarOpen(false);
    onChange(clamp(today.startAt + getDayOffset(timestampMs) * DAY_MS, oldestDayAt, today.startAt));
  }

  return (
    <Paginator
      variant="rail"
      previous={{
        label: t('previousDay'),
        isDisabled: dayStartAt <= oldestDayAt,
        onPress: () => onChange(dayStartAt - DAY_MS),
      }}
      next={{
        label: t('nextDay'),
        isDisabled: dayStartAt >= today.startAt,
        onPress: () => onChange(dayStartAt + DAY_MS),
      }}
      style={styles.picker}
    >
      <Chip
        isSelected
        label={formatDay(dayStartAt)}
        aria-label={t('chooseDay', { day: formatDay(dayStartAt) })}
        trailingIcon="chevron-down"
        onPress={() => setIsCalendarOpen(true)}
        style={styles.day}
      />
      {isCalendarOpen ? (
        <ProjectDateTimePicker
          mode="date"
          value={dayStartAt}
          minimumAt={oldestDayAt}
          maximumAt={today.endAt - 1}
          onConfirm={handleConfirm}
          onCancel={() => setIsCalendarOpen(false)}
        />
      ) : null}
    </Paginator>
  );
}

const createStyles = () => ({
  picker: { flexShrink: 1 },
  day: { flexShrink: 1 },
});
