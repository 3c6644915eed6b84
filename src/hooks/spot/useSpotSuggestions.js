import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsOnline } from '../app/useConnection.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';

// Each call reads every A and B lead near the project.
const STALE_TIME_MS = MINUTE_MS;
const NO_SPOTS = [];
const PLACE_FAILURE_REASONS = ['map:placesMissing', 'map:placesUnavailable'];
// A request that waits for the network is repeated without the user.
const NO_RETRY_REASONS = ['map:placesMissing', OFFLINE_ERROR.reason];

/**
 * Returns the project's `spots`, best first, each with its `rank` from 1. When a later request
 * fails, they stay and `outdatedAt` is their time, unless the failure is of the place data.
 */
export function useSpotSuggestions({ isEnabled }) {
  const { clock, functions } = useServices();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: ['spotSuggestions'],
    async queryFn() {
      const { spots } = await functions.call('suggestSpots');
      const rankedSpots = spots.map((spot, index) => ({ ...spot, rank: index + 1 }));
      return { spots: rankedSpots, loadedAt: clock.now() };
    },
    enabled: isEnabled && isOnline,
    staleTime: STALE_TIME_MS,
  });

  const failure = isOnline ? error : OFFLINE_ERROR;
  const arePlacesUnavailable = PLACE_FAILURE_REASONS.includes(failure?.reason);
  const result = arePlacesUnavailable ? undefined : data;
  return {
    spots: result?.spots ?? NO_SPOTS,
    outdatedAt: result !== undefined && failure !== null ? result.loadedAt : null,
    isLoading: result === undefined && failure === null,
    error: failure,
    arePlacesUnavailable,
    canRetry: !NO_RETRY_REASONS.includes(failure?.reason),
    retry: () => refetch(),
  };
}
