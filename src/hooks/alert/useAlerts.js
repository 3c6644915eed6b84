import { useMemo, useState } from 'react';

import { STALE_LEAD_AGE_MS, listAlerts } from '../../../domain/alert/alerts.js';
import { getCheckInStartAt } from '../../../domain/alert/attendanceWindow.js';
import { BURST_LOOKBACK_MS } from '../../../domain/alert/leadBursts.js';
import { getScope } from '../../../domain/scope.js';
import { isMajorAccount } from '../../../domain/task/task.js';
import { HOUR_MS, SECOND_MS } from '../../../domain/time.js';
import { useSession } from '../../context/SessionContext.js';
import { MAX_STALE_LEAD_COUNT, buildStaleLeadsQuery } from '../../services/queries/alerts.query.js';
import { buildUnlocatedLeadsQuery } from '../../services/queries/leadBursts.query.js';
import { useCheckIns } from '../checkIn/useCheckIns.js';
import { useNow, useToday } from '../app/useClock.js';
import { useIsConnected } from '../app/useConnection.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useRouteFeed } from '../map/useLiveRoutes.js';
import { useMembers } from '../team/useMembers.js';
import { useShifts } from '../shift/useShifts.js';
import { useTodayTasks } from '../task/useTodayTasks.js';
import { useDismissedAlerts } from './useDismissedAlerts.js';

// Routes are sampled at this interval; a large project delivers several points a second.
const EVALUATION_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Returns the `alerts` of the user's scope at `evaluatedAt`; they are null until first evaluated.
 * Stale data would flag everyone, so the last result is kept while any source is not synced.
 * `isTruncated` means that more leads are stale than are listed.
 */
export function useAlerts() {
  const scope = getScope(useSession().profile);
  const isConnected = useIsConnected();
  const isPaused = !useIsScreenVisible() || !isConnected;
  const today = useToday();
  const now = useNow(EVALUATION_INTERVAL_MS);
  // The query includes the leads that become stale within the hour, so it changes only hourly.
  const staleEndAt = useNow(HOUR_MS) + HOUR_MS - STALE_LEAD_AGE_MS;

  const { members, ...memberStatus } = useMembers({ scope, isPaused });
  const { tasks, ...taskStatus } = useTodayTasks({ isPaused });
  const { shiftsByUserId, ...shiftStatus } = useShifts({ scope, dayKey: today.dayKey, isPaused });
  const checkInStartAt = Math.min(
    today.startAt,
    ...tasks
      .filter((task) => task.mode === 'checkin' && !isMajorAccount(task))
      .map((task) => getCheckInStartAt(task, { today, now })),
  );
  const { checkIns, ...checkInStatus } = useCheckIns({
    scope,
    startAt: checkInStartAt,
    endAt: today.endAt,
    isPaused,
  });
  const { getRoutesByUserId, ...routeStatus } = useRouteFeed({ scope, isPaused });
  const { data: leads, ...leadStatus } = useLiveQuery(
    buildStaleLeadsQuery({ scope, endAt: staleEndAt }),
    { isPaused },
  );
  const { data: unlocatedLeads, ...burstStatus } = useLiveQuery(
    buildUnlocatedLeadsQuery({ scope, startAt: today.startAt - BURST_LOOKBACK_MS }),
    { isPaused },
  );

  const statuses = [
    memberStatus,
    taskStatus,
    shiftStatus,
    checkInStatus,
    routeStatus,
    leadStatus,
    burstStatus,
  ];
  const canEvaluate = !isPaused && statuses.every((status) => status.isSynced);

  const result = useMemo(() => {
    if (!canEvaluate) return null;
    const records = { members, shiftsByUserId, tasks, checkIns, leads, unlocatedLeads };
    return {
      alerts: listAlerts({ ...records, routesByUserId: getRoutesByUserId(), today, now }),
      evaluatedAt: now,
      isTruncated: leads.length === MAX_STALE_LEAD_COUNT,
    };
  }, [
    canEvaluate,
    getRoutesByUserId,
    members,
    shiftsByUserId,
    tasks,
    checkIns,
    leads,
    unlocatedLeads,
    today,
    now,
  ]);

  const [lastResult, setLastResult] = useState({ alerts: null });
  if (result !== null && result.evaluatedAt !== lastResult.evaluatedAt) setLastResult(result);

  const { isDismissed, dismissAlert } = useDismissedAlerts();
  const { alerts, ...evaluation } = result ?? lastResult;

  return {
    ...evaluation,
    alerts: alerts?.filter((alert) => !isDismissed(alert)) ?? null,
    dismissAlert,
    isOffline: !isConnected,
    hasFailed: statuses.some((status) => status.isReconnecting),
    retry: () => statuses.forEach((status) => status.retry()),
  };
}
