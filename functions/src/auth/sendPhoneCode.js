import { createHmac, randomInt, randomUUID } from 'node:crypto';

import { error as logError } from 'firebase-functions/logger';

import { PHONE_CODE_LENGTH } from '../../../domain/auth/account.js';
import { AppError } from '../../../domain/appError.js';
import { SECOND_MS } from '../../../domain/time.js';
import { postSignedJson } from '../postSignedJson.js';
import { releaseCodeRequest, reserveCodeRequest, saveCodeHash } from './phoneCodeStore.js';

const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

/** The hash is keyed, because a plain hash of six digits is reversed by enumeration. */
export function hashPhoneCode({ phone, code, hashKey }) {
  return createHmac('sha256', hashKey).update(`${phone}:${code}`).digest('hex');
}

async function postToGateway({ url, secret }, body) {
  const response = await postSignedJson({
    url,
    secret,
    messageId: randomUUID(),
    body,
    timeoutMs: GATEWAY_TIMEOUT_MS,
  });
  // The reply is discarded unread: a gateway's error text can contain the code.
  await response.body?.cancel();
  if (!response.ok) throw new Error(`Response status is ${response.status}`);
}

/**
 * Sends a new code to `phone` through `gateway`, `{ url, secret }`. The code becomes valid only
 * after the gateway accepts it, so a failed request is not counted and grants no attempts.
 */
export async function sendPhoneCode({ phone, hashKey, gateway }) {
  const requestedAt = Date.now();
  await reserveCodeRequest(phone, requestedAt);

  const code = String(randomInt(10 ** PHONE_CODE_LENGTH)).padStart(PHONE_CODE_LENGTH, '0');
  try {
    await postToGateway(gateway, { phone, code });
  } catch (error) {
    logError('POST to SMS_GATEWAY_URL, signed with SMS_GATEWAY_SECRET, failed', error);
    await releaseCodeRequest(phone, requestedAt);
    throw new AppError('auth:smsFailed', 'The SMS gateway did not accept the message');
  }
  await saveCodeHash(phone, hashPhoneCode({ phone, code, hashKey }));
}
