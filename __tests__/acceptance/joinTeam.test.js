import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { findAuthUserId } from '../../functions/src/auth/accounts.js';
import { readDocument } from '../../functions/src/database.js';
import { signInWithCode, startScanner } from '../support/auth/accountSteps.js';
import { enableCloudFunctions } from '../support/enableCloudFunctions.js';
import { createProject, createUniquePhone, createUser } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { fillField, pressButton } from '../support/userSteps.js';

/** Creates a team in the app of `manager`, and returns the text of the QR code that it shows. */
async function createTeamInApp(manager, teamName) {
  const { close } = await renderApp({ user: manager });
  await fillField('Team name', teamName);
  await pressButton('Create team');
  const { value } = (await screen.findByLabelText('Invite QR code')).findByType(QRCode).props;
  await close();
  return value;
}

enableCloudFunctions();

test("a new user who scans a team's QR code and taps Join is a prospector in that team", async () => {
  const project = await createProject();
  const manager = await createUser({ role: 'manager', grantedProjectIds: [project.id] });
  const qrCodeText = await createTeamInApp(manager, 'North Team');
  const { teamId } = await readDocument(`users/${manager.id}`);
  const phone = createUniquePhone();
  const { device } = await renderApp();
  await signInWithCode(phone);
  await fillField('Your name', 'Song Jia');
  await pressButton('Continue');
  await startScanner(device);

  await device.camera.scanCode(qrCodeText);
  await pressButton('Join');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.getByText(/North Team/)).toBeOnTheScreen();
  expect(await readDocument(`users/${await findAuthUserId(phone)}`)).toMatchObject({
    displayName: 'Song Jia',
    role: 'prospector',
    teamId,
  });
});
