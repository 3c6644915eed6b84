// The pictures that the README shows.

import { clickButton, clickTab, waitForText } from '../pageSteps.js';
import { startWalkedShift } from '../shiftSteps.js';
import { selectPeriod } from '../supervisorSteps.js';

export default [
  {
    name: 'prospector',
    login: 'prospector',
    async run({ page, capture, t, discardWrites, openLink }) {
      await waitForText(page, 'Riverside office towers');
      await waitForText(page, 'Zhao Min');
      await discardWrites();
      await startWalkedShift(page);
      await page.evaluate(() => window.footfall.services.queue.flush());
      await capture('home');

      await openLink('leads/chen-jing');
      await waitForText(page, 'Gao Yu');
      await capture('lead detail');
      await clickButton(page, t('ui:back'));

      await clickButton(page, t('shift:hero.addLead'));
      const getField = (name) => page.getByRole('textbox', { name: t(`lead:form.${name}`) });
      await getField('phone').fill('13800138000');
      await getField('name').fill('Qian Lu');
      await getField('notes').fill('Three bedrooms. Free on Sunday.');
      await page.getByRole('radio', { name: t('lead:intentions.A') }).click();
      await waitForText(page, t('lead:duplicate.available'));
      await capture('add lead');
    },
  },
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, captureLoaded, t }) {
      await clickTab(page, t('tabs.Map'));
      await page.getByTestId('member-row-zhang-wei').dispatchEvent('click');
      await waitForText(page, t('map:member.replay'));
      await capture('live map');

      await clickTab(page, t('tabs.Performance'));
      await selectPeriod({ page, t }, 'week');
      await captureLoaded('performance');
    },
  },
];
