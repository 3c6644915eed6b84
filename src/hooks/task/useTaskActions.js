// Task writes as `useAction` results. A form keeps one `taskId` for all of its attempts.

import { useQueryClient } from '@tanstack/react-query';
import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { useRef, useState } from 'react';

import { listNewDays, listStoredDays } from '../../../domain/task/taskSeries.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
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

/**
 * `run({ ...fields, dayOffsets })` updates `editedTasks`, or creates a series when there are none.
 * `listDays(dayOffsets)` returns the days that it would write.
 */
export function useSaveTasks(editedTasks) {
  const { database, tasks } = useServices();
  const { utcOffsetMinutes } = useSession().project;
  const [initialTask] = useState(editedTasks[0]);
  const [seriesId] = useState(() => database.createId());
  const attemptRef = useRef({ newIds: [], droppedIds: [] });

  function listDays(dayOffsets) {
    if (!initialTask) return listNewDays(seriesId, dayOffsets);
    const tasksAsOpened = [initialTask, ...editedTasks.slice(1)];
    return listStoredDays(tasksAsOpened, utcOffsetMinutes);
  }

  function saveTasks(taskId, { dayOffsets, ...fields }, baselines) {
    const days = listDays(dayOffsets);
    const newIds = initialTask ? [] : days.map(({ id }) => id);
    const previous = attemptRef.current;
    const droppedIds = union(previous.droppedIds, difference(previous.newIds, newIds));
    attemptRef.current = { newIds, droppedIds };
    return tasks.saveTasks({ seriesId, days, droppedIds, fields, baselines });
  }

  return { ...useTaskWrite(saveTasks, initialTask?.id, initialTask), listDays };
}

/** `run(status)` finishes or cancels all of `taskIds`. */
export function useCloseTasks(taskIds) {
  const { tasks } = useServices();
  return useTaskWrite((taskId, status) => tasks.closeTasks(taskIds, status), taskIds[0]);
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
