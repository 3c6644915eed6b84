// Route replay: a prospector's own days in each state, and a member's day for supervisors.

import { DAY_MS } from '../../../domain/time.js';

const DATA_DELAY_MS = 1500;

function pressButton({ page, t }, key, values) {
  return page.getByRole('button', { name: t(key, values), exact: true }).click();
}

async function waitForRoute({ page }) {
  await page.getByTestId('replay-status').waitFor();
  await page.waitForTimeout(DATA_DELAY_MS);
}

async function openOwnRoute(scene) {
  await pressButton(scene, 'shift:hero.openRoute');
  await waitForRoute(scene);
}

function createSupervisorScene(login) {
  return {
    name: login,
    login,
    async run(scene) {
      const { page, t } = scene;
      await page.getByRole('tab', { name: t('tabs.Map') }).click();
      await page.getByRole('button', { name: '刘佳' }).last().dispatchEvent('click');
      await pressButton(scene, 'map:member.replay');
      await waitForRoute(scene);
      await scene.capture();
    },
  };
}

export default [
  {
    name: 'own',
    login: 'prospector',
    async run(scene) {
      const { page, capture, t } = scene;
      await openOwnRoute(scene);
      await capture('today');
      await page.getByTestId('replay-event').nth(4).click();
      await capture('event');
      await pressButton(scene, 'replay:previousDay');
      await waitForRoute(scene);
      await pressButton(scene, 'replay:play');
      await capture('playing');
      await page.evaluate(
        (timestampMs) => window.footfall.device.pickers.setNextDate(timestampMs),
        Date.now() - 60 * DAY_MS,
      );
      await pressButton(scene, 'replay:chooseDay', { day: t('time.yesterday') });
      await page.getByText(t('replay:empty.title')).waitFor();
      await capture('empty');
    },
  },
  {
    name: 'faults',
    login: 'prospector',
    async run(scene) {
      const { page, capture, t } = scene;
      await openOwnRoute(scene);
      await scene.failBackend('routeSegments');
      await pressButton(scene, 'replay:previousDay');
      await page.getByRole('button', { name: t('actions.retry') }).waitFor();
      await capture('error');
      await scene.restoreBackend();
      await scene.stallBackend('routeSegments');
      await pressButton(scene, 'replay:previousDay');
      await capture('loading');
      await scene.goOffline();
      await capture('offline');
    },
  },
  createSupervisorScene('manager'),
  createSupervisorScene('director'),
];
