// Local notifications: the shift notification and dated reminders.

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const SHIFT_NOTIFICATION_ID = 'shift';
// The library gives this prefix to an untagged notification that it did not post, and the location
// service's is the app's only one. Android's group summaries have a tag.
const SERVICE_NOTIFICATION_ID_PREFIX = 'expo-notifications://foreign_notifications?id=';
const SHIFT_CHANNEL = { id: 'shift', importance: Notifications.AndroidImportance.LOW };
const REMINDER_CHANNEL = { id: 'reminders', importance: Notifications.AndroidImportance.HIGH };

/** Creates the Android channel, or renames it after a change of language. */
async function saveChannel({ id, importance }, name) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
}

// Android 13 reports 'denied' before the first request, because notifications start disabled.
function toPermission({ status, canAskAgain }) {
  return { status: status === 'denied' && canAskAgain ? 'undetermined' : status, canAskAgain };
}

async function getForegroundBehavior({ request }) {
  const isReminder = request.identifier !== SHIFT_NOTIFICATION_ID;
  return {
    shouldShowBanner: isReminder,
    shouldShowList: true,
    shouldPlaySound: isReminder,
    shouldSetBadge: false,
  };
}

/** Returns the URL of `response`, and clears the stored response so that it opens only once. */
function consumeResponseUrl(response) {
  Notifications.clearLastNotificationResponse();
  return response?.notification.request.content.data?.url ?? null;
}

function getShiftNotificationSource({ request: { identifier, content } }) {
  if (identifier.startsWith(SERVICE_NOTIFICATION_ID_PREFIX)) return 'service';
  return identifier === SHIFT_NOTIFICATION_ID && !content.data?.isEndNotice ? 'app' : null;
}

function createDateTrigger(date) {
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date };
}

function toReminder({ identifier, content: { title, body, data } }) {
  return { id: identifier, title, body, triggerAt: data.triggerAt, url: data.url };
}

export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission({ channelNames }) {
      // Android 13 shows its permission dialog only once the app has a channel.
      await saveChannel(SHIFT_CHANNEL, channelNames.shift);
      await saveChannel(REMINDER_CHANNEL, channelNames.reminders);
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async showShiftNotification({ title, body, channelName }) {
      await saveChannel(SHIFT_CHANNEL, channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: SHIFT_NOTIFICATION_ID,
        content: { title, body, sound: false, sticky: true, autoDismiss: false },
        trigger: { channelId: SHIFT_CHANNEL.id },
      });
    },

    /** Replaces the shift notification at `triggerAt`, or now when that is null. */
    async showShiftEndNotice({ title, body, channelName, triggerAt }) {
      await saveChannel(SHIFT_CHANNEL, channelName);
      const trigger = triggerAt === null ? {} : createDateTrigger(triggerAt);
      await Notifications.scheduleNotificationAsync({
        identifier: SHIFT_NOTIFICATION_ID,
        content: { title, body, sound: false, data: { isEndNotice: true } },
        trigger: { ...trigger, channelId: SHIFT_CHANNEL.id },
      });
    },

    async dismissShiftNotification() {
      await Notifications.cancelScheduledNotificationAsync(SHIFT_NOTIFICATION_ID);
      await Notifications.dismissNotificationAsync(SHIFT_NOTIFICATION_ID);
    },

    async listShiftNotificationSources() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(getShiftNotificationSource).filter((source) => source !== null);
    },

    async scheduleReminder({ id, title, body, triggerAt, url, channelName }) {
      await saveChannel(REMINDER_CHANNEL, channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS lists a date trigger as a relative interval, so `data` keeps the absolute time.
        content: { title, body, sound: true, data: { url, triggerAt } },
        trigger: { ...createDateTrigger(triggerAt), channelId: REMINDER_CHANNEL.id },
      });
    },

    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** Removes the delivered reminders from the notification tray. */
    async dismissReminders() {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (request.content.data?.url) {
          await Notifications.dismissNotificationAsync(request.identifier);
        }
      }
    },

    async listReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .filter(({ identifier }) => identifier !== SHIFT_NOTIFICATION_ID)
        .map(toReminder);
    },

    getInitialUrl: async () => consumeResponseUrl(Notifications.getLastNotificationResponse()),

    subscribe(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeResponseUrl(response);
        if (url !== null) {
          listener(url);
        }
      });
      return () => subscription.remove();
    },
  };
}
