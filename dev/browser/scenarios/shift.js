// The prospector's Home, the shift sheets, Tracking health and the shift summary. No shift reaches
// the server: its uploads are held, or the phone is offline.

import { createStaffedProject, saveDocument } from '../../../__tests__/support/fixtures.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { clickButton, scrollToText, waitForText } from '../pageSteps.js';
import { startWalkedShift } from '../shiftSteps.js';
import { waitForData } from '../waitForData.js';

const LONG_NAMES = {
  words: 'Alexandria Montgomery-Featherstone',
  chinese: '阿卜杜热合曼·买买提艾力',
  'one word': 'Venkatanarasimharaju',
};

function setLocationPermission(page, changes) {
  return page.evaluate((permission) => {
    window.footfall.device.location.setPermission(permission);
    return window.footfall.services.tracker.syncTrackingState();
  }, changes);
}

async function startUnsentShift({ page, stallBackend }) {
  await waitForData(page);
  await stallBackend('documents:commit');
  await startWalkedShift(page);
}

export default [
  {
    name: 'start',
    login: 'prospector',
    async run({ page, capture, captureLoaded, t }) {
      await captureLoaded('off shift');
      await page.getByText(t('shift:links.healthCaption')).scrollIntoViewIfNeeded();
      await capture('end of home');
      await clickButton(page, t('shift:hero.start'));
      await capture('intro');
      await clickButton(page, t('shift:intro.confirm'));
      await capture('background');
    },
  },
  {
    name: 'blocked',
    login: 'newMember',
    async run({ page, capture, captureLoaded, t }) {
      await captureLoaded('empty home');
      await setLocationPermission(page, { level: 'denied' });
      await clickButton(page, t('shift:hero.start'));
      await clickButton(page, t('shift:intro.confirm'));
      await capture('denied');
      for (const [stateName, permission] of [
        ['approximate', { level: 'foreground', isPrecise: false }],
        ['services off', { areServicesEnabled: false }],
      ]) {
        await clickButton(page, t('shift:notNow'));
        await setLocationPermission(page, permission);
        await clickButton(page, t('shift:hero.start'));
        await capture(stateName);
      }
    },
  },
  {
    name: 'active',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await startUnsentShift(scenario);
      await capture('home');
      await clickButton(page, t('shift:hero.stop'));
      await capture('stop');
      await clickButton(page, t('shift:stop.confirm'));
      await capture('summary');
      await scenario.goOffline();
      await scrollToText(page, t('shift:summary.offline'));
      await capture('offline summary');
    },
  },
  {
    name: 'expired',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await startUnsentShift(scenario);
      await page.evaluate(() => {
        const { device, services } = window.footfall;
        device.clock.setNow(services.tracker.store.getState().shift.expiresAt);
        return services.tracker.syncTrackingState();
      });
      await waitForText(page, t('shift:summary.expired'));
      await capture('summary');
    },
  },
  {
    name: 'warnings',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await startUnsentShift(scenario);
      await scenario.goOffline();
      await setLocationPermission(page, { level: 'foreground' });
      await capture('foreground');
      await page.evaluate((durationMs) => {
        const { device, services } = window.footfall;
        device.battery.setIsOptimizationEnabled(true);
        device.location.setHasSignal(false);
        device.clock.advance(durationMs);
        return services.tracker.syncTrackingState();
      }, 20 * MINUTE_MS);
      await setLocationPermission(page, { level: 'denied' });
      await capture('revoked after interruption');
      await page.getByText(t('shift:interruption.prompt')).click();
      await capture('health');
      await page.getByText(t('shift:manufacturers.openSettings')).scrollIntoViewIfNeeded();
      await capture('health steps');
    },
  },
  {
    name: 'healthy',
    login: null,
    async run(scenario) {
      const { page, capture, t } = scenario;
      await scenario.stallBackend('routeSegments');
      await scenario.signIn('prospector');
      await capture('loading home');
      await setLocationPermission(page, { level: 'background' });
      await page.evaluate(() => window.footfall.device.notifications.setPermission('granted'));
      await clickButton(page, t('shift:links.health'));
      await capture();
    },
  },
  {
    name: 'unavailable home',
    login: null,
    async run({ page, capture, t, signIn, failBackend, goOffline }) {
      await failBackend('collectionId');
      await signIn('prospector');
      await waitForText(page, t('loadError.title'));
      await capture('error');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'long name',
    login: null,
    async run({ capture, signIn }) {
      const { prospector } = await createStaffedProject();
      await signIn(prospector);
      for (const [stateName, displayName] of Object.entries(LONG_NAMES)) {
        await saveDocument('users', { ...prospector, displayName });
        await capture(stateName);
      }
    },
  },
];
