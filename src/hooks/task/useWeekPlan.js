import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';

import { getScope } from '../../../domain/scope.js';
import { planWeekCopy } from '../../../domain/task/weekCopy.js';
import { WEEK_MS, isOverlapping } from '../../../domain/task/weekPlan.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildEndedTasksQuery } from '../../services/queries/tasks.query.js';
import { useNow, useToday } from '../app/useClock.js';
import { useAction } from '../app/useAction.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useMembers } from '../team/useMembers.js';
import { useCurrentTasks } from './useCurrentTasks.js';

/**
 * Returns the live `tasks` that overlap the week of `weekStartAt`, the `currentTasks` of any week,
 * and the prospectors of `scope` as `members`.
 */
export function useWeekPlan({ scope, weekStartAt }) {
  const today = useToday();
  const current = useCurrentTasks({ scope });
  const roster = useMembers({ scope });
  const hasPastDays = weekStartAt < today.startAt;
  // A task that spans several days can end in the following week.
  const endAt = Math.min(today.startAt, weekStartAt + 2 * WEEK_MS);
  const ended = useLiveQuery(
    hasPastDays ? buildEndedTasksQuery({ scope, startAt: weekStartAt, endAt }) : null,
  );
  const sources = hasPastDays ? [current, roster, ended] : [current, roster];

  const tasks = useMemo(() => {
    const week = { startAt: weekStartAt, endAt: weekStartAt + WEEK_MS };
    const loadedTasks = unionBy(ended.data ?? [], current.assignedTasks, ({ id }) => id);
    return loadedTasks.filter((task) => isOverlapping(task, week));
  }, [current.assignedTasks, ended.data, weekStartAt]);

  return {
    tasks,
    currentTasks: current.assignedTasks,
    members: roster.members.filter(({ role }) => role === 'prospector'),
    isLoading: sources.some(({ isLoading }) => isLoading),
    isSynced: sources.every(({ isSynced }) => isSynced),
    error: sources.find(({ error }) => error)?.error ?? null,
    retry: () => sources.forEach(({ retry }) => retry()),
  };
}

/** Returns the result of `planWeekCopy` for the week of `weekStartAt`, and the action that saves it. */
export function useWeekCopy({ weekStartAt, onCopied }) {
  const { tasks: tasksService } = useServices();
  const now = useNow();
  const { tasks, currentTasks, members, ...status } = useWeekPlan({
    scope: getScope(useSession().profile),
    weekStartAt: weekStartAt - WEEK_MS,
  });
  const plan = planWeekCopy({
    sourceTasks: tasks,
    plannedTasks: currentTasks,
    members,
    weekStartAt,
    now,
  });
  const submission = useAction(async () => {
    await tasksService.createMissingTasks(plan.copies);
    onCopied();
  });
  return { ...plan, ...status, submission };
}
