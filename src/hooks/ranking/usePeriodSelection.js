import { useState } from 'react';

import { getPeriod, getPreviousPeriod } from '../../../domain/period.js';
import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../app/useClock.js';

/** Returns the selected `period`, the `previousPeriod`, and the actions that step through time. */
export function usePeriodSelection(initialPeriodType) {
  const { utcOffsetMinutes } = useSession().project;
  const today = useToday();
  const [periodType, setPeriodType] = useState(initialPeriodType);
  // Null follows the clock, so that an open screen moves on at midnight.
  const [selectedAt, setSelectedAt] = useState(null);
  const period = getPeriod(periodType, selectedAt ?? today.startAt, utcOffsetMinutes);
  const previousPeriod = getPreviousPeriod(period, utcOffsetMinutes);

  function selectNext() {
    const nextPeriod = getPeriod(periodType, period.endAt, utcOffsetMinutes);
    setSelectedAt(nextPeriod.endAt > today.startAt ? null : nextPeriod.startAt);
  }

  return {
    period,
    previousPeriod,
    isCurrent: period.endAt > today.startAt,
    setPeriodType,
    selectPrevious: () => setSelectedAt(previousPeriod.startAt),
    selectNext,
  };
}
