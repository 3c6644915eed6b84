import { useCurrentTasks } from './useCurrentTasks.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useQueuedItems } from './useQueuedItems.js';

/** Returns the live `task`, or null. A current or queued task is available offline. */
export function useTask(taskId) {
  const { assignedTasks, accountTasks } = useCurrentTasks();
  const { data, isLoading, error, retry } = useLiveQuery({ collection: 'tasks', id: taskId });
  const task = [...assignedTasks, ...accountTasks].find(({ id }) => id === taskId) ?? data ?? null;
  return {
    task,
    isLoading: task === null && isLoading,
    error: task === null ? error : null,
    retry,
  };
}

/** Returns the `majorAccount` of `taskId`. It is available offline while queued or once opened. */
export function useMajorAccount(taskId) {
  const { data, error, retry } = useLiveQuery(
    { collection: 'majorAccounts', id: taskId },
    { isPersisted: true },
  );
  const item = useQueuedItems(['majorAccount']).find(({ documentId }) => documentId === taskId);
  return { majorAccount: data ?? item?.payload.majorAccount ?? null, error, retry };
}
