// Starts and stops shifts, and keeps location updates running during a shift and only then.
//
// State: the `shift` and its `lastPoint`; the `lastFix` of any accuracy; the `mode` ('background',
// 'foreground' or null); `resumedAt`, when the app was last opened on shift; the `problem` that stops
// tracking; and the latest `interruption`, a span without fixes while the app was not open.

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

export function createTrackerService({ clock, device, database, queue, session, i18n }) {
  const { appState, location } = device;
  const store = createStore(() => ({ ...NO_RECORDING, ...NOT_TRACKING }));
  const localRoute = createLocalRoute(device.storage);
  const expiredShift = createExpiredShift(device.storage);
  const recorder = createShiftRecorder({ clock, device, queue, store, localRoute });
  const remoteEnd = createRemoteEndDetector({ queue, session });
  const onFix = (fix) => recordFixes([fix]).catch(logTrackingError);
  const updates = createLocationUpdates({ device, i18n, onFix });
  // Background task invocations overlap with each other and with the user's actions.
  const mutex = new Mutex();
  let cleanups = [];
  let updatesStartedAt = 0;

  async function endShift() {
    const { shift } = store.getState();
    await updates.stop();
    store.setState(NOT_TRACKING);
    if (shift === null) return null;
    const endedShift = remoteEnd.hasEndedOnServer(shift) ? null : await recorder.recordEnd();
    if (endedShift?.endedAt === shift.expiresAt) {
      await expiredShift.save(endedShift).catch(logTrackingError);
    }
    await recorder.clear();
    return endedShift;
  }

  function isShiftRunning() {
    const { shift } = store.getState();
    const { userId } = session.store.getState();
    return (
      shift?.userId === userId && isShiftActive(shift, clock.now()) && !remoteEnd.hasEnded(shift)
    );
  }

  async function detectInterruption(endAt) {
    const { shift, lastFix, lastPoint, wasPaused } = store.getState();
    const startAt = (lastFix ?? lastPoint)?.recordedAt ?? shift.startedAt;
    if (!wasPaused && endAt - startAt >= INTERRUPTION_THRESHOLD_MS) {
      await recorder.recordInterruption({ startAt, endAt });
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
    if (!isShiftRunning()) return endShift();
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

    if (shouldRestart) await detectInterruption(clock.now()).catch(logTrackingError);
    else if (areUpdatesRunning(permission.level)) return;
    if (permission.level === 'background') await updates.startBackgroundUpdates();
    else await updates.startForegroundUpdates();
    updatesStartedAt = clock.now();
    store.setState({ mode: permission.level, problem: null });
  }

  function syncTrackingState({ shouldRestart = true } = {}) {
    return mutex.runExclusive(() => applyTrackingState({ shouldRestart })).catch(logTrackingError);
  }

  function recordFixes(fixes) {
    return mutex.runExclusive(async () => {
      if (!isShiftRunning()) return endShift();
      const { shift } = store.getState();
      const shiftFixes = sortBy(fixes, ['recordedAt']).filter((fix) =>
        isFixWithinShift(shift, fix, clock.now()),
      );
      if (shiftFixes.length === 0) return;
      if (!appState.getIsActive()) {
        await detectInterruption(shiftFixes[0].recordedAt).catch(logTrackingError);
      }
      store.setState({ lastFix: shiftFixes.at(-1) });
      await recorder.recordFixes(shiftFixes);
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
    stopShift: () => mutex.runExclusive(endShift),
    dismissInterruption: () =>
      mutex.runExclusive(() => recorder.recordInterruption(null)).catch(logTrackingError),

    async start() {
      await recorder.restore();
      await expiredShift.restore();
      const checkTimer = setInterval(() => {
        if (store.getState().shift !== null) syncTrackingState({ shouldRestart: false });
      }, CHECK_INTERVAL_MS);
      cleanups = [() => clearInterval(checkTimer), appState.subscribe(() => syncTrackingState())];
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
