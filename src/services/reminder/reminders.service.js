// Keeps the phone's pending notifications equal to the follow-ups and visits of the user's leads.

import { Mutex } from 'async-mutex';
import { format } from 'date-fns/format';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { differenceWith } from 'es-toolkit/array/differenceWith';
import { unionBy } from 'es-toolkit/array/unionBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';

import { URL_PREFIX } from '../../../domain/appIdentity.js';
import { toProjectDate } from '../../../domain/period.js';
import { selectReminders } from '../../../domain/reminder/reminderSchedule.js';
import { formatPartySize } from '../../utils/describeVisit.js';
import { createErrorLogger } from '../../utils/errorLogger.js';

const getId = ({ id }) => id;

export function createRemindersService({ clock, device, i18n, session }) {
  const { exactAlarms, notifications } = device;
  const store = createStore(() => ({ permissionStatus: null }));
  const mutex = new Mutex();
  let wereAlarmsExact = null;

  function describeFollowUp({ name, lastFollowUpNote }) {
    return {
      title: i18n.t('reminder:notification.title', { name }),
      body: lastFollowUpNote || i18n.t('reminder:notification.body'),
    };
  }

  function describeVisit({ name, bookedVisitAt, bookedPartySize }) {
    const { utcOffsetMinutes } = session.store.getState().project;
    const time = format(toProjectDate(bookedVisitAt, utcOffsetMinutes), 'HH:mm');
    return {
      title: i18n.t('visit:notification.title', { name, time }),
      body: i18n.t('visit:notification.body', { party: formatPartySize(i18n.t, bookedPartySize) }),
    };
  }

  function buildReminder({ id, kind, lead, remindAt }) {
    return {
      id,
      ...(kind === 'visit' ? describeVisit(lead) : describeFollowUp(lead)),
      // The system fires it by the phone's clock.
      triggerAt: clock.toPhoneTime(remindAt),
      url: `${URL_PREFIX}${lead.isMajorAccount ? 'tasks' : 'leads'}/${lead.id}`,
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

  async function replaceReminders(leads) {
    const status = await refreshPermissionStatus();
    const pendingReminders = await notifications.listReminders();
    const reminders = selectReminders({
      leads: status === 'granted' ? leads.filter(isOwnLead) : [],
      pendingReminders: pendingReminders.map(({ id, triggerAt }) => ({
        id,
        triggerAt: clock.fromPhoneTime(triggerAt),
      })),
      now: clock.now(),
    }).map(buildReminder);

    for (const { id } of differenceBy(pendingReminders, reminders, getId)) {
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
        await replaceReminders([]);
        await notifications.dismissReminders();
      }),

    /** Schedules the reminders of `leads` and cancels all others. Never rejects. */
    syncReminders: (leads) =>
      mutex
        .runExclusive(() => replaceReminders(leads))
        .catch(createErrorLogger('Scheduling reminders')),
  };
}
