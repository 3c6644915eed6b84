import { screen } from '@testing-library/react-native';

import { transferTeam } from '../../../scripts/commands/transferTeam.js';
import { saveGrant } from '../../support/auth/accountFixtures.js';
import { openProfile } from '../../support/auth/accountSteps.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createMember, createProject, createTeam } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userSteps.js';

let team;
let manager;

enableCloudFunctions();

beforeEach(async () => {
  ({ team, manager } = await createTeam(await createProject()));
});

test('a manager who leaves moves on to Create team', async () => {
  await renderApp({ user: manager });
  await screen.findByText(/Valid until/);
  await openProfile();
  await pressButton('Leave team');

  await pressButton('Leave');

  expect(await screen.findByLabelText('Team name')).toBeOnTheScreen();
});

test("a manager who is replaced no longer sees the team's leads", async () => {
  const successor = await createMember(team);
  await saveGrant({ projectId: team.projectId, phone: successor.phone, role: 'manager' });
  await createLead(successor, { name: 'Chen Jing' });
  await renderApp({ user: manager });
  await screen.findByText(/Valid until/);
  await pressControl('tab', 'Leads');
  await screen.findByText('Chen Jing');

  await transferTeam({ from: manager.phone, to: successor.phone });

  expect(await screen.findByText("You're no longer in East Team")).toBeOnTheScreen();
  expect(screen.queryByText('Chen Jing')).toBeNull();
});
