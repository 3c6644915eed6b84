// Whether this phone can record and upload a route. `tracking` is the tracker's state.

import { SECOND_MS } from '../time.js';
import { GAP_THRESHOLD_MS } from './trackSampling.js';

const FIRST_FIX_TIMEOUT_MS = 15 * SECOND_MS;

const MANUFACTURER_PATTERNS = {
  xiaomi: /xiaomi|redmi|poco/i,
  huawei: /huawei|honor/i,
  oppo: /oppo|oneplus|realme/i,
  vivo: /vivo|iqoo/i,
  samsung: /samsung/i,
  apple: /apple/i,
};

export const MANUFACTURER_GROUPS = [...Object.keys(MANUFACTURER_PATTERNS), 'other'];

/** Returns the member of MANUFACTURER_GROUPS whose battery settings `manufacturer` uses. */
export function getManufacturerGroup(manufacturer) {
  const matchesGroup = (group) => MANUFACTURER_PATTERNS[group].test(manufacturer ?? '');
  return Object.keys(MANUFACTURER_PATTERNS).find(matchesGroup) ?? 'other';
}

/** Returns 'offShift', 'paused', 'storageFull', 'searching', 'recent', 'inaccurate' or 'stale'. */
export function getFixState(tracking, now) {
  const { shift, problem, isStorageFull, lastFix, lastPoint, resumedAt } = tracking;
  if (shift === null || shift.status === 'ended') return 'offShift';
  if (problem !== null) return 'paused';
  if (isStorageFull) return 'storageFull';
  const isRecent = (timestampMs) => now - timestampMs <= GAP_THRESHOLD_MS;
  if (lastPoint !== null && isRecent(lastPoint.recordedAt)) return 'recent';
  if (isRecent(shift.startedAt)) return 'searching';
  if (lastFix !== null && isRecent(lastFix.recordedAt)) return 'inaccurate';
  const isResuming = resumedAt !== null && now - resumedAt < FIRST_FIX_TIMEOUT_MS;
  return isResuming ? 'searching' : 'stale';
}

/** Returns a location problem, 'storageFull', 'stale', 'inaccurate', 'foreground' or null. */
export function getTrackingWarning(tracking, now) {
  if (tracking.problem !== null) return tracking.problem;
  if (tracking.isStorageFull) return 'storageFull';
  const fixState = getFixState(tracking, now);
  if (fixState === 'stale' || fixState === 'inaccurate') return fixState;
  return tracking.mode === 'foreground' ? 'foreground' : null;
}

/** Returns 'delayed', 'recent', or 'idle' when nothing has been uploaded since the app started. */
export function getUploadHealth({ oldestQueuedAt, lastUploadAt }, now) {
  if (oldestQueuedAt !== null && now - oldestQueuedAt > GAP_THRESHOLD_MS) return 'delayed';
  return lastUploadAt === null ? 'idle' : 'recent';
}

/** Returns `{ id, state }` for each phone setting that applies. */
export function listSettingChecks(settings) {
  const { location, notifications, isBatteryOptimized, areAlarmsExact, platform } = settings;
  const isGranted = location.level === 'foreground' || location.level === 'background';
  return [
    { id: 'permission', state: location.areServicesEnabled ? location.level : 'servicesOff' },
    isGranted && { id: 'precision', state: location.isPrecise ? 'precise' : 'approximate' },
    { id: 'notification', state: notifications.status },
    platform === 'android' && {
      id: 'battery',
      state: isBatteryOptimized ? 'optimized' : 'unrestricted',
    },
    platform === 'android' && { id: 'alarms', state: areAlarmsExact ? 'exact' : 'inexact' },
  ].filter(Boolean);
}
