import { screen } from '@testing-library/react-native';

import { buildInviteLink } from '../../domain/invite.js';
import { findUserId } from '../../functions/src/auth/accounts.js';
import { readDocument } from '../../functions/src/database.js';
import { signInWithCode, startScanner } from '../support/accountSteps.js';
import { createProject, createTeam, createUniquePhone } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { fillField, pressButton } from '../support/userSteps.js';

test("a new user who scans a team's QR code and taps Join is a prospector in that team", async () => {
  const { team } = await createTeam(await createProject());
  const phone = createUniquePhone();
  const { device } = await renderApp();
  await signInWithCode(phone);
  await fillField('Your name', 'Song Jia');
  await pressButton('Continue');
  await startScanner(device);

  await device.camera.scanCode(buildInviteLink(team.inviteCode));
  await pressButton('Join');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.getByText(/East Team/)).toBeOnTheScreen();
  expect(await readDocument(`users/${await findUserId(phone)}`)).toMatchObject({
    displayName: 'Song Jia',
    role: 'prospector',
    teamId: team.id,
  });
});
