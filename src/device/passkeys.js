import * as Passkeys from 'react-native-passkeys';

const STATUS_BY_ANDROID_REASON = {
  UserCancelled: 'cancelled',
  'DomError: NotAllowedError': 'cancelled',
  'DomError: InvalidStateError': 'alreadyRegistered',
  NoCredentials: 'noCredential',
  NotSupported: 'unsupported',
  // The phone has no credential provider, as is usual without Google Play services.
  NotConfigured: 'unsupported',
};

// iOS does not disclose that no passkey exists: the user closes its sheet, which is a cancellation.
const STATUS_BY_IOS_CODE = {
  ERR_USER_CANCELLED: 'cancelled',
  ERR_NOT_SUPPORTED: 'unsupported',
  ERR_BIOMETRIC: 'unsupported',
};

function getFailureStatus({ code, message }) {
  // Android's message is the reason, followed by " - details" for a DomError.
  const [androidReason] = message.split(' - ');
  return STATUS_BY_IOS_CODE[code] ?? STATUS_BY_ANDROID_REASON[androidReason] ?? null;
}

/** Drops the library's `getPublicKey` function and null fields, which WebAuthn JSON omits. */
function toWebAuthnJson(credential) {
  return JSON.parse(JSON.stringify(credential, (key, value) => value ?? undefined));
}

async function runCeremony(requestCredential) {
  if (!Passkeys.isSupported()) {
    return { status: 'unsupported', credential: null };
  }
  try {
    return { status: 'success', credential: toWebAuthnJson(await requestCredential()) };
  } catch (error) {
    const status = getFailureStatus(error);
    if (status === null) {
      throw error;
    }
    return { status, credential: null };
  }
}

export const passkeys = {
  isSupported: () => Passkeys.isSupported(),
  create: (options) => runCeremony(() => Passkeys.create(options)),
  get: (options) => runCeremony(() => Passkeys.get(options)),
};
