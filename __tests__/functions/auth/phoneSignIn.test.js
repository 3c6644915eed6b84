import { getAuth } from 'firebase-admin/auth';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { getAdminApp, readDocument } from '../../../functions/src/database.js';
import {
  buildCallableError,
  getTokenUserId,
  requestCode,
  saveGrant,
  updateFields,
} from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import {
  createProject,
  createUniqueId,
  createUniquePhone,
  createUser,
} from '../../support/fixtures.js';

let phone;
let code;

function verifyCode(typedCode, signInId = createUniqueId()) {
  return callFunction(null, 'verifyPhoneCode', { phone, code: typedCode, signInId });
}

function verifyIncorrectCode() {
  return verifyCode(code === '000000' ? '000001' : '000000');
}

async function signIn() {
  const { token } = await verifyCode(code);
  return readDocument(`users/${getTokenUserId(token)}`);
}

function setRequestTimes(requestCount, ageMs) {
  return updateFields(`phoneCodes/${phone}`, {
    requestTimes: Array(requestCount).fill(Date.now() - ageMs),
  });
}

enableCloudFunctions();

beforeEach(async () => {
  phone = createUniquePhone();
  code = await requestCode(phone);
});

describe('requestPhoneCode', () => {
  test('sends six digits to the gateway', () => {
    expect(code).toMatch(/^\d{6}$/);
  });

  test('does not return the code', async () => {
    expect(await callFunction(null, 'requestPhoneCode', { phone: createUniquePhone() })).toEqual(
      {},
    );
  });

  test('stores a hash in place of the code', async () => {
    const record = await readDocument(`phoneCodes/${phone}`);

    expect(record.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(record)).not.toContain(code);
  });

  test('sets the code to expire after five minutes', async () => {
    const { requestTimes, codeExpiresAt } = await readDocument(`phoneCodes/${phone}`);

    expect(codeExpiresAt).toBeGreaterThanOrEqual(requestTimes[0] + 5 * MINUTE_MS);
    expect(codeExpiresAt).toBeLessThanOrEqual(Date.now() + 5 * MINUTE_MS);
  });

  test('refuses a second request within a minute, however the number is written', async () => {
    await expect(
      callFunction(null, 'requestPhoneCode', { phone: `+86 ${phone}` }),
    ).rejects.toMatchObject(
      buildCallableError('auth:codeTooSoon', { retryAfterSeconds: expect.any(Number) }),
    );
  });

  test('says within that minute that the code is used', async () => {
    await verifyCode(code);

    await expect(requestCode(phone)).rejects.toMatchObject(
      buildCallableError('auth:codeTooSoon', { codeProblem: 'auth:codeUsed' }),
    );
  });

  test('sends a valid code after the previous one was used', async () => {
    await verifyCode(code);
    await setRequestTimes(1, MINUTE_MS);

    expect(await verifyCode(await requestCode(phone))).toHaveProperty('token');
  });

  test('sends a valid code again after a minute', async () => {
    await setRequestTimes(9, MINUTE_MS);

    expect(await verifyCode(await requestCode(phone))).toHaveProperty('token');
  });

  test('refuses the eleventh request in a day', async () => {
    await setRequestTimes(10, HOUR_MS);

    await expect(requestCode(phone)).rejects.toMatchObject(
      buildCallableError('auth:dailyLimitReached'),
    );
  });

  test("asks for the code that was just sent when the day's last request is repeated", async () => {
    await setRequestTimes(10, 0);

    await expect(requestCode(phone)).rejects.toMatchObject(buildCallableError('auth:codeTooSoon'));
  });

  test('does not count requests older than a day', async () => {
    await setRequestTimes(10, DAY_MS);

    expect(await requestCode(phone)).toMatch(/^\d{6}$/);
  });

  test('refuses an invalid phone number', async () => {
    await expect(requestCode('2380000')).rejects.toMatchObject({ status: 'INVALID_ARGUMENT' });
  });
});

describe('verifyPhoneCode', () => {
  test('creates an unnamed prospector on first sign-in', async () => {
    expect(await signIn()).toEqual({
      id: expect.any(String),
      displayName: null,
      phone,
      role: 'prospector',
      projectId: null,
      teamId: null,
      teamName: null,
      grantedProjectIds: [],
      createdAt: expect.any(Number),
    });
  });

  test('gives the Auth user the international number', async () => {
    const { id } = await signIn();

    expect(await getAuth(getAdminApp()).getUser(id)).toMatchObject({ phoneNumber: `+86${phone}` });
  });

  test('leaves an existing account unchanged', async () => {
    const user = await createUser({ phone, role: 'manager' });

    expect(await signIn()).toEqual(user);
  });

  test('returns the existing account after its number was unlinked in Auth', async () => {
    const user = await createUser({ phone, role: 'director' });
    await getAuth(getAdminApp()).updateUser(user.id, { phoneNumber: null });

    expect(await signIn()).toEqual(user);
  });

  test('returns the existing account after its Auth user was deleted', async () => {
    const user = await createUser({ phone, role: 'director' });
    await getAuth(getAdminApp()).deleteUser(user.id);

    expect(await signIn()).toEqual(user);
  });

  test('applies a pending manager grant', async () => {
    const project = await createProject();
    await saveGrant({ projectId: project.id, phone, role: 'manager' });

    expect(await signIn()).toMatchObject({
      role: 'manager',
      projectId: null,
      grantedProjectIds: [project.id],
    });
  });

  test('applies a pending director grant', async () => {
    const project = await createProject();
    await saveGrant({ projectId: project.id, phone, role: 'director' });

    expect(await signIn()).toMatchObject({ role: 'director', projectId: project.id });
  });

  test('reports the remaining attempts for an incorrect code', async () => {
    await expect(verifyIncorrectCode()).rejects.toMatchObject(
      buildCallableError('auth:codeIncorrect', { remainingAttemptCount: 4 }),
    );
  });

  test('accepts the correct code on the last attempt', async () => {
    await updateFields(`phoneCodes/${phone}`, { remainingAttemptCount: 1 });

    expect(await verifyCode(code)).toHaveProperty('token');
  });

  test('refuses the correct code after concurrent attempts use up the limit', async () => {
    await updateFields(`phoneCodes/${phone}`, { remainingAttemptCount: 2 });

    await Promise.allSettled([verifyIncorrectCode(), verifyIncorrectCode()]);

    await expect(verifyCode(code)).rejects.toMatchObject(
      buildCallableError('auth:tooManyAttempts'),
    );
  });

  test('refuses an expired code', async () => {
    await updateFields(`phoneCodes/${phone}`, { codeExpiresAt: Date.now() });

    await expect(verifyCode(code)).rejects.toMatchObject(buildCallableError('auth:codeExpired'));
  });

  test('refuses a used code', async () => {
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject(buildCallableError('auth:codeUsed'));
  });

  test('accepts a used code from a retry of the same sign-in', async () => {
    const signInId = createUniqueId();
    const { token } = await verifyCode(code, signInId);

    const retry = await verifyCode(code, signInId);

    expect(getTokenUserId(retry.token)).toBe(getTokenUserId(token));
  });

  test('leaves time for a retry when the code was about to expire', async () => {
    await updateFields(`phoneCodes/${phone}`, { codeExpiresAt: Date.now() + MINUTE_MS });

    await verifyCode(code);

    const { codeExpiresAt } = await readDocument(`phoneCodes/${phone}`);
    expect(codeExpiresAt).toBeGreaterThan(Date.now() + 4 * MINUTE_MS);
  });

  test('accepts a code once from an app that sends no signInId', async () => {
    await callFunction(null, 'verifyPhoneCode', { phone, code });

    await expect(callFunction(null, 'verifyPhoneCode', { phone, code })).rejects.toMatchObject(
      buildCallableError('auth:codeUsed'),
    );
  });

  test("refuses another phone's code", async () => {
    phone = createUniquePhone();

    await expect(verifyCode(code)).rejects.toMatchObject(buildCallableError('auth:codeExpired'));
  });
});
