import { useEffect, useMemo, useState } from 'react';

import { listAlerts, listMemberWatches } from '../../../domain/alert/alerts.js';
import { BURST_LOOKBACK_MS } from '../../../domain/alert/leadBursts.js';
import { getScope } from '../../../domain/scope.js';
import { SECOND_MS } from '../../../domain/time.js';
import { useSession } from '../../context/SessionContext.js';
import { buildUnlocatedLeadsQuery } from '../../services/queries/leadBursts.query.js';
import { useNow, useToday } from '../app/useClock.js';
import { useIsConnected } from '../app/useConnection.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useMembers } from '../team/useMembers.js';
import { useShifts } from '../shift/useShifts.js';
import { useTodayTasks } from '../task/useTodayTasks.js';
import { useAlertFeed } from './useAlertFeed.js';
import { useDismissedAlerts } from './useDismissedAlerts.js';
import { useStaleLeads } from './useStaleLeads.js';

// Statuses and points are sampled at this interval; a large project delivers one a second.
const EVALUATION_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Returns the `alerts` of the user's scope at `evaluatedAt`; they are null until first evaluated.
 * Stale data would flag everyone, so the last result is kept while any source is not synced.
 * Up to `leadLimit` stale leads are listed, and `alertCount` includes the others.
 */
export function useAlerts({ leadLimit }) {
  const scope = getScope(useSession().profile);
  const isConnected = useIsConnected();
  const isPaused = !useIsScreenVisible() || !isConnected;
  const today = useToday();
  const now = useNow(EVALUATION_INTERVAL_MS);

  // Members and shifts rarely change, and a new listener reads them all, so these never pause. All
  // listeners advance together, so they are current once the paused ones have caught up.
  const { members, ...memberStatus } = useMembers({ scope });
  const { shiftsByUserId, ...shiftStatus } = useShifts({ scope, dayKey: today.dayKey });
  const { tasks, ...taskStatus } = useTodayTasks({ isPaused });
  const { feed, checkIns, watchedUserIds, ...feedStatus } = useAlertFeed({
    scope,
    dayStartAt: today.startAt,
    isPaused,
  });
  const { leads, unlistedCount, ...leadStatus } = useStaleLeads({
    scope,
    limit: leadLimit,
    isPaused,
  });
  const { data: unlocatedLeads, ...burstStatus } = useLiveQuery(
    buildUnlocatedLeadsQuery({ scope, startAt: today.startAt - BURST_LOOKBACK_MS }),
    { isPaused },
  );

  const statuses = [memberStatus, taskStatus, shiftStatus, feedStatus, leadStatus, burstStatus];
  const canEvaluate = !isPaused && statuses.every((status) => status.isSynced);

  const { watches, result } = useMemo(() => {
    if (!canEvaluate) return { watches: null, result: null };
    const records = { members, shiftsByUserId, tasks, checkIns, leads, unlocatedLeads, today, now };
    const watches = listMemberWatches({ ...records, routesByUserId: feed.getStatusRoutes() });
    const hasPoints = watches.every((watch) => watchedUserIds.includes(watch.scope.userId));
    if (!hasPoints) return { watches, result: null };

    const alerts = listAlerts({ ...records, routesByUserId: feed.getWatchedRoutes() });
    return { watches, result: { alerts, evaluatedAt: now, unlistedCount } };
  }, [
    canEvaluate,
    feed,
    watchedUserIds,
    members,
    shiftsByUserId,
    tasks,
    checkIns,
    leads,
    unlistedCount,
    unlocatedLeads,
    today,
    now,
  ]);

  useEffect(() => {
    if (watches !== null) feed.watchMembers(watches);
  }, [feed, watches]);

  const [lastResult, setLastResult] = useState({ alerts: null, unlistedCount: 0 });
  if (result !== null && result.evaluatedAt !== lastResult.evaluatedAt) setLastResult(result);

  const { isDismissed, dismissAlert } = useDismissedAlerts();
  const evaluation = result ?? lastResult;
  const alerts = evaluation.alerts?.filter((alert) => !isDismissed(alert)) ?? null;

  return {
    alerts,
    alertCount: (alerts?.length ?? 0) + evaluation.unlistedCount,
    evaluatedAt: evaluation.evaluatedAt,
    dismissAlert,
    isOffline: !isConnected,
    hasFailed: statuses.some((status) => status.isReconnecting),
    retry: () => statuses.forEach((status) => status.retry()),
  };
}
