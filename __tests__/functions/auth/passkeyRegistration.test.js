import { readDocument } from '../../../functions/src/database.js';
import { buildCallableError, updateFields } from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createUniqueId, createUser, saveDocument } from '../../support/fixtures.js';
import { createSoftwareAuthenticator } from '../../support/auth/softwareAuthenticator.js';

let user;
let authenticator;
let options;

function finishRegistration(credential, deviceName = 'Pixel 9') {
  return callFunction(user, 'finishPasskeyRegistration', { credential, deviceName });
}

enableCloudFunctions();

beforeEach(async () => {
  user = await createUser();
  authenticator = createSoftwareAuthenticator();
  options = await callFunction(user, 'startPasskeyRegistration');
});

test('asks for a discoverable credential with user verification', () => {
  expect(options.authenticatorSelection).toMatchObject({
    residentKey: 'required',
    userVerification: 'required',
  });
});

test('stores the passkey under its credential ID', async () => {
  const credential = authenticator.create(options);

  await finishRegistration(credential);

  expect(await readDocument(`passkeys/${credential.id}`)).toEqual({
    id: credential.id,
    userId: user.id,
    deviceName: 'Pixel 9',
    publicKey: expect.any(String),
    counter: 0,
    createdAt: expect.any(Number),
    lastUsedAt: null,
  });
});

test('shortens a long device name', async () => {
  const { passkeyId } = await finishRegistration(authenticator.create(options), 'a'.repeat(200));

  expect((await readDocument(`passkeys/${passkeyId}`)).deviceName).toHaveLength(80);
});

test('excludes the passkeys that the user already has', async () => {
  const { passkeyId } = await finishRegistration(authenticator.create(options));

  const { excludeCredentials } = await callFunction(user, 'startPasskeyRegistration');

  expect(excludeCredentials).toEqual([{ id: passkeyId, type: 'public-key' }]);
});

test.each([
  ['another origin', { origin: 'https://other.example' }],
  ['another RP ID', { rpId: 'other.example' }],
  ['no user verification', { isUserVerified: false }],
])('refuses a credential with %s', async (description, overrides) => {
  const registration = finishRegistration(authenticator.create(options, overrides));

  await expect(registration).rejects.toMatchObject(buildCallableError('auth:passkeyRejected'));
});

test('refuses a used challenge', async () => {
  await finishRegistration(authenticator.create(options));

  await expect(finishRegistration(authenticator.create(options))).rejects.toMatchObject(
    buildCallableError('auth:passkeyExpired'),
  );
});

test('refuses an expired challenge', async () => {
  await updateFields(`passkeyChallenges/${options.challenge}`, { expiresAt: Date.now() });

  await expect(finishRegistration(authenticator.create(options))).rejects.toMatchObject(
    buildCallableError('auth:passkeyExpired'),
  );
});

test("refuses another user's challenge", async () => {
  user = await createUser();

  await expect(finishRegistration(authenticator.create(options))).rejects.toMatchObject(
    buildCallableError('auth:passkeyExpired'),
  );
});

test("refuses the credential ID of another user's passkey", async () => {
  const credential = authenticator.create(options);
  await saveDocument('passkeys', { id: credential.id, userId: createUniqueId() });

  await expect(finishRegistration(credential)).rejects.toMatchObject(
    buildCallableError('auth:passkeyRejected'),
  );
});

test('refuses an eleventh passkey', async () => {
  await Promise.all(
    Array.from({ length: 10 }, () =>
      saveDocument('passkeys', { id: createUniqueId(), userId: user.id }),
    ),
  );

  await expect(callFunction(user, 'startPasskeyRegistration')).rejects.toMatchObject(
    buildCallableError('auth:passkeyLimitReached', { maxCount: 10 }),
  );
});
