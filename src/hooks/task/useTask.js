import { useSession } from '../../context/SessionContext.js';
import { useCurrentTasks } from './useCurrentTasks.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

/**
 * Returns the live `task`, or null when it is missing or the user is no longer an assignee. A
 * current or queued task is available offline.
 */
export function useTask(taskId) {
  const { profile } = useSession();
  const { assignedTasks, majorAccountTasks } = useCurrentTasks();
  const {
    data = null,
    isLoading,
    isDenied,
    error,
    retry,
  } = useLiveQuery({ collection: 'tasks', id: taskId });
  const currentTask = [...assignedTasks, ...majorAccountTasks].find(({ id }) => id === taskId);
  // The rules let a prospector read a colleague's major account, for its name.
  const canOpen = profile.role !== 'prospector' || data?.assigneeIds.includes(profile.id);
  const task = currentTask ?? (canOpen && !isDenied ? data : null);
  return {
    task,
    isLoading: task === null && isLoading,
    error: task === null && !isDenied ? error : null,
    retry,
  };
}

/** Returns the `majorAccount` of `taskId`. It is available offline while queued or once opened. */
export function useMajorAccount(taskId) {
  const { data, isLoading, error, retry } = useLiveQuery(
    { collection: 'majorAccounts', id: taskId },
    { isPersisted: true },
  );
  const item = useQueuedItems(['majorAccount']).find(({ documentId }) => documentId === taskId);
  return { majorAccount: data ?? item?.payload.majorAccount ?? null, isLoading, error, retry };
}
