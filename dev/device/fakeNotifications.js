import { createFakePermission } from './fakePermission.js';
import { createListenerSet } from './listenerSet.js';

// Android refuses a channel without a name.
function assertChannelName(channelName) {
  if (!channelName) {
    throw new TypeError(`channelName must be a non-empty string, received ${channelName}`);
  }
}

export function createFakeNotifications({ backingStorage, exactAlarms, location }) {
  const permission = createFakePermission({
    name: 'notifications',
    backingStorage,
    initialState: {
      shiftNotification: null,
      shiftEndNotice: null,
      inexactReminderIds: [],
      reminders: [],
      deliveredReminders: [],
      initialUrl: null,
    },
  });
  const { store } = permission;
  const tapListeners = createListenerSet();

  const getOtherReminders = (id) =>
    store.getState().reminders.filter((reminder) => reminder.id !== id);

  return {
    ...permission,
    async requestPermission({ channelNames }) {
      assertChannelName(channelNames.shift);
      assertChannelName(channelNames.reminders);
      return permission.requestPermission();
    },
    async showShiftNotification({ title, body, channelName }) {
      assertChannelName(channelName);
      store.setState({ shiftNotification: { title, body } });
    },
    async showShiftEndNotice({ title, body, channelName, triggerAt }) {
      assertChannelName(channelName);
      store.setState({ shiftEndNotice: { title, body, triggerAt } });
      if (triggerAt === null) store.setState({ shiftNotification: null });
    },
    async dismissShiftNotification() {
      store.setState({ shiftNotification: null, shiftEndNotice: null });
    },
    async listShiftNotificationSources() {
      if ((await permission.getPermission()).status !== 'granted') return [];
      return [
        location.store.getState().service && 'service',
        store.getState().shiftNotification && 'app',
      ].filter(Boolean);
    },
    async scheduleReminder({ id, title, body, triggerAt, url, channelName }) {
      assertChannelName(channelName);
      // Android decides when the alarm is set whether it is exact.
      const otherIds = store.getState().inexactReminderIds.filter((otherId) => otherId !== id);
      store.setState({
        inexactReminderIds: exactAlarms.store.getState().isAllowed ? otherIds : [...otherIds, id],
        reminders: [...getOtherReminders(id), { id, title, body, triggerAt, url }],
      });
    },
    async cancelReminder(id) {
      store.setState({ reminders: getOtherReminders(id) });
    },
    async dismissReminders() {
      store.setState({ deliveredReminders: [] });
    },
    listReminders: async () => store.getState().reminders,
    async getInitialUrl() {
      const { initialUrl } = store.getState();
      store.setState({ initialUrl: null });
      return initialUrl;
    },
    subscribe: tapListeners.subscribe,

    /** Delivers the reminder's URL to the running app, or keeps it for the next cold start. */
    async tapReminder(id) {
      const reminder = store.getState().reminders.find((candidate) => candidate.id === id);
      if (!reminder) {
        throw new Error(`No reminder is scheduled with id "${id}"`);
      }
      store.setState({
        reminders: getOtherReminders(id),
        initialUrl: tapListeners.getCount() === 0 ? reminder.url : null,
      });
      await tapListeners.emit(reminder.url);
    },
  };
}
