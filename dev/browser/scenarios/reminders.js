// The to-do list, and the sheets that follow a call.

import { createStaffedProject, createUniqueId } from '../../../__tests__/support/fixtures.js';
import { buildTestLead } from '../../../__tests__/support/lead/leadFixtures.js';
import { DAY_MS } from '../../../domain/time.js';
import { clickButton } from '../pageSteps.js';
import { getSeedText } from '../seedText.js';

/** Home links to the list only while a follow-up is planned, so one is queued and then cleared. */
async function captureWithoutServerLeads({ page, capture, t, signIn, stallBackend }) {
  const { prospector } = await createStaffedProject();
  const lead = { ...buildTestLead(prospector), sourceTask: null, sourcePoint: null };
  const followUp = {
    id: createUniqueId(),
    leadId: lead.id,
    method: 'call',
    note: 'Send floor plans',
    nextAt: Date.now() + DAY_MS,
  };
  await signIn(prospector);
  await capture('home');
  await stallBackend('documents:commit');
  await page.evaluate((values) => window.footfall.services.leads.addLead(values), lead);
  await page.evaluate((values) => window.footfall.services.leads.addFollowUp(values), followUp);
  await clickButton(page, t('reminder:seeAll', { count: 1 }));
  await capture('queued');
  await page.evaluate(
    (values) => window.footfall.services.leads.setFieldStatus(values, 'lost'),
    lead,
  );
  await capture('list');
}

export default [
  {
    name: 'due',
    login: 'prospector',
    async run({ page, capture, t }) {
      const callButton = page.getByRole('button', {
        name: t('reminder:due.call', { name: getSeedText('Zhao Min') }),
      });
      const heading = page.getByRole('heading', { name: t('reminder:agenda.title') });
      await heading.waitFor();
      await capture('home');
      await heading.locator('..').getByRole('button').click();
      await capture('list');
      await callButton.last().click();
      await page.evaluate(() => {
        window.footfall.device.notifications.setPermission('denied');
        window.footfall.device.appState.setIsActive(false);
        window.footfall.device.appState.setIsActive(true);
      });
      await capture('after call');
      await clickButton(page, t('actions.cancel'));
      await capture('notifications denied');
      await page.evaluate(() => {
        window.footfall.device.linking.openDialer = () => Promise.reject(new Error('No dialer'));
      });
      await callButton.last().click();
      await capture('no dialer');
    },
  },
  { name: 'empty', login: null, run: captureWithoutServerLeads },
  {
    name: 'loading',
    login: null,
    async run(scenario) {
      await scenario.stallBackend('collectionId');
      await captureWithoutServerLeads(scenario);
      await scenario.goOffline();
      await scenario.capture('offline');
    },
  },
  {
    name: 'error',
    login: null,
    async run(scenario) {
      await scenario.failBackend('collectionId');
      await captureWithoutServerLeads(scenario);
    },
  },
];
