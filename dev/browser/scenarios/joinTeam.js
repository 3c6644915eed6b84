import { createProject, createTeam, createUser } from '../../../__tests__/support/fixtures.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';

async function openInvite({ page, t }) {
  await clickTab(page, t('tabs.Profile'));
  await clickButton(page, t('profile:team'));
  await clickButton(page, t('team:invite.action'));
}

export default [
  {
    name: 'join',
    login: () => createUser(),
    async run({ page, capture, t, openLink, goOffline }) {
      await capture();
      await clickButton(page, t('team:join.enableCamera'));
      await capture('camera');
      await openLink('join/ZZ22ZZ22');
      await waitForText(page, t('team:errors.inviteInvalid'));
      await capture('invalid');
      await openLink('join/EAST7K2M');
      await waitForText(page, t('team:join.invitedTo'));
      await capture('found');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'removed without camera',
    login: 'teamlessProspector',
    async run({ page, capture, t }) {
      await page.evaluate(() => {
        window.footfall.device.camera.setRequestAnswer('denied');
        window.footfall.services.preferences.setState({ removedFromTeamName: 'East Team' });
      });
      await clickButton(page, t('team:join.enableCamera'));
      await capture();
    },
  },
  {
    name: 'link refused',
    login: 'newMember',
    async run({ capture, openLink }) {
      await openLink('join/EAST7K2M');
      await capture();
    },
  },
  {
    name: 'create',
    async login() {
      const projects = [await createProject(), await createProject({ name: 'Harbor Heights' })];
      return createUser({ role: 'manager', grantedProjectIds: projects.map(({ id }) => id) });
    },
    async run({ page, capture, t }) {
      await clickButton(page, t('team:create.submit'));
      await capture('invalid');
      await page.getByLabel(t('team:create.name')).fill('North Team');
      await clickButton(page, t('team:project'));
      await page.getByRole('radio', { name: 'Harbor Heights' }).click();
      await capture();
      await clickButton(page, t('team:create.submit'));
      await page.getByLabel(t('team:invite.qrLabel')).waitFor();
      await capture('done');
    },
  },
  {
    name: 'create with a taken name',
    async login() {
      const project = await createProject();
      await createTeam(project, { name: 'North Team' });
      return createUser({ role: 'manager', grantedProjectIds: [project.id] });
    },
    async run({ page, capture, t }) {
      await page.getByLabel(t('team:create.name')).fill('North Team');
      await clickButton(page, t('team:create.submit'));
      await waitForText(page, t('team:errors.nameTaken'));
      await capture();
    },
  },
  {
    name: 'create loading',
    login: null,
    async run({ capture, signIn, stallBackend }) {
      await stallBackend('batchGet');
      await signIn('teamlessManager');
      await capture();
    },
  },
  {
    name: 'create error',
    login: null,
    async run({ capture, signIn, failBackend, goOffline }) {
      await failBackend('batchGet');
      await signIn('teamlessManager');
      await capture();
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'create without grant',
    login: () => createUser({ role: 'manager' }),
    async run({ page, capture, t }) {
      await waitForText(page, t('team:create.noGrantTitle'));
      await capture();
    },
  },
  {
    name: 'invite loading',
    login: null,
    async run({ page, capture, t, signIn, stallBackend }) {
      await stallBackend('teams');
      await signIn('manager');
      await openInvite({ page, t });
      await capture();
    },
  },
  {
    name: 'invite error',
    login: null,
    async run({ page, capture, t, signIn, failBackend }) {
      await failBackend('teams');
      await signIn('manager');
      await openInvite({ page, t });
      await capture();
    },
  },
];
