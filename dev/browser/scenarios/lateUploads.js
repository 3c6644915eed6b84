// A manager's view of records that arrived hours after their own time.

import { createStaffedProject } from '../../../__tests__/support/fixtures.js';
import { createFollowUp, createLead } from '../../../__tests__/support/lead/leadFixtures.js';
import { createShift } from '../../../__tests__/support/shift/routeFixtures.js';
import { HOUR_MS } from '../../../domain/time.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';

export default [
  {
    name: 'manager',
    async login() {
      const { project, manager, prospector } = await createStaffedProject();
      const lateTimes = { createdAt: Date.now() - 2 * HOUR_MS, uploadedAt: Date.now() };
      await createFollowUp(await createLead(prospector, lateTimes), lateTimes);
      await createLead(prospector, { name: 'Sun Hao' });
      await createShift(prospector, project, { uploadedAt: Date.now() });
      return manager;
    },
    async run({ page, capture, t }) {
      await clickTab(page, t('tabs.Map'));
      await waitForText(page, t('map:states.noSignal'));
      await capture('map');
      await clickTab(page, t('tabs.Leads'));
      await waitForText(page, 'Sun Hao');
      await capture('leads');
      await clickButton(page, 'Chen Jing');
      await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
      await capture('timeline');
    },
  },
];
