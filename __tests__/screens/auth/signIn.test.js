import { screen, userEvent } from '@testing-library/react-native';

import { formatPhone } from '../../../domain/phone.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { enterSentCode, submitPhone } from '../../support/auth/accountSteps.js';
import { fetchSentCode, requestCode, updateFields } from '../../support/auth/accountFixtures.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import {
  createSignInToken,
  createUniquePhone,
  createUser,
  saveDocument,
} from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { startProxy } from '../../support/startServices.js';
import { fillField, pressButton } from '../../support/userSteps.js';

let phone;

enableCloudFunctions();

beforeEach(() => {
  phone = createUniquePhone();
});

async function openCodeScreen(options) {
  const app = await renderApp(options);
  await submitPhone(phone);
  await screen.findByLabelText('Verification code');
  return app;
}

async function enterIncorrectCode() {
  const sentCode = await fetchSentCode(phone);
  await fillField('Verification code', sentCode === '000000' ? '111111' : '000000');
}

describe('the mobile number', () => {
  test('is accepted with a country code and dashes', async () => {
    await renderApp();

    await submitPhone(`+86 ${phone.slice(0, 3)}-${phone.slice(3)}`);
    await enterSentCode(phone);

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('is grouped as it is typed', async () => {
    await renderApp();

    await userEvent.type(await screen.findByLabelText('Mobile number'), '13800138000');

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('138 0013 8000');
  });

  test('is refused when it is too short', async () => {
    await renderApp();

    await submitPhone('138 0000');

    expect(await screen.findByText(/Enter an 11-digit mobile number/)).toBeOnTheScreen();
  });

  test('shows the reason when its daily limit is reached', async () => {
    const requestTimes = Array(10).fill(Date.now() - HOUR_MS);
    await saveDocument('phoneCodes', { id: phone, requestTimes });
    await renderApp();

    await submitPhone(phone);

    expect(await screen.findByText(/too many codes in 24 hours/)).toBeOnTheScreen();
  });

  test('leads to code entry when a code was sent moments ago', async () => {
    await requestCode(phone);
    await renderApp();

    await submitPhone(phone);
    await screen.findByText(/less than a minute ago/);
    await enterSentCode(phone);

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test.each([
    ['used', { usedBy: 'another sign-in' }, /already used/],
    ['locked', { remainingAttemptCount: 0 }, /Too many wrong tries/],
  ])('says that a code from moments ago is %s', async (state, fields, expectedText) => {
    await requestCode(phone);
    await updateFields(`phoneCodes/${phone}`, fields);
    await renderApp();

    await submitPhone(phone);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Enter that one/)).toBeNull();
  });

  test('is sent with Retry after the server was unreachable', async () => {
    const { portOverrides, setMode } = await startProxy('functions');
    setMode('down');
    await renderApp({ portOverrides });
    await submitPhone(phone);
    await screen.findByText(/couldn't reach the server/);
    setMode('up');

    await pressButton('Retry');

    expect(await screen.findByLabelText('Verification code')).toBeOnTheScreen();
  });

  test('cannot be sent offline, and the screen says why', async () => {
    const { device } = await renderApp();

    device.network.setIsOnline(false);

    expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  test('is kept for "Change number"', async () => {
    await openCodeScreen();

    await pressButton('Change number');

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue(formatPhone(phone));
  });
});

describe('the code', () => {
  test('is cleared when it is wrong, with the number of tries left', async () => {
    await openCodeScreen();

    await enterIncorrectCode();

    expect(await screen.findByText("That code isn't right. Tries left: 4.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
  });

  test('is refused after the last try', async () => {
    await openCodeScreen();
    await updateFields(`phoneCodes/${phone}`, { remainingAttemptCount: 1 });

    await enterIncorrectCode();

    expect(await screen.findByText(/Too many wrong tries/)).toBeOnTheScreen();
  });

  test('is refused when it has expired', async () => {
    await openCodeScreen();
    await updateFields(`phoneCodes/${phone}`, { codeExpiresAt: Date.now() - 1 });

    await enterSentCode(phone);

    expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
  });

  test.each([
    ['the server was unreachable', 'functions', 'down'],
    ['the reply was lost', 'functions', 'loseResponses'],
    ['Auth was unreachable', 'auth', 'down'],
  ])('signs in with Retry after %s', async (description, emulatorName, mode) => {
    const { portOverrides, setMode } = await startProxy(emulatorName);
    await openCodeScreen({ portOverrides });
    setMode(mode);
    await enterSentCode(phone);
    await screen.findByText(/couldn't reach the server/);
    setMode('up');

    await pressButton('Retry');

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('can be sent again when the countdown ends', async () => {
    const { device } = await openCodeScreen();
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
    await updateFields(`phoneCodes/${phone}`, { requestTimes: [], codeHash: null });
    device.clock.advance(MINUTE_MS);

    await pressButton('Resend code');
    await screen.findByText(/Resend in/);
    await enterSentCode(phone);

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });
});

test('a name of only spaces is refused', async () => {
  await renderApp({ user: await createUser({ displayName: null }) });
  await fillField('Your name', '   ');

  await pressButton('Continue');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

test('a user whose profile cannot load can sign out', async () => {
  const { portOverrides, setMode } = await startProxy('firestore');
  setMode('down');
  const { services } = await renderApp({ portOverrides });
  await services.session.signInWithToken(await createSignInToken(await createUser()));
  await screen.findByText("You're offline");

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('what is recorded, and for how long, can be read before sign-in', async () => {
  await renderApp();

  await pressButton('What Footfall records');

  expect(await screen.findByText('90 days')).toBeOnTheScreen();
});
