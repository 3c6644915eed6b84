// Writes the changes that explain a gap in a route, or a late upload, to the diagnostics log.

import { isEqual } from 'es-toolkit/predicate/isEqual';

import { SECOND_MS } from '../../../domain/time.js';

function describeTracking({ mode, problem, isStorageFull }) {
  return { mode: mode ?? 'none', problem, isStorageFull };
}

function describeInterruption({ interruption }) {
  if (interruption === null) return null;
  return { durationSeconds: Math.round((interruption.endAt - interruption.startAt) / SECOND_MS) };
}

/** Call after the services have started. Returns the functions that unsubscribe. */
export function logStateChanges({ connection, device, diagnostics, queue, tracker }) {
  function logChanges(eventName, store, describeState) {
    return store.subscribe((state, previousState) => {
      const details = describeState(state);
      if (details !== null && !isEqual(details, describeState(previousState))) {
        diagnostics.logEvent(eventName, details);
      }
    });
  }

  return [
    logChanges('tracking', tracker.store, describeTracking),
    logChanges('interruption', tracker.store, describeInterruption),
    logChanges('network', connection.store, ({ isOnline }) => ({ isOnline })),
    logChanges('uploads', queue.store, ({ failure }) => ({ failure: failure ?? 'none' })),
    device.appState.subscribe((isActive) => diagnostics.logEvent('app', { isActive })),
  ];
}
