// The prospector's Home, the shift sheets, Tracking health and the shift summary. No shift reaches
// the server: its uploads are held, or the phone is offline.

import { MINUTE_MS } from '../../../domain/time.js';
import { startWalkedShift } from '../shiftSteps.js';

const DATA_DELAY_MS = 2500;

function pressButton({ page, t }, key) {
  return page
    .getByRole('button', { name: t(key) })
    .last()
    .click();
}

function setLocationPermission(page, changes) {
  return page.evaluate((permission) => {
    window.footfall.device.location.setPermission(permission);
    return window.footfall.services.tracker.refresh();
  }, changes);
}

async function walkShift({ page, stallBackend }) {
  await page.waitForTimeout(DATA_DELAY_MS);
  await stallBackend('documents:commit');
  await startWalkedShift(page);
}

export default [
  {
    name: 'start',
    login: 'prospector',
    async run(scene) {
      const { page, capture, t } = scene;
      await page.waitForTimeout(DATA_DELAY_MS);
      await capture('off shift');
      await page.getByText(t('shift:links.healthCaption')).scrollIntoViewIfNeeded();
      await capture('end of home');
      await pressButton(scene, 'shift:hero.start');
      await capture('intro');
      await pressButton(scene, 'shift:intro.confirm');
      await capture('background');
    },
  },
  {
    name: 'blocked',
    login: 'newMember',
    async run(scene) {
      const { page, capture } = scene;
      await page.waitForTimeout(DATA_DELAY_MS);
      await capture('empty home');
      await setLocationPermission(page, { level: 'denied' });
      await pressButton(scene, 'shift:hero.start');
      await pressButton(scene, 'shift:intro.confirm');
      await capture('denied');
      for (const [stateName, permission] of [
        ['approximate', { level: 'foreground', isPrecise: false }],
        ['services off', { areServicesEnabled: false }],
      ]) {
        await pressButton(scene, 'shift:notNow');
        await setLocationPermission(page, permission);
        await pressButton(scene, 'shift:hero.start');
        await capture(stateName);
      }
    },
  },
  {
    name: 'active',
    login: 'prospector',
    async run(scene) {
      await walkShift(scene);
      await scene.capture('home');
      await pressButton(scene, 'shift:hero.stop');
      await scene.capture('stop');
      await pressButton(scene, 'shift:stop.confirm');
      await scene.capture('summary');
      await scene.goOffline();
      await scene.capture('offline summary');
    },
  },
  {
    name: 'warnings',
    login: 'prospector',
    async run(scene) {
      const { page, capture, t } = scene;
      await walkShift(scene);
      await scene.goOffline();
      await setLocationPermission(page, { level: 'foreground' });
      await capture('foreground');
      await page.evaluate((durationMs) => {
        const { device, services } = window.footfall;
        device.battery.setIsOptimizationEnabled(true);
        device.location.setHasSignal(false);
        device.clock.advance(durationMs);
        return services.tracker.refresh();
      }, 20 * MINUTE_MS);
      await setLocationPermission(page, { level: 'denied' });
      await capture('revoked after interruption');
      await pressButton(scene, 'shift:interruption.prompt');
      await capture('health');
      await page.getByText(t('shift:manufacturers.openSettings')).scrollIntoViewIfNeeded();
      await capture('health steps');
    },
  },
  {
    name: 'healthy',
    login: null,
    async run(scene) {
      const { page, capture } = scene;
      await scene.stallBackend('routeSegments');
      await scene.signIn('prospector');
      await capture('loading home');
      await setLocationPermission(page, { level: 'background' });
      await page.evaluate(() => window.footfall.device.notifications.setPermission('granted'));
      await pressButton(scene, 'shift:links.health');
      await capture();
    },
  },
];
