// What a user does on the sign-in, Join team and Profile screens.

import { screen } from '@testing-library/react-native';

import { fetchSentCode } from './accountFixtures.js';
import { fillField, pressButton, pressControl } from '../userSteps.js';
import { waitUntil } from '../waitUntil.js';

export async function submitPhone(text) {
  await fillField('Mobile number', text);
  await pressButton('Send code');
}

export async function enterSentCode(phone) {
  await screen.findByLabelText('Verification code');
  await fillField('Verification code', await fetchSentCode(phone));
}

export async function signInWithCode(phone) {
  await submitPhone(phone);
  await enterSentCode(phone);
}

export async function startScanner(device) {
  await pressButton('Scan QR code');
  await waitUntil(() => device.camera.store.getState().isScanning);
}

export async function openProfile() {
  await pressControl('tab', 'Profile');
}
