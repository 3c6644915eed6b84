// Callables for sign-in with a code sent by SMS.

import { randomUUID } from 'node:crypto';

import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { requestPhoneCodeSchema, verifyPhoneCodeSchema } from '../../../domain/auth/account.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { definePublicCallable } from '../callable.js';
import { enforceRateLimit, releaseRateLimit } from '../rateLimit.js';
import { readRequiredParameter } from '../readRequiredParameter.js';
import { ensureAccount, isKnownPhone } from './accounts.js';
import { getClientAddress } from './clientAddress.js';
import { consumeCode } from './phoneCodeStore.js';
import { hashPhoneCode, sendPhoneCode } from './sendPhoneCode.js';
import { createSignInToken } from './sessions.js';

const phoneCodeSecret = defineSecret('PHONE_CODE_SECRET');
const gatewaySecret = defineSecret('SMS_GATEWAY_SECRET');
const gatewayUrl = defineString('SMS_GATEWAY_URL', {
  description: 'HTTPS endpoint that receives a signed { phone, code } and sends the SMS.',
});

// Both limits count only unknown numbers, so that exhausting them never locks staff out.
// This one admits 100 people on one Wi-Fi network who each ask twice.
export const PHONE_CODE_ADDRESS_LIMIT = {
  name: 'phoneCode',
  maxCount: 200,
  windowMs: 10 * MINUTE_MS,
  reason: 'auth:tooManyRequests',
};

export const UNKNOWN_PHONE_DAILY_LIMIT = {
  name: 'unknownPhone',
  maxCount: 1000,
  windowMs: DAY_MS,
  reason: 'auth:signUpLimitReached',
};
export const UNKNOWN_PHONE_KEY = 'all';

// A retry repeats the app's random `signInId`. A request without one cannot be retried.
const verifyInputSchema = verifyPhoneCodeSchema.extend({
  signInId: z
    .string()
    .min(16)
    .max(64)
    .default(() => randomUUID()),
});

/** Only a code that was sent counts toward the daily limit. */
async function sendToUnknownPhone(codeRequest, clientAddress) {
  const now = Date.now();
  await enforceRateLimit(PHONE_CODE_ADDRESS_LIMIT, clientAddress, now);
  try {
    await enforceRateLimit(UNKNOWN_PHONE_DAILY_LIMIT, UNKNOWN_PHONE_KEY, now);
    await sendPhoneCode(codeRequest);
  } catch (error) {
    await releaseRateLimit(UNKNOWN_PHONE_DAILY_LIMIT, UNKNOWN_PHONE_KEY, now);
    throw error;
  }
}

export const requestPhoneCode = definePublicCallable(
  { inputSchema: requestPhoneCodeSchema, secrets: [phoneCodeSecret, gatewaySecret] },
  async ({ input, request }) => {
    const hashKey = readRequiredParameter(phoneCodeSecret);
    const gateway = {
      url: readRequiredParameter(gatewayUrl),
      secret: readRequiredParameter(gatewaySecret),
    };
    const codeRequest = { phone: input.phone, hashKey, gateway };
    if (await isKnownPhone(input.phone)) await sendPhoneCode(codeRequest);
    else await sendToUnknownPhone(codeRequest, getClientAddress(request.rawRequest));
    return {};
  },
);

export const verifyPhoneCode = definePublicCallable(
  { inputSchema: verifyInputSchema, secrets: [phoneCodeSecret] },
  async ({ input: { phone, code, signInId } }) => {
    const hashKey = readRequiredParameter(phoneCodeSecret);
    await consumeCode({ phone, codeHash: hashPhoneCode({ phone, code, hashKey }), signInId });
    const user = await ensureAccount(phone);
    return { token: await createSignInToken(user), isReturningUser: user.displayName !== null };
  },
);
