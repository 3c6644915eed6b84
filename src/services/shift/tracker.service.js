// Starts and stops shifts, and keeps location updates running during a shift and only then.
//
// State: the `shift` and its `lastPoint`; the `lastFix` of any accuracy; the `mode` ('background',
// 'foreground' or null); `resumedAt`, when the app was last opened on shift; the `problem` that stops
// tracking; the latest `interruption`, a span without fixes while the app was not open;
// `isStorageFull`, while points or the shift's end cannot be stored; and `endedShiftId`, of the last
// shift that this run of the app ended.

import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit/array/sortBy';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/appError.js';
import {
  buildShift,
  getLocationProblem,
  isFixWithinShift,
  isShiftActive,
} from '../../../domain/shift/shift.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { GAP_THRESHOLD_MS } from '../../../domain/shift/trackSampling.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createClockFollower } from './clockFollower.js';
import { createExpiredShift } from './expiredShift.js';
import { createLocalRoute } from './localRoute.js';
import { createLocationUpdates } from './locationUpdates.js';
import { createRemoteEndDetector } from './remoteEndDetector.js';
import { NO_RECORDING, createShiftRecorder } from './shiftRecorder.js';

const INTERRUPTION_THRESHOLD_MS = 5 * MINUTE_MS;
// Switching location off in quick settings sends the app no event.
const CHECK_INTERVAL_MS = 10 * SECOND_MS;
const NOT_TRACKING = { mode: null, problem: null, lastFix: null, resumedAt: null };

const logTrackingError = createErrorLogger('Tracking');

function isStorageError(error) {
  return error.reason === 'common:storageFailed';
}

export function createTrackerService({
  clock,
  device,
  database,
  diagnostics,
  queue,
  session,
  i18n,
}) {
  const { appState, location } = device;
  const store = createStore(() => ({
    ...NO_RECORDING,
    ...NOT_TRACKING,
    isStorageFull: false,
    endedShiftId: null,
  }));
  const localRoute = createLocalRoute(device.storage);
  const expiredShift = createExpiredShift(device.storage);
  const recorder = createShiftRecorder({ clock, device, queue, store, localRoute });
  const remoteEnd = createRemoteEndDetector({ queue, session });
  const onFix = (fix) => recordFixes([fix]).catch(logTrackingError);
  const getShift = () => store.getState().shift;
  const clockFollower = createClockFollower({ clock, queue, recorder, getShift });
  const updates = createLocationUpdates({ clock, device, diagnostics, i18n, getShift, onFix });
  // Background task invocations overlap with each other and with the user's actions.
  const mutex = new Mutex();
  let cleanups = [];
  let updatesStartedAt = 0;

  function rethrowRecordingError(error) {
    if (isStorageError(error)) store.setState({ isStorageFull: true });
    throw error;
  }

  /** Returns why `shift` must not record now, or null. */
  function findEndCause(shift) {
    const { userId, profile } = session.store.getState();
    if (shift.status === 'ended') return 'stopped';
    if (shift.userId !== userId) return 'signedOut';
    if (remoteEnd.hasEnded(shift)) return 'endedElsewhere';
    if (profile !== null && profile.role !== 'prospector') return 'roleChanged';
    return isShiftActive(shift, clock.now()) ? null : 'expired';
  }

  function isShiftRunning() {
    return getShift() !== null && findEndCause(getShift()) === null;
  }

  async function endShift() {
    const shift = getShift();
    await updates.stop();
    store.setState(NOT_TRACKING);
    if (shift === null) return null;
    if (shift.id !== store.getState().endedShiftId) {
      diagnostics.logEvent('shiftEnded', { cause: findEndCause(shift) ?? 'stopped' });
      store.setState({ endedShiftId: shift.id });
    }
    const endedShift = remoteEnd.hasEndedOnServer(shift) ? null : await recorder.recordEnd();
    if (endedShift?.endedAt === shift.expiresAt) {
      await expiredShift.save(endedShift).catch(logTrackingError);
    }
    await recorder.clear();
    store.setState({ isStorageFull: false });
    return endedShift;
  }

  /** Full storage does not prevent this. The periodic check stores the end once there is space. */
  function stopShift() {
    return endShift().catch((error) => {
      if (!isStorageError(error)) throw error;
      store.setState({ isStorageFull: true });
      logTrackingError(error);
      return getShift();
    });
  }

  function getLastFixAt() {
    const { shift, lastFix, lastPoint } = store.getState();
    return (lastFix ?? lastPoint)?.recordedAt ?? shift.startedAt;
  }

  /** `times` ascend, and follow the last fix. */
  async function detectInterruption(times) {
    const startTimes = [getLastFixAt(), ...times];
    const interruption = times
      .map((endAt, index) => ({ startAt: startTimes[index], endAt }))
      .findLast(({ startAt, endAt }) => endAt - startAt >= INTERRUPTION_THRESHOLD_MS);
    if (interruption && !store.getState().wasPaused) {
      await recorder.recordInterruption(interruption).catch(logTrackingError);
    }
  }

  function areUpdatesRunning(level) {
    const { mode, lastFix } = store.getState();
    const lastActivityAt = Math.max(lastFix?.recordedAt ?? 0, updatesStartedAt);
    return mode === level && clock.now() - lastActivityAt < GAP_THRESHOLD_MS;
  }

  async function pauseTracking(problem) {
    store.setState({ mode: null, problem });
    if (!store.getState().wasPaused) await recorder.recordPause();
  }

  /** A registered task may have stopped delivering, so `shouldRestart` starts it again. */
  async function applyTrackingState({ shouldRestart }) {
    if (getShift() && findEndCause(getShift()) === 'expired') await clockFollower.waitForRealTime();
    if (!isShiftRunning()) return stopShift();
    if (!appState.getIsActive()) {
      if (store.getState().mode !== 'foreground') return;
      updates.stopForegroundUpdates();
      return pauseTracking(null);
    }

    if (shouldRestart) store.setState({ resumedAt: clock.now() });
    const permission = await location.getPermission();
    const problem = getLocationProblem(permission);
    if (problem !== null) {
      // A service that stays registered resumes by itself when location is switched back on.
      if (problem === 'servicesOff') updates.stopForegroundUpdates();
      else if (problem !== store.getState().problem) await updates.pause();
      return pauseTracking(problem);
    }

    if (shouldRestart) await detectInterruption([clock.now()]);
    else if (areUpdatesRunning(permission.level)) return;
    if (permission.level === 'background') await updates.startBackgroundUpdates();
    else await updates.startForegroundUpdates();
    updatesStartedAt = clock.now();
    store.setState({ mode: permission.level, problem: null });
  }

  function syncTrackingState({ shouldRestart = true } = {}) {
    return mutex.runExclusive(() => applyTrackingState({ shouldRestart })).catch(logTrackingError);
  }

  async function recordShiftFixes(fixes) {
    const { shift, mode } = store.getState();
    const shiftFixes = sortBy(fixes, ['recordedAt']).filter((fix) =>
      isFixWithinShift(shift, fix, clock.now()),
    );
    if (shiftFixes.length === 0) return false;
    if (!appState.getIsActive()) {
      const times = shiftFixes.map((fix) => fix.recordedAt);
      const intervalMs = times.at(-1) - getLastFixAt();
      if (mode === null) await updates.adoptRestoredUpdates(intervalMs).catch(logTrackingError);
      await detectInterruption(times);
    }
    store.setState({ lastFix: shiftFixes.at(-1) });
    const hasQueuedPoint = await recorder.recordFixes(shiftFixes).catch(rethrowRecordingError);
    if (hasQueuedPoint) store.setState({ isStorageFull: false });
    return hasQueuedPoint;
  }

  /** Resolves to true when there is something to upload: a new point, or the end of the shift. */
  function recordFixes(phoneFixes) {
    return mutex.runExclusive(async () => {
      // Waiting for the server costs task time, so only a time that may have jumped does.
      const isTimeInDoubt =
        !isShiftRunning() || Math.abs(clock.now() - getLastFixAt()) > GAP_THRESHOLD_MS;
      await (isTimeInDoubt ? clockFollower.waitForRealTime() : clockFollower.followCorrection());
      const fixes = phoneFixes.map(clock.convertFix);
      if (isShiftRunning()) return recordShiftFixes(fixes);
      // The first batch after 23:59 also holds fixes from before it.
      const shift = getShift();
      if (shift !== null && findEndCause(shift) === 'expired') {
        const earlierFixes = fixes.filter((fix) => fix.recordedAt < shift.expiresAt);
        await recordShiftFixes(earlierFixes).catch(logTrackingError);
      }
      await stopShift();
      return true;
    });
  }

  async function beginShift() {
    if (isShiftRunning()) return;
    await endShift();
    const problem = getLocationProblem(await location.getPermission());
    if (problem !== null)
      throw new AppError(`shift:${problem}`, `Location is unavailable: ${problem}`);

    const { profile, project } = session.store.getState();
    const startedAt = clock.now();
    const shift = buildShift({
      id: database.createId(),
      user: profile,
      startedAt,
      utcOffsetMinutes: project.utcOffsetMinutes,
    });
    if (!isShiftActive(shift, startedAt)) {
      throw new AppError(
        'shift:dayEnded',
        `startedAt ${startedAt} is not before expiresAt ${shift.expiresAt}`,
      );
    }
    await recorder.recordStart(shift);
    diagnostics.logEvent('shiftStarted');
    // The shift has started. If the system refuses updates now, the periodic check retries.
    await applyTrackingState({ shouldRestart: true }).catch(logTrackingError);
  }

  return {
    store,
    localRouteStore: localRoute.store,
    clearLocalRoute: () =>
      mutex.runExclusive(() => Promise.all([localRoute.clear(), expiredShift.clear()])),
    expiredShiftStore: expiredShift.store,
    dismissExpiredShift: () => expiredShift.clear().catch(logTrackingError),
    syncTrackingState,
    recordFixes,
    /** The caller requests the permissions first. */
    startShift: () => mutex.runExclusive(beginShift),
    /** Resolves to the ended shift, or to null when none was running. */
    stopShift: () => mutex.runExclusive(stopShift),
    dismissInterruption: () =>
      mutex.runExclusive(() => recorder.recordInterruption(null)).catch(logTrackingError),

    async start() {
      await recorder.restore();
      await expiredShift.restore();
      const checkTimer = setInterval(() => {
        if (store.getState().shift !== null) syncTrackingState({ shouldRestart: false });
      }, CHECK_INTERVAL_MS);
      cleanups = [
        () => clearInterval(checkTimer),
        appState.subscribe(() => syncTrackingState()),
        clock.store.subscribe(() => mutex.runExclusive(clockFollower.followCorrection)),
      ];
      await syncTrackingState();
    },

    /** Detaches from the device as the end of the process does. The shift continues. */
    async stop() {
      for (const cleanup of cleanups) cleanup();
      await mutex.waitForUnlock();
      updates.stopForegroundUpdates();
    },
  };
}
