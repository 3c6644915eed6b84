// Start-up order, reactions and shutdown of the services that the interface adds to the core.

import { createErrorLogger } from '../utils/errorLogger.js';
import { createAccessCleanup } from './accessCleanup.js';
import { startProfileMonitor } from './auth/profileMonitor.js';
import { upgradeCache } from './cache/upgradeCache.js';
import { startOnce } from './startOnce.js';

export function createLifecycle(services, coreServices) {
  const { device, cache, connection, listeners, minimumVersion, session } = services;
  const { alertFeeds, brochureDownloads, calls, csvExport, liveQueries, liveRoutes, ownLeads } =
    services;
  const accessCleanup = createAccessCleanup(services);
  let cleanups = [];

  const start = startOnce(async () => {
    await coreServices.start();
    await Promise.all([cache.restore(), ownLeads.restore(), brochureDownloads.restore()]);
    await upgradeCache(services).catch(createErrorLogger('Upgrading the cache'));
    await accessCleanup.resumeCleanup();
    await csvExport.deleteExports().catch(createErrorLogger('Deleting exports'));
    listeners.setIsOnline(connection.store.getState().isOnline);
    cleanups = [
      session.store.subscribe(accessCleanup.handleSessionChange),
      device.appState.subscribe(calls.handleAppStateChange),
      connection.store.subscribe(({ isOnline }) => listeners.setIsOnline(isOnline)),
      startProfileMonitor(services),
    ];
    session.start(listeners);
    minimumVersion.start(listeners);
  });

  return {
    /** Reads the phone's stored state and starts the listeners; needs no network. */
    start,

    async stop() {
      for (const cleanup of cleanups) cleanup();
      liveQueries.dropListeners();
      liveRoutes.stop();
      alertFeeds.stop();
      ownLeads.stop();
      session.stop();
      minimumVersion.stop();
      await coreServices.stop();
      cache.stop();
    },
  };
}
