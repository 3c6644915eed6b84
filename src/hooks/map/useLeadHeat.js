import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getHeatPeriod } from '../../../domain/map/heatScope.js';
import { listSourcePoints, mergeWrittenLeads } from '../../../domain/map/leadHeat.js';
import { HOUR_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { fetchHeatLeads } from '../../services/map/fetchHeatLeads.js';
import { buildWrittenLeadsQuery } from '../../services/queries/leadHeat.query.js';
import { useToday } from '../app/useClock.js';
import { useIsConnected } from '../app/useConnection.js';
import { OFFLINE_ERROR, useLiveQuery } from '../app/useLiveQuery.js';
import { usePeriodSelection } from '../ranking/usePeriodSelection.js';

/** A listener cannot leave out fields, so it delivers only the writes that follow one lean read. */
function useHeatLeads({ scope, period: { startAt, endAt }, isPaused }) {
  const services = useServices();
  const isConnected = useIsConnected();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['heatLeads', scope, startAt, endAt],
    queryFn: ({ signal }) =>
      fetchHeatLeads(services, { scope, period: { startAt, endAt }, signal }),
    enabled: !isPaused && isConnected,
    // Bounds the writes that a resumed listener reads.
    staleTime: HOUR_MS,
  });
  const { data: writtenLeads } = useLiveQuery(
    data ? buildWrittenLeadsQuery({ scope, sinceAt: data.sinceAt }) : null,
    { isPaused: isPaused || isFetching },
  );
  const leads = useMemo(
    () => mergeWrittenLeads(data?.leads ?? [], writtenLeads ?? [], { startAt, endAt }),
    [data, writtenLeads, startAt, endAt],
  );

  const failure = isConnected ? error : OFFLINE_ERROR;
  return {
    leads,
    isLoading: !data && failure === null,
    error: data ? null : failure,
    retry: () => refetch(),
  };
}

/**
 * Returns the source `points` of the leads in `scope`, and the `period` and the `filter` that select
 * them: null, 'qualified' or a stage.
 */
export function useLeadHeat({ scope, isPaused }) {
  const periodSelection = usePeriodSelection('month');
  const period = getHeatPeriod(periodSelection.period, useToday());
  const [filter, setFilter] = useState(null);
  const { leads, ...status } = useHeatLeads({ scope, period, isPaused });
  const points = useMemo(() => listSourcePoints(leads, filter), [leads, filter]);

  return { points, period, periodSelection, filter, setFilter, ...status };
}
