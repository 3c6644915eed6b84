import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import { getUploadState } from '../../../domain/queue/uploadOrder.js';
import { buildMajorAccountFollowUpsQuery } from '../../services/queries/majorAccountFollowUps.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

/** Returns the follow-ups of `task`, queued ones included, newest first, as timeline `entries`. */
export function useMajorAccountFollowUps(task) {
  // The rules deny the query until the task exists.
  const isOnServer = !['pending', 'rejected'].includes(task.uploadState);
  const {
    data = [],
    isLoading,
    error,
    retry,
  } = useLiveQuery(isOnServer ? buildMajorAccountFollowUpsQuery({ taskId: task.id }) : null, {
    isPersisted: true,
  });
  const queuedFollowUps = useQueuedItems(['accountFollowUp'])
    .filter((item) => item.parentId === task.id)
    .map((item) => ({ ...item.payload, uploadState: getUploadState(item) }));
  const followUps = unionBy(data, queuedFollowUps, ({ id }) => id);
  const entries = followUps.map((followUp) => ({ ...followUp, origin: 'field' }));

  return { entries: orderBy(entries, ['createdAt'], ['desc']), isLoading, error, retry };
}
