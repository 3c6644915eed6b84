// Builds the services that the interface needs, on top of the core services.

import { createSeenUpdatesService } from './agenda/seenUpdates.service.js';
import { createAttendanceService } from './attendance/attendance.service.js';
import { createAlertFeed } from './alert/alertFeed.js';
import { createAccountService } from './auth/account.service.js';
import { createBrochureDownloadsService } from './brochure/brochureDownloads.service.js';
import { createBrochureUploadsService } from './brochure/brochureUploads.service.js';
import { createCacheService } from './cache/cache.service.js';
import { createLiveQueriesService } from './cache/liveQueries.service.js';
import { createCallsService } from './reminder/calls.service.js';
import { createCheckInsService } from './checkIn/checkIns.service.js';
import { createCsvExportService } from './csvExport/csvExport.service.js';
import { createFeedsService } from './feeds.service.js';
import { createFunctionsService } from './firebase/functions.service.js';
import { createInterfaceClients } from './firebase/interfaceClients.js';
import { createListenersService } from './firebase/listeners.service.js';
import { createLeadMergeService } from './lead/leadMerge.service.js';
import { createLeadsService } from './lead/leads.service.js';
import { createRouteFeed } from './map/routeFeed.js';
import { createOwnLeadsService } from './ownLeads/ownLeads.service.js';
import { createPasskeysService } from './auth/passkeys.service.js';
import { createQueuePruningService } from './queue/queuePruning.service.js';
import { createRemindersService } from './reminder/reminders.service.js';
import { createTasksService } from './task/tasks.service.js';
import { createTeamsService } from './team/teams.service.js';
import { createLifecycle } from './lifecycle.js';

function createSharedServices({ device, coreServices }) {
  const clients = createInterfaceClients(coreServices);
  const listeners = createListenersService(clients);
  const cache = createCacheService({ storage: device.storage, session: coreServices.session });
  return {
    ...coreServices,
    device,
    listeners,
    cache,
    functions: createFunctionsService(clients),
    ownLeads: createOwnLeadsService({ ...coreServices, device, listeners }),
    liveQueries: createLiveQueriesService({ listeners, queryClient: cache.queryClient }),
  };
}

export function createServices({ device, coreServices }) {
  const shared = createSharedServices({ device, coreServices });
  const leads = createLeadsService(shared);
  const services = {
    ...shared,
    leads,
    account: createAccountService(shared),
    attendance: createAttendanceService(shared),
    alertFeeds: createFeedsService(shared, createAlertFeed),
    brochureDownloads: createBrochureDownloadsService(shared),
    brochureUploads: createBrochureUploadsService(shared),
    calls: createCallsService(shared),
    checkIns: createCheckInsService(shared),
    csvExport: createCsvExportService(shared),
    leadMerge: createLeadMergeService({ ...shared, leads }),
    liveRoutes: createFeedsService(shared, createRouteFeed),
    seenUpdates: createSeenUpdatesService(shared),
    passkeys: createPasskeysService(shared),
    queuePruning: createQueuePruningService(shared),
    reminders: createRemindersService(shared),
    tasks: createTasksService(shared),
    teams: createTeamsService(shared),
  };
  return { ...services, ...createLifecycle(services, coreServices) };
}
