// A shift on another phone, full storage, inexact alarms and the diagnostics row.

import {
  createStaffedProject,
  createUniqueId,
  saveDocument,
} from '../../../__tests__/support/fixtures.js';
import { buildShift } from '../../../domain/shift/shift.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { scrollToText, waitForText } from '../pageSteps.js';

function startShiftWithFullStorage(page) {
  return page.evaluate(async (durationMs) => {
    const { device, services } = window.footfall;
    device.exactAlarms.setIsAllowed(false);
    device.location.setPermission({ level: 'background' });
    await services.tracker.startShift();
    device.storage.multiSet = () => Promise.reject(new Error('SQLITE_FULL'));
    device.clock.advance(durationMs);
    await device.location.emitFix();
  }, MINUTE_MS);
}

export default [
  {
    name: 'problems',
    login: null,
    async run({ page, capture, signIn, t }) {
      const { project, prospector } = await createStaffedProject();
      const shift = buildShift({
        id: createUniqueId(),
        user: prospector,
        startedAt: Date.now() - 40 * MINUTE_MS,
        utcOffsetMinutes: project.utcOffsetMinutes,
      });
      await saveDocument('shifts', shift);
      await signIn(prospector);
      await waitForText(page, t('shift:otherPhone.title'));
      await capture('other phone');
      await startShiftWithFullStorage(page);
      await waitForText(page, t('shift:warnings.storageFull.title'));
      await capture('storage full');
      await page.getByText(t('shift:warnings.storageFull.title')).click();
      await scrollToText(page, t('shift:health.battery.title'));
      await capture('health');
      await scrollToText(page, t('shift:diagnostics.caption'));
      await capture('diagnostics');
    },
  },
];
