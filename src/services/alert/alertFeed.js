// What the alerts of one team or project need for one day, without routes or thumbnails: the shift
// statuses, the times of the check-ins, and the recent points of the members that are watched.
// Each source is read from its own cursor, so a reconnection reads only what has changed.

import { groupBy } from 'es-toolkit/array/groupBy';
import { createStore } from 'zustand/vanilla';

import { getPeriodKeys } from '../../../domain/period.js';
import { buildStatusRoute } from '../../../domain/shift/shiftStatus.js';
import { DAY_MS, SECOND_MS } from '../../../domain/time.js';
import { createUploadCursor } from '../map/uploadCursor.js';
import { buildCheckInTimesQuery } from '../queries/checkIns.query.js';
import { buildChangedStatusesQuery } from '../queries/shiftStatuses.query.js';
import { createMemberWatcher } from './memberWatcher.js';

// A listener cannot leave out the thumbnail, so check-ins are polled.
export const CHECK_IN_POLL_INTERVAL_MS = 30 * SECOND_MS;

const SOURCE_NAMES = ['statuses', 'checkIns'];
const INITIAL_STATE = {
  isLoaded: false,
  isSynced: false,
  error: null,
  checkIns: [],
  watchedUserIds: [],
};

export function createAlertFeed({ clock, database, listeners, scope, utcOffsetMinutes }) {
  const { dayStartAt } = scope;
  const dayKey = getPeriodKeys(dayStartAt, utcOffsetMinutes).day;
  const store = createStore(() => INITIAL_STATE);
  const statusesById = new Map();
  const checkInsById = new Map();
  const statusCursor = createUploadCursor(dayStartAt);
  // A check-in of yesterday can satisfy a night task.
  const checkInCursor = createUploadCursor(dayStartAt - DAY_MS);
  const watcher = createMemberWatcher({
    listeners,
    onChange({ syncedUserIds, error }) {
      store.setState({ watchedUserIds: syncedUserIds });
      if (connection !== null) setSourceError('points', error);
    },
  });
  let connection = null;

  /** A null `error` means that the source has caught up. */
  function setSourceError(sourceName, error) {
    connection.errorsBySource[sourceName] = error;
    const { errorsBySource } = connection;
    const isSynced = SOURCE_NAMES.every((name) => errorsBySource[name] === null);
    store.setState(({ isLoaded }) => ({
      isLoaded: isLoaded || isSynced,
      isSynced,
      error: Object.values(errorsBySource).find(Boolean) ?? null,
    }));
  }

  function listenToStatuses() {
    const descriptor = buildChangedStatusesQuery({ scope, dayKey, sinceAt: statusCursor.get() });
    return listeners.listenToQuery(descriptor, {
      onData(statuses) {
        for (const status of statuses) statusesById.set(status.id, status);
        statusCursor.advance(statuses);
        setSourceError('statuses', null);
      },
      onError: (error) => setSourceError('statuses', error),
    });
  }

  async function pollCheckIns(ownConnection) {
    try {
      const checkIns = await database.fetchDocuments(
        buildCheckInTimesQuery({ scope, sinceAt: checkInCursor.get() }),
      );
      if (connection !== ownConnection) return;
      const previousCount = checkInsById.size;
      for (const checkIn of checkIns) checkInsById.set(checkIn.id, checkIn);
      checkInCursor.advance(checkIns);
      if (checkInsById.size > previousCount)
        store.setState({ checkIns: [...checkInsById.values()] });
      setSourceError('checkIns', null);
    } catch (error) {
      if (connection === ownConnection) setSourceError('checkIns', error);
    }
  }

  function connect() {
    if (connection !== null) return;
    connection = {
      errorsBySource: {},
      stopListener: listenToStatuses(),
      pollTimer: setInterval(() => pollCheckIns(connection), CHECK_IN_POLL_INTERVAL_MS),
    };
    store.setState({ error: null });
    pollCheckIns(connection);
  }

  function disconnect() {
    if (connection === null) return;
    clearInterval(connection.pollTimer);
    connection.stopListener();
    connection = null;
    watcher.pause();
    store.setState({ isSynced: false });
  }

  function getRoutes(listRecentPoints) {
    const statusesByUserId = groupBy([...statusesById.values()], (status) => status.userId);
    const userIds = new Set([...Object.keys(statusesByUserId), ...store.getState().watchedUserIds]);
    return Object.fromEntries(
      [...userIds].map((userId) => {
        const statuses = statusesByUserId[userId] ?? [];
        const recentPoints = listRecentPoints(userId);
        return [userId, buildStatusRoute({ statuses, recentPoints }, clock.now())];
      }),
    );
  }

  return {
    store,
    connect,
    disconnect,

    /** Returns `buildStatusRoute` results by user ID, from the statuses alone. */
    getStatusRoutes: () => getRoutes(() => []),

    /** Like `getStatusRoutes`, with the recent points of the `watchedUserIds`. */
    getWatchedRoutes: () => getRoutes(watcher.listPoints),

    /** Follows the points of these members and of no others. See memberWatcher.js. */
    watchMembers(watches) {
      if (connection !== null) watcher.watchMembers(watches);
    },

    clear() {
      statusesById.clear();
      checkInsById.clear();
      watcher.watchMembers([]);
      store.setState(INITIAL_STATE);
    },
  };
}
