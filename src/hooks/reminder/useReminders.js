import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { listPlannedReminders } from '../../../domain/reminder/reminderSchedule.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';
import { usePreference } from '../app/usePreference.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';
import { useTrackingSettings } from '../shift/useTrackingSettings.js';
import { useFollowUpSubjects } from './useFollowUpSubjects.js';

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

/** Asks for the permission once, when the user first saves a next date or a visit on one of `subjects`. */
function useInitialPermissionRequest({ permissionStatus, enable }, subjects) {
  const [hasAsked, setHasAsked] = usePreference('hasAskedReminderPermission');
  const followedUpIds = new Set(
    useQueuedItems(['followUp', 'accountFollowUp']).map((item) => item.parentId),
  );
  const shouldAsk =
    permissionStatus === 'undetermined' &&
    !hasAsked &&
    listPlannedReminders(subjects).some(({ lead }) => followedUpIds.has(lead.id));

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
  const { subjects, hasLoaded } = useFollowUpSubjects();
  const permission = useReminderPermission();
  useInitialPermissionRequest(permission, subjects);

  useEffect(() => {
    // A list that is still loading must not cancel the reminders of the previous run.
    if (!hasLoaded) return undefined;
    const syncReminders = () => reminders.syncReminders(subjects);
    syncReminders();
    // Leaving the app counts too: starting a shift can have granted the permission meanwhile.
    return appState.subscribe(syncReminders);
  }, [reminders, appState, hasLoaded, subjects, language, offsetMs, permission.permissionStatus]);
}
