import { screen } from '@testing-library/react-native';

import { INVITE_LIFETIME_MS, buildInviteLink } from '../../domain/team/invite.js';
import { DAY_MS } from '../../domain/time.js';
import { readDocument } from '../../functions/src/database.js';
import { startScanner } from '../support/auth/accountSteps.js';
import { enableCloudFunctions } from '../support/enableCloudFunctions.js';
import { createProject, createTeam, createUser } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';

enableCloudFunctions();

test('scanning an 8-day-old invite shows "Invite no longer valid" and adds no member', async () => {
  const issuedAt = Date.now() - 8 * DAY_MS;
  const { team } = await createTeam(await createProject(), {
    inviteExpiresAt: issuedAt + INVITE_LIFETIME_MS,
  });
  const user = await createUser();
  const { device } = await renderApp({ user });
  await startScanner(device);

  await device.camera.scanCode(buildInviteLink(team.inviteCode));

  expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ teamId: null, projectId: null });
});
