import { applicationId, nativeApplicationVersion } from 'expo-application';
import { manufacturer, modelName, osVersion } from 'expo-device';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** iOS lets an app open only its own page of Settings. */
async function openSettingsPage(androidAction, androidParameters) {
  if (Platform.OS === 'android') {
    await startActivityAsync(androidAction, androidParameters);
  } else {
    await openSettings();
  }
}

export const system = {
  platform: Platform.OS,
  manufacturer,
  modelName,
  osVersion,
  appVersion: nativeApplicationVersion,
  openBatteryOptimizationSettings: () =>
    openSettingsPage(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
  openLocationServicesSettings: () => openSettingsPage(ActivityAction.LOCATION_SOURCE_SETTINGS),
  openNotificationSettings: () =>
    openSettingsPage(ActivityAction.APP_NOTIFICATION_SETTINGS, {
      extra: { 'android.provider.extra.APP_PACKAGE': applicationId },
    }),
};
