// Today's routes, as `buildRoute` results. A member without a point today has no route.

import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';
import { useIsConnected } from '../app/useConnection.js';
import { useFeed } from '../app/useFeed.js';

/** Keeps the routes of `scope` up to date, without a render for each new point. */
export function useRouteFeed({ scope: { projectId, teamId, userId }, isPaused = false }) {
  const scope = useMemo(() => ({ projectId, teamId, userId }), [projectId, teamId, userId]);
  const { feed, ...status } = useFeed(useServices().liveRoutes, scope, { isPaused });

  return {
    ...status,
    getRoutesByUserId: useCallback(() => feed.store.getState().routesByUserId, [feed]),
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
