// The manager's and the director's Home, and a team as its director sees it.

import { createDirector, createProject, createTeam } from '../../../__tests__/support/fixtures.js';

const DATA_DELAY_MS = 3000;

function scrollToSection(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

export default [
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, goOffline }) {
      const showMore = page.getByRole('button', {
        name: new RegExp(t('attention:showMore', { rowCount: '\\d+' })),
      });
      await showMore.waitFor();
      await capture();
      await scrollToSection(page, t('tasks:today.title'));
      await capture('tasks');
      await showMore.click();
      await scrollToSection(page, t('attention:title'));
      await capture('alerts');
      await page.mouse.wheel(0, -5000);
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'new team',
    login: async () => (await createTeam(await createProject())).manager,
    async run({ page, capture, t }) {
      await page.getByText(t('attention:empty.title')).waitFor();
      await capture();
    },
  },
  {
    name: 'faults',
    login: 'manager',
    async run({ page, capture, restartApp, failBackend, restoreBackend, stallBackend }) {
      await failBackend('routeSegments');
      await restartApp();
      await page.waitForTimeout(DATA_DELAY_MS);
      await capture('error');
      await restoreBackend();
      await stallBackend();
      await restartApp();
      await capture('loading');
    },
  },
  {
    name: 'director',
    login: 'director',
    async run({ page, capture, t, goOffline }) {
      await page.getByRole('radio', { name: t('periods.week') }).click();
      await page.waitForTimeout(DATA_DELAY_MS);
      await capture();
      await scrollToSection(page, t('home:statuses.title'));
      await capture('statuses');
      const firstTeam = t('performance:rowLabel', { rank: 1, name: '.+', score: '\\d+' });
      await page.getByRole('button', { name: new RegExp(firstTeam) }).click();
      await page.waitForTimeout(DATA_DELAY_MS);
      await capture('team');
      await scrollToSection(page, t('tasks:today.title'));
      await capture('team tasks');
      await goOffline();
      await page.getByRole('radio', { name: t('periods.month') }).click();
      await capture('team offline');
    },
  },
  {
    name: 'new project',
    async login() {
      const project = await createProject();
      await createTeam(project);
      return createDirector(project);
    },
    async run({ page, capture }) {
      await page.waitForTimeout(DATA_DELAY_MS);
      await capture();
      await page.getByRole('button', { name: 'East Team' }).click();
      await page.waitForTimeout(DATA_DELAY_MS);
      await capture('team');
    },
  },
];
