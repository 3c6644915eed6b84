// The manager's and the director's Home, and a team as its director sees it.

import {
  createDirector,
  createMember,
  createProject,
  createTeam,
} from '../../../__tests__/support/fixtures.js';
import { createShift } from '../../../__tests__/support/shift/routeFixtures.js';
import { DAY_MS } from '../../../domain/time.js';
import { removeMember } from '../../../functions/src/team/removeMember.js';
import { waitForText } from '../pageSteps.js';
import { createEmptyTeamManager, selectPeriod } from '../supervisorSteps.js';

function scrollToSection(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

function createFaultScenario(login, collection) {
  return {
    name: `${login} faults`,
    login: null,
    async run({ page, capture, t, signIn, restartApp, failBackend, restoreBackend, stallBackend }) {
      await failBackend(collection);
      await signIn(login);
      await waitForText(page, t('loadError.title'));
      await capture('error');
      await restoreBackend();
      await stallBackend();
      await restartApp();
      await capture('loading');
    },
  };
}

export default [
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, goOffline }) {
      const showMoreLink = page.getByRole('button', {
        name: new RegExp(t('alert:showMore', { rowCount: '\\d+' })),
      });
      await showMoreLink.waitFor();
      await capture();
      await scrollToSection(page, t('task:today.title'));
      await capture('tasks');
      await showMoreLink.click();
      await scrollToSection(page, t('alert:title'));
      await capture('alerts');
      await page.mouse.wheel(0, -5000);
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'new team',
    login: createEmptyTeamManager,
    async run({ page, capture, t }) {
      await waitForText(page, t('alert:empty.title'));
      await capture();
    },
  },
  createFaultScenario('manager', 'shiftStatuses'),
  {
    name: 'director',
    login: 'director',
    async run({ page, capture, captureLoaded, t, goOffline }) {
      await captureLoaded();
      await scrollToSection(page, t('home:statuses.title'));
      await capture('statuses');
      const firstTeamLabel = t('ranking:rowLabel', { rank: 1, name: '.+', score: '\\d+' });
      await page.getByRole('button', { name: new RegExp(firstTeamLabel) }).click();
      await captureLoaded('team');
      await scrollToSection(page, t('task:today.title'));
      await capture('team tasks');
      await goOffline();
      await selectPeriod({ page, t }, 'month', 'periods');
      await capture('team offline');
    },
  },
  createFaultScenario('director', 'rankings'),
  {
    name: 'no teams',
    login: async () => createDirector(await createProject()),
    async run({ page, capture, t }) {
      await waitForText(page, t('home:teams.emptyTitle'));
      await scrollToSection(page, t('home:teams.title'));
      await capture();
    },
  },
  {
    name: 'archived team',
    async login() {
      const project = await createProject();
      await createTeam(project);
      const { team, manager } = await createTeam(project, { name: 'West Team' });
      for (const user of [await createMember(team), manager]) {
        await createShift(user, project, { startedAt: Date.now() - 9 * DAY_MS });
        await removeMember({ teamId: team.id, memberId: user.id });
      }
      return createDirector(project);
    },
    async run({ page, capture, t }) {
      await scrollToSection(page, t('team:former.archivedTitle'));
      await capture();
    },
  },
  {
    name: 'new project',
    async login() {
      const project = await createProject();
      await createTeam(project);
      return createDirector(project);
    },
    async run({ page, captureLoaded }) {
      await captureLoaded();
      await page.getByRole('button', { name: 'East Team' }).click();
      await captureLoaded('team');
    },
  },
];
