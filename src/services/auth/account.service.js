// Sign-in by phone code, the display name, and sign-out.

import { createStore } from 'zustand/vanilla';

import { PHONE_CODE_RESEND_INTERVAL_MS } from '../../../domain/auth/account.js';
import { summarizeQueue } from '../../../domain/queue/queueSummary.js';
import { SECOND_MS } from '../../../domain/time.js';
import { flushQueuedItems } from '../queue/flushQueuedItems.js';

const SIGN_OUT_FLUSH_TIMEOUT_MS = 8 * SECOND_MS;

export function createAccountService(services) {
  const { clock, connection, database, functions, listeners, queue, session, tracker } = services;
  // `returningUserPhone` is the number of the last sign-in by code, unless that was its user's first.
  const store = createStore(() => ({ returningUserPhone: null }));
  // The server accepts a used code again only with the same ID, which makes Retry possible.
  let signInId = database.createId();

  return {
    store,

    /**
     * Returns `{ resendAt, notice }`. A request that comes too soon sends no code, and its `notice`
     * is an error reason that says whether the last one can still be entered.
     */
    async requestPhoneCode(phone) {
      try {
        await functions.call('requestPhoneCode', { phone });
        return { resendAt: clock.now() + PHONE_CODE_RESEND_INTERVAL_MS, notice: null };
      } catch (error) {
        if (error.reason !== 'auth:codeTooSoon') throw error;
        const resendAt = clock.now() + error.details.retryAfterSeconds * SECOND_MS;
        return { resendAt, notice: error.details.codeProblem ?? error.reason };
      }
    },

    async signInWithPhoneCode({ phone, code }) {
      const input = { phone, code, signInId };
      const { token, isReturningUser } = await functions.call('verifyPhoneCode', input);
      await session.signInWithToken(token);
      signInId = database.createId();
      store.setState({ returningUserPhone: isReturningUser ? phone : null });
    },

    /** Subscribes to the profile again without waiting for the listener's backoff. */
    reloadProfile() {
      session.stop();
      session.start(listeners);
    },

    setDisplayName(displayName) {
      const { userId } = session.store.getState();
      return database.commitBatch((writer) => writer.update('users', { id: userId, displayName }));
    },

    /** Tries to upload while the shift continues. Returns true when `signOut` would leave nothing unsent. */
    async prepareSignOut() {
      const { recordCount, routeItemCount } = await flushQueuedItems(
        queue,
        SIGN_OUT_FLUSH_TIMEOUT_MS,
      );
      const { rejectedCount } = summarizeQueue(queue.store.getState().items);
      const { isOnline, isServerReachable } = connection.store.getState();
      const isOnShift = tracker.store.getState().shift !== null;
      if (isOnShift && !(isOnline && isServerReachable)) return false;
      return recordCount + routeItemCount + rejectedCount === 0;
    },

    async signOut() {
      if (await tracker.stopShift()) await flushQueuedItems(queue, SIGN_OUT_FLUSH_TIMEOUT_MS);
      await session.signOut();
    },
  };
}
