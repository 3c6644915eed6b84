// Another team's customer in Add lead, the search and the Upload queue. The seed does not change.

import { clickButton, clickTab, waitForText } from '../pageSteps.js';

/** Returns the phone of another team's lead. Seeded phones are 37 apart. */
async function findOtherTeamPhone() {
  const { leads } = window.footfall.services;
  for (let phone = 13_900_002_343; ; phone += 37 * 11) {
    const lead = await leads.fetchLeadByPhone(String(phone));
    if (lead.isRestricted) return String(phone);
  }
}

async function addDuplicateLead(phone) {
  const { leads, queue } = window.footfall.services;
  await leads.addLead({ id: 'duplicate-lead', name: 'Ms Chen', phone, intention: 'B', notes: '' });
  await queue.flush();
}

export default [
  {
    name: 'registration',
    login: 'prospector',
    async run({ page, capture, t, goOffline }) {
      const phone = await page.evaluate(findOtherTeamPhone);
      await clickTab(page, t('tabs.Leads'));
      await page.getByLabel(t('lead:list.search')).fill(phone);
      await waitForText(page, t('lead:duplicate.restricted'));
      await capture('search');
      await page.getByLabel(t('lead:list.search')).fill('');
      await clickButton(page, t('lead:addLead'));
      await page.getByRole('textbox', { name: t('lead:form.phone') }).fill(phone);
      await page.getByRole('textbox', { name: t('lead:form.name') }).fill('Ms Chen');
      await waitForText(page, t('lead:duplicate.restricted'));
      await capture('add');
      await goOffline();
      await clickButton(page, t('queue:duplicate.merge'));
      await waitForText(page, t('lead:duplicate.mergedTitle'));
      await capture('notes saved');
    },
  },
  {
    name: 'queue',
    login: 'prospector',
    async run({ page, capture, t }) {
      await page.evaluate(addDuplicateLead, await page.evaluate(findOtherTeamPhone));
      await clickButton(page, t('banner.rejected', { count: 1 }));
      await waitForText(page, t('lead:duplicate.restricted'));
      await capture();
    },
  },
];
