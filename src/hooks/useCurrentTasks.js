import { unionBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import { getScope } from '../../domain/scope.js';
import { getUploadState } from '../../domain/uploadOrder.js';
import { useSession } from '../context/SessionContext.js';
import {
  TASK_PAGE_SIZE,
  buildLatestTasksQuery,
  buildOpenAccountsQuery,
  buildRemainingTasksQuery,
} from '../services/queries/tasks.query.js';
import { useToday } from './useClock.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useQueuedItems } from './useQueuedItems.js';

function toQueuedTask(item) {
  return { ...item.payload.task, uploadState: getUploadState(item), rejection: item.rejection };
}

/**
 * Returns `assignedTasks` (today's, the upcoming and some recent ones) and the open `accountTasks`,
 * queued ones included. Works offline. `scope` defaults to the user's.
 */
export function useCurrentTasks({ scope: requestedScope, isPaused } = {}) {
  const { profile } = useSession();
  const scope = requestedScope ?? getScope(profile);
  const { startAt } = useToday();
  const options = { isPersisted: true, isPaused };
  const latest = useLiveQuery(buildLatestTasksQuery({ scope }), options);
  const accounts = useLiveQuery(buildOpenAccountsQuery({ scope }), options);
  const items = useQueuedItems(['majorAccount']);

  // A full page that does not reach back to yesterday can omit some of today's tasks.
  const isTruncated = latest.data?.[TASK_PAGE_SIZE - 1]?.endAt > startAt;
  const remainingQuery = isTruncated ? buildRemainingTasksQuery({ scope, startAt }) : null;
  const remaining = useLiveQuery(remainingQuery, { isPaused });

  const assignedTasks = useMemo(
    () => remaining.data ?? latest.data ?? [],
    [remaining.data, latest.data],
  );
  const accountTasks = useMemo(() => {
    const queuedTasks = items.map(toQueuedTask).filter((task) => task.teamId === profile.teamId);
    return unionBy(accounts.data ?? [], queuedTasks, (task) => task.id);
  }, [accounts.data, items, profile.teamId]);

  const queries = [latest, accounts, remaining];
  return {
    assignedTasks,
    accountTasks,
    isLoading: queries.some((query) => query.isLoading),
    error: latest.error ?? accounts.error,
    retry: () => queries.forEach((query) => query.retry()),
  };
}
