// Sign-in by phone code, the display name, and sign-out.

import { createStore } from 'zustand/vanilla';

import { PHONE_CODE_RESEND_INTERVAL_MS } from '../../../domain/auth/account.js';
import { SECOND_MS } from '../../../domain/time.js';
import { endShiftAndFlush } from '../shift/endShiftAndFlush.js';

const SIGN_OUT_FLUSH_TIMEOUT_MS = 8 * SECOND_MS;

export function createAccountService({ clock, database, functions, queue, session, tracker }) {
  // `verifiedPhone` is the last number whose code was entered since the app started.
  const store = createStore(() => ({ verifiedPhone: null }));

  return {
    store,

    /** Returns `{ resendAt, isNewCode }`. A request that comes too soon leaves the last code valid. */
    async requestPhoneCode(phone) {
      try {
        await functions.call('requestPhoneCode', { phone });
        return { resendAt: clock.now() + PHONE_CODE_RESEND_INTERVAL_MS, isNewCode: true };
      } catch (error) {
        if (error.reason !== 'auth:codeTooSoon') throw error;
        const resendAt = clock.now() + error.details.retryAfterSeconds * SECOND_MS;
        return { resendAt, isNewCode: false };
      }
    },

    async signInWithPhoneCode({ phone, code }) {
      const { token } = await functions.call('verifyPhoneCode', { phone, code });
      await session.signInWithToken(token);
      store.setState({ verifiedPhone: phone });
    },

    /** Subscribes to the profile again without waiting for the listener's backoff. */
    reloadProfile() {
      session.stop();
      session.start();
    },

    setDisplayName(displayName) {
      const { userId } = session.store.getState();
      return database.commitBatch((writer) => writer.update('users', { id: userId, displayName }));
    },

    /** Ends the shift and tries to upload. Returns true when nothing is left on the phone. */
    async prepareSignOut() {
      const summary = await endShiftAndFlush({ queue, tracker }, SIGN_OUT_FLUSH_TIMEOUT_MS);
      return summary.recordCount + summary.routeItemCount + summary.rejectedCount === 0;
    },
  };
}
