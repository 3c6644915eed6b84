// Lead detail, its sheets, and Edit lead.

import { setErpFailureMode } from '../../../__tests__/support/erp/erpClient.js';
import { createStaffedProject } from '../../../__tests__/support/fixtures.js';
import { createLead } from '../../../__tests__/support/lead/leadFixtures.js';
import { clickButton, scrollToText, waitForText } from '../pageSteps.js';

const ERP_REFUSAL = { type: 'status', status: 422, message: 'Customer is registered to an agency' };

function waitForTimeline({ page, t }) {
  return page
    .getByRole('listitem')
    .getByText(t('lead:origins.onsite'), { exact: true })
    .first()
    .waitFor();
}

export default [
  {
    name: 'owner',
    login: 'prospector',
    async run({ page, capture, t, openLink, goOffline }) {
      await openLink('leads/chen-jing');
      await waitForTimeline({ page, t });
      await capture();
      await goOffline();
      await clickButton(page, t('lead:addFollowUp'));
      await capture('empty follow-up');
      await page.getByRole('textbox').fill('Comparing the 118 m² and 132 m² layouts.');
      await clickButton(page, t('lead:followUp.inThreeDays'));
      await capture('follow-up');
      await clickButton(page, t('lead:followUp.save'));
      await waitForText(page, t('uploadState.pending'));
      await scrollToText(page, t('lead:timeline.title'));
      await capture('queued');
      await clickButton(page, t('lead:detail.more'));
      await capture('menu');
      await page.getByText(t('lead:menu.markLost'), { exact: true }).click();
      await capture('lost reason');
      await clickButton(page, t('leadChange:lostReasons.overBudget'));
      await clickButton(page, t('lead:detail.more'));
      await clickButton(page, t('lead:menu.edit'));
      await capture('edit');
    },
  },
  {
    name: 'edit new',
    login: 'prospector',
    async run({ page, capture, t, openLink }) {
      await openLink('leads/zhou-yan');
      await clickButton(page, t('lead:detail.more'));
      await clickButton(page, t('lead:menu.edit'));
      await capture();
    },
  },
  {
    name: 'delete',
    login: 'prospector',
    async run({ page, capture, t, openLink, goOffline }) {
      await openLink('leads/zhou-yan');
      await clickButton(page, t('lead:detail.more'));
      await goOffline();
      await clickButton(page, t('lead:menu.delete'));
      await capture();
      await clickButton(page, t('lead:menu.confirmDelete'));
      await page.getByRole('tab').first().waitFor();
      await openLink('leads/zhou-yan');
      await capture('done');
      await openLink('leads/ma-ke');
      await capture('lost offline');
    },
  },
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, openLink, stallBackend, restoreBackend }) {
      await stallBackend('wu-lei');
      await openLink('leads/wu-lei');
      await capture('loading');
      await restoreBackend();
      await waitForTimeline({ page, t });
      await capture();
      await openLink('leads/chen-jing');
      await waitForText(page, 'Chen Jing');
      await clickButton(page, t('lead:addFollowUp'));
      await capture('follow-up');
    },
  },
  {
    name: 'erp refusal',
    login: null,
    async run({ page, capture, t, signIn, openLink }) {
      const { project, prospector } = await createStaffedProject();
      await setErpFailureMode(project, ERP_REFUSAL);
      const lead = await createLead(prospector, {
        name: 'Alexandria Featherstonehaugh',
        sourcePoint: null,
      });
      await signIn(prospector);
      await openLink(`leads/${lead.id}`);
      await waitForText(page, t('lead:detail.erpRefused'));
      await capture();
    },
  },
  {
    name: 'unavailable',
    login: 'newMember',
    async run({ page, capture, t, openLink, failBackend, goOffline }) {
      await openLink('leads/missing-lead');
      await waitForText(page, t('lead:detail.missingTitle'));
      await capture('missing');
      await failBackend('failing-lead');
      await openLink('leads/failing-lead');
      await waitForText(page, t('loadError.title'));
      await capture('error');
      await goOffline();
      await capture('offline');
    },
  },
];
