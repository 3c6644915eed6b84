import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsConnected } from './useConnection.js';
import { OFFLINE_ERROR } from './useLiveQuery.js';

/**
 * Keeps the feed of `scope` in the service `feeds` connected, and returns it with a status like that
 * of `useLiveQuery`. New data causes no render. `scope` must keep its identity between renders.
 */
export function useFeed(feeds, scope, { isPaused }) {
  const isConnected = useIsConnected();
  const feed = feeds.getFeed(scope);
  const isLoaded = useStore(feed.store, (state) => state.isLoaded);
  const isSynced = useStore(feed.store, (state) => state.isSynced);
  const feedError = useStore(feed.store, (state) => state.error);

  // An access change replaces `feed`, and ends the subscription to the previous one.
  useEffect(() => (isPaused ? undefined : feeds.subscribe(scope)), [feeds, scope, feed, isPaused]);

  const failure = isConnected ? feedError : OFFLINE_ERROR;
  return {
    feed,
    isLoading: !isLoaded && failure === null,
    error: isLoaded ? null : failure,
    isSynced: isSynced && isConnected,
    isReconnecting: failure !== null,
    retry: useCallback(() => feeds.restart(scope), [feeds, scope]),
  };
}
