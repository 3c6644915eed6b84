import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsOnline } from '../app/useConnection.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';

// Each call reads every A and B lead near the project.
const STALE_TIME_MS = MINUTE_MS;
const NO_SPOTS = [];

/** Returns the project's `spots`, best first, each with its `rank` from 1. */
export function useSpotSuggestions({ isEnabled }) {
  const { functions } = useServices();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['spotSuggestions'],
    async queryFn() {
      const { spots } = await functions.call('suggestSpots');
      return spots.map((spot, index) => ({ ...spot, rank: index + 1 }));
    },
    enabled: isEnabled && isOnline,
    staleTime: STALE_TIME_MS,
  });

  const failure = isOnline ? error : OFFLINE_ERROR;
  const hasFailed = data === undefined && failure !== null && !isFetching;
  return {
    spots: data ?? NO_SPOTS,
    isLoading: data === undefined && !hasFailed,
    error: hasFailed ? failure : null,
    arePlacesUnavailable: hasFailed && failure.reason === 'map:placesUnavailable',
    retry: () => refetch(),
  };
}
