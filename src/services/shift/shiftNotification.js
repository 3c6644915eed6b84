// The app's own shift notification. It shows whenever Android's location service shows none.
// Tracking never depends on it, so no method rejects.

import { createErrorLogger } from '../../utils/errorLogger.js';

const logError = createErrorLogger('Updating the shift notification');

export function createShiftNotification({ clock, device, i18n, getShift }) {
  const { location, notifications } = device;
  const translate = (key) => i18n.t(`shift:notification.${key}`);

  // iOS rejects a notification that the user has not allowed.
  async function isAllowed() {
    return (await notifications.getPermission()).status === 'granted';
  }

  function showEndNotice(triggerAt) {
    return notifications.showShiftEndNotice({
      title: translate('endedTitle'),
      body: translate('endedBody'),
      channelName: translate('channelName'),
      triggerAt,
    });
  }

  async function show(bodyKey) {
    if (!(await isAllowed())) return;
    await notifications.showShiftNotification({
      title: translate('title'),
      body: translate(bodyKey),
      channelName: translate('channelName'),
    });
    // The app may not be running at 23:59, so the system replaces the notification then.
    await showEndNotice(clock.toPhoneTime(getShift().expiresAt));
  }

  async function restore() {
    const sources = await notifications.listShiftNotificationSources();
    if (sources.includes('service')) await notifications.dismissShiftNotification();
    // Without its service, Android gives an app only a few fixes an hour.
    else if (sources.length === 0) {
      await show(location.hasServiceNotification ? 'restoredBody' : 'backgroundBody');
    }
  }

  async function isServiceShowing() {
    return (await notifications.listShiftNotificationSources()).includes('service');
  }

  return {
    show: (bodyKey) => show(bodyKey).catch(logError),
    dismiss: () => notifications.dismissShiftNotification().catch(logError),
    showEndNotice: () => showEndNotice(null).catch(logError),
    /** For updates that the system restored, with or without their service. */
    restore: () => restore().catch(logError),
    isServiceShowing: () => isServiceShowing().catch(logError),
  };
}
