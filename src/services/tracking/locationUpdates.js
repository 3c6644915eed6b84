// Runs the source of fixes that the permission allows, with exactly one shift notification.

export function createLocationUpdates({ device, i18n, onFix }) {
  const { location, notifications } = device;
  let stopWatching = null;

  function stopForegroundUpdates() {
    stopWatching?.();
    stopWatching = null;
  }

  function showNotification(body) {
    return notifications.showShiftNotification({
      title: i18n.t('shift:notification.title'),
      body,
      channelName: i18n.t('shift:notification.channelName'),
    });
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
      if (location.hasServiceNotification) await notifications.dismissShiftNotification();
      else await showNotification(notificationBody);
    },

    // The background service would keep running with foreground permission alone.
    async startForegroundUpdates() {
      stopForegroundUpdates();
      await location.stopBackgroundUpdates();
      stopWatching = await location.watchFixes(onFix);
      await showNotification(i18n.t('shift:notification.foregroundBody'));
    },

    async stop() {
      stopForegroundUpdates();
      await location.stopBackgroundUpdates();
      await notifications.dismissShiftNotification();
    },
  };
}
