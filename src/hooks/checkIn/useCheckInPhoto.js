import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';

/** Returns the full `photo` of `checkIn` as base64. */
export function useCheckInPhoto(checkIn) {
  const { checkIns } = useServices();
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: ['checkInPhoto', checkIn.id],
    queryFn: () => checkIns.fetchPhoto(checkIn),
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });
  return { photo: data, isLoading: isFetching, error, retry: () => refetch() };
}
