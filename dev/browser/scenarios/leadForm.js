// Add lead. Shifts and leads are saved offline, so the seeded project does not change.

import { clickButton, clickTab, waitForText } from '../pageSteps.js';

async function openForm({ page, t }) {
  await clickTab(page, t('tabs.Leads'));
  await page.getByTestId('lead-row').first().waitFor();
  await clickButton(page, t('lead:addLead'));
}

function getField({ page, t }, fieldName) {
  return page.getByRole('textbox', { name: t(`lead:form.${fieldName}`) });
}

function startShift(page) {
  return page.evaluate(async () => {
    const { device, services } = window.footfall;
    device.location.setPermission({ level: 'background' });
    await services.tracker.startShift();
  });
}

export default [
  {
    name: 'add',
    login: 'prospector',
    async run({ page, capture, t }) {
      await openForm({ page, t });
      await capture('empty');
      await clickButton(page, t('lead:form.saveLead'));
      await capture('invalid');
      await getField({ page, t }, 'phone').fill('+86 139-0000-2417');
      await waitForText(page, t('lead:duplicate.title'));
      await capture('duplicate');
      await getField({ page, t }, 'notes').fill('Wants a south-facing flat.');
      await capture('duplicate with notes');
      await getField({ page, t }, 'phone').fill('13800138000');
      await getField({ page, t }, 'name').fill('Qian Lu');
      await waitForText(page, t('lead:duplicate.available'));
      await capture('filled');
      await clickButton(page, t('lead:form.sourceTask'));
      await capture('tasks');
    },
  },
  {
    name: 'offline',
    login: 'prospector',
    async run({ page, capture, t, goOffline }) {
      await openForm({ page, t });
      await waitForText(page, t('lead:form.sourceTask'));
      await goOffline();
      await startShift(page);
      await getField({ page, t }, 'phone').pressSequentially('13800138000');
      await getField({ page, t }, 'name').and(page.locator(':focus')).fill('Qian Lu');
      await capture();
      await clickButton(page, t('lead:form.saveLead'));
      await capture('saved');
      await clickButton(page, t('ui:back'));
      await capture('list');
    },
  },
];
