// Check-ins from the server and from the upload queue, newest first. `thumbnail` is base64.

import { useMemo, useState } from 'react';

import { mergeCheckIns, toQueuedCheckIn } from '../../../domain/checkIn/checkIn.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import {
  buildCheckInsQuery,
  buildLatestCheckInsQuery,
  buildOwnDayCheckInsQuery,
  buildTaskCheckInsQuery,
} from '../../services/queries/checkIns.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

// Each check-in carries a thumbnail of up to 10 KB.
const TASK_PAGE_SIZE = 50;

/** Returns the `checkIns` of `scope` from `startAt` until before `endAt`, except rejected ones. */
export function useCheckIns({ scope, startAt, endAt, isPaused }) {
  const { data, ...status } = useLiveQuery(buildCheckInsQuery({ scope, startAt, endAt }), {
    isPaused,
  });
  const items = useQueuedItems(['checkIn']);

  const checkIns = useMemo(() => {
    const queuedCheckIns = items
      .map(toQueuedCheckIn)
      .filter((checkIn) => checkIn.status !== 'rejected' && checkIn.userId === scope.userId)
      .filter(({ createdAt }) => createdAt >= startAt && createdAt < endAt);
    return mergeCheckIns(data ?? [], queuedCheckIns);
  }, [data, items, scope.userId, startAt, endAt]);

  return { checkIns, ...status };
}

/** Returns a prospector's latest check-ins, rejected ones included. Works offline. */
function useLatestCheckIns() {
  const { profile } = useSession();
  const query =
    profile.role === 'prospector' ? buildLatestCheckInsQuery({ scope: getScope(profile) }) : null;
  const { data = [] } = useLiveQuery(query, { isPersisted: true });
  const queuedCheckIns = useQueuedItems(['checkIn']).map(toQueuedCheckIn);
  return mergeCheckIns(data, queuedCheckIns);
}

/**
 * Returns the user's latest check-ins and all of one day's, rejected ones included. Works offline,
 * because each upload stores its day. A listener would add thumbnails to the cache, so it runs only
 * when the latest check-ins do not reach back to the day before.
 */
export function useOwnDayCheckIns({ startAt, endAt }) {
  const scope = getScope(useSession().profile);
  const latestCheckIns = useLatestCheckIns();
  const oldestCheckIn = latestCheckIns.findLast(({ status }) => status === 'uploaded');
  const { data: dayCheckIns = [] } = useLiveQuery(
    oldestCheckIn?.createdAt >= startAt
      ? buildOwnDayCheckInsQuery({ scope, startAt, endAt })
      : null,
    { isPersisted: true },
  );
  return mergeCheckIns(latestCheckIns, dayCheckIns);
}

/** Returns the `useLatestCheckIns` results for `taskId`. */
export function useOwnCheckIns(taskId) {
  return useLatestCheckIns().filter((checkIn) => checkIn.taskId === taskId);
}

/** Returns the latest `checkIns` to `taskId` that the user may read, `hasMore` and `loadMore()`. */
export function useTaskCheckIns(taskId) {
  const scope = getScope(useSession().profile);
  // `previousCheckIns` stay on screen while the longer list loads.
  const [{ limit, previousCheckIns }, setPage] = useState({
    limit: TASK_PAGE_SIZE,
    previousCheckIns: [],
  });
  const { data = previousCheckIns, ...status } = useLiveQuery(
    buildTaskCheckInsQuery({ scope, taskId, limit }),
  );
  return {
    ...status,
    checkIns: mergeCheckIns(data, useOwnCheckIns(taskId)),
    hasMore: data.length === limit,
    loadMore: () => setPage({ limit: limit + TASK_PAGE_SIZE, previousCheckIns: data }),
  };
}
