import { useMemo, useState } from 'react';

import { getPeriod, getPreviousPeriod } from '../../../domain/period.js';
import { buildComparison, getComparedDurationMs } from '../../../domain/ranking/comparison.js';
import { useSession } from '../../context/SessionContext.js';
import { useClockValue, useToday } from '../app/useClock.js';

/**
 * Returns the selected `period`, the `previousPeriod`, their `comparison` (see `buildComparison`),
 * and the actions that step through time.
 */
export function usePeriodSelection(initialPeriodType) {
  const { utcOffsetMinutes } = useSession().project;
  const today = useToday();
  const [periodType, setPeriodType] = useState(initialPeriodType);
  // Null follows the clock, so that an open screen moves on at midnight.
  const [selectedAt, setSelectedAt] = useState(null);
  const periodAt = selectedAt ?? today.startAt;
  const periods = useMemo(() => {
    const selectedPeriod = getPeriod(periodType, periodAt, utcOffsetMinutes);
    return {
      period: selectedPeriod,
      previousPeriod: getPreviousPeriod(selectedPeriod, utcOffsetMinutes),
    };
  }, [periodType, periodAt, utcOffsetMinutes]);
  const { period, previousPeriod } = periods;
  const durationMs = useClockValue((now) => getComparedDurationMs(periods, now));
  const comparison = useMemo(
    () => buildComparison(periods, durationMs, utcOffsetMinutes),
    [periods, durationMs, utcOffsetMinutes],
  );

  function selectNext() {
    const nextPeriod = getPeriod(periodType, period.endAt, utcOffsetMinutes);
    setSelectedAt(nextPeriod.endAt > today.startAt ? null : nextPeriod.startAt);
  }

  return {
    period,
    previousPeriod,
    comparison,
    isCurrent: period.endAt > today.startAt,
    setPeriodType,
    selectPrevious: () => setSelectedAt(previousPeriod.startAt),
    selectNext,
  };
}
