// Keeps the phone's pending notifications equal to the planned follow-ups of the user's leads.

import { Mutex } from 'async-mutex';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { differenceWith } from 'es-toolkit/array/differenceWith';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';

import { URL_PREFIX } from '../../../domain/appIdentity.js';
import { selectReminderLeads } from '../../../domain/reminder/reminder.js';
import { createErrorLogger } from '../../utils/errorLogger.js';

const getId = ({ id }) => id;

export function createRemindersService({ clock, device, i18n, session }) {
  const { exactAlarms, notifications } = device;
  const store = createStore(() => ({ permissionStatus: null }));
  const mutex = new Mutex();
  let wereAlarmsExact = null;

  function buildReminder(lead) {
    return {
      id: lead.id,
      title: i18n.t('reminder:notification.title', { name: lead.name }),
      body: lead.lastFollowUpNote || i18n.t('reminder:notification.body'),
      // The system fires it by the phone's clock.
      triggerAt: clock.toPhoneTime(lead.nextFollowUpAt),
      url: `${URL_PREFIX}leads/${lead.id}`,
    };
  }

  // The user can sign out while a call to `syncReminders` waits for the mutex.
  function isOwnLead(lead) {
    const { profile } = session.store.getState();
    return lead.ownerId === profile?.id && lead.projectId === profile.projectId;
  }

  async function refreshPermissionStatus() {
    const { status } = await notifications.getPermission();
    store.setState({ permissionStatus: status });
    return status;
  }

  async function replaceReminders(leads, isTruncated) {
    const status = await refreshPermissionStatus();
    const pendingReminders = await notifications.listReminders();
    const reminders = selectReminderLeads({
      leads: status === 'granted' ? leads.filter(isOwnLead) : [],
      pendingReminders: pendingReminders.map(({ id, triggerAt }) => ({
        id,
        triggerAt: clock.fromPhoneTime(triggerAt),
      })),
      now: clock.now(),
    }).map(buildReminder);

    const knownReminders = isTruncated
      ? intersectionBy(pendingReminders, leads, getId)
      : pendingReminders;
    for (const { id } of differenceBy(knownReminders, reminders, getId)) {
      await notifications.cancelReminder(id);
    }
    const channelName = i18n.t('shift:notification.reminderChannelName');
    // Android decides when an alarm is set whether it is exact, and deletes exact alarms when the
    // setting is revoked, which also ends the process.
    const areAlarmsExact = await exactAlarms.getIsAllowed();
    const outdatedReminders =
      areAlarmsExact === wereAlarmsExact
        ? differenceWith(reminders, pendingReminders, isEqual)
        : unionBy(reminders, await notifications.listReminders(), getId);
    for (const reminder of outdatedReminders) {
      if (clock.fromPhoneTime(reminder.triggerAt) > clock.now()) {
        await notifications.scheduleReminder({ ...reminder, channelName });
      }
    }
    wereAlarmsExact = areAlarmsExact;
  }

  return {
    store,
    refreshPermissionStatus,

    /** Cancels the pending reminders, and dismisses the delivered ones, which name customers. */
    clearReminders: () =>
      mutex.runExclusive(async () => {
        await replaceReminders([], false);
        await notifications.dismissReminders();
      }),

    /**
     * Schedules the reminders of `leads` and cancels all others. With `isTruncated`, the reminder
     * of a lead that is absent from `leads` stays. Never rejects.
     */
    syncReminders: (leads, { isTruncated }) =>
      mutex
        .runExclusive(() => replaceReminders(leads, isTruncated))
        .catch(createErrorLogger('Scheduling reminders')),
  };
}
