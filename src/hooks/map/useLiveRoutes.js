// Today's routes, as `buildRoute` results. A member without a point today has no route.

import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';
import { useIsConnected } from '../app/useConnection.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';

/** Keeps the routes of `scope` up to date, without a render for each new point. */
export function useRouteFeed({ scope: { projectId, teamId, userId }, isPaused = false }) {
  const { liveRoutes } = useServices();
  const isConnected = useIsConnected();
  const scope = useMemo(() => ({ projectId, teamId, userId }), [projectId, teamId, userId]);
  const store = liveRoutes.getStore(scope);
  const isLoaded = useStore(store, (state) => state.isLoaded);
  const isSynced = useStore(store, (state) => state.isSynced);
  const feedError = useStore(store, (state) => state.error);

  // An access change replaces `store`, and ends the subscription to the previous one.
  useEffect(
    () => (isPaused ? undefined : liveRoutes.subscribe(scope)),
    [liveRoutes, scope, store, isPaused],
  );

  const failure = isConnected ? feedError : OFFLINE_ERROR;
  return {
    getRoutesByUserId: useCallback(() => store.getState().routesByUserId, [store]),
    isLoading: !isLoaded && failure === null,
    error: isLoaded ? null : failure,
    isSynced: isSynced && isConnected,
    isReconnecting: failure !== null,
    retry: useCallback(() => liveRoutes.restart(scope), [liveRoutes, scope]),
  };
}

/** Returns one member's route, or null, from the feed that a parent keeps up to date. */
export function useMemberRoute({ scope, userId }) {
  const store = useServices().liveRoutes.getStore(scope);
  return useStore(store, (state) => state.routesByUserId[userId] ?? null);
}

/** Returns every route, by user ID, from the feed that a parent keeps up to date. */
export function useRoutesByUserId(scope) {
  return useStore(useServices().liveRoutes.getStore(scope), (state) => state.routesByUserId);
}

/** Returns false while the routes of `scope` may lack points that the server has. */
export function useIsRouteFeedSynced(scope) {
  const isSynced = useStore(useServices().liveRoutes.getStore(scope), (state) => state.isSynced);
  return useIsConnected() && isSynced;
}
