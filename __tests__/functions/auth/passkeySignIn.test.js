import { getDatabase, readDocument } from '../../../functions/src/database.js';
import {
  buildCallableError,
  getTokenUserId,
  updateFields,
} from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createUser } from '../../support/fixtures.js';
import { createSoftwareAuthenticator } from '../../support/auth/softwareAuthenticator.js';

let user;
let authenticator;

async function createAssertion(overrides) {
  return authenticator.get(await callFunction(null, 'startPasskeySignIn'), overrides);
}

function finishSignIn(credential) {
  return callFunction(null, 'finishPasskeySignIn', { credential });
}

enableCloudFunctions();

beforeEach(async () => {
  user = await createUser();
  authenticator = createSoftwareAuthenticator();
  const credential = authenticator.create(await callFunction(user, 'startPasskeyRegistration'));
  await callFunction(user, 'finishPasskeyRegistration', { credential });
});

test("returns a token for the passkey's owner", async () => {
  const { token } = await finishSignIn(await createAssertion());

  expect(getTokenUserId(token)).toBe(user.id);
});

test('returns options without null members, which WebAuthn clients refuse', async () => {
  expect(await callFunction(null, 'startPasskeySignIn')).toEqual({
    rpId: 'localhost',
    challenge: expect.any(String),
    timeout: 300_000,
    userVerification: 'required',
  });
});

test('records the time of use', async () => {
  const assertion = await createAssertion();

  await finishSignIn(assertion);

  expect(await readDocument(`passkeys/${assertion.id}`)).toMatchObject({
    lastUsedAt: expect.any(Number),
  });
});

test('accepts a synchronized passkey, whose counter stays zero', async () => {
  await finishSignIn(await createAssertion({ counter: 0 }));

  expect(await finishSignIn(await createAssertion({ counter: 0 }))).toHaveProperty('token');
});

test('refuses a replayed assertion', async () => {
  const assertion = await createAssertion({ counter: 0 });
  await finishSignIn(assertion);

  await expect(finishSignIn(assertion)).rejects.toMatchObject(
    buildCallableError('auth:passkeyExpired'),
  );
});

test('refuses an expired challenge', async () => {
  const options = await callFunction(null, 'startPasskeySignIn');
  await updateFields(`passkeyChallenges/${options.challenge}`, { expiresAt: Date.now() });

  await expect(finishSignIn(authenticator.get(options))).rejects.toMatchObject(
    buildCallableError('auth:passkeyExpired'),
  );
});

test('refuses a registration challenge', async () => {
  const { challenge, rp } = await callFunction(user, 'startPasskeyRegistration');
  const assertion = authenticator.get({ challenge, rpId: rp.id });

  await expect(finishSignIn(assertion)).rejects.toMatchObject(
    buildCallableError('auth:passkeyExpired'),
  );
});

test.each([
  ['another origin', { origin: 'https://other.example' }],
  ['another RP ID', { rpId: 'other.example' }],
  ['no user verification', { isUserVerified: false }],
])('refuses an assertion with %s', async (description, overrides) => {
  const assertion = await createAssertion(overrides);

  await expect(finishSignIn(assertion)).rejects.toMatchObject(
    buildCallableError('auth:passkeyRejected'),
  );
});

test('refuses a counter regression', async () => {
  await finishSignIn(await createAssertion({ counter: 5 }));
  const assertion = await createAssertion({ counter: 4 });

  await expect(finishSignIn(assertion)).rejects.toMatchObject(
    buildCallableError('auth:passkeyRejected'),
  );
});

test('refuses the signature of another assertion', async () => {
  const assertion = await createAssertion();
  assertion.response.signature = (await createAssertion()).response.signature;

  await expect(finishSignIn(assertion)).rejects.toMatchObject(
    buildCallableError('auth:passkeyRejected'),
  );
});

test('refuses malformed client data', async () => {
  const assertion = await createAssertion();
  assertion.response.clientDataJSON = 'not-json';

  await expect(finishSignIn(assertion)).rejects.toMatchObject(
    buildCallableError('auth:passkeyRejected'),
  );
});

test('refuses a removed passkey', async () => {
  const assertion = await createAssertion();
  await getDatabase().doc(`passkeys/${assertion.id}`).delete();

  await expect(finishSignIn(assertion)).rejects.toMatchObject(
    buildCallableError('auth:passkeyUnknown'),
  );
});
