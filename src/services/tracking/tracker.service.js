// Starts and stops shifts, and keeps location updates running during a shift and only then.
//
// State: the `shift` and its `lastPoint`; the `lastFix` of any accuracy; the `mode` ('background',
// 'foreground' or null); the `problem` that stops tracking; and the latest `interruption`, a span
// in which fixes were expected and none arrived.

import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/appError.js';
import {
  buildShift,
  getLocationProblem,
  isFixWithinShift,
  isShiftActive,
} from '../../../domain/shift.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createLocationUpdates } from './locationUpdates.js';
import { NO_RECORDING, createShiftRecorder } from './shiftRecorder.js';

const INTERRUPTION_THRESHOLD_MS = 5 * MINUTE_MS;
// Switching location off in quick settings sends the app no event.
const CHECK_INTERVAL_MS = 10 * SECOND_MS;
const NOT_TRACKING = { mode: null, problem: null, lastFix: null, interruption: null };

const logTrackingError = createErrorLogger('Tracking');

export function createTrackerService({ device, database, queue, session, i18n }) {
  const { appState, clock, location } = device;
  const store = createStore(() => ({ ...NO_RECORDING, ...NOT_TRACKING }));
  const recorder = createShiftRecorder({ device, queue, store });
  const onFix = (fix) => recordFixes([fix]).catch(logTrackingError);
  const updates = createLocationUpdates({ device, i18n, onFix });
  // Background task invocations overlap with each other and with the user's actions.
  const mutex = new Mutex();
  let cleanups = [];

  function isRemovedFromTeam(shift) {
    const { profile } = session.store.getState();
    return profile?.id === shift.userId && profile.teamId !== shift.teamId;
  }

  async function endShift() {
    const { shift } = store.getState();
    await updates.stop();
    store.setState(NOT_TRACKING);
    if (shift === null) return;
    // The server ends the shift of a member whom it removes.
    if (!isRemovedFromTeam(shift)) await recorder.recordEnd();
    await recorder.clear();
  }

  function isShiftRunning() {
    const { shift } = store.getState();
    const { userId } = session.store.getState();
    return (
      shift?.userId === userId && isShiftActive(shift, clock.now()) && !isRemovedFromTeam(shift)
    );
  }

  function detectInterruption(endAt) {
    const { shift, lastFix, lastPoint, wasPaused } = store.getState();
    const startAt = (lastFix ?? lastPoint)?.recordedAt ?? shift.startedAt;
    if (!wasPaused && endAt - startAt >= INTERRUPTION_THRESHOLD_MS) {
      store.setState({ interruption: { startAt, endAt } });
    }
  }

  async function pauseTracking(problem) {
    store.setState({ mode: null, problem });
    if (!store.getState().wasPaused) await recorder.recordPause();
  }

  /** A registered task may have stopped delivering, so `shouldRestart` starts it again. */
  async function reconcile({ shouldRestart }) {
    if (!isShiftRunning()) return endShift();
    if (!appState.getIsActive()) {
      if (store.getState().mode !== 'foreground') return;
      updates.stopForegroundUpdates();
      return pauseTracking(null);
    }

    const permission = await location.getPermission();
    const problem = getLocationProblem(permission);
    if (problem !== null) {
      await updates.stop();
      return pauseTracking(problem);
    }

    detectInterruption(clock.now());
    if (!shouldRestart && store.getState().mode === permission.level) return;
    if (permission.level === 'background') await updates.startBackgroundUpdates();
    else await updates.startForegroundUpdates();
    store.setState({ mode: permission.level, problem: null });
  }

  function refresh({ shouldRestart = true } = {}) {
    return mutex.runExclusive(() => reconcile({ shouldRestart })).catch(logTrackingError);
  }

  function recordFixes(fixes) {
    return mutex.runExclusive(async () => {
      if (!isShiftRunning()) return endShift();
      const { shift } = store.getState();
      const shiftFixes = sortBy(fixes, ['recordedAt']).filter((fix) =>
        isFixWithinShift(shift, fix, clock.now()),
      );
      if (shiftFixes.length === 0) return;
      detectInterruption(shiftFixes[0].recordedAt);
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
    await reconcile({ shouldRestart: true });
  }

  return {
    store,
    refresh,
    recordFixes,
    /** The caller requests the permissions first. */
    startShift: () => mutex.runExclusive(beginShift),
    stopShift: () => mutex.runExclusive(endShift),

    async start() {
      await recorder.restore();
      const checkTimer = setInterval(() => {
        if (store.getState().shift !== null) refresh({ shouldRestart: false });
      }, CHECK_INTERVAL_MS);
      cleanups = [
        () => clearInterval(checkTimer),
        appState.subscribe(() => refresh()),
        session.subscribeToAccessChange(refresh),
      ];
      await refresh();
    },

    /** Detaches from the device as the end of the process does. The shift continues. */
    async stop() {
      for (const cleanup of cleanups) cleanup();
      await mutex.waitForUnlock();
      updates.stopForegroundUpdates();
    },
  };
}
