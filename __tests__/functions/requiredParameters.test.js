import { requestPhoneCode, startPasskeySignIn } from '../../functions/src/auth/index.js';
import { createUniquePhone } from '../support/fixtures.js';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['SMS_GATEWAY_URL', requestPhoneCode],
  ['SMS_GATEWAY_SECRET', requestPhoneCode],
  ['PHONE_CODE_SECRET', requestPhoneCode],
  ['PASSKEY_RP_ID', startPasskeySignIn],
  ['PASSKEY_ORIGINS', startPasskeySignIn],
])('a function that needs %s names it when it is empty', async (name, callable) => {
  jest.replaceProperty(process, 'env', { ...process.env, [name]: '' });

  const request = callable.run({ data: { phone: createUniquePhone() } });

  await expect(request).rejects.toThrow(`${name} is not set`);
});
