import { clickButton, clickTab } from '../../dev/browser/pageSteps.js';
import { addVirtualAuthenticator } from '../../dev/browser/virtualAuthenticator.js';
import { getConsoleErrors } from '../../dev/browser/consoleErrors.js';
import { enableCloudFunctions } from '../support/enableCloudFunctions.js';
import { createStaffedProject } from '../support/fixtures.js';
import { openPhone } from '../support/openPhone.js';
import { signInWithCode } from './userSteps.js';

enableCloudFunctions();

test('a passkey created after phone sign-in signs the user in without a number', async () => {
  const { prospector } = await createStaffedProject();
  const page = await openPhone();
  await addVirtualAuthenticator(page);
  await signInWithCode(page, prospector.phone);
  await clickButton(page, 'Create passkey');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await clickTab(page, 'Profile');
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Yes, sign out');

  await clickButton(page, 'Sign in with a passkey');

  await page.getByRole('tab', { name: 'Home' }).waitFor();
  const session = await page.evaluate(() => window.footfall.services.session.store.getState());
  expect(session.userId).toBe(prospector.id);
  expect(await getConsoleErrors(page)).toEqual([]);
});

test('an authenticator without a passkey leads back to phone sign-in', async () => {
  const page = await openPhone();
  await addVirtualAuthenticator(page);

  await clickButton(page, 'Sign in with a passkey');

  expect(await page.getByRole('alert').textContent()).toContain('Sign in with your mobile number');
});
