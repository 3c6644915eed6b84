// The relying party, challenges and verification policy shared by both WebAuthn ceremonies.

import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { attempt, attemptAsync } from 'es-toolkit/util';
import { defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { AppError } from '../../../domain/appError.js';
import { encodeDocument } from '../../../domain/documentCodec.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { getDatabase, readDocument } from '../database.js';
import { documentIdSchema } from '../documentIdSchema.js';
import { readRequiredParameter } from '../readRequiredParameter.js';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
export const CHALLENGE_LIMIT = {
  name: 'passkeyChallenge',
  maxCount: 600,
  windowMs: 10 * MINUTE_MS,
  reason: 'auth:tooManyRequests',
};

const rpId = defineString('PASSKEY_RP_ID', {
  description: 'Domain that serves the two passkey association files.',
});
const origins = defineString('PASSKEY_ORIGINS', {
  description: 'Comma-separated origins, as printed by print-passkey-files.',
});

/** @simplewebauthn/server validates the remaining fields. */
export const credentialSchema = z.looseObject({
  id: documentIdSchema,
  response: z.looseObject({ clientDataJSON: z.string() }),
});

export function readRelyingParty() {
  return {
    id: readRequiredParameter(rpId),
    origins: readRequiredParameter(origins)
      .split(/[\s,]+/)
      .filter(Boolean),
  };
}

/** `userId` is the registering user, or null for a sign-in. */
export function saveChallenge(challenge, userId) {
  return getDatabase()
    .doc(`passkeyChallenges/${challenge}`)
    .create(encodeDocument({ userId, expiresAt: Date.now() + CHALLENGE_LIFETIME_MS }));
}

/** Deletes and returns the challenge that `credential` answers. It must be unexpired and issued for `userId`. */
export async function consumeChallenge(credential, userId) {
  const [error, challenge] = attempt(() =>
    documentIdSchema.parse(decodeClientDataJSON(credential.response.clientDataJSON).challenge),
  );
  if (error) throw new AppError('auth:passkeyRejected', 'clientDataJSON has no valid challenge');

  const path = `passkeyChallenges/${challenge}`;
  await getDatabase().runTransaction(async (transaction) => {
    const record = await readDocument(path, transaction);
    if (record === null || record.userId !== userId || record.expiresAt <= Date.now()) {
      throw new AppError('auth:passkeyExpired', 'challenge is unknown, used or expired');
    }
    transaction.delete(getDatabase().doc(path));
  });
  return challenge;
}

/** Runs a @simplewebauthn/server `verifyResponse` function and returns its result if verified. */
export async function verifyCeremony(verifyResponse, options) {
  const relyingParty = readRelyingParty();
  const [error, result] = await attemptAsync(() =>
    verifyResponse({
      ...options,
      expectedRPID: relyingParty.id,
      expectedOrigin: relyingParty.origins,
      requireUserVerification: true,
    }),
  );
  if (error) throw new AppError('auth:passkeyRejected', error.message);
  if (!result.verified) throw new AppError('auth:passkeyRejected', 'signature is invalid');
  return result;
}
