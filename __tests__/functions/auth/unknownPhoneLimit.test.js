import { SECRETS } from '../../../dev/config.js';
import { getFunctionParameters } from '../../../dev/server/environment.js';
import {
  PHONE_CODE_ADDRESS_LIMIT,
  UNKNOWN_PHONE_DAILY_LIMIT,
  UNKNOWN_PHONE_KEY,
  requestPhoneCode,
} from '../../../functions/src/auth/phoneSignIn.js';
import { readDocuments } from '../../../functions/src/database.js';
import {
  buildCallableError,
  exhaustRateLimit,
  fetchSentCode,
  saveGrant,
} from '../../support/auth/accountFixtures.js';
import { createUniquePhone, createUser } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { ports } from '../../support/ports.js';

const ADDRESS = '203.0.113.7';

function requestCode(phone) {
  const rawRequest = { headers: { 'x-forwarded-for': ADDRESS } };
  return requestPhoneCode.run({ data: { phone }, rawRequest });
}

async function readDailyCount() {
  const counters = await readDocuments({ collection: 'rateLimits' });
  return counters
    .filter(({ id }) => id.startsWith(UNKNOWN_PHONE_DAILY_LIMIT.name))
    .reduce((total, { count }) => total + count, 0);
}

isolateDatabasePerTest();

beforeAll(() => {
  Object.assign(process.env, SECRETS, getFunctionParameters(ports));
});

test('only a code that was sent to an unknown number counts toward the daily limit', async () => {
  const phone = createUniquePhone();

  await requestCode(phone);
  await expect(requestCode(phone)).rejects.toMatchObject(buildCallableError('auth:codeTooSoon'));
  await requestCode((await createUser()).phone);

  expect(await readDailyCount()).toBe(1);
});

test('an unknown number is refused at the daily limit', async () => {
  await exhaustRateLimit(UNKNOWN_PHONE_DAILY_LIMIT, UNKNOWN_PHONE_KEY);

  await expect(requestCode(createUniquePhone())).rejects.toMatchObject(
    buildCallableError('auth:signUpLimitReached'),
  );
});

describe("at the daily limit and the address's limit", () => {
  beforeEach(async () => {
    await exhaustRateLimit(UNKNOWN_PHONE_DAILY_LIMIT, UNKNOWN_PHONE_KEY);
    await exhaustRateLimit(PHONE_CODE_ADDRESS_LIMIT, ADDRESS);
  });

  test('a user receives a code', async () => {
    const { phone } = await createUser();

    await requestCode(phone);

    expect(await fetchSentCode(phone)).toMatch(/^\d{6}$/);
  });

  test('a manager who has not signed in yet receives a code', async () => {
    const phone = createUniquePhone();
    await saveGrant({ projectId: 'lakeview', phone, role: 'manager' });

    await requestCode(phone);

    expect(await fetchSentCode(phone)).toMatch(/^\d{6}$/);
  });
});
