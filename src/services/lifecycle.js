// Start-up order, the reactions of one service to another, and shutdown.

import { deleteApp } from 'firebase/app';
import pTimeout from 'p-timeout';

import { resolveLanguage } from '../i18n/createI18n.js';
import { createErrorLogger } from '../utils/errorLogger.js';
import { createAccessCleanup } from './accessCleanup.js';

// Android ends a background task invocation after 15 s.
const BACKGROUND_FLUSH_TIMEOUT_MS = 10_000;

export function createLifecycle(services) {
  const { device, firebaseApp, cache, connection, i18n, preferences, queue, session, tracker } =
    services;
  const { brochureDownloads, calls, csvExport, liveQueries, liveRoutes, minimumVersion } = services;
  const accessCleanup = createAccessCleanup(services);
  let startup = null;
  let cleanups = [];

  function applyLanguage() {
    const language = resolveLanguage(
      preferences.getState().language,
      device.localization.getLanguageCode(),
    );
    if (language !== i18n.language) i18n.changeLanguage(language);
  }

  function handleAppStateChange(isActive) {
    if (!isActive) return;
    applyLanguage();
    connection.refreshIsOnline();
    queue.flush();
  }

  function handleConnectionChange({ isOnline }) {
    if (isOnline) queue.flush();
  }

  function handleMinimumVersionChange({ isUpdateRequired }, previousState) {
    if (previousState.isUpdateRequired && !isUpdateRequired) queue.flush();
  }

  async function restoreAndStart() {
    await Promise.all([
      preferences.persist.rehydrate(),
      session.restore(),
      minimumVersion.restore(),
      connection.refreshIsOnline(),
    ]);
    applyLanguage();
    await Promise.all([cache.restore(), queue.open(), brochureDownloads.restore()]);
    await tracker.start();
    await accessCleanup.resumeCleanup();
    await csvExport.deleteExports().catch(createErrorLogger('Deleting exports'));
    cleanups = [
      preferences.subscribe(applyLanguage),
      session.store.subscribe(accessCleanup.handleSessionChange),
      device.appState.subscribe(handleAppStateChange),
      device.appState.subscribe(calls.handleAppStateChange),
      connection.store.subscribe(handleConnectionChange),
      minimumVersion.store.subscribe(handleMinimumVersionChange),
    ];
    session.start();
    minimumVersion.start();
  }

  /** Reads the phone's stored state; needs no network. Runs once, or again after a failure. */
  function start() {
    startup ??= restoreAndStart().catch((error) => {
      startup = null;
      throw error;
    });
    return startup;
  }

  return {
    start,

    async handleBackgroundFixes(fixes) {
      await start();
      await tracker.recordFixes(fixes);
      // JavaScript is suspended when the task returns, so the upload is awaited here.
      await pTimeout(queue.flush(), { milliseconds: BACKGROUND_FLUSH_TIMEOUT_MS, message: false });
    },

    async stop() {
      for (const cleanup of cleanups) cleanup();
      liveQueries.dropListeners();
      liveRoutes.stop();
      session.stop();
      minimumVersion.stop();
      connection.stop();
      await tracker.stop();
      await queue.stop();
      cache.stop();
      await deleteApp(firebaseApp);
    },
  };
}
