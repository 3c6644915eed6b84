// Adding leads in a row, call outcomes, the list's filters, and a major account's follow-ups.

import { clickButton, clickTab, scrollToText, waitForText } from '../pageSteps.js';

export default [
  {
    name: 'add another',
    login: 'prospector',
    async run({ page, capture, t, goOffline }) {
      await clickTab(page, t('tabs.Leads'));
      await waitForText(page, 'Chen Jing');
      await capture('list');
      await goOffline();
      await clickButton(page, t('lead:addLead'));
      await page.getByLabel(t('lead:form.phone'), { exact: true }).fill('13812345678');
      await page.getByLabel(t('lead:form.name'), { exact: true }).fill('Ms Tang');
      await clickButton(page, t('lead:form.saveAndAdd'));
      await waitForText(page, t('lead:form.saved', { name: 'Ms Tang' }));
      await capture();
    },
  },
  {
    name: 'call outcome',
    login: 'prospector',
    async run({ page, capture, t, openLink }) {
      await openLink('leads/chen-jing');
      await page.getByRole('button', { name: t('lead:detail.copyPhone') }).click();
      await capture('copied');
      await clickButton(page, t('lead:addFollowUp'));
      await capture();
    },
  },
  {
    name: 'filters',
    login: 'director',
    async run({ page, captureLoaded, t }) {
      await clickTab(page, t('tabs.Leads'));
      await clickButton(page, t('lead:list.filter'));
      await clickButton(page, t('lead:list.period'));
      await page.getByRole('radio', { name: t('lead:list.periods.thisMonth') }).click();
      await captureLoaded();
      await clickButton(page, t('lead:list.filter'));
      await clickButton(page, t('lead:detail.source'));
      await captureLoaded('sources');
    },
  },
  {
    name: 'majorAccount',
    login: 'prospector',
    async run({ page, capture, captureLoaded, t, openLink, goOffline }) {
      await openLink('tasks/haitong-software');
      await captureLoaded();
      await goOffline();
      await clickButton(page, t('lead:addFollowUp'));
      await page.getByText(t('lead:followUp.outcomes.callLater'), { exact: true }).click();
      await waitForText(page, t('uploadState.pending'));
      await scrollToText(page, t('task:majorAccount.followUps'));
      await capture('follow-ups');
    },
  },
];
