import { useMemo } from 'react';

import { getPeriodRange } from '../../../domain/period.js';
import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../app/useClock.js';
import { useOwnDayCheckIns } from '../checkIn/useCheckIns.js';
import { useDayRoute } from '../replay/useDayRoute.js';
import { useOwnRanking } from '../ranking/useRanking.js';
import { useRecordedLeads } from '../lead/useRecordedLeads.js';

function useCheckInCount({ startAt, endAt }) {
  const day = getPeriodRange('day', startAt, useSession().project.utcOffsetMinutes);
  return useOwnDayCheckIns(day).filter(
    ({ createdAt, status }) => status !== 'rejected' && createdAt >= startAt && createdAt < endAt,
  ).length;
}

/** Returns the results of the user's ended `shift`, and its `rank` if it was today. Works offline. */
export function useShiftSummary(shift) {
  const range = { startAt: shift.startedAt, endAt: shift.endedAt + 1 };
  const shifts = useMemo(() => [shift], [shift]);
  const { route, isComplete } = useDayRoute({
    userId: shift.userId,
    dayStartAt: shift.startedAt,
    shifts,
    shiftId: shift.id,
  });
  const { leads } = useRecordedLeads(range);
  const checkInCount = useCheckInCount(range);
  const { rank } = useOwnRanking('day');
  const isToday = useToday().dayKey === shift.dayKey;
  return {
    route,
    isRouteComplete: isComplete,
    leadCount: leads.length,
    checkInCount,
    rank: isToday ? rank : null,
  };
}
