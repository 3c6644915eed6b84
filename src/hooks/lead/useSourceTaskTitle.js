import { useQuery } from '@tanstack/react-query';

import { isMajorAccount } from '../../../domain/task/task.js';
import { useServices } from '../../context/ServicesContext.js';
import { recoverFromDenial } from '../../services/firebase/errors.js';
import { useIsOnline } from '../app/useConnection.js';
import { useCurrentTasks } from '../task/useCurrentTasks.js';

/** Returns the current name of the major account of `lead`, otherwise the title that it stores. */
export function useSourceTaskTitle({ sourceTaskId, sourceTaskTitle }) {
  const { database } = useServices();
  const isOnline = useIsOnline();
  const { assignedTasks, majorAccountTasks } = useCurrentTasks();
  const currentTask = [...assignedTasks, ...majorAccountTasks].find(
    ({ id }) => id === sourceTaskId,
  );
  const { data: fetchedTask } = useQuery({
    queryKey: ['sourceTask', sourceTaskId],
    queryFn: () => recoverFromDenial(database.fetchDocument('tasks', sourceTaskId), null),
    enabled: isOnline && sourceTaskId !== null && currentTask === undefined,
  });
  const task = currentTask ?? fetchedTask;
  return task && isMajorAccount(task) ? task.title : sourceTaskTitle;
}
