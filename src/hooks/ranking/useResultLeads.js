// The leads behind a `figure`, in the shape that LeadList takes. See domain/ranking/resultLeads.js.

import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';

import { isLeadInFigure } from '../../../domain/ranking/resultLeads.js';
import { getScope } from '../../../domain/scope.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { FIRST_POSITION, fetchResultLeads } from '../../services/lead/fetchResultLeads.js';
import { fetchTransferredLeads } from '../../services/lead/fetchTransferredLeads.js';
import { useIsOnline } from '../app/useConnection.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';

function useFigureRequest(figure) {
  const { profile, project } = useSession();
  return { figure, scope: getScope(profile), utcOffsetMinutes: project.utcOffsetMinutes };
}

/**
 * Completes `list` when it has ended with fewer leads than its figure counts, and adds the
 * `otherTeamCount` of those that the user cannot read. `storedCount` excludes queued leads.
 */
function useTransferredLeads(figure, list, storedCount = list.leads.length) {
  const { database } = useServices();
  const isOnline = useIsOnline();
  const request = { ...useFigureRequest(figure), listedIds: list.leads.map(({ id }) => id) };
  const { row, countField } = figure;
  const hasEnded = !list.isLoading && !list.error && !list.hasMore;
  const isIncomplete = hasEnded && !row.taskIds && storedCount < row[countField];
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['transferredLeads', request],
    queryFn: () => fetchTransferredLeads(database, request),
    enabled: isIncomplete && isOnline,
    gcTime: 0,
  });

  if (!isIncomplete) return list;
  if (data) {
    return { ...list, leads: [...list.leads, ...data.leads], otherTeamCount: data.otherTeamCount };
  }
  return { ...list, isLoading, error: isOnline ? error : OFFLINE_ERROR, retry: refetch };
}

export function useOwnResultLeads(figure) {
  const { utcOffsetMinutes } = useSession().project;
  const { leads: ownLeads, serverLeads, isLoading, error, retry } = useOwnLeads();
  const isMatch = (lead) => !lead.rejection && isLeadInFigure(lead, figure, utcOffsetMinutes);
  const leads = ownLeads.filter(isMatch);
  const storedCount = intersectionBy(leads, serverLeads, ({ id }) => id).length;
  return useTransferredLeads(
    figure,
    { leads, isLoading, error, retry, hasMore: false },
    storedCount,
  );
}

export function useSupervisedResultLeads(figure) {
  const { database } = useServices();
  const isOnline = useIsOnline();
  const request = useFigureRequest(figure);
  const query = useInfiniteQuery({
    queryKey: ['resultLeads', request],
    queryFn: ({ pageParam: position }) => fetchResultLeads(database, { ...request, position }),
    initialPageParam: FIRST_POSITION,
    getNextPageParam: (page) => page.nextPosition,
    enabled: isOnline,
    gcTime: 0,
  });

  function loadNextPage() {
    if (isOnline && query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  const isIncomplete = query.data === undefined || query.hasNextPage;
  return useTransferredLeads(figure, {
    leads: query.data?.pages.flatMap((page) => page.leads) ?? [],
    isLoading: query.isLoading,
    error: !isOnline && isIncomplete ? OFFLINE_ERROR : query.error,
    retry: query.isFetchNextPageError ? loadNextPage : query.refetch,
    hasMore: query.hasNextPage,
    loadNextPage,
  });
}
