import { useInfiniteQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';

import { getTaskDayGroup, sortBySchedule } from '../../../domain/task/task.js';
import { useServices } from '../../context/ServicesContext.js';
import {
  TASK_PAGE_SIZE,
  buildMajorAccountsQuery,
  buildPastTasksQuery,
} from '../../services/queries/tasks.query.js';
import { useToday } from '../app/useClock.js';
import { useIsOnline } from '../app/useConnection.js';
import { useCurrentTasks } from './useCurrentTasks.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';

export const TASK_PAGES_KEY = ['taskPages'];

const PAGE_QUERY_BUILDERS = { past: buildPastTasksQuery, majorAccounts: buildMajorAccountsQuery };

function useTaskPages({ group, scope }) {
  const { database } = useServices();
  const endAt = useToday().startAt;
  const isOnline = useIsOnline();
  const isPaged = group in PAGE_QUERY_BUILDERS;
  const query = useInfiniteQuery({
    queryKey: [...TASK_PAGES_KEY, group, scope, endAt],
    queryFn: ({ pageParam: lastTask }) =>
      database.fetchDocuments(PAGE_QUERY_BUILDERS[group]({ scope, endAt, lastTask })),
    initialPageParam: null,
    getNextPageParam: (page) => page[TASK_PAGE_SIZE - 1],
    enabled: isPaged && isOnline,
  });

  function loadMore() {
    if (isOnline && query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return {
    pages: query.data?.pages,
    isLoading: query.isLoading || query.isFetchingNextPage,
    error: isPaged && !isOnline && query.data === undefined ? OFFLINE_ERROR : query.error,
    loadMore,
    retry: query.isFetchNextPageError ? loadMore : query.refetch,
  };
}

/**
 * Returns the `tasks` of `group`: 'today', 'upcoming', 'past' or 'majorAccounts'. Current tasks are
 * live; `loadMore` adds a page of older ones. `isLoading` and `error` can accompany tasks.
 */
export function useTaskList({ group, scope }) {
  const today = useToday();
  const { assignedTasks, majorAccountTasks, ...current } = useCurrentTasks({ scope });
  const { pages, ...history } = useTaskPages({ group, scope });

  const tasks = useMemo(() => {
    const liveTasks =
      group === 'majorAccounts'
        ? majorAccountTasks
        : assignedTasks.filter((task) => getTaskDayGroup(task, today) === group);
    if (!(group in PAGE_QUERY_BUILDERS)) return sortBySchedule(liveTasks);
    const allTasks = unionBy(liveTasks, pages?.flat() ?? [], (task) => task.id);
    return orderBy(allTasks, ['endAt', 'id'], ['desc', 'desc']);
  }, [group, assignedTasks, majorAccountTasks, pages, today]);

  return {
    tasks,
    isLoading: current.isLoading || history.isLoading,
    error: current.error ?? history.error,
    loadMore: history.loadMore,
    retry: current.error ? current.retry : history.retry,
  };
}
