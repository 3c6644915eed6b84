import { screen, waitFor } from '@testing-library/react-native';

import { buildUserPasskeysQuery } from '../../../domain/auth/passkeys.query.js';
import { getDatabase, readDocuments } from '../../../functions/src/database.js';
import { signInWithCode } from '../../support/auth/accountSteps.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createUniquePhone, createUser } from '../../support/fixtures.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { createSoftwareAuthenticator } from '../../support/auth/softwareAuthenticator.js';
import { fillField, pressButton } from '../../support/userSteps.js';

const OFFER_TITLE = 'Skip the code next time';

let user;
let authenticator;
let device;

enableCloudFunctions();

beforeEach(async () => {
  user = await createUser();
  authenticator = createSoftwareAuthenticator();
  device = createTestDevice({
    authenticator: {
      create: (options) => ({ status: 'success', credential: authenticator.create(options) }),
      get: (options) => ({ status: 'success', credential: authenticator.get(options) }),
    },
  });
});

function setAuthenticatorStatus(status) {
  const createResponse = () => ({ status, credential: null });
  device.passkeys.setAuthenticator({ create: createResponse, get: createResponse });
}

async function registerPasskey() {
  const options = await callFunction(user, 'startPasskeyRegistration');
  const credential = authenticator.create(options);
  return callFunction(user, 'finishPasskeyRegistration', { credential });
}

function readPasskeys() {
  return readDocuments(buildUserPasskeysQuery({ userId: user.id }));
}

async function openPasskeys() {
  const app = await renderApp({ user, device });
  await pressButton('Profile');
  await pressButton('Passkeys');
  return app;
}

describe('the passkey offer', () => {
  test('creates a passkey after a returning user signs in by code', async () => {
    await renderApp({ device });
    await signInWithCode(user.phone);

    await pressButton('Create passkey');

    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen());
    expect(await readPasskeys()).toHaveLength(1);
  });

  test('does not come between a new user and Join team', async () => {
    await renderApp({ device });
    await signInWithCode(createUniquePhone());
    await fillField('Your name', 'Tang Wen');

    await pressButton('Continue');

    await screen.findByLabelText('Invite code');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('does not return after it was declined', async () => {
    const { services } = await renderApp({ device });
    await signInWithCode(user.phone);
    await pressButton('Not now');
    await services.session.signOut();
    await updateFields(`phoneCodes/${user.phone}`, { requestTimes: [] });

    await signInWithCode(user.phone);

    await screen.findByLabelText('Invite code');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('does not appear on a phone that added a passkey in Profile', async () => {
    const { services } = await openPasskeys();
    await pressButton('Add a passkey');
    await screen.findByText('Not used yet');
    await services.session.signOut();

    await signInWithCode(user.phone);

    await screen.findByLabelText('Invite code');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('does not appear in a restored session', async () => {
    const { close } = await renderApp({ user, device });
    await close();

    await renderApp({ device });

    await screen.findByLabelText('Invite code');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('passkey sign-in', () => {
  test('takes one tap and no number', async () => {
    await registerPasskey();
    const { services } = await renderApp({ device });

    await pressButton('Sign in with a passkey');

    await screen.findByLabelText('Invite code');
    expect(services.session.store.getState().userId).toBe(user.id);
  });

  test.each([
    ['cancelled', /No passkey was used/],
    ['noCredential', /This phone has no Footfall passkey/],
    ['unsupported', /This phone can't use passkeys/],
  ])('leads back to the mobile number when the status is %s', async (status, expectedText) => {
    setAuthenticatorStatus(status);
    await renderApp({ device });

    await pressButton('Sign in with a passkey');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  });

  test('says when the passkey was removed from the account', async () => {
    const { passkeyId } = await registerPasskey();
    await getDatabase().doc(`passkeys/${passkeyId}`).delete();
    await renderApp({ device });

    await pressButton('Sign in with a passkey');

    expect(await screen.findByText(/That passkey was removed/)).toBeOnTheScreen();
  });
});

describe('the Passkeys screen', () => {
  test('lists a passkey that was added', async () => {
    await openPasskeys();
    await screen.findByText('No passkeys yet');

    await pressButton('Add a passkey');

    expect(await screen.findByText('Not used yet')).toBeOnTheScreen();
  });

  test("dates a passkey in the app's day-first format", async () => {
    await registerPasskey();

    await openPasskeys();

    expect(await screen.findByText(/^Added \d{1,2} \w{3} \d{4}$/)).toBeOnTheScreen();
  });

  test('says when the phone already has a passkey', async () => {
    setAuthenticatorStatus('alreadyRegistered');
    await openPasskeys();

    await pressButton('Add a passkey');

    expect(await screen.findByText(/already has a passkey/)).toBeOnTheScreen();
  });

  test('removes a passkey after confirmation', async () => {
    await registerPasskey();
    await openPasskeys();

    await pressButton('Remove passkey');
    await pressButton('Remove');

    await screen.findByText('No passkeys yet');
    expect(await readPasskeys()).toEqual([]);
  });
});
