import { screen, waitFor } from '@testing-library/react-native';

import { buildInviteLink, formatInviteCode } from '../../../domain/team/invite.js';
import { readDocument } from '../../../functions/src/database.js';
import { openProfile, startScanner } from '../../support/auth/accountSteps.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { signIn } from '../../support/buildServices.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createProject, createStaffedProject, createUser } from '../../support/fixtures.js';
import { mockAndroidBack } from '../../support/mockAndroidBack.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';

let project;
let team;
let manager;
let prospector;
let inviteLink;

enableCloudFunctions();

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
  inviteLink = buildInviteLink(team.inviteCode);
});

describe('Join team', () => {
  let device;
  let services;

  beforeEach(async () => {
    ({ device, services } = await renderApp({ user: await createUser() }));
  });

  test('shows the team and project of a code typed in lower case with a space', async () => {
    await fillField('Invite code', formatInviteCode(team.inviteCode).toLowerCase());

    await pressButton('Find team');

    expect(await screen.findByText('East Team')).toBeOnTheScreen();
    expect(screen.getByText('Lakeview Residences')).toBeOnTheScreen();
  });

  test('finds the code in a pasted message', async () => {
    await device.clipboard.writeText(`Join us today: ${inviteLink}`);

    await pressButton('Paste');

    expect(await screen.findByText('East Team')).toBeOnTheScreen();
  });

  test('says when the clipboard has no code', async () => {
    await pressButton('Paste');

    expect(await screen.findByText(/has no invite code/)).toBeOnTheScreen();
  });

  test('makes one request for repeated scans', async () => {
    const callSpy = jest.spyOn(services.functions, 'call');
    const unknownLink = buildInviteLink('ZZ22ZZ22');
    await startScanner(device);

    await device.camera.scanCode(unknownLink);
    await device.camera.scanCode(unknownLink);
    await screen.findByText('Invite no longer valid');
    await device.camera.scanCode(unknownLink);
    await screen.findByText('Invite no longer valid');

    expect(callSpy).toHaveBeenCalledTimes(1);
  });

  test('says when a QR code is not an invite', async () => {
    await startScanner(device);

    await device.camera.scanCode('WIFI:S:Sales office;;');

    expect(await screen.findByText("That QR code isn't a Footfall invite.")).toBeOnTheScreen();
  });

  test('falls back to the field when the camera is denied', async () => {
    device.camera.setRequestAnswer('denied');

    await pressButton('Scan QR code');

    expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  });

  test("Android's back button returns from the found team to the code", async () => {
    const pressBack = mockAndroidBack();
    await fillField('Invite code', team.inviteCode);
    await pressButton('Find team');
    await screen.findByText('East Team');

    pressBack();

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });

  test('refuses an invite that was regenerated before Join', async () => {
    await device.clipboard.writeText(team.inviteCode);
    await pressButton('Paste');
    await screen.findByText('East Team');
    await callFunction(manager, 'regenerateInvite');

    await pressButton('Join');

    expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  test('opens from a cold start', async () => {
    const device = createTestDevice({ initialUrl: inviteLink });

    await renderApp({ user: await createUser(), device });

    expect(await screen.findByText('East Team')).toBeOnTheScreen();
  });

  test('opens while Profile is on top', async () => {
    const { device } = await renderApp({ user: await createUser() });
    await pressButton('Profile');

    await device.linking.openUrl(inviteLink);

    expect(await screen.findByText('East Team')).toBeOnTheScreen();
  });

  test('waits for sign-in and the name', async () => {
    const { services } = await renderApp({ device: createTestDevice({ initialUrl: inviteLink }) });
    await screen.findByLabelText('Mobile number');

    await signIn(services, await createUser({ displayName: null }));
    await fillField('Your name', 'Song Jia');
    await pressButton('Continue');

    expect(await screen.findByText('East Team')).toBeOnTheScreen();
  });

  test('waits for the sign-in of a user who has a name', async () => {
    const { services } = await renderApp({ device: createTestDevice({ initialUrl: inviteLink }) });
    await screen.findByLabelText('Mobile number');

    await signIn(services, await createUser());

    expect(await screen.findByText('East Team')).toBeOnTheScreen();
  });

  test('tells a member that they already have a team', async () => {
    await renderApp({ user: prospector, device: createTestDevice({ initialUrl: inviteLink }) });

    expect(await screen.findByText(/You're already in East Team/)).toBeOnTheScreen();
  });

  test('tells a manager that invites are for prospectors', async () => {
    await renderApp({ user: manager, device: createTestDevice({ initialUrl: inviteLink }) });

    expect(await screen.findByText(/Invites are for prospectors/)).toBeOnTheScreen();
  });
});

describe('Create team', () => {
  let user;

  beforeEach(async () => {
    const otherProject = await createProject({ name: 'Harbor Heights' });
    user = await createUser({ role: 'manager', grantedProjectIds: [otherProject.id, project.id] });
  });

  test('creates the team in the chosen project and shows its QR code', async () => {
    await renderApp({ user });
    await fillField('Team name', 'North Team');
    await pressButton('Project');
    await pressControl('radio', 'Lakeview Residences');

    await pressButton('Create team');

    expect(await screen.findByLabelText('Invite QR code')).toBeOnTheScreen();
    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      teamName: 'North Team',
      projectId: project.id,
    });
  });

  test('asks for the name and the project', async () => {
    await renderApp({ user });

    await pressButton('Create team');

    expect(await screen.findByText('Enter a name for the team.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a project.')).toBeOnTheScreen();
  });

  describe('with a taken name', () => {
    const NAME_TAKEN_ERROR = /already has a team with that name/;

    beforeEach(async () => {
      await renderApp({
        user: await createUser({ role: 'manager', grantedProjectIds: [project.id] }),
      });
      await fillField('Team name', team.name);
      await pressButton('Create team');
    });

    test('shows an error', async () => {
      expect(await screen.findByText(NAME_TAKEN_ERROR)).toBeOnTheScreen();
    });

    test('clears the error when the name is edited', async () => {
      await screen.findByText(NAME_TAKEN_ERROR);

      await fillField('Team name', 'North Team');

      await waitFor(() => expect(screen.queryByText(NAME_TAKEN_ERROR)).not.toBeOnTheScreen());
    });
  });

  test('tells a manager without a project whom to ask', async () => {
    await renderApp({ user: await createUser({ role: 'manager' }) });

    expect(await screen.findByText(/Ask your Footfall administrator/)).toBeOnTheScreen();
  });
});

describe('the Invite screen', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderApp({ user: manager }));
    await openProfile();
    await pressButton('Team');
    await pressButton('Invite staff');
  });

  test('shares the card as an image', async () => {
    await pressButton('Share as image');

    await waitFor(() =>
      expect(device.sharing.getSharedFiles()).toMatchObject([{ mimeType: 'image/png' }]),
    );
  });

  test('copies the code', async () => {
    await pressButton('Copy code');

    await screen.findByRole('button', { name: 'Copied' });
    expect(await device.clipboard.readText()).toBe(team.inviteCode);
  });

  test('regenerates the code after confirmation', async () => {
    await pressButton('Regenerate');
    await pressButton('Regenerate code');

    await waitFor(() => expect(screen.queryByText('Regenerate the code?')).not.toBeOnTheScreen());
    const { inviteCode } = await readDocument(`teams/${team.id}`);
    expect(inviteCode).not.toBe(team.inviteCode);
    expect(await screen.findByText(formatInviteCode(inviteCode))).toBeOnTheScreen();
  });

  test('replaces an expired invite in one tap', async () => {
    await updateFields(`teams/${team.id}`, { inviteExpiresAt: team.createdAt });

    await pressButton('Create a new invite');

    expect(await screen.findByLabelText('Invite QR code')).toBeOnTheScreen();
  });
});
