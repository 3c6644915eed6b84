import { screen } from '@testing-library/react-native';

import { readDocument } from '../../../functions/src/database.js';
import { DARK_THEME } from '../../../src/theme/themes.js';
import { openProfile } from '../../support/auth/accountSteps.js';
import { signIn } from '../../support/buildServices.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createDirector, createStaffedProject, createUser } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { addLead } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { startProxy } from '../../support/startServices.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let project;
let team;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

async function renderProfile(options) {
  const app = await renderApp({ user: prospector, ...options });
  await openProfile();
  return app;
}

async function chooseSetting(title, optionName) {
  await pressButton(title);
  await pressControl('radio', optionName);
}

describe('Profile', () => {
  enableCloudFunctions();

  test('shows the role, team and project', async () => {
    await renderProfile();

    expect(await screen.findByText('Prospector')).toBeOnTheScreen();
    expect(screen.getByText('East Team')).toBeOnTheScreen();
    expect(screen.getByText('Lakeview Residences')).toBeOnTheScreen();
  });

  test("shows the month's figures", async () => {
    await createLead(prospector);

    await renderProfile();

    expect(await screen.findByLabelText('Leads: 1')).toBeOnTheScreen();
    expect(screen.getByText('#1 in team')).toBeOnTheScreen();
  });

  test('changes the name', async () => {
    await renderProfile();
    await pressButton('Name');
    await fillField('Your name', ' 李娜 ');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: '李娜' })).toBeOnTheScreen();
  });

  test('changes the language', async () => {
    await renderProfile();

    await chooseSetting('Language', '简体中文');

    expect(await screen.findByRole('tab', { name: '我的' })).toBeOnTheScreen();
  });

  test('changes the appearance', async () => {
    await renderProfile();

    await chooseSetting('Appearance', 'Dark');

    expect(screen.getByRole('heading', { name: 'Li Na' })).toHaveStyle({
      color: DARK_THEME.colors.textPrimary,
    });
  });

  test("applies the appearance to the system's dialogs and bars", async () => {
    const { device } = await renderProfile();

    await chooseSetting('Appearance', 'Dark');

    expect(device.appearance.store.getState()).toEqual({
      preference: 'dark',
      windowColors: { isDark: true, backgroundColor: DARK_THEME.colors.background },
    });
  });

  test('has a way back for a user without a team', async () => {
    await renderApp({ user: await createUser() });
    await pressButton('Profile');

    await pressButton('Back');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });
});

describe('Leave team', () => {
  enableCloudFunctions();

  async function leaveTeam() {
    await pressButton('Leave team');
    await pressButton('Leave');
  }

  test('returns to Join team without the notice of a removal', async () => {
    await renderProfile();

    await leaveTeam();

    await screen.findByLabelText('Invite code');
    expect(screen.queryByText("You're no longer in East Team")).toBeNull();
  });

  test('uploads a queued lead first, so that the manager receives it', async () => {
    const { portOverrides } = await startProxy('firestore', { roundTripMs: 1000 });
    const { services } = await renderProfile({ portOverrides });
    await pressButton('Leave team');
    await startShift(services);
    const leadId = await addLead(services);

    await pressButton('Leave');

    await screen.findByLabelText('Invite code');
    expect(await readDocument(`leads/${leadId}`)).toMatchObject({ ownerId: manager.id });
  });

  test('does not proceed while an item is waiting', async () => {
    const { portOverrides, setMode } = await startProxy('firestore');
    const { services } = await renderProfile({ portOverrides });
    setMode('down');
    await addLead(services);

    await leaveTeam();

    expect(await screen.findByText(/hasn't uploaded yet/)).toBeOnTheScreen();
    expect(await readDocument(`users/${prospector.id}`)).toMatchObject({ teamId: team.id });
  });

  test('tells a manager that the team still has members', async () => {
    await renderProfile({ user: manager });

    await leaveTeam();

    expect(await screen.findByText(/The team still has members/)).toBeOnTheScreen();
  });

  test('is not offered to a director', async () => {
    await renderProfile({ user: await createDirector(project) });

    await screen.findByRole('button', { name: 'Sign out' });
    expect(screen.queryByRole('button', { name: 'Leave team' })).toBeNull();
  });
});

describe('Sign out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
  }

  test('ends the shift on the server first', async () => {
    const { services } = await renderProfile();
    const shift = await startShift(services);

    await signOut();

    await screen.findByLabelText('Mobile number');
    expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({ status: 'ended' });
  });

  test('says how many items are still queued', async () => {
    const { device, services } = await renderProfile();
    device.network.setIsOnline(false);
    await addLead(services);
    await addLead(services);

    await signOut();

    expect(await screen.findByText('2 items are still queued')).toBeOnTheScreen();
  });

  test('keeps a queued lead for the next sign-in', async () => {
    const { device, services } = await renderProfile();
    device.network.setIsOnline(false);
    const leadId = await addLead(services);
    await signOut();
    await pressButton('Sign out anyway');
    await screen.findByLabelText('Mobile number');
    device.network.setIsOnline(true);

    await signIn(services, prospector);

    const lead = await waitUntil(() => readDocument(`leads/${leadId}`));
    expect(lead.ownerId).toBe(prospector.id);
  });
});
