// Builds the services that the background task needs: tracking and the upload queue. A headless
// start runs nothing else, so nothing here may import the cache, a listener or the full Firestore SDK.

import { createI18n } from '../i18n/createI18n.js';
import { createPreferencesStore } from '../store/preferencesStore.js';
import { createClockService } from './clock/clock.service.js';
import { fetchReadTime } from './clock/serverTime.js';
import { createConnectionService } from './connection.service.js';
import { createCoreLifecycle } from './coreLifecycle.js';
import { createDiagnosticsService } from './diagnostics/diagnostics.service.js';
import { createFirebaseClients } from './firebase/clients.js';
import { createDatabaseService } from './firebase/database.service.js';
import { createQueueHandlers } from './queue/handlers/createQueueHandlers.js';
import { createQueueService } from './queue/queue.service.js';
import { createSessionService } from './session.service.js';
import { createTrackerService } from './shift/tracker.service.js';
import { createMinimumVersionService } from './update/minimumVersion.service.js';

/**
 * `clientOptions` are `backendConfig`, `authPersistence`, and optionally `appName`.
 * `fetchServerTime` replaces Firestore as the clock's source.
 */
export function createCoreServices({
  device,
  fetchServerTime,
  requestTimeoutMs,
  ...clientOptions
}) {
  const { network, storage } = device;
  const clients = createFirebaseClients(clientOptions);
  const database = createDatabaseService({ ...clients, requestTimeoutMs });
  const connection = createConnectionService({ network });
  const session = createSessionService({ ...clients, connection, storage });
  const clock = createClockService({
    device,
    connection,
    fetchServerTime: fetchServerTime ?? (() => fetchReadTime(clients.restFirestore)),
  });
  const minimumVersion = createMinimumVersionService({ clock, device, database, connection });
  const diagnostics = createDiagnosticsService({ clock, device });
  const i18n = createI18n();

  const getQueueItems = () => queue.store.getState().items;
  const handlers = createQueueHandlers({ database, device, session, getQueueItems });
  const queue = createQueueService({
    clock,
    database,
    device,
    session,
    connection,
    minimumVersion,
    handlers,
  });

  const services = {
    device,
    backendConfig: clientOptions.backendConfig,
    firebaseApp: clients.app,
    clock,
    database,
    diagnostics,
    connection,
    session,
    minimumVersion,
    queue,
    preferences: createPreferencesStore(storage),
    i18n,
    tracker: createTrackerService({ clock, device, database, diagnostics, queue, session, i18n }),
  };
  return { ...services, ...createCoreLifecycle(services) };
}
