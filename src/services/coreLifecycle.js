// Start-up order, reactions and shutdown of the core services.

import { deleteApp } from 'firebase/app';

import { resolveLanguage } from '../i18n/createI18n.js';
import { logStateChanges } from './diagnostics/logStateChanges.js';
import { createBackgroundTask } from './shift/backgroundTask.js';
import { startOnce } from './startOnce.js';

export function createCoreLifecycle(services) {
  const { device, firebaseApp, connection, i18n, minimumVersion, preferences } = services;
  const { clock, diagnostics, queue, session, tracker } = services;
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
    clock.renewOffset();
    queue.flush();
  }

  function handleConnectionChange({ isOnline }) {
    if (!isOnline) return;
    if (!clock.getIsVerified()) clock.renewOffset();
    queue.flush();
  }

  function handleMinimumVersionChange({ isUpdateRequired }, previousState) {
    if (previousState.isUpdateRequired && !isUpdateRequired) queue.flush();
  }

  const start = startOnce(async () => {
    await Promise.all([
      preferences.persist.rehydrate(),
      clock.restore(),
      session.restore(),
      minimumVersion.restore(),
      connection.refreshIsOnline(),
    ]);
    applyLanguage();
    clock.renewOffset();
    await queue.open();
    await tracker.start();
    cleanups = [
      ...logStateChanges(services),
      preferences.subscribe(applyLanguage),
      device.appState.subscribe(handleAppStateChange),
      connection.store.subscribe(handleConnectionChange),
      minimumVersion.store.subscribe(handleMinimumVersionChange),
    ];
  });

  return {
    /** Reads the phone's stored state; needs no network. */
    start,

    handleBackgroundFixes: createBackgroundTask(services, start),

    async stop() {
      for (const cleanup of cleanups) cleanup();
      connection.stop();
      await tracker.stop();
      await queue.stop();
      diagnostics.stop();
      await deleteApp(firebaseApp);
    },
  };
}
