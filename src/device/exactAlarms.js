// Without Android's "Alarms & reminders" setting, a notification can come up to an hour late.

import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

export const exactAlarms = {
  // iOS is always exact, and the library rejects the question there.
  getIsAllowed: async () => Platform.OS === 'ios' || canScheduleExactAlarms(),
  openSettings: () => openSettings('alarms'),
};
