import { useInfiniteQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { getTaskDayGroup, isMajorAccount, sortBySchedule } from '../../../domain/task/task.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import {
  MAX_OPEN_MAJOR_ACCOUNT_COUNT,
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

/**
 * A page is a snapshot. A task that it holds as open and that the live list lacks has since been
 * closed or passed on, unless the live list is at its limit.
 */
function isOutdated(task, openTasks) {
  return (
    isMajorAccount(task) &&
    task.status === 'open' &&
    openTasks.length < MAX_OPEN_MAJOR_ACCOUNT_COUNT &&
    !openTasks.some(({ id }) => id === task.id)
  );
}

/** The pages are read again when an open major account is added to or leaves `openTasks`. */
function useTaskPages({ group, scope, openTasks }) {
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

  const openIds = openTasks.map((task) => task.id).join();
  const refreshPages = useEffectEvent(() => {
    if (group === 'majorAccounts' && isOnline && query.data !== undefined) query.refetch();
  });
  useEffect(() => {
    refreshPages();
  }, [openIds]);

  function loadMore() {
    if (isOnline && query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return {
    pages: query.data?.pages,
    isLoading: query.isLoading || query.isFetchingNextPage,
    error: isPaged && !isOnline && query.data === undefined ? OFFLINE_ERROR : query.error,
    hasMore: query.hasNextPage,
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
  const { teamId } = useSession().profile;
  const { assignedTasks, majorAccountTasks, ...current } = useCurrentTasks({ scope });
  const { pages, ...history } = useTaskPages({
    group,
    scope: { teamId, ...scope },
    openTasks: majorAccountTasks,
  });

  const tasks = useMemo(() => {
    const liveTasks =
      group === 'majorAccounts'
        ? majorAccountTasks
        : assignedTasks.filter((task) => getTaskDayGroup(task, today) === group);
    if (!(group in PAGE_QUERY_BUILDERS)) return sortBySchedule(liveTasks);
    const pagedTasks = (pages?.flat() ?? []).filter(
      (task) => !task.deleted && !isOutdated(task, majorAccountTasks),
    );
    const allTasks = unionBy(liveTasks, pagedTasks, (task) => task.id);
    return orderBy(allTasks, ['endAt', 'id'], ['desc', 'desc']);
  }, [group, assignedTasks, majorAccountTasks, pages, today]);

  return {
    tasks,
    isLoading: current.isLoading || history.isLoading,
    error: current.error ?? history.error,
    hasMore: history.hasMore,
    loadMore: history.loadMore,
    retry: current.error ? current.retry : history.retry,
  };
}
