// Task writes as `useAction` results. A form keeps one `taskId` for all of its attempts.

import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';
import { TASK_PAGES_KEY } from './useTaskList.js';

/** `writeTask` also receives the baselines of taskEdit.js: `initialValues` and earlier attempts. */
function useTaskWrite(writeTask, existingTaskId, initialValues) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const [taskId] = useState(() => existingTaskId ?? database.createId());
  const [isSaved, setIsSaved] = useState(false);
  const baselinesRef = useRef(initialValues ? [initialValues] : []);
  const action = useAction(async (values) => {
    const baselines = baselinesRef.current;
    baselinesRef.current = [...baselines, values];
    await writeTask(taskId, values, baselines);
    setIsSaved(true);
    queryClient.invalidateQueries({ queryKey: TASK_PAGES_KEY });
  });
  return { ...action, taskId, isSaved };
}

/** `run(fields)` updates `task`, or creates a task when it is undefined. */
export function useSaveTask(task) {
  return useTaskWrite(useServices().tasks.saveTask, task?.id, task);
}

/** `run(status)` finishes or cancels `taskId`. */
export function useCloseTask(taskId) {
  return useTaskWrite(useServices().tasks.closeTask, taskId);
}

export function useRemoveMajorAccount(taskId) {
  return useTaskWrite(useServices().tasks.removeMajorAccount, taskId);
}

/** `run(values)` updates the major account `taskId`, or queues a new one when it is undefined. */
export function useSaveMajorAccount(taskId, initialValues) {
  const { addMajorAccount, updateMajorAccount } = useServices().tasks;
  const writeTask = taskId === undefined ? addMajorAccount : updateMajorAccount;
  return useTaskWrite(writeTask, taskId, initialValues);
}
