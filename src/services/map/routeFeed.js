// Today's routes of one scope. Each connection reads the segments that changed since the last one,
// then listens to single points from there on. A member whose points wait behind a backlog is
// placed by their shift status.
//
// The state is `{ routesByUserId, isLoaded, isSynced, error }`. An unchanged route keeps its identity.

import { createStore } from 'zustand/vanilla';

import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { createBackoffTimer } from '../backoff.js';
import {
  buildChangedSegmentsQuery,
  buildUploadedPointsQuery,
} from '../queries/liveRoutes.query.js';
import { buildBacklogStatusesQuery } from '../queries/shiftStatuses.query.js';
import { createDayRoutes } from './dayRoutes.js';

const INITIAL_STATE = { routesByUserId: {}, isLoaded: false, isSynced: false, error: null };
const DAY_CHECK_INTERVAL_MS = SECOND_MS;
// The SDK holds a listener's whole result in memory, so one listener must not span the day.
const MAX_LISTENER_SPAN_MS = 5 * MINUTE_MS;

export function createRouteFeed({ database, listeners, clock, scope, utcOffsetMinutes }) {
  const store = createStore(() => INITIAL_STATE);
  const retryTimer = createBackoffTimer();
  let day = createDayRoutes({ clock, utcOffsetMinutes });
  let connection = null;

  function publishRoutes() {
    const routesByUserId = day.getRoutesByUserId();
    store.setState({ routesByUserId, isLoaded: true, isSynced: true, error: null });
  }

  function handleListenerError(error) {
    store.setState({ isSynced: false, error });
  }

  function listenToBacklogs() {
    const descriptor = buildBacklogStatusesQuery({ scope, dayKey: day.dayKey });
    connection.stopBacklogListener = listeners.listenToQuery(descriptor, {
      onData(statuses) {
        day.addStatuses(statuses);
        store.setState({ routesByUserId: day.getRoutesByUserId() });
      },
      onError: handleListenerError,
    });
  }

  function listenToPoints() {
    const sinceAt = day.getCursor();
    const descriptor = buildUploadedPointsQuery({ scope, startAt: day.startAt, sinceAt });
    connection.stopListener?.();
    connection.stopListener = listeners.listenToAdditions(descriptor, {
      onData(points) {
        day.addPoints(points);
        if (day.getCursor() - sinceAt > MAX_LISTENER_SPAN_MS) listenToPoints();
        publishRoutes();
      },
      onError: handleListenerError,
    });
  }

  async function loadAndListen(ownConnection) {
    try {
      const segments = await database.fetchDocuments(
        buildChangedSegmentsQuery({ scope, dayKey: day.dayKey, sinceAt: day.getCursor() }),
      );
      if (connection !== ownConnection) return;
      await day.addSegments(segments);
      if (connection !== ownConnection) return;
      listenToPoints();
      listenToBacklogs();
      publishRoutes();
    } catch (error) {
      if (connection !== ownConnection) return;
      retryTimer.schedule(() => loadAndListen(ownConnection));
      store.setState({ error });
    }
  }

  function clear() {
    day = createDayRoutes({ clock, utcOffsetMinutes });
    store.setState(INITIAL_STATE);
  }

  function hasDayChanged() {
    return !day.containsTime(clock.now());
  }

  function connect() {
    if (connection !== null) return;
    if (hasDayChanged()) clear();
    const dayTimer = setInterval(() => {
      if (hasDayChanged()) reconnect();
    }, DAY_CHECK_INTERVAL_MS);
    connection = { dayTimer, stopListener: null, stopBacklogListener: null };
    store.setState({ error: null });
    loadAndListen(connection);
  }

  function disconnect() {
    if (connection === null) return;
    clearInterval(connection.dayTimer);
    retryTimer.reset();
    connection.stopListener?.();
    connection.stopBacklogListener?.();
    connection = null;
    store.setState({ isSynced: false });
  }

  function reconnect() {
    disconnect();
    connect();
  }

  return { store, connect, disconnect, clear };
}
