// Performance for each role, and the lead export.

import { createStaffedProject } from '../../../__tests__/support/fixtures.js';

const DATA_DELAY_MS = 1500;

async function openTab(page, t, tabName) {
  await page.getByRole('tab', { name: t(`tabs.${tabName}`) }).click();
  await page.waitForTimeout(DATA_DELAY_MS);
}

async function pressControl(page, role, name) {
  await page.getByRole(role, { name }).click();
  await page.waitForTimeout(DATA_DELAY_MS);
}

function waitForRanking(page, t) {
  return page.getByRole('progressbar', { name: t('ui:loading') }).waitFor({ state: 'hidden' });
}

export default [
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, goOffline }) {
      await openTab(page, t, 'Performance');
      await pressControl(page, 'radio', t('periods.week'));
      await waitForRanking(page, t);
      await capture('week');
      await pressControl(page, 'button', t('performance:score.title'));
      await capture('score');
      await pressControl(page, 'button', t('actions.done'));
      await page.getByRole('button', { name: t('performance:subjects.team'), exact: true }).click();
      await goOffline();
      await capture('teams offline');
      await pressControl(page, 'radio', t('periods.month'));
      await capture('offline without figures');
    },
  },
  {
    name: 'prospector',
    login: async () => ({ id: 'luo-xin' }),
    async run({ page, capture, t }) {
      await openTab(page, t, 'Performance');
      await waitForRanking(page, t);
      await capture('today');
      await pressControl(page, 'radio', t('periods.month'));
      await pressControl(page, 'button', t('performance:scope.showProject'));
      await waitForRanking(page, t);
      await capture('month');
      const ownRank = t('performance:ownRank.member', { rank: '\\d+', total: '\\d+' });
      await pressControl(page, 'button', new RegExp(ownRank));
      await capture('own row');
    },
  },
  {
    name: 'director',
    login: 'director',
    async run({ page, capture, t }) {
      await openTab(page, t, 'Performance');
      await pressControl(page, 'radio', t('periods.month'));
      await waitForRanking(page, t);
      await capture('month');
    },
  },
  {
    name: 'states',
    login: async () => (await createStaffedProject()).prospector,
    async run({ page, capture, t, failBackend, restoreBackend, stallBackend }) {
      await openTab(page, t, 'Performance');
      await waitForRanking(page, t);
      await capture('empty');
      await failBackend('rankings');
      await pressControl(page, 'radio', t('periods.month'));
      await capture('error');
      await restoreBackend();
      await stallBackend();
      await pressControl(page, 'button', t('actions.retry'));
      await capture('loading');
    },
  },
  {
    name: 'export',
    login: 'manager',
    async run({ page, capture, t, failBackend, restoreBackend, stallBackend, goOffline }) {
      await openTab(page, t, 'Leads');
      await pressControl(page, 'button', t('csvExport:leads.title'));
      await failBackend('runAggregationQuery');
      await pressControl(page, 'button', t('csvExport:leads.action'));
      await capture('error');
      await restoreBackend();
      await stallBackend('runQuery');
      await pressControl(page, 'button', t('actions.retry'));
      await capture('running');
      await pressControl(page, 'button', t('actions.cancel'));
      await goOffline();
      await pressControl(page, 'button', t('csvExport:leads.title'));
      await capture('offline');
    },
  },
];
