import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../../src/device/notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'lead-1',
  title: 'Call Chen Jing',
  body: 'Due now',
  triggerAt: 1_800_000_000_000,
  url: 'footfall://leads/1',
};

const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

function emitResponse(data) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(createResponse(data));
}

beforeEach(() => jest.clearAllMocks());

test('creates the Android channels before it requests permission', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: 'granted', canAskAgain: true };
  });

  await createNotifications().requestPermission({
    channelNames: { shift: 'Shift', reminders: 'Reminders' },
  });

  expect(channelIds).toEqual(Platform.select({ android: ['shift', 'reminders'], ios: [] }));
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reports a native denial with canAskAgain %s as %s', async (canAskAgain, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await createNotifications().getPermission()).toEqual({ status, canAskAgain });
});

test('dismisses the shift notification that it showed', async () => {
  const notifications = createNotifications();
  await notifications.showShiftNotification({
    title: 'On shift',
    body: 'Recording',
    channelName: 'Shift',
  });

  await notifications.dismissShiftNotification();

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(getLastRequest().identifier);
});

test('cancels the scheduled end notice with the shift notification', async () => {
  const notifications = createNotifications();
  await notifications.showShiftEndNotice({ channelName: 'Shift', triggerAt: 1_800_000_000_000 });

  await notifications.dismissShiftNotification();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    getLastRequest().identifier,
  );
});

test.each([
  ['expo-notifications://foreign_notifications?id=481756', {}, ['service']],
  ['expo-notifications://foreign_notifications?tag=ranker_group&id=2147483647', {}, []],
  ['shift', null, ['app']],
  ['shift', { isEndNotice: true }, []],
  ['lead-1', { url: REMINDER.url }, []],
])('reads notification %s with data %j as shift sources %j', async (identifier, data, sources) => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier, content: { data } } },
  ]);

  expect(await createNotifications().listShiftNotificationSources()).toEqual(sources);
});

test.each([
  ['shift', false],
  ['lead-1', true],
])(
  'lists notification %s in the foreground with banner %s',
  async (identifier, shouldShowBanner) => {
    createNotifications();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification({ request: { identifier } });

    expect(behavior).toMatchObject({ shouldShowBanner, shouldShowList: true });
  },
);

test('lists a reminder with its time although the native trigger is relative', async () => {
  const notifications = createNotifications();
  await notifications.scheduleReminder({ ...REMINDER, channelName: 'Reminders' });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...getLastRequest(), trigger: { type: 'timeInterval', seconds: 60 } },
  ]);

  expect(await notifications.listReminders()).toEqual([REMINDER]);
});

test('dismisses the delivered reminders and no other notification', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'shift', content: { data: null } } },
    { request: { identifier: REMINDER.id, content: { data: { url: REMINDER.url } } } },
  ]);

  await createNotifications().dismissReminders();

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[REMINDER.id]]);
});

test('returns the URL of the notification that launched the app only once', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ url: REMINDER.url }));
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  const notifications = createNotifications();

  const urls = [await notifications.getInitialUrl(), await notifications.getInitialUrl()];

  expect(urls).toEqual([REMINDER.url, null]);
});

test('reports only taps on notifications that carry a URL', () => {
  const listener = jest.fn();
  createNotifications().subscribe(listener);

  emitResponse(undefined);
  emitResponse({ url: REMINDER.url });

  expect(listener.mock.calls).toEqual([[REMINDER.url]]);
});
