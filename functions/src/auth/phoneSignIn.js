// Callables for sign-in with a code sent by SMS.

import { defineSecret, defineString } from 'firebase-functions/params';

import { requestPhoneCodeSchema, verifyPhoneCodeSchema } from '../../../domain/auth/account.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { definePublicCallable } from '../callable.js';
import { enforceRateLimit } from '../rateLimit.js';
import { readRequiredParameter } from '../readRequiredParameter.js';
import { createSignInToken, ensureAccount } from './accounts.js';
import { getClientAddress } from './clientAddress.js';
import { consumeCode } from './phoneCodeStore.js';
import { hashPhoneCode, sendPhoneCode } from './sendPhoneCode.js';

const phoneCodeSecret = defineSecret('PHONE_CODE_SECRET');
const gatewaySecret = defineSecret('SMS_GATEWAY_SECRET');
const gatewayUrl = defineString('SMS_GATEWAY_URL', {
  description: 'HTTPS endpoint that receives a signed { phone, code } and sends the SMS.',
});

// Admits 100 people on one Wi-Fi network who each ask twice.
export const PHONE_CODE_ADDRESS_LIMIT = {
  name: 'phoneCode',
  maxCount: 200,
  windowMs: 10 * MINUTE_MS,
  reason: 'auth:tooManyRequests',
};

export const requestPhoneCode = definePublicCallable(
  { inputSchema: requestPhoneCodeSchema, secrets: [phoneCodeSecret, gatewaySecret] },
  async ({ input, request }) => {
    const hashKey = readRequiredParameter(phoneCodeSecret);
    const gateway = {
      url: readRequiredParameter(gatewayUrl),
      secret: readRequiredParameter(gatewaySecret),
    };
    await enforceRateLimit(
      PHONE_CODE_ADDRESS_LIMIT,
      getClientAddress(request.rawRequest),
      Date.now(),
    );
    await sendPhoneCode({ phone: input.phone, hashKey, gateway });
    return {};
  },
);

export const verifyPhoneCode = definePublicCallable(
  { inputSchema: verifyPhoneCodeSchema, secrets: [phoneCodeSecret] },
  async ({ input: { phone, code } }) => {
    const hashKey = readRequiredParameter(phoneCodeSecret);
    await consumeCode(phone, hashPhoneCode({ phone, code, hashKey }));
    return { token: await createSignInToken(await ensureAccount(phone)) };
  },
);
