import { MINUTE_MS } from '../../domain/time.js';
import { getClientAddress } from '../../functions/src/auth/clientAddress.js';
import { CHALLENGE_LIMIT } from '../../functions/src/auth/passkeyCeremony.js';
import { startPasskeySignIn } from '../../functions/src/auth/passkeySignIn.js';
import {
  PHONE_CODE_ADDRESS_LIMIT,
  requestPhoneCode,
} from '../../functions/src/auth/phoneSignIn.js';
import { enforceRateLimit } from '../../functions/src/rateLimit.js';
import { buildCallableError, exhaustRateLimit } from '../support/auth/accountFixtures.js';
import { createUniqueId, createUniquePhone } from '../support/fixtures.js';

const LIMIT = { name: 'test', maxCount: 2, windowMs: MINUTE_MS, reason: 'auth:tooManyRequests' };

function buildRawRequest(forwardedFor) {
  return { headers: { 'x-forwarded-for': forwardedFor } };
}

describe('after maxCount requests in a window', () => {
  let key;

  beforeEach(async () => {
    key = createUniqueId();
    await Promise.all([enforceRateLimit(LIMIT, key, 0), enforceRateLimit(LIMIT, key, 0)]);
  });

  test('refuses the next request with the time left in the window', async () => {
    await expect(enforceRateLimit(LIMIT, key, 15_000)).rejects.toMatchObject({
      reason: LIMIT.reason,
      details: { retryAfterSeconds: 45 },
    });
  });

  test('admits a request in the next window', async () => {
    await expect(enforceRateLimit(LIMIT, key, MINUTE_MS)).resolves.toBeUndefined();
  });

  test('admits another key', async () => {
    await expect(enforceRateLimit(LIMIT, createUniqueId(), 0)).resolves.toBeUndefined();
  });
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
  ['2001:db8::5', '2001:db8:0:0'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
])('counts X-Forwarded-For "%s" as %s', (forwardedFor, expectedAddress) => {
  expect(getClientAddress(buildRawRequest(forwardedFor))).toBe(expectedAddress);
});

test.each([
  ['requestPhoneCode', requestPhoneCode, PHONE_CODE_ADDRESS_LIMIT],
  ['startPasskeySignIn', startPasskeySignIn, CHALLENGE_LIMIT],
])('%s refuses an address that reached its limit', async (functionName, callable, limit) => {
  await exhaustRateLimit(limit, '203.0.113.7');

  const request = callable.run({
    data: { phone: createUniquePhone() },
    rawRequest: buildRawRequest('203.0.113.7'),
  });

  await expect(request).rejects.toMatchObject(buildCallableError('auth:tooManyRequests'));
});
