// Check-in. The phone is offline, so the seeded project does not change.

import { HOUR_MS } from '../../../domain/time.js';
import { pressButton, waitForText } from '../taskSteps.js';

async function openCheckIn({ page, t, goOffline, moveTo }, position) {
  await waitForText(page, 'Metro exit 3 booth');
  await goOffline();
  await moveTo(position);
  await pressButton(page, t('checkIn:action'));
  await waitForText(page, t('checkIn:problemTitles.offShift'));
}

async function startShift({ page, t }) {
  await pressButton(page, t('checkIn:position.startShift'));
  await pressButton(page, t('shift:intro.confirm'));
  await pressButton(page, t('shift:background.allow'));
  await waitForText(page, t('checkIn:position.distanceLabel'));
}

export default [
  {
    name: 'valid',
    login: 'prospector',
    async run(scene) {
      const { page, capture, t } = scene;
      await openCheckIn(scene, 'nearCheckIn');
      await capture('offShift');
      await startShift(scene);
      await capture('inRange');
      await pressButton(page, t('checkIn:camera.open'));
      await capture('camera');
      await pressButton(page, t('checkIn:camera.takePhoto'));
      await capture('review');
      await pressButton(page, t('checkIn:action'));
      await waitForText(page, t('checkIn:success.title'));
      await capture('pending');
      await pressButton(page, t('actions.done'));
      await capture('home');
    },
  },
  {
    name: 'refused',
    login: 'prospector',
    async run(scene) {
      const { page, capture, t, moveTo } = scene;
      const setIsMocked = (isMocked) =>
        page.evaluate((fields) => window.footfall.device.location.setPosition(fields), {
          isMocked,
        });
      await openCheckIn(scene, 'farFromCheckIn');
      await startShift(scene);
      await capture('outsideRadius');
      await setIsMocked(true);
      await pressButton(page, t('checkIn:position.measureAgain'));
      await capture('mocked');
      await setIsMocked(false);
      await moveTo('nearCheckIn');
      await pressButton(page, t('checkIn:position.measureAgain'));
      await page.evaluate(() => window.footfall.device.camera.setRequestAnswer('denied'));
      await pressButton(page, t('checkIn:camera.open'));
      await capture('cameraDenied');
      await page.evaluate(
        (durationMs) => window.footfall.device.clock.advance(durationMs),
        8 * HOUR_MS,
      );
      await waitForText(page, t('checkIn:problemTitles.windowEnded'));
      await capture('windowEnded');
    },
  },
];
