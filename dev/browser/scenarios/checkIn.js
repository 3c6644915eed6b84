// Check-in. The phone is offline, so the seeded project does not change.

import { HOUR_MS } from '../../../domain/time.js';
import { clickButton, waitForText } from '../pageSteps.js';
import { getSeedText } from '../seedText.js';

async function openCheckIn({ page, t, goOffline, moveTo }, position) {
  await waitForText(page, 'Metro exit 3 booth');
  await goOffline();
  await moveTo(position);
  await clickButton(page, t('checkIn:action'));
  await waitForText(page, t('checkIn:problemTitles.offShift'));
}

async function startShift({ page, t }) {
  await clickButton(page, t('checkIn:position.startShift'));
  await clickButton(page, t('shift:intro.confirm'));
  await clickButton(page, t('shift:background.allow'));
  await waitForText(page, t('checkIn:position.distanceLabel'));
}

function changeLocationSettings(page, permission) {
  return page.evaluate((changes) => {
    const { appState, location } = window.footfall.device;
    appState.setIsActive(false);
    location.setPermission(changes);
    appState.setIsActive(true);
  }, permission);
}

function advanceClock(page, durationMs) {
  return page.evaluate((ms) => window.footfall.device.clock.advance(ms), durationMs);
}

export default [
  {
    name: 'valid',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await openCheckIn(scenario, 'nearCheckIn');
      await capture('offShift');
      await startShift(scenario);
      await capture('inRange');
      await clickButton(page, t('checkIn:camera.open'));
      await capture('camera');
      await clickButton(page, t('checkIn:camera.takePhoto'));
      await page.getByLabel(t('checkIn:review.photoLabel')).waitFor();
      await capture('review');
      await clickButton(page, t('checkIn:action'));
      await waitForText(page, t('checkIn:success.title'));
      await capture('pending');
      await clickButton(page, t('actions.done'));
      await capture('home');
    },
  },
  {
    name: 'missed',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t, moveTo } = scenario;
      await openCheckIn(scenario, 'nearCheckIn');
      await startShift(scenario);
      await clickButton(page, t('checkIn:camera.open'));
      await moveTo('farFromCheckIn');
      await clickButton(page, t('checkIn:camera.takePhoto'));
      await page.getByRole('alert').waitFor();
      await capture('photoOutsideRadius');
      await clickButton(page, t('checkIn:review.retake'));
      await advanceClock(page, 8 * HOUR_MS);
      await clickButton(page, t('checkIn:position.goBack'));
      await page.getByText(t('checkIn:missed'), { exact: true }).scrollIntoViewIfNeeded();
      await capture('home');
      await page.getByText(getSeedText('Metro exit 3 booth')).first().click();
      await waitForText(page, t('task:results.ownTitle'));
      await capture('detail');
    },
  },
  {
    name: 'location',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await openCheckIn(scenario, 'farFromCheckIn');
      await startShift(scenario);
      await changeLocationSettings(page, { level: 'denied' });
      await waitForText(page, t('checkIn:problemTitles.denied'));
      await capture('denied');
      await page.evaluate(() => {
        window.footfall.device.location.getCurrentFix = () => new Promise(() => {});
      });
      await changeLocationSettings(page, { level: 'background' });
      await waitForText(page, t('checkIn:position.locating'));
      await capture('loading');
    },
  },
  {
    name: 'refused',
    login: 'prospector',
    async run(scenario) {
      const { page, capture, t, moveTo } = scenario;
      const setIsMocked = (isMocked) =>
        page.evaluate((fields) => window.footfall.device.location.emitFix(fields), {
          isMocked,
        });
      await openCheckIn(scenario, 'farFromCheckIn');
      await startShift(scenario);
      await capture('outsideRadius');
      await setIsMocked(true);
      await waitForText(page, t('checkIn:problemTitles.mocked'));
      await capture('mocked');
      await setIsMocked(false);
      await moveTo('nearCheckIn');
      await page.evaluate(() => window.footfall.device.camera.setRequestAnswer('denied'));
      await clickButton(page, t('checkIn:camera.open'));
      await capture('cameraDenied');
      await advanceClock(page, 8 * HOUR_MS);
      await waitForText(page, t('checkIn:problemTitles.windowEnded'));
      await capture('windowEnded');
    },
  },
];
