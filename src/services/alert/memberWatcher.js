// Listens to the recent points of single members. `onChange({ syncedUserIds, error })` names those
// that have caught up, and the error of any that is failing.

import { unionBy } from 'es-toolkit/array/unionBy';

import { MAX_RECENT_POINT_COUNT, buildRecentPointsQuery } from '../queries/trackPoints.query.js';

export function createMemberWatcher({ listeners, onChange }) {
  // Each entry is `{ points, isSynced, error, stopListener }`. `points` are newest first.
  const entriesByUserId = new Map();

  function setStatus(entry, { isSynced, error = null }) {
    if (entry.isSynced === isSynced && entry.error === error) return;
    Object.assign(entry, { isSynced, error });
    const entries = [...entriesByUserId];
    onChange({
      syncedUserIds: entries.filter(([, { isSynced }]) => isSynced).map(([userId]) => userId),
      error: entries.map(([, { error }]) => error).find(Boolean) ?? null,
    });
  }

  function listenToPoints(entry, { scope, sinceAt }) {
    const cursor = Math.max(sinceAt, entry.points[0]?.recordedAt ?? 0);
    return listeners.listenToQuery(buildRecentPointsQuery({ ...scope, sinceAt: cursor }), {
      onData(points) {
        const allPoints = unionBy(points, entry.points, (point) => point.id);
        entry.points = allPoints.slice(0, MAX_RECENT_POINT_COUNT);
        setStatus(entry, { isSynced: true });
      },
      onError: (error) => setStatus(entry, { isSynced: false, error }),
    });
  }

  function stopListening(entry) {
    entry.stopListener?.();
    entry.stopListener = null;
    setStatus(entry, { isSynced: false });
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
        const entry = entriesByUserId.get(watch.scope.userId) ?? {
          points: [],
          isSynced: false,
          error: null,
        };
        entriesByUserId.set(watch.scope.userId, entry);
        entry.stopListener ??= listenToPoints(entry, watch);
      }
    },

    /** Stops the listeners until the next `watchMembers`, and keeps the points. */
    pause: () => entriesByUserId.forEach(stopListening),
  };
}
