import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext.js';

/** Returns the system prompts and settings pages that starting and repairing tracking share. */
export function useTrackingSettings() {
  const { t } = useTranslation('shift');
  const { linking, notifications, system } = useDevice();

  return {
    /** `problem` is a result of `getLocationProblem`. */
    openLocationSettings: (problem) =>
      problem === 'servicesOff' ? system.openLocationServicesSettings() : linking.openAppSettings(),

    requestNotificationPermission: () =>
      notifications.requestPermission({
        channelNames: {
          shift: t('notification.channelName'),
          reminders: t('notification.reminderChannelName'),
        },
      }),
  };
}
