import { updateFields } from '../../../__tests__/support/auth/accountFixtures.js';
import {
  createDirector,
  createMember,
  createProject,
  createTeam,
} from '../../../__tests__/support/fixtures.js';
import { createLead } from '../../../__tests__/support/lead/leadFixtures.js';
import { createRoute } from '../../../__tests__/support/shift/routeFixtures.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';
import { getSeedText } from '../seedText.js';

async function openTeam({ page, t }) {
  await clickTab(page, t('tabs.Profile'));
  await clickButton(page, t('profile:team'));
}

export default [
  {
    name: 'team',
    login: 'manager',
    async run({ page, capture, t, goOffline }) {
      await openTeam({ page, t });
      await waitForText(page, t('map:states.notStarted'));
      await capture();
      await clickButton(page, 'Guo Tao');
      await capture('member');
      await clickButton(page, t('team:members.remove'));
      await capture('remove');
      await page.getByRole('button', { name: t('team:removal.recipient') }).click();
      await capture('recipient');
      await page.getByRole('radio', { name: getSeedText('Li Na') }).click();
      await clickButton(page, t('actions.cancel'));
      await goOffline();
      await capture('offline');
      await clickButton(page, t('team:invite.action'));
      await capture('invite');
      await clickButton(page, t('team:invite.regenerate'));
      await capture('regenerate offline');
    },
  },
  {
    name: 'last member',
    async login() {
      const project = await createProject();
      const { team, manager } = await createTeam(project, { inviteExpiresAt: Date.now() });
      const member = await createMember(team);
      await createLead(member);
      await createRoute(member, project);
      return manager;
    },
    async run({ page, capture, t }) {
      await openTeam({ page, t });
      await clickButton(page, t('team:invite.action'));
      await capture('expired invite');
      await clickButton(page, t('ui:back'));
      await clickButton(page, 'Li Na');
      await clickButton(page, t('team:members.remove'));
      await clickButton(page, t('team:removal.confirm'));
      await waitForText(page, t('team:removal.doneTitle', { name: 'Li Na' }));
      await waitForText(page, t('team:members.emptyTitle'));
      await capture('removed');
    },
  },
  {
    name: 'closed team',
    login: null,
    async run({ page, capture, t, signIn }) {
      const project = await createProject();
      const { team } = await createTeam(project);
      await signIn(await createDirector(project));
      await clickButton(page, team.name);
      await updateFields(`teams/${team.id}`, { archivedAt: Date.now() });
      await waitForText(page, t('home:team.closedTitle'));
      await capture();
    },
  },
  {
    name: 'loading',
    login: null,
    async run({ page, capture, t, signIn, stallBackend, goOffline }) {
      await stallBackend('collectionId');
      await signIn('manager');
      await openTeam({ page, t });
      await capture();
      await clickButton(page, t('team:invite.action'));
      await goOffline();
      await capture('invite offline');
    },
  },
  {
    name: 'error',
    login: null,
    async run({ page, capture, t, signIn, failBackend }) {
      await failBackend('collectionId');
      await signIn('manager');
      await openTeam({ page, t });
      await capture();
    },
  },
];
