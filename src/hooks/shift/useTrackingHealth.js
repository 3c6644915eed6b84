// The checks of the Tracking health screen. A check is `{ id, state }`.

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { SECOND_MS } from '../../../domain/time.js';
import {
  getFixState,
  getUploadHealth,
  listSettingChecks,
} from '../../../domain/shift/trackingHealth.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { shareDiagnostics } from '../../services/diagnostics/shareDiagnostics.js';
import { useAction } from '../app/useAction.js';
import { useNow } from '../app/useClock.js';
import { useQueueSummary } from '../queue/useQueuedItems.js';
import { useTrackingState } from './useTracking.js';
import { useTrackingSettings } from './useTrackingSettings.js';

// A change in quick settings sends the app no event.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

async function readSettingChecks(device) {
  const [location, notifications, isBatteryOptimized, areAlarmsExact] = await Promise.all([
    device.location.getPermission(),
    device.notifications.getPermission(),
    device.battery.getIsOptimizationEnabled(),
    device.exactAlarms.getIsAllowed(),
  ]);
  const { platform } = device.system;
  return listSettingChecks({
    location,
    notifications,
    isBatteryOptimized,
    areAlarmsExact,
    platform,
  });
}

/** Returns the `checks` of the phone's settings, and `repair`, an action that takes one of them. */
export function useSettingChecks() {
  const device = useDevice();
  const { tracker } = useServices();
  const { openLocationSettings, requestNotificationPermission } = useTrackingSettings();
  const { data, isPending, error, refetch } = useQuery({
    queryKey: ['settingChecks'],
    queryFn: () => readSettingChecks(device),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  useEffect(() => device.appState.subscribe(() => refetch()), [device, refetch]);

  function changeSetting({ id, state }) {
    const canPrompt = state === 'undetermined';
    if (id === 'battery') return device.system.openBatteryOptimizationSettings();
    if (id === 'alarms') return device.exactAlarms.openSettings();
    if (id === 'notification') {
      return canPrompt ? requestNotificationPermission() : device.system.openNotificationSettings();
    }
    return canPrompt ? device.location.requestForegroundPermission() : openLocationSettings(state);
  }

  const repair = useAction(async (check) => {
    await changeSetting(check);
    await Promise.all([refetch(), tracker.syncTrackingState()]);
  });

  return { checks: data ?? [], isLoading: isPending, error, retry: refetch, repair };
}

/** Returns the checks of the last fix and the last upload, each with `occurredAt` or null. */
export function useActivityChecks() {
  const { queue, tracker } = useServices();
  const now = useNow(SECOND_MS);
  const tracking = useTrackingState((state) => state);
  const lastUploadAt = useStore(queue.store, (state) => state.lastUploadAt);
  const { oldestQueuedAt } = useQueueSummary();
  const fix = tracking.lastFix ?? tracking.lastPoint;
  const uploadState = getUploadHealth({ oldestQueuedAt, lastUploadAt }, now);

  return {
    now,
    fixCheck: {
      id: 'fix',
      state: getFixState(tracking, now),
      occurredAt: fix?.recordedAt ?? tracking.shift?.startedAt ?? null,
      accuracyM: fix?.accuracyM ?? null,
    },
    uploadCheck: {
      id: 'upload',
      state: uploadState,
      occurredAt: uploadState === 'delayed' ? oldestQueuedAt : lastUploadAt,
    },
    restartTracking: () => tracker.syncTrackingState(),
  };
}

/** Returns a `useAction` result that shares the diagnostics log. */
export function useShareDiagnostics() {
  const services = useServices();
  return useAction(async () =>
    shareDiagnostics(services, await readSettingChecks(services.device)),
  );
}
