// Shares one route feed per scope between screens. A feed is connected while it has a subscriber
// and the app is online and in the foreground, and keeps its routes in between.

import { hashKey } from '@tanstack/react-query';

import { createRouteFeed } from './routeFeed.js';

export function createLiveRoutesService({
  clock,
  connection,
  database,
  device,
  listeners,
  session,
}) {
  const { appState } = device;
  const entriesByHash = new Map();

  function getEntry(scope) {
    const hash = hashKey([scope]);
    if (!entriesByHash.has(hash)) {
      const { utcOffsetMinutes } = session.store.getState().project;
      const feed = createRouteFeed({ database, listeners, clock, scope, utcOffsetMinutes });
      entriesByHash.set(hash, { feed, subscriberCount: 0 });
    }
    return entriesByHash.get(hash);
  }

  function updateConnections() {
    const canConnect = connection.store.getState().isOnline && appState.getIsActive();
    for (const { feed, subscriberCount } of entriesByHash.values()) {
      if (canConnect && subscriberCount > 0) feed.connect();
      else feed.disconnect();
    }
  }

  function dropFeeds() {
    for (const { feed } of entriesByHash.values()) {
      feed.disconnect();
      feed.clear();
    }
    entriesByHash.clear();
  }

  const cleanups = [
    connection.store.subscribe(updateConnections),
    appState.subscribe(updateConnections),
    dropFeeds,
  ];

  return {
    /**
     * The state is `{ routesByUserId, isLoaded, isSynced, error }`. `isSynced` is false from a
     * disconnection until the feed has caught up. An unchanged route keeps its identity.
     */
    getStore: (scope) => getEntry(scope).feed.store,

    /** Keeps the store of `scope` up to date until the returned function is called. */
    subscribe(scope) {
      const entry = getEntry(scope);
      entry.subscriberCount += 1;
      updateConnections();
      return () => {
        entry.subscriberCount -= 1;
        // On a tab change, the next screen subscribes later in the same tick.
        queueMicrotask(updateConnections);
      };
    },

    dropFeeds,

    restart: (scope) => getEntry(scope).feed.reconnect(),

    stop() {
      for (const cleanup of cleanups) cleanup();
    },
  };
}
