import { ensureAccount, readAccounts } from '../../../functions/src/auth/accounts.js';
import { createUniquePhone } from '../../support/fixtures.js';

test('two overlapping first sign-ins create one account', async () => {
  const phone = createUniquePhone();

  const users = await Promise.all([ensureAccount(phone), ensureAccount(phone)]);

  expect(await readAccounts(phone)).toEqual([users[0]]);
  expect(users[1].id).toBe(users[0].id);
});
