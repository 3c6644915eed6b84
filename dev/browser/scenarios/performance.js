// Performance for each role, and the lead export.

import { createStaffedProject } from '../../../__tests__/support/fixtures.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';
import { selectPeriod } from '../supervisorSteps.js';
import { waitForData } from '../waitForData.js';

async function openPerformance(page, t) {
  await clickTab(page, t('tabs.Performance'));
  await waitForData(page);
}

export default [
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, captureLoaded, t, goOffline }) {
      await openPerformance(page, t);
      await selectPeriod({ page, t }, 'week');
      await captureLoaded('week');
      await clickButton(page, t('ranking:score.title'));
      await capture('score');
      await clickButton(page, t('actions.done'));
      await clickButton(page, t('ranking:subjects.team'));
      await waitForData(page);
      await goOffline();
      await capture('teams offline');
      await selectPeriod({ page, t }, 'month');
      await capture('offline without figures');
    },
  },
  {
    name: 'places',
    login: 'manager',
    async run({ page, captureLoaded, t }) {
      await openPerformance(page, t);
      await selectPeriod({ page, t }, 'week');
      await clickButton(page, t('ranking:previous.week'));
      await captureLoaded('previous week');
      await clickButton(page, t('ranking:subjects.scenario'));
      await captureLoaded('scenarios');
      await clickButton(page, t('ranking:subjects.place'));
      await captureLoaded('places');
      await page.getByTestId('source-row').first().click();
      await captureLoaded('leads');
    },
  },
  {
    name: 'prospector',
    login: { id: 'luo-xin' },
    async run({ page, capture, captureLoaded, t }) {
      await openPerformance(page, t);
      await capture('today');
      await selectPeriod({ page, t }, 'month');
      await clickButton(page, t('ranking:scope.showProject'));
      await captureLoaded('month');
    },
  },
  {
    name: 'first opened offline',
    login: 'prospector',
    async run({ page, capture, t, goOffline }) {
      await waitForData(page);
      await goOffline();
      await openPerformance(page, t);
      await capture();
    },
  },
  {
    name: 'director',
    login: 'director',
    async run({ page, captureLoaded, t }) {
      await openPerformance(page, t);
      await selectPeriod({ page, t }, 'month');
      await captureLoaded('month');
    },
  },
  {
    name: 'states',
    login: async () => (await createStaffedProject()).prospector,
    async run({ page, capture, t, failBackend, restoreBackend, stallBackend }) {
      await openPerformance(page, t);
      await capture('empty');
      await failBackend('rankings');
      await selectPeriod({ page, t }, 'month');
      await waitForText(page, t('loadError.title'));
      await capture('error');
      await restoreBackend();
      await stallBackend();
      await clickButton(page, t('actions.retry'));
      await capture('loading');
    },
  },
  {
    name: 'export',
    login: 'manager',
    async run({ page, capture, t, failBackend, restoreBackend, stallBackend, goOffline }) {
      await clickTab(page, t('tabs.Leads'));
      await waitForData(page);
      await clickButton(page, t('csvExport:leads.title'));
      await failBackend('runAggregationQuery');
      await clickButton(page, t('csvExport:leads.action'));
      await waitForText(page, t('actions.retry'));
      await capture('error');
      await restoreBackend();
      await stallBackend('runQuery');
      await clickButton(page, t('actions.retry'));
      await capture('running');
      await clickButton(page, t('actions.cancel'));
      await goOffline();
      await clickButton(page, t('csvExport:leads.title'));
      await capture('offline');
    },
  },
];
