// Shares one feed per scope between screens. A feed is connected while it has a subscriber and the
// app is online and in the foreground, and keeps its data in between. It has a `store`, `connect`,
// `disconnect` and `clear`. Its `isSynced` is false from a disconnection until it has caught up.

import { hashKey } from '@tanstack/react-query';

export function createFeedsService(services, createFeed) {
  const { connection, device, session } = services;
  const { appState } = device;
  const entriesByHash = new Map();

  function getEntry(scope) {
    const hash = hashKey([scope]);
    if (!entriesByHash.has(hash)) {
      const { utcOffsetMinutes } = session.store.getState().project;
      const feed = createFeed({ ...services, scope, utcOffsetMinutes });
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
    getFeed: (scope) => getEntry(scope).feed,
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

    restart(scope) {
      getEntry(scope).feed.disconnect();
      updateConnections();
    },

    stop() {
      for (const cleanup of cleanups) cleanup();
    },
  };
}
