// Listens to the recent points of single members. `onSync(userIds)` names those that have caught up.

import { unionBy } from 'es-toolkit/array/unionBy';

import { MAX_RECENT_POINT_COUNT, buildRecentPointsQuery } from '../queries/trackPoints.query.js';

export function createMemberWatcher({ listeners, onSync, onError }) {
  // Each entry is `{ points, isSynced, stopListener }`. `points` are newest first.
  const entriesByUserId = new Map();

  function publishSyncedIds() {
    onSync([...entriesByUserId].filter(([, entry]) => entry.isSynced).map(([userId]) => userId));
  }

  function setIsSynced(entry, isSynced) {
    if (entry.isSynced === isSynced) return;
    entry.isSynced = isSynced;
    publishSyncedIds();
  }

  function listenToPoints(entry, { scope, sinceAt }) {
    const cursor = Math.max(sinceAt, entry.points[0]?.recordedAt ?? 0);
    return listeners.listenToQuery(buildRecentPointsQuery({ ...scope, sinceAt: cursor }), {
      onData(points) {
        const allPoints = unionBy(points, entry.points, (point) => point.id);
        entry.points = allPoints.slice(0, MAX_RECENT_POINT_COUNT);
        setIsSynced(entry, true);
        onError(null);
      },
      onError(error) {
        setIsSynced(entry, false);
        onError(error);
      },
    });
  }

  function stopListening(entry) {
    entry.stopListener?.();
    entry.stopListener = null;
    setIsSynced(entry, false);
  }

  return {
    listPoints: (userId) => entriesByUserId.get(userId)?.points ?? [],

    /** Each of `watches` is a member's `scope`, and `sinceAt`, the time of the first point needed. */
    watchMembers(watches) {
      for (const [userId, entry] of entriesByUserId) {
        if (watches.some(({ scope }) => scope.userId === userId)) continue;
        entriesByUserId.delete(userId);
        stopListening(entry);
      }
      for (const watch of watches) {
        const entry = entriesByUserId.get(watch.scope.userId) ?? { points: [], isSynced: false };
        entriesByUserId.set(watch.scope.userId, entry);
        entry.stopListener ??= listenToPoints(entry, watch);
      }
    },

    /** Stops the listeners until the next `watchMembers`, and keeps the points. */
    pause: () => entriesByUserId.forEach(stopListening),
  };
}
