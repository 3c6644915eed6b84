import * as Passkeys from 'react-native-passkeys';

import { passkeys } from '../../src/device/passkeys.js';

jest.mock('react-native-passkeys', () => ({
  create: jest.fn(),
  get: jest.fn(),
  isSupported: jest.fn(),
}));

beforeEach(() => {
  Passkeys.isSupported.mockReturnValue(true);
});

test('returns a registration as plain WebAuthn JSON', async () => {
  Passkeys.create.mockResolvedValue({
    id: 'a',
    response: { clientDataJSON: 'b', transports: null, getPublicKey() {} },
  });

  expect(await passkeys.create({})).toStrictEqual({
    status: 'success',
    credential: { id: 'a', response: { clientDataJSON: 'b' } },
  });
});

test.each([
  ['Passkey Get', 'UserCancelled', 'cancelled'],
  ['Passkey Get', 'NoCredentials', 'noCredential'],
  ['Passkey Get', 'NotConfigured', 'unsupported'],
  ['Passkey Create', 'DomError: InvalidStateError - Excluded', 'alreadyRegistered'],
  ['ERR_USER_CANCELLED', '未能完成操作。', 'cancelled'],
  ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'unsupported'],
])('maps error %s "%s" to %s', async (code, message, status) => {
  Passkeys.get.mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await passkeys.get({})).toEqual({ status, credential: null });
});

test('rejects when the iOS associated domain is misconfigured', async () => {
  const error = Object.assign(new Error('NotConfiguredException: no association'), {
    code: 'ERR_NOT_CONFIGURED',
  });
  Passkeys.get.mockRejectedValue(error);

  await expect(passkeys.get({})).rejects.toBe(error);
});

test('reports an operating system without passkeys as unsupported', async () => {
  Passkeys.isSupported.mockReturnValue(false);

  expect(await passkeys.create({})).toEqual({ status: 'unsupported', credential: null });
});
