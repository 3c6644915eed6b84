// The two WebAuthn ceremonies: the server issues a challenge, the phone signs it, the server verifies.

import { AppError } from '../../../domain/appError.js';

const REASON_BY_STATUS = {
  cancelled: 'auth:passkeyCancelled',
  noCredential: 'auth:passkeyMissing',
  alreadyRegistered: 'auth:passkeyAlreadyRegistered',
  unsupported: 'auth:passkeyUnsupported',
};

function assertSuccess(status) {
  if (status !== 'success') {
    throw new AppError(REASON_BY_STATUS[status], `Authenticator status is ${status}`);
  }
}

export function createPasskeysService({ device, database, functions, session }) {
  return {
    async signIn() {
      const options = await functions.call('startPasskeySignIn');
      const { status, credential } = await device.passkeys.get(options);
      assertSuccess(status);
      const { token } = await functions.call('finishPasskeySignIn', { credential });
      await session.signInWithToken(token);
    },

    /** Returns false when the user closes the system's dialog. */
    async register() {
      const options = await functions.call('startPasskeyRegistration');
      const { status, credential } = await device.passkeys.create(options);
      if (status === 'cancelled') return false;
      assertSuccess(status);
      const deviceName = device.system.manufacturer;
      await functions.call('finishPasskeyRegistration', { credential, deviceName });
      return true;
    },

    remove(passkeyId) {
      return database.commitBatch((writer) => writer.delete('passkeys', passkeyId));
    },
  };
}
