// A burst of leads, their exclusion, and the leads that earn no points.

import { readFakeErp, setErpFailureMode } from '../../../__tests__/support/erp/erpClient.js';
import { createStaffedProject, saveDocument } from '../../../__tests__/support/fixtures.js';
import {
  buildTestLead,
  createLead,
  saveLeadBatch,
} from '../../../__tests__/support/lead/leadFixtures.js';
import { createReview } from '../../../__tests__/support/lead/leadReviewFixtures.js';
import { waitUntil } from '../../../__tests__/support/waitUntil.js';
import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';

const BURST_SURNAMES = [...'赵钱孙李周吴郑王冯陈褚卫'];

async function createManagerWithBurst() {
  const { manager, prospector } = await createStaffedProject();
  await saveLeadBatch(
    BURST_SURNAMES.map((surname, index) =>
      buildTestLead(prospector, {
        name: `${surname}先生`,
        sourcePoint: null,
        createdAt: Date.now() - index * MINUTE_MS,
      }),
    ),
  );
  return manager;
}

async function createOwnerOfMarkedLeads() {
  const { project, manager, prospector } = await createStaffedProject();
  await createReview(await createLead(prospector), manager);
  const signing = { status: 'signed', updatedAt: Date.now() - 40 * DAY_MS, erpCustomerId: 'c-1' };
  await saveDocument(
    'leads',
    applyErpEvent(buildTestLead(prospector, { name: 'Zhou Yan' }), signing),
  );
  await waitUntil(async () => (await readFakeErp(project)).messages.length === 2);
  await setErpFailureMode(project, {
    type: 'status',
    status: 409,
    message: 'Registered by an agency',
  });
  await createLead(prospector, { name: 'Sun Hao' });
  return prospector;
}

export default [
  {
    name: 'burst',
    login: createManagerWithBurst,
    async run({ page, capture, t }) {
      const leadCount = BURST_SURNAMES.length;
      const alert = page.getByText(t('alert:kinds.leadBurst', { leadCount }), { exact: true });
      await alert.scrollIntoViewIfNeeded();
      await capture('alert');
      await alert.click();
      await waitForText(page, '赵先生');
      await capture('selection');
      await clickButton(page, t('leadReview:excluded.action'));
      await clickButton(page, t('leadReview:presetReasons.invented'));
      await capture('reason');
      await clickButton(page, t('leadReview:excluded.confirm', { count: leadCount }));
      await waitForText(page, t('leadReview:marks.excluded'));
      await capture('excluded');
      await page.getByText('赵先生').click();
      await waitForText(page, t('lead:timeline.title'));
      await capture('detail');
    },
  },
  {
    name: 'owner',
    login: createOwnerOfMarkedLeads,
    async run({ page, capture, t }) {
      await clickTab(page, t('tabs.Leads'));
      await waitForText(page, t('leadReview:marks.excluded'));
      await waitForText(page, t('leadReview:marks.conflict'));
      await capture('list');
      await page.getByText('Zhou Yan').last().click();
      await waitForText(page, t('leadReview:notices.early'));
      await capture('early stage');
    },
  },
];
