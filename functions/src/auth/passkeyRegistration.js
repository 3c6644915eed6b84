// Callables that add a passkey to the caller's account.

import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { z } from 'zod';

import { AppError } from '../../../domain/appError.js';
import { buildUserPasskeysQuery } from '../../../domain/auth/passkeys.query.js';
import { encodeDocument } from '../../../domain/documentCodec.js';
import { formatPhone } from '../../../domain/phone.js';
import { defineCallable, readCaller } from '../callable.js';
import { getDatabase, readDocument, readDocuments } from '../database.js';
import { enforceRateLimit } from '../rateLimit.js';
import {
  CHALLENGE_LIFETIME_MS,
  CHALLENGE_LIMIT,
  consumeChallenge,
  credentialSchema,
  readRelyingParty,
  saveChallenge,
  verifyCeremony,
} from './passkeyCeremony.js';

const MAX_PASSKEY_COUNT = 10;
const MAX_DEVICE_NAME_LENGTH = 80;

const finishInputSchema = z.object({
  credential: credentialSchema,
  // The phone supplies the name, so the user cannot correct a long or missing one.
  deviceName: z
    .string()
    .transform((name) => name.trim().slice(0, MAX_DEVICE_NAME_LENGTH).toWellFormed() || null)
    .nullable()
    .default(null),
});

function assertBelowPasskeyLimit(passkeys) {
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    throw new AppError('auth:passkeyLimitReached', `caller has ${passkeys.length} passkeys`, {
      maxCount: MAX_PASSKEY_COUNT,
    });
  }
}

export const startPasskeyRegistration = defineCallable(
  { inputSchema: z.object({}) },
  async ({ caller }) => {
    const relyingParty = readRelyingParty();
    await enforceRateLimit(CHALLENGE_LIMIT, caller.id, Date.now());
    const passkeys = await readDocuments(buildUserPasskeysQuery({ userId: caller.id }));
    assertBelowPasskeyLimit(passkeys);

    const options = await generateRegistrationOptions({
      rpName: 'Footfall',
      rpID: relyingParty.id,
      userID: Buffer.from(caller.id),
      userName: formatPhone(caller.phone),
      userDisplayName: caller.displayName ?? formatPhone(caller.phone),
      timeout: CHALLENGE_LIFETIME_MS,
      excludeCredentials: passkeys.map(({ id }) => ({ id })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    await saveChallenge(options.challenge, caller.id);
    return options;
  },
);

export const finishPasskeyRegistration = defineCallable(
  { inputSchema: finishInputSchema },
  async ({ input: { credential, deviceName }, request, caller }) => {
    const { registrationInfo } = await verifyCeremony(verifyRegistrationResponse, {
      response: credential,
      expectedChallenge: await consumeChallenge(credential, caller.id),
    });
    const passkey = {
      userId: caller.id,
      deviceName,
      publicKey: Buffer.from(registrationInfo.credential.publicKey).toString('base64url'),
      counter: registrationInfo.credential.counter,
      createdAt: Date.now(),
      lastUsedAt: null,
    };

    const path = `passkeys/${credential.id}`;
    await getDatabase().runTransaction(async (transaction) => {
      // A passkey that is stored just after a revocation would outlive it.
      await readCaller(request, transaction);
      if ((await readDocument(path, transaction)) !== null) {
        throw new AppError('auth:passkeyRejected', 'credential.id is already registered');
      }
      assertBelowPasskeyLimit(
        await readDocuments(buildUserPasskeysQuery({ userId: caller.id }), transaction),
      );
      transaction.create(getDatabase().doc(path), encodeDocument(passkey));
    });
    return { passkeyId: credential.id };
  },
);
