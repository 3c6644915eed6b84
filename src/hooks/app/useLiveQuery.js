import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { AppError } from '../../../domain/appError.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import {
  CONNECTING_STATUS,
  getDataKey,
  getStatusKey,
} from '../../services/cache/liveQueries.service.js';
import { isPermissionDenied } from '../../services/firebase/errors.js';
import { useIsConnected } from './useConnection.js';

export const OFFLINE_ERROR = new AppError('common:offline', 'No connection and no cached data');

/**
 * Listens to a query descriptor, or to the document `{ collection, id }`. Pass null to skip.
 *
 * `data` is undefined until the server or the stored cache has answered; until then either
 * `isLoading` or `error` is set. Once there is data it stays, and `isReconnecting` tells when it
 * has stopped updating. `isPersisted` keeps the data for an offline start, and `isPaused` stops
 * the listener.
 * `isDenied` means that the rules refused the listener, possibly after it had delivered `data`.
 */
export function useLiveQuery(inlineDescriptor, { isPersisted = false, isPaused = false } = {}) {
  const { liveQueries } = useServices();
  const isConnected = useIsConnected();
  // Callers build a new descriptor on each render; only a change of value restarts the listener.
  const descriptorJson = JSON.stringify(inlineDescriptor);
  const descriptor = useMemo(() => JSON.parse(descriptorJson), [descriptorJson]);

  const { data } = useQuery({
    queryKey: getDataKey(descriptor),
    queryFn: skipToken,
    meta: { isPersisted },
    gcTime: isPersisted ? Infinity : MINUTE_MS,
  });
  const { data: status = CONNECTING_STATUS } = useQuery({
    queryKey: getStatusKey(descriptor),
    queryFn: skipToken,
    gcTime: 0,
  });

  useEffect(() => {
    if (descriptor === null || isPaused) return undefined;
    return liveQueries.subscribe(descriptor);
  }, [liveQueries, descriptor, isPaused]);

  const retry = useCallback(() => liveQueries.restart(descriptor), [liveQueries, descriptor]);
  const failure = isConnected ? status.error : OFFLINE_ERROR;
  const isWaiting = descriptor !== null && data === undefined;
  return {
    data,
    isLoading: isWaiting && failure === null,
    error: isWaiting ? failure : null,
    isSynced: status.isSynced && isConnected,
    isReconnecting: failure !== null,
    isDenied: status.error !== null && isPermissionDenied(status.error),
    retry,
  };
}
