// Route replay: a prospector's own days in each state, and a member's day for supervisors.

import { DAY_MS } from '../../../domain/time.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';
import { waitForData } from '../waitForData.js';

async function waitForRoute(page) {
  await page.getByTestId('replay-status').waitFor();
  await waitForData(page);
}

async function openOwnRoute({ page, t }) {
  await clickButton(page, t('shift:hero.openRoute'));
  await waitForRoute(page);
}

function createSupervisorScenario(login) {
  return {
    name: login,
    login,
    async run(scenario) {
      const { page, t } = scenario;
      await clickTab(page, t('tabs.Map'));
      await page.getByRole('button', { name: '刘佳' }).last().dispatchEvent('click');
      await clickButton(page, t('map:member.replay'));
      await waitForRoute(page);
      await scenario.capture();
    },
  };
}

export default [
  {
    name: 'own',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await openOwnRoute(scenario);
      await capture('today');
      await page.getByTestId('replay-event').nth(4).click();
      await capture('event');
      await clickButton(page, t('replay:previousDay'));
      await waitForRoute(page);
      await clickButton(page, t('replay:play'));
      await capture('playing');
      await page.evaluate(
        (timestampMs) => window.footfall.device.pickers.setNextDate(timestampMs),
        Date.now() - 60 * DAY_MS,
      );
      await clickButton(page, t('replay:chooseDay', { day: t('time.yesterday') }));
      await waitForText(page, t('replay:empty.title'));
      await capture('empty');
    },
  },
  {
    name: 'faults',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await openOwnRoute(scenario);
      await scenario.failBackend('routeSegments');
      await clickButton(page, t('replay:previousDay'));
      await page.getByRole('button', { name: t('actions.retry') }).waitFor();
      await capture('error');
      await scenario.restoreBackend();
      await scenario.stallBackend('routeSegments');
      await clickButton(page, t('replay:previousDay'));
      await capture('loading');
      await scenario.goOffline();
      await capture('offline');
    },
  },
  createSupervisorScenario('manager'),
  createSupervisorScenario('director'),
];
