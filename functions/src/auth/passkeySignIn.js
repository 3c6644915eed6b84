// Callables for sign-in with a discoverable passkey, which needs no phone number.

import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import { z } from 'zod';

import { AppError } from '../../../domain/appError.js';
import { encodeDocument } from '../../../domain/documentCodec.js';
import { definePublicCallable } from '../callable.js';
import { getDatabase, readDocument } from '../database.js';
import { enforceRateLimit } from '../rateLimit.js';
import { getClientAddress } from './clientAddress.js';
import {
  CHALLENGE_LIFETIME_MS,
  CHALLENGE_LIMIT,
  consumeChallenge,
  credentialSchema,
  readRelyingParty,
  saveChallenge,
  verifyCeremony,
} from './passkeyCeremony.js';
import { createSignInToken } from './sessions.js';

/** Verifies `credential` against its stored passkey, records the use and returns its owner. */
function verifyAssertion(credential, expectedChallenge) {
  const path = `passkeys/${credential.id}`;
  return getDatabase().runTransaction(async (transaction) => {
    const passkey = await readDocument(path, transaction);
    const user = passkey && (await readDocument(`users/${passkey.userId}`, transaction));
    if (user === null) throw new AppError('auth:passkeyUnknown', 'credential.id is not registered');

    const { authenticationInfo } = await verifyCeremony(verifyAuthenticationResponse, {
      response: credential,
      expectedChallenge,
      credential: {
        id: passkey.id,
        publicKey: Buffer.from(passkey.publicKey, 'base64url'),
        counter: passkey.counter,
      },
    });
    transaction.update(
      getDatabase().doc(path),
      encodeDocument({ counter: authenticationInfo.newCounter, lastUsedAt: Date.now() }),
    );
    return user;
  });
}

export const startPasskeySignIn = definePublicCallable(
  { inputSchema: z.object({}) },
  async ({ request }) => {
    const relyingParty = readRelyingParty();
    await enforceRateLimit(CHALLENGE_LIMIT, getClientAddress(request.rawRequest), Date.now());
    const options = await generateAuthenticationOptions({
      rpID: relyingParty.id,
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: 'required',
    });
    await saveChallenge(options.challenge, null);
    // The callable protocol turns undefined into null, which WebAuthn clients refuse.
    return omitBy(options, isUndefined);
  },
);

export const finishPasskeySignIn = definePublicCallable(
  { inputSchema: z.object({ credential: credentialSchema }) },
  async ({ input: { credential } }) => {
    const user = await verifyAssertion(credential, await consumeChallenge(credential, null));
    return { token: await createSignInToken(user) };
  },
);
