import { useMemo } from 'react';

import { listReplayEvents, listStops } from '../../../domain/replay/routeReplay.js';
import { getScope } from '../../../domain/scope.js';
import { DAY_MS } from '../../../domain/time.js';
import { useSession } from '../../context/SessionContext.js';
import { useCheckIns } from '../checkIn/useCheckIns.js';
import { useDayRoute } from './useDayRoute.js';
import { useDayShifts } from './useDayShifts.js';
import { useMemberLeads } from '../lead/useMemberLeads.js';
import { useRecordedLeads } from '../lead/useRecordedLeads.js';

/**
 * Returns one member's `day`: `{ route, stops, leads, checkIns, events }`. With an `error`, the day
 * holds what did load or is on this phone.
 */
export function useReplayDay({ userId, dayStartAt }) {
  const { profile } = useSession();
  const scope = { ...getScope(profile), userId };
  const range = { startAt: dayStartAt, endAt: dayStartAt + DAY_MS };
  const { shifts, ...shiftStatus } = useDayShifts({ userId, dayStartAt });
  const { route, isComplete, ...routeStatus } = useDayRoute({ userId, dayStartAt, shifts });
  const { checkIns, ...checkInStatus } = useCheckIns({ scope, ...range });
  const ownLeadResult = useRecordedLeads(range);
  const isOwnDay = userId === profile.id;
  const memberLeadResult = useMemberLeads({ userId, ...range, isPaused: isOwnDay });
  const { leads, ...leadStatus } = isOwnDay ? ownLeadResult : memberLeadResult;

  const day = useMemo(() => {
    const records = { route, stops: listStops(route), leads, checkIns };
    return { ...records, events: listReplayEvents({ ...records, shifts }) };
  }, [route, leads, checkIns, shifts]);

  const statuses = [routeStatus, shiftStatus, leadStatus, checkInStatus];
  const failedStatuses = statuses.filter((status) => status.error !== null);
  return {
    day,
    isRouteComplete: isComplete && !shiftStatus.isLoading,
    leadCount: leadStatus.isLoading || leadStatus.error ? null : leads.length,
    isLoading: statuses.some((status) => status.isLoading),
    error: failedStatuses[0]?.error ?? null,
    retry: () => failedStatuses.forEach((status) => status.retry()),
  };
}
