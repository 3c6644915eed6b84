// Check-ins from the server and from the upload queue, newest first. `thumbnail` is base64.

import { useMemo } from 'react';

import { mergeCheckIns, toQueuedCheckIn } from '../../../domain/checkIn/checkIn.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import {
  buildCheckInsQuery,
  buildLatestCheckInsQuery,
  buildTaskCheckInsQuery,
} from '../../services/queries/checkIns.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

// Each check-in carries a thumbnail of up to 10 KB.
const TASK_CHECK_IN_COUNT = 100;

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
export function useLatestCheckIns() {
  const { profile } = useSession();
  const query =
    profile.role === 'prospector' ? buildLatestCheckInsQuery({ scope: getScope(profile) }) : null;
  const { data = [] } = useLiveQuery(query, { isPersisted: true });
  const queuedCheckIns = useQueuedItems(['checkIn']).map(toQueuedCheckIn);
  return mergeCheckIns(data, queuedCheckIns);
}

/** Returns the `useLatestCheckIns` results for `taskId`. */
export function useOwnCheckIns(taskId) {
  return useLatestCheckIns().filter((checkIn) => checkIn.taskId === taskId);
}

/** Returns the latest `checkIns` to `taskId` that the user may read. `isTruncated` at the limit. */
export function useTaskCheckIns(taskId) {
  const scope = getScope(useSession().profile);
  const { data = [], ...status } = useLiveQuery(
    buildTaskCheckInsQuery({ scope, taskId, limit: TASK_CHECK_IN_COUNT }),
  );
  const checkIns = mergeCheckIns(data, useOwnCheckIns(taskId));
  return { ...status, checkIns, isTruncated: data.length === TASK_CHECK_IN_COUNT };
}
