import { mergeCheckIns } from '../../../domain/checkIn/checkIn.js';
import { getOwnScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { useCheckIns, useLatestCheckIns } from '../checkIn/useCheckIns.js';
import { useDayRoute } from '../replay/useDayRoute.js';
import { useOwnRanking } from '../ranking/useRanking.js';
import { useRecordedLeads } from '../lead/useRecordedLeads.js';

function useCheckInCount({ startAt, endAt }) {
  const scope = getOwnScope(useSession().profile);
  const { checkIns } = useCheckIns({ scope, startAt, endAt });
  const storedCheckIns = useLatestCheckIns();
  return mergeCheckIns(checkIns, storedCheckIns).filter(
    ({ createdAt, status }) => status !== 'rejected' && createdAt >= startAt && createdAt < endAt,
  ).length;
}

/** Returns the results of the user's ended `shift`, and today's `rank` or null. Works offline. */
export function useShiftSummary(shift) {
  const range = { startAt: shift.startedAt, endAt: shift.endedAt + 1 };
  const { route } = useDayRoute({
    userId: shift.userId,
    dayStartAt: shift.startedAt,
    shiftId: shift.id,
  });
  const { leads } = useRecordedLeads(range);
  const checkInCount = useCheckInCount(range);
  const { rank } = useOwnRanking('day');
  return { route, leadCount: leads.length, checkInCount, rank };
}
