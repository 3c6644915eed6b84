// Runs the source of fixes that the permission allows, with exactly one shift notification.

import { createErrorLogger } from '../../utils/errorLogger.js';

// Tracking never depends on the notification.
const logNotificationError = createErrorLogger('Updating the shift notification');

export function createLocationUpdates({ device, i18n, onFix }) {
  const { location, notifications } = device;
  let stopWatching = null;

  function stopForegroundUpdates() {
    stopWatching?.();
    stopWatching = null;
  }

  async function showNotification(body) {
    // iOS rejects a notification that the user has not allowed.
    if ((await notifications.getPermission()).status !== 'granted') return;
    await notifications
      .showShiftNotification({
        title: i18n.t('shift:notification.title'),
        body,
        channelName: i18n.t('shift:notification.channelName'),
      })
      .catch(logNotificationError);
  }

  function dismissNotification() {
    return notifications.dismissShiftNotification().catch(logNotificationError);
  }

  async function stopUpdates() {
    stopForegroundUpdates();
    await location.stopBackgroundUpdates();
  }

  return {
    stopForegroundUpdates,

    async startBackgroundUpdates() {
      stopForegroundUpdates();
      const notificationBody = i18n.t('shift:notification.backgroundBody');
      await location.startBackgroundUpdates({
        notificationTitle: i18n.t('shift:notification.title'),
        notificationBody,
      });
      if (location.hasServiceNotification) await dismissNotification();
      else await showNotification(notificationBody);
    },

    // The background service would keep running with foreground permission alone.
    async startForegroundUpdates() {
      await stopUpdates();
      stopWatching = await location.watchFixes(onFix);
      await showNotification(i18n.t('shift:notification.foregroundBody'));
    },

    async pause() {
      await stopUpdates();
      await showNotification(i18n.t('shift:notification.pausedBody'));
    },

    async stop() {
      await stopUpdates();
      await dismissNotification();
    },
  };
}
