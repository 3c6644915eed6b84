// The leads behind a `figure`, in the shape that LeadList takes. See domain/ranking/resultLeads.js.

import { useInfiniteQuery } from '@tanstack/react-query';

import { isLeadInFigure } from '../../../domain/ranking/resultLeads.js';
import { getScope } from '../../../domain/scope.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { FIRST_POSITION, fetchResultLeads } from '../../services/lead/fetchResultLeads.js';
import { useIsOnline } from '../app/useConnection.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';

export function useOwnResultLeads(figure) {
  const { utcOffsetMinutes } = useSession().project;
  const { leads, isLoading, error, retry } = useOwnLeads();
  const isMatch = (lead) => !lead.rejection && isLeadInFigure(lead, figure, utcOffsetMinutes);
  return { leads: leads.filter(isMatch), isLoading, error, retry, hasMore: false };
}

export function useSupervisedResultLeads(figure) {
  const { database } = useServices();
  const { profile, project } = useSession();
  const isOnline = useIsOnline();
  const request = { figure, scope: getScope(profile), utcOffsetMinutes: project.utcOffsetMinutes };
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
  return {
    leads: query.data?.pages.flatMap((page) => page.leads) ?? [],
    isLoading: query.isLoading,
    error: !isOnline && isIncomplete ? OFFLINE_ERROR : query.error,
    retry: query.isFetchNextPageError ? loadNextPage : query.refetch,
    hasMore: query.hasNextPage,
    loadNextPage,
  };
}
