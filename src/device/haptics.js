import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success);
  },
  playError() {
    notificationAsync(NotificationFeedbackType.Error);
  },
  playSelection() {
    selectionAsync();
  },
};
