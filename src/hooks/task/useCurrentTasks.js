import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { getScope } from '../../../domain/scope.js';
import { getUploadState } from '../../../domain/queue/uploadOrder.js';
import { overlayFollowUpDates } from '../../../domain/task/majorAccountFollowUp.js';
import { DEFAULT_PLAN_FIELDS } from '../../../domain/task/task.js';
import { useSession } from '../../context/SessionContext.js';
import {
  buildOpenMajorAccountsQuery,
  buildRemainingTasksQuery,
} from '../../services/queries/tasks.query.js';
import { useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

/** A prospector who has changed teams remains an assignee of the former team's tasks. */
function filterByTeam(tasks, teamId) {
  return tasks.filter((task) => teamId === null || task.teamId === teamId);
}

/** A task that 1.1.1 cached lacks the plan fields. */
function addPlanFields(task) {
  return { ...DEFAULT_PLAN_FIELDS, ...task };
}

function toQueuedTask(item) {
  return { ...item.payload.task, uploadState: getUploadState(item), rejection: item.rejection };
}

/**
 * Listens to the tasks that end today or later. The query changes daily, so its result is stored
 * under a key without a date, which also serves an offline start on a later day.
 */
function useRemainingTasks({ scope, isPaused }) {
  const queryClient = useQueryClient();
  const { startAt } = useToday();
  const live = useLiveQuery(buildRemainingTasksQuery({ scope, startAt }), { isPaused });
  const queryKey = ['remainingTasks', scope];
  const { data: storedTasks } = useQuery({
    queryKey,
    queryFn: skipToken,
    meta: { isPersisted: true },
    gcTime: Infinity,
  });

  const storeTasks = useEffectEvent((tasks) => queryClient.setQueryData(queryKey, tasks));
  useEffect(() => {
    if (live.data !== undefined) storeTasks(live.data);
  }, [live.data]);

  const data = live.data ?? storedTasks;
  return data === undefined ? live : { ...live, data, isLoading: false, error: null };
}

/** Returns the `tasks` of the open major accounts of `scope`, with the queue applied. Works offline. */
export function useOpenMajorAccounts({ scope, isPaused }) {
  const { profile } = useSession();
  const majorAccounts = useLiveQuery(buildOpenMajorAccountsQuery({ scope }), {
    isPersisted: true,
    isPaused,
  });
  const items = useQueuedItems(['majorAccount']);
  const followUpItems = useQueuedItems(['accountFollowUp']);

  const majorAccountTasks = useMemo(() => {
    const tasks = unionBy(majorAccounts.data ?? [], items.map(toQueuedTask), (task) => task.id);
    return filterByTeam(tasks, profile.teamId).map((task) =>
      overlayFollowUpDates(task, followUpItems),
    );
  }, [majorAccounts.data, items, followUpItems, profile.teamId]);

  return { ...majorAccounts, tasks: majorAccountTasks };
}

/**
 * Returns today's and the upcoming `assignedTasks`, and the open `majorAccountTasks`, queued ones
 * included. Works offline. `scope` defaults to the user's.
 */
export function useCurrentTasks({ scope: requestedScope, isPaused } = {}) {
  const { profile } = useSession();
  const scope = requestedScope ?? getScope(profile);
  const remaining = useRemainingTasks({ scope, isPaused });
  const majorAccounts = useOpenMajorAccounts({ scope, isPaused });

  const assignedTasks = useMemo(
    () => filterByTeam(remaining.data ?? [], profile.teamId).map(addPlanFields),
    [remaining.data, profile.teamId],
  );

  return {
    assignedTasks,
    majorAccountTasks: majorAccounts.tasks,
    isLoading: remaining.isLoading || majorAccounts.isLoading,
    isSynced: remaining.isSynced && majorAccounts.isSynced,
    isReconnecting: remaining.isReconnecting || majorAccounts.isReconnecting,
    error: remaining.error ?? majorAccounts.error,
    retry() {
      remaining.retry();
      majorAccounts.retry();
    },
  };
}
