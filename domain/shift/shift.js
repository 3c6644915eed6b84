// A shift runs until it is stopped, or until 23:59 in the project's time zone.

import { getPeriodKeys, getPeriodRange } from '../period.js';
import { MINUTE_MS } from '../time.js';
import { MAX_TRACKING_CLOCK_SKEW_MS } from './trackSampling.js';

/** Returns the `dayKey` and `expiresAt` of a shift that starts at `startedAt`. */
export function getShiftDay(startedAt, utcOffsetMinutes) {
  return {
    dayKey: getPeriodKeys(startedAt, utcOffsetMinutes).day,
    expiresAt: getPeriodRange('day', startedAt, utcOffsetMinutes).endAt - MINUTE_MS,
  };
}

export function buildShift({ id, user, startedAt, utcOffsetMinutes }) {
  return {
    id,
    projectId: user.projectId,
    teamId: user.teamId,
    userId: user.id,
    userName: user.displayName,
    ...getShiftDay(startedAt, utcOffsetMinutes),
    startedAt,
    endedAt: null,
    workedUntilAt: null,
    status: 'active',
    uploadedAt: null,
  };
}

export function isShiftActive(shift, now) {
  return shift.status === 'active' && now < shift.expiresAt;
}

/** Returns when `shift` ended, or `now` while it is running. */
export function getShiftEndAt(shift, now) {
  return shift.endedAt ?? Math.min(Math.max(now, shift.startedAt), shift.expiresAt);
}

/** Returns when `shift` ended, or when it expires if it has not been stopped. */
export function getLatestShiftEndAt(shift) {
  return shift.endedAt ?? shift.expiresAt;
}

/** Returns true when nobody had stopped `shift` by 23:59. */
export function isShiftLeftRunning(shift, now) {
  return getShiftEndAt(shift, now) === shift.expiresAt;
}

export function isFixWithinShift(shift, { recordedAt }, now) {
  return (
    recordedAt >= shift.startedAt &&
    recordedAt <= Math.min(shift.expiresAt, now + MAX_TRACKING_CLOCK_SKEW_MS)
  );
}

/** Returns why `permission` does not allow tracking, or null when it does. */
export function getLocationProblem({ level, isPrecise, areServicesEnabled }) {
  if (!areServicesEnabled) return 'servicesOff';
  if (level === 'undetermined' || level === 'denied') return 'denied';
  return isPrecise ? null : 'approximate';
}
