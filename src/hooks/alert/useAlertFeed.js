import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';
import { useFeed } from '../app/useFeed.js';

/** Returns the alert `feed` of `scope` for one day, with its `checkIns` and `watchedUserIds`. */
export function useAlertFeed({ scope: { projectId, teamId }, dayStartAt, isPaused }) {
  const scope = useMemo(() => ({ projectId, teamId, dayStartAt }), [projectId, teamId, dayStartAt]);
  const status = useFeed(useServices().alertFeeds, scope, { isPaused });
  const { store } = status.feed;

  return {
    ...status,
    checkIns: useStore(store, (state) => state.checkIns),
    watchedUserIds: useStore(store, (state) => state.watchedUserIds),
  };
}
