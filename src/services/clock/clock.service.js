// The time of every record, fix and screen: the phone's time plus a stored offset to the server's.
//
// A `revision` numbers a span in which the clock ran without a break. It ends with a measurement, a
// restart, sleep or a jump. An error that a measurement finds therefore holds for that whole
// revision, and is kept in `corrections`, with which the upload queue corrects its items.

import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import {
  CLOCK_TOLERANCE_MS,
  calculateClockErrorMs,
  findClockStep,
  selectFixTime,
} from '../../../domain/clock/clockStep.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createStoredValue } from '../storedValue.js';

// `serverAt` is the last time that the server sent. While the offset is unknown, no break can make
// it less certain, so the revision lasts until the next measurement.
const INITIAL_STATE = {
  offsetMs: 0,
  isOffsetKnown: false,
  serverAt: 0,
  revision: 0,
  corrections: [],
};
// Another user's queue on this phone is corrected only when they sign in again.
const MAX_CORRECTION_COUNT = 20;

const logStorageError = createErrorLogger('Storing the clock offset');

export function createClockService({ device, connection, fetchServerTime }) {
  const store = createStore(() => INITIAL_STATE);
  const storedState = createStoredValue(device.storage, 'clock');
  let lastReading = readPhoneClock();
  let previousOffsetMs = 0;
  let isVerified = false;
  let measurement = null;

  function readPhoneClock() {
    return { phoneAt: device.clock.now(), uptimeMs: device.clock.getUptimeMs() };
  }

  function saveState(changes) {
    const { offsetMs } = store.getState();
    if (Math.abs(changes.offsetMs - offsetMs) > CLOCK_TOLERANCE_MS) previousOffsetMs = offsetMs;
    store.setState(changes);
    storedState.write(store.getState()).catch(logStorageError);
  }

  function startUnverifiedRevision(offsetChangeMs) {
    const { offsetMs, isOffsetKnown, revision } = store.getState();
    isVerified = false;
    saveState({
      offsetMs: offsetMs + offsetChangeMs,
      revision: isOffsetKnown ? revision + 1 : revision,
    });
  }

  function now() {
    const reading = readPhoneClock();
    const step = findClockStep(lastReading, reading);
    lastReading = reading;
    if (step !== null) {
      startUnverifiedRevision(-step.jumpMs);
      renewOffset();
    }
    return reading.phoneAt + store.getState().offsetMs;
  }

  async function measureOffset() {
    const requestedAt = now();
    const serverAt = await fetchServerTime();
    const errorMs = calculateClockErrorMs({ requestedAt, receivedAt: now(), serverAt });
    const { offsetMs, revision, corrections } = store.getState();
    isVerified = true;
    saveState({
      offsetMs: offsetMs + errorMs,
      isOffsetKnown: true,
      serverAt,
      revision: revision + 1,
      corrections:
        Math.abs(errorMs) > CLOCK_TOLERANCE_MS
          ? [...corrections, { revision, errorMs }].slice(-MAX_CORRECTION_COUNT)
          : corrections,
    });
  }

  function joinMeasurement() {
    // Deferred, because `measureOffset` reads the clock, which can call this function.
    measurement ??= Promise.resolve()
      .then(measureOffset)
      .finally(() => {
        measurement = null;
      });
    return measurement;
  }

  /** Measures the offset when online. Never rejects: `verify` repeats a failed measurement. */
  async function renewOffset() {
    if (connection.store.getState().isOnline) await Promise.allSettled([joinMeasurement()]);
  }

  return {
    store,
    now,
    renewOffset,
    getIsVerified: () => isVerified,

    /** A clock that was set back while the app was closed resumes at the last server time. */
    async restore() {
      const state = await storedState.read();
      if (state === null) return;
      store.setState(state);
      lastReading = readPhoneClock();
      const lagMs = Math.max(0, state.serverAt - (lastReading.phoneAt + state.offsetMs));
      startUnverifiedRevision(lagMs);
      if (lagMs > CLOCK_TOLERANCE_MS) saveState({ isOffsetKnown: false });
    },

    /** Measures the offset unless the clock has run unbroken since. Throws a network failure. */
    async verify() {
      now();
      if (!isVerified) await joinMeasurement();
    },

    /** Resolves when the measurement in progress, if any, has settled, or after `timeoutMs`. */
    async waitForMeasurement(timeoutMs) {
      now();
      if (measurement === null) return;
      await pTimeout(Promise.allSettled([measurement]), {
        milliseconds: timeoutMs,
        message: false,
      });
    },

    /** Returns the reading that the phone's clock will have at `time`. */
    toPhoneTime: (time) => time - store.getState().offsetMs,

    fromPhoneTime: (phoneTime) => phoneTime + store.getState().offsetMs,

    /** Returns `fix` with `recordedAt` on this clock. */
    convertFix(fix) {
      const currentAt = now();
      // A batch can span a jump, and some Android providers date a fix by the satellites.
      const offsetsMs = [store.getState().offsetMs, previousOffsetMs, 0];
      return { ...fix, recordedAt: selectFixTime(fix.recordedAt, offsetsMs, currentAt) };
    },
  };
}
