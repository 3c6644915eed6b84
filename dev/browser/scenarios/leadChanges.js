// Hand over, Correct number, the lost reason, and their timeline entries.

import { createMember, createStaffedProject } from '../../../__tests__/support/fixtures.js';
import { createFollowUp, createLead } from '../../../__tests__/support/lead/leadFixtures.js';
import { clickButton, clickTab, scrollToText, waitForText } from '../pageSteps.js';

const COLLEAGUE_PHONE = '13900139000';

async function createLeadOwner() {
  const { team, manager, prospector } = await createStaffedProject();
  const colleague = await createMember(team, { displayName: 'Wu Lei' });
  await createMember(team, { displayName: '赵敏' });
  await createLead(colleague, { name: 'Sun Hao', phone: COLLEAGUE_PHONE });
  await createLead(prospector, { name: 'He Jun', intention: 'B' });
  const lead = await createLead(prospector, { name: 'Zhou Yan' });
  await createFollowUp(lead, { authorId: manager.id, authorName: manager.displayName });
  return prospector;
}

async function chooseMenuItem({ page, t }, key) {
  await clickButton(page, t('lead:detail.more'));
  await page.getByRole('dialog').getByText(t(key), { exact: true }).click();
}

export default [
  {
    name: 'detail',
    login: createLeadOwner,
    async run({ page, capture, t }) {
      await clickTab(page, t('tabs.Leads'));
      await page.getByText('Zhou Yan').last().click();
      await chooseMenuItem({ page, t }, 'lead:menu.delete');
      await capture('delete');
      await clickButton(page, t('actions.cancel'));
      await chooseMenuItem({ page, t }, 'leadChange:phone.action');
      await page.getByRole('textbox').fill(COLLEAGUE_PHONE);
      await waitForText(page, t('lead:duplicate.title'));
      await capture('duplicate number');
      await page.getByRole('textbox').fill('13700137000');
      await clickButton(page, t('leadChange:phone.save'));
      await chooseMenuItem({ page, t }, 'lead:menu.markLost');
      await capture('lost reason');
      await clickButton(page, t('leadChange:lostReasons.overBudget'));
      await chooseMenuItem({ page, t }, 'lead:menu.reopen');
      await chooseMenuItem({ page, t }, 'leadChange:handover.action');
      await capture('teammates');
      await page.getByRole('radio', { name: 'Wu Lei' }).click();
      await capture('hand over');
      await page.getByRole('button', { name: t('leadChange:handover.action') }).click();
      await scrollToText(page, t('lead:timeline.title'));
      await capture('timeline');
    },
  },
  {
    name: 'list',
    login: createLeadOwner,
    async run({ page, capture, t }) {
      await clickTab(page, t('tabs.Leads'));
      await waitForText(page, 'He Jun');
      await clickButton(page, t('leadReview:selection.start'));
      await page.getByText(t('leadReview:selection.selectAll', { count: 2 })).click();
      await capture('selection');
    },
  },
];
