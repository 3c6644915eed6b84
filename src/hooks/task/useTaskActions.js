// Task writes as `useAction` results. A form keeps one `taskId` for all of its attempts.

import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';
import { TASK_PAGES_KEY } from './useTaskList.js';

function useTaskWrite(writeTask, existingTaskId) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const [taskId] = useState(() => existingTaskId ?? database.createId());
  const [isSaved, setIsSaved] = useState(false);
  const action = useAction(async (values) => {
    await writeTask(taskId, values);
    setIsSaved(true);
    queryClient.invalidateQueries({ queryKey: TASK_PAGES_KEY });
  });
  return { ...action, taskId, isSaved };
}

/** `run(fields)` updates `taskId`, or creates a task when it is undefined. */
export function useSaveTask(taskId) {
  return useTaskWrite(useServices().tasks.saveTask, taskId);
}

/** `run(status)` finishes or cancels `taskId`. */
export function useCloseTask(taskId) {
  return useTaskWrite(useServices().tasks.closeTask, taskId);
}

/** `run(values)` updates the major account `taskId`, or queues a new one when it is undefined. */
export function useSaveMajorAccount(taskId) {
  const { addMajorAccount, updateMajorAccount } = useServices().tasks;
  return useTaskWrite(taskId === undefined ? addMajorAccount : updateMajorAccount, taskId);
}
