import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { listPlannedReminders } from '../../../domain/reminder/reminderSchedule.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';
import { usePreference } from '../app/usePreference.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';
import { useTrackingSettings } from '../shift/useTrackingSettings.js';

/**
 * Returns the notification `permissionStatus`, null until known, and the `enable` action, which
 * asks for the permission or opens the phone's settings.
 */
export function useReminderPermission() {
  const { reminders } = useServices();
  const { system } = useDevice();
  const { requestNotificationPermission } = useTrackingSettings();
  const permissionStatus = useStore(reminders.store, (state) => state.permissionStatus);

  const enable = useAction(async () => {
    if (permissionStatus === 'denied') await system.openNotificationSettings();
    else await requestNotificationPermission();
    await reminders.refreshPermissionStatus();
  });

  return { permissionStatus, enable };
}

/** Asks for the permission once, when the user first saves a next date or a visit on one of `ownLeads`. */
function useInitialPermissionRequest({ permissionStatus, enable }, ownLeads) {
  const [hasAsked, setHasAsked] = usePreference('hasAskedReminderPermission');
  const followedUpLeadIds = new Set(useQueuedItems(['followUp']).map((item) => item.parentId));
  const shouldAsk =
    permissionStatus === 'undetermined' &&
    !hasAsked &&
    listPlannedReminders(ownLeads).some(({ lead }) => followedUpLeadIds.has(lead.id));

  const requestPermission = useEffectEvent(() => {
    setHasAsked(true);
    enable.run();
  });
  useEffect(() => {
    if (shouldAsk) requestPermission();
  }, [shouldAsk]);
}

/** Reschedules when the leads, the language or the permission change, and on each foregrounding. */
export function useReminderScheduling() {
  const { clock, reminders } = useServices();
  const offsetMs = useStore(clock.store, (state) => state.offsetMs);
  const { appState } = useDevice();
  const { language } = useTranslation().i18n;
  const { leads, isLoading, error } = useOwnLeads();
  const permission = useReminderPermission();
  const hasLoaded = !isLoading && error === null;
  useInitialPermissionRequest(permission, leads);

  useEffect(() => {
    // A list that is still loading must not cancel the reminders of the previous run.
    if (!hasLoaded) return undefined;
    const syncReminders = () => reminders.syncReminders(leads);
    syncReminders();
    // Leaving the app counts too: starting a shift can have granted the permission meanwhile.
    return appState.subscribe(syncReminders);
  }, [
    reminders,
    appState,
    hasLoaded,
    leads,
    language,
    offsetMs,
    permission.permissionStatus,
  ]);
}
