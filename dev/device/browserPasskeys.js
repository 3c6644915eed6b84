// The browser's WebAuthn API, as the preview's passkey authenticator.

// Browsers report a missing credential as NotAllowedError too, so it reads as a cancellation.
const STATUS_BY_ERROR_NAME = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'alreadyRegistered',
  NotSupportedError: 'unsupported',
};

async function toPasskeyResult(request) {
  try {
    return { status: 'success', credential: (await request).toJSON() };
  } catch (error) {
    const status = STATUS_BY_ERROR_NAME[error.name];
    if (!status) {
      throw error;
    }
    return { status, credential: null };
  }
}

export const browserPasskeys = {
  create(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return toPasskeyResult(navigator.credentials.create({ publicKey }));
  },
  get(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return toPasskeyResult(navigator.credentials.get({ publicKey }));
  },
};
