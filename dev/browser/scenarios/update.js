// The Update screen. The minimum is set on the phone alone, because in the shared database it would
// block every other scenario.

import { createStaffedProject } from '../../../__tests__/support/fixtures.js';
import { clickButton } from '../pageSteps.js';
import { startWalkedShift } from '../shiftSteps.js';

function requireUpdate(page, downloadUrl) {
  return page.evaluate((url) => {
    const { minimumVersion } = window.footfall.services;
    const minimum = { version: '2.1.0', androidUrl: url, iosUrl: url };
    minimumVersion.stop();
    minimumVersion.store.setState({ minimum, isUpdateRequired: true });
  }, downloadUrl);
}

async function addLeads() {
  const { leads } = window.footfall.services;
  for (const phone of ['13900005821', '13900005822', '13900005823']) {
    await leads.addLead({ id: phone, name: 'Zhou Yan', phone, intention: 'A', notes: '' });
  }
}

export default [
  {
    name: 'on shift',
    login: async () => (await createStaffedProject()).prospector,
    async run({ page, capture, t, goOffline }) {
      await goOffline();
      await startWalkedShift(page);
      await page.evaluate(addLeads);
      await requireUpdate(page, 'https://apps.example.com/footfall');
      await capture();
      await clickButton(page, t('shift:hero.stop'));
      await capture('stop');
      await clickButton(page, t('shift:stop.confirm'));
      await page.getByText(t('update:shift.title')).waitFor({ state: 'hidden' });
      await capture('stopped');
    },
  },
  {
    name: 'no link',
    login: 'newMember',
    async run({ page, capture }) {
      await requireUpdate(page, null);
      await capture();
    },
  },
];
