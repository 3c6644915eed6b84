// Runs the source of fixes that the permission allows, with exactly one shift notification.

import { SECOND_MS } from '../../../domain/time.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createShiftNotification } from './shiftNotification.js';

// Batches are further apart than this.
const UNBATCHED_INTERVAL_MS = 10 * SECOND_MS;

const logBindingError = createErrorLogger('Binding the location service');

export function createLocationUpdates({ clock, device, diagnostics, i18n, getShift, onFix }) {
  const { appState, location } = device;
  const notification = createShiftNotification({ clock, device, i18n, getShift });
  let stopWatching = null;
  let isNotificationRestored = false;
  let isSlowed = false;

  function stopForegroundUpdates() {
    stopWatching?.();
    stopWatching = null;
  }

  function startService() {
    return location.startBackgroundUpdates({
      notificationTitle: i18n.t('shift:notification.title'),
      notificationBody: i18n.t('shift:notification.backgroundBody'),
    });
  }

  async function stopUpdates() {
    stopForegroundUpdates();
    // A service that Android restarted is not bound to the task, so stopping the task leaves it.
    // A start binds it, which is possible only in the foreground.
    if (appState.getIsActive() && (await notification.isServiceShowing())) {
      await startService().catch(logBindingError);
    }
    await location.stopBackgroundUpdates();
  }

  return {
    stopForegroundUpdates,

    async startBackgroundUpdates() {
      stopForegroundUpdates();
      await startService();
      if (location.hasServiceNotification) await notification.dismiss();
      else await notification.show('backgroundBody');
    },

    // The background service would keep running with foreground permission alone.
    async startForegroundUpdates() {
      await stopUpdates();
      stopWatching = await location.watchFixes(onFix);
      await notification.show('foregroundBody');
    },

    /** Takes over updates that the system restored. `intervalMs` separates their last deliveries. */
    async adoptRestoredUpdates(intervalMs) {
      if (!isNotificationRestored) await notification.restore();
      isNotificationRestored = true;
      if (isSlowed || intervalMs >= UNBATCHED_INTERVAL_MS) return;
      isSlowed = true;
      diagnostics.logEvent('restoredUpdatesSlowed');
      await location.slowBackgroundUpdates();
    },

    async pause() {
      await stopUpdates();
      await notification.show('pausedBody');
    },

    async stop() {
      await stopUpdates();
      await notification.dismiss();
      // Tapping the notice opens the app, which stops the service.
      if (!appState.getIsActive() && (await notification.isServiceShowing())) {
        await notification.showEndNotice();
      }
    },
  };
}
