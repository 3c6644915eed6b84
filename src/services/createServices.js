// Builds and connects every service. The entry point calls this outside React, because the
// background location task can run when no screen exists.

import { createI18n } from '../i18n/createI18n.js';
import { createPreferencesStore } from '../store/preferencesStore.js';
import { createAccountService } from './auth/account.service.js';
import { createBrochureDownloadsService } from './brochure/brochureDownloads.service.js';
import { createBrochureUploadsService } from './brochure/brochureUploads.service.js';
import { createCacheService } from './cache/cache.service.js';
import { createLiveQueriesService } from './cache/liveQueries.service.js';
import { createCallsService } from './reminder/calls.service.js';
import { createCheckInsService } from './checkIn/checkIns.service.js';
import { createConnectionService } from './connection.service.js';
import { createCsvExportService } from './csvExport/csvExport.service.js';
import { createFirebaseClients } from './firebase/clients.js';
import { createDatabaseService } from './firebase/database.service.js';
import { createFunctionsService } from './firebase/functions.service.js';
import { createListenersService } from './firebase/listeners.service.js';
import { createLeadMergeService } from './lead/leadMerge.service.js';
import { createLeadsService } from './lead/leads.service.js';
import { createLiveRoutesService } from './map/liveRoutes.service.js';
import { createSeenStagesService } from './reminder/seenStages.service.js';
import { createPasskeysService } from './auth/passkeys.service.js';
import { createQueueHandlers } from './queue/handlers/createQueueHandlers.js';
import { createQueueService } from './queue/queue.service.js';
import { createRemindersService } from './reminder/reminders.service.js';
import { createSessionService } from './session.service.js';
import { createTasksService } from './task/tasks.service.js';
import { createTeamsService } from './team/teams.service.js';
import { createTrackerService } from './shift/tracker.service.js';
import { createMinimumVersionService } from './update/minimumVersion.service.js';
import { createLifecycle } from './lifecycle.js';

function createCoreServices({ device, requestTimeoutMs, ...clientOptions }) {
  const { network, storage } = device;
  const clients = createFirebaseClients(clientOptions);
  const database = createDatabaseService({ ...clients, requestTimeoutMs });
  const listeners = createListenersService(clients);
  const connection = createConnectionService({ ...clients, network });
  const session = createSessionService({ ...clients, listeners, connection, storage });
  const cache = createCacheService({ storage, session });
  const minimumVersion = createMinimumVersionService({ device, database, listeners, connection });

  const getQueueItems = () => queue.store.getState().items;
  const handlers = createQueueHandlers({ database, device, session, getQueueItems });
  const queue = createQueueService({ device, session, connection, minimumVersion, handlers });

  return {
    device,
    firebaseApp: clients.app,
    database,
    listeners,
    connection,
    session,
    cache,
    minimumVersion,
    functions: createFunctionsService(clients),
    liveQueries: createLiveQueriesService({ listeners, queryClient: cache.queryClient }),
    queue,
    preferences: createPreferencesStore(storage),
    i18n: createI18n(),
  };
}

/** `options` are `device`, `backendConfig`, `authPersistence`, and optionally `appName` and `requestTimeoutMs`. */
export function createServices(options) {
  const core = createCoreServices(options);
  const tracker = createTrackerService(core);
  const leads = createLeadsService(core);
  const services = {
    ...core,
    tracker,
    leads,
    account: createAccountService({ ...core, tracker }),
    brochureDownloads: createBrochureDownloadsService(core),
    brochureUploads: createBrochureUploadsService(core),
    calls: createCallsService(core),
    checkIns: createCheckInsService({ ...core, tracker }),
    csvExport: createCsvExportService(core),
    leadMerge: createLeadMergeService({ ...core, leads }),
    liveRoutes: createLiveRoutesService(core),
    seenStages: createSeenStagesService(core),
    passkeys: createPasskeysService(core),
    reminders: createRemindersService(core),
    tasks: createTasksService(core),
    teams: createTeamsService({ ...core, tracker }),
  };
  const { start, stop, handleBackgroundFixes } = createLifecycle(services);
  return { ...services, start, stop, tracker: { ...tracker, handleFixes: handleBackgroundFixes } };
}
