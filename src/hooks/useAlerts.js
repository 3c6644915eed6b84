import { clamp } from 'es-toolkit/math';
import { useEffect, useMemo, useState } from 'react';

import { STALE_LEAD_AGE_MS, getNewestPointAt, listAlerts } from '../../domain/alerts.js';
import { getScope } from '../../domain/scope.js';
import { HOUR_MS, SECOND_MS } from '../../domain/time.js';
import { useDevice } from '../context/DeviceContext.js';
import { useSession } from '../context/SessionContext.js';
import { MAX_STALE_LEAD_COUNT, buildStaleLeadsQuery } from '../services/queries/alerts.query.js';
import { useCheckIns } from './useCheckIns.js';
import { useNow, useToday } from './useClock.js';
import { useIsConnected } from './useConnection.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useRouteFeed } from './useLiveRoutes.js';
import { useMembers } from './useMembers.js';
import { useShifts } from './useShifts.js';
import { useTodayTasks } from './useTodayTasks.js';

// Routes are sampled at this interval; a large project delivers several points a second.
const EVALUATION_INTERVAL_MS = 5 * SECOND_MS;
// The request timeout: by then a resumed route feed has either caught up or reported an error.
const ROUTE_SYNC_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Returns the time up to which the route feed is known to be complete, or Infinity while it is
 * live. A resumed feed holds its old routes until it has caught up; one that starts empty has none.
 */
function useFeedSyncedAt({ isLoading, isReconnecting }, isPaused) {
  const { clock } = useDevice();
  const [syncedAt, setSyncedAt] = useState(isLoading && !isPaused ? Infinity : 0);
  const isListening = !isPaused && !isReconnecting;

  useEffect(() => {
    if (!isListening) return undefined;
    const timer = setTimeout(() => setSyncedAt(Infinity), ROUTE_SYNC_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      const stoppedAt = clock.now();
      setSyncedAt((previousAt) => Math.min(previousAt, stoppedAt));
    };
  }, [clock, isListening]);

  return syncedAt;
}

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
  const { checkIns, ...checkInStatus } = useCheckIns({ scope, ...today, isPaused });
  const { getRoutesByUserId, ...routeStatus } = useRouteFeed({ scope, isPaused });
  const { data: leads, ...leadStatus } = useLiveQuery(
    buildStaleLeadsQuery({ scope, endAt: staleEndAt }),
    { isPaused },
  );
  const feedSyncedAt = useFeedSyncedAt(routeStatus, isPaused);

  const listenerStatuses = [memberStatus, shiftStatus, checkInStatus, leadStatus];
  const statuses = [...listenerStatuses, taskStatus, routeStatus];
  const hasFailed = statuses.some((status) => status.error || status.isReconnecting);
  const canEvaluate =
    !isPaused &&
    !hasFailed &&
    listenerStatuses.every((status) => status.isSynced) &&
    !statuses.some((status) => status.isLoading);

  const result = useMemo(() => {
    if (!canEvaluate) return null;
    const routesByUserId = getRoutesByUserId();
    const routesSyncedAt = clamp(feedSyncedAt, getNewestPointAt(routesByUserId, now), now);
    const records = { members, shiftsByUserId, routesByUserId, tasks, checkIns, leads };
    return {
      alerts: listAlerts({ ...records, today, now, routesSyncedAt }),
      evaluatedAt: now,
      isTruncated: leads.length === MAX_STALE_LEAD_COUNT,
    };
  }, [
    canEvaluate,
    feedSyncedAt,
    getRoutesByUserId,
    members,
    shiftsByUserId,
    tasks,
    checkIns,
    leads,
    today,
    now,
  ]);

  const [lastResult, setLastResult] = useState({ alerts: null });
  if (result !== null && result.evaluatedAt !== lastResult.evaluatedAt) setLastResult(result);

  return {
    ...(result ?? lastResult),
    isOffline: !isConnected,
    hasFailed,
    retry: () => statuses.forEach((status) => status.retry()),
  };
}
