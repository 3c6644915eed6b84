// What a user does on the phone in `page`.

import { clickButton } from '../../dev/browser/pageSteps.js';
import { buildInviteLink } from '../../domain/team/invite.js';
import { fetchSentCode } from '../support/auth/accountFixtures.js';

export async function signInWithCode(page, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await clickButton(page, 'Send code');
  const codeField = page.getByLabel('Verification code');
  await codeField.waitFor();
  await codeField.fill(await fetchSentCode(phone));
}

export async function createAccount(page, { phone, displayName }) {
  await signInWithCode(page, phone);
  await page.getByLabel('Your name').fill(displayName);
  await clickButton(page, 'Continue');
}

/** Creates a team, shows its QR code and returns its invite code. */
export async function createTeam(page, teamName) {
  await page.getByLabel('Team name').fill(teamName);
  await clickButton(page, 'Create team');
  await page.getByLabel('Invite QR code').waitFor();
  await clickButton(page, 'Copy code');
  const inviteCode = await page.evaluate(() => window.footfall.device.clipboard.readText());
  await clickButton(page, 'Back');
  return inviteCode;
}

export async function joinTeam(page, inviteCode) {
  await clickButton(page, 'Scan QR code');
  await page.waitForFunction(() => window.footfall.device.camera.store.getState().isScanning);
  await page.evaluate(
    (link) => window.footfall.device.camera.scanCode(link),
    buildInviteLink(inviteCode),
  );
  await clickButton(page, 'Join');
}

export async function startFirstShift(page) {
  await clickButton(page, 'Start shift');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Allow in background');
  await page.getByText('On shift · since').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Adds a lead from Home, and returns to Home from its Lead detail. */
export async function addLead(page, { phone, name }) {
  await clickButton(page, 'Add lead');
  await page.getByRole('textbox', { name: 'Phone' }).fill(phone);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await clickButton(page, 'Save lead');
  await page.getByRole('heading', { name }).waitFor();
  await clickButton(page, 'Back');
}
