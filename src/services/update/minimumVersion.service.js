// The operator's minimum app version. It is stored on the phone, so it applies without a network.
// A listener updates the open app. The upload queue calls `refreshIfStale`, because no listener
// can be relied on in the background task or in the first seconds after a reconnection.

import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../../../domain/time.js';
import { MINIMUM_VERSION_DOCUMENT, isBelowMinimum } from '../../../domain/update/minimumVersion.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { recoverFromDenial } from '../firebase/errors.js';
import { createStoredValue } from '../storedValue.js';

// At most four reads an hour on a phone that uploads a route.
const MAX_AGE_MS = 15 * MINUTE_MS;

const logError = createErrorLogger('Updating the minimum version');

export function createMinimumVersionService({ clock, device, database, connection }) {
  const { appState, storage, system } = device;
  const store = createStore(() => ({ minimum: null, isUpdateRequired: false }));
  const storedMinimum = createStoredValue(storage, 'minimumVersion');
  // Each delivery of fixes can be a headless start, which must not cost a read.
  const storedConfirmedAt = createStoredValue(storage, 'minimumVersionConfirmedAt');
  let confirmedAt = -Infinity;
  let confirmationCount = 0;
  let cleanups = [];

  function publishMinimum(minimum) {
    store.setState({ minimum, isUpdateRequired: isBelowMinimum(system.appVersion, minimum) });
  }

  function confirmMinimum(minimum) {
    confirmedAt = clock.now();
    confirmationCount += 1;
    if (isEqual(minimum, store.getState().minimum)) return;
    storedMinimum.write(minimum).catch(logError);
    publishMinimum(minimum);
  }

  function handleConnectionChange({ isOnline }) {
    if (!isOnline) confirmedAt = -Infinity;
  }

  return {
    store,

    async restore() {
      publishMinimum(await storedMinimum.read());
      if (!appState.getIsActive()) confirmedAt = (await storedConfirmedAt.read()) ?? -Infinity;
    },

    /** Reads the server's value unless it was confirmed recently. Throws a network failure. */
    async refreshIfStale() {
      if (Math.abs(clock.now() - confirmedAt) < MAX_AGE_MS) return;
      const { collection, id } = MINIMUM_VERSION_DOCUMENT;
      const initialCount = confirmationCount;
      // Rules from before 2.0.0 deny this read, which must not stop uploads.
      const minimum = await recoverFromDenial(database.fetchDocument(collection, id), null);
      // A value that the listener delivered during the request can be newer than the response.
      if (confirmationCount === initialCount) confirmMinimum(minimum);
      if (!appState.getIsActive()) await storedConfirmedAt.write(confirmedAt).catch(logError);
    },

    start(listeners) {
      cleanups = [
        connection.store.subscribe(handleConnectionChange),
        listeners.listenToDocument(MINIMUM_VERSION_DOCUMENT, {
          onData: confirmMinimum,
          onError: logError,
        }),
      ];
    },

    stop() {
      for (const cleanup of cleanups) cleanup();
    },
  };
}
