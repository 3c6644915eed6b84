// Booking a visit, expected visits, no-shows and the sales office's contacts.

import { readFakeErp, setErpFailureMode } from '../../../__tests__/support/erp/erpClient.js';
import { createStaffedProject } from '../../../__tests__/support/fixtures.js';
import { createFollowUp, createLead } from '../../../__tests__/support/lead/leadFixtures.js';
import { waitUntil } from '../../../__tests__/support/waitUntil.js';
import { DAY_MS } from '../../../domain/time.js';
import { clickButton, scrollToText, waitForText } from '../pageSteps.js';

async function createOwnerOfRefusedBooking() {
  const { project, prospector } = await createStaffedProject();
  const lead = await createLead(prospector, { createdBy: 'teammate', createdByName: 'Zhang Wei' });
  await waitUntil(async () => (await readFakeErp(project)).messages.length === 1);
  await setErpFailureMode(project, { type: 'status', status: 422, message: 'Fully booked' });
  const booking = { booking: 'booked', visitAt: Date.now() + DAY_MS, partySize: 2 };
  await createFollowUp(lead, { method: null, note: '', ...booking });
  return prospector;
}

export default [
  {
    name: 'booking',
    login: 'prospector',
    async run({ page, capture, t, openLink, goOffline }) {
      await openLink('leads/chen-jing');
      await waitForText(page, t('visit:contacts.newPhone'));
      await capture('contacts');
      await goOffline();
      await clickButton(page, t('visit:book'));
      await capture('sheet');
      await clickButton(page, '15:00');
      await clickButton(page, t('visit:sheet.bookFor', { party: t('visit:party', { count: 3 }) }));
      await waitForText(page, t('visit:card.expected'));
      await capture('booked');
      await clickButton(page, t('visit:card.move'));
      await capture('move');
      await clickButton(page, t('visit:sheet.bookFor', { party: t('visit:party', { count: 2 }) }));
      await clickButton(page, t('visit:card.cancel'));
      await capture('cancel');
      await clickButton(page, t('visit:cancellation.confirm'));
      await waitForText(page, t('visit:actions.cancelled'));
      await scrollToText(page, t('lead:timeline.title'));
      await capture('timeline');
    },
  },
  {
    name: 'refused',
    login: createOwnerOfRefusedBooking,
    async run({ page, capture, t }) {
      const update = page.getByText(t('reminder:updates.kinds.bookingRefused'));
      await update.waitFor();
      await capture('home');
      await update.click();
      await waitForText(page, t('lead:timeline.title'));
      await capture('detail');
      await clickButton(page, t('lead:detail.more'));
      await capture('menu');
    },
  },
  {
    name: 'expected',
    login: 'manager',
    async run({ page, capture, t }) {
      const heading = page.getByRole('heading', { name: t('visit:expected.title') });
      await heading.evaluate((element) => element.scrollIntoView());
      await capture('home');
      await heading.locator('..').getByRole('button').click();
      await capture('list');
      await page.getByText(t('visit:noShow'), { exact: true }).last().click();
      await waitForText(page, t('lead:timeline.title'));
      await capture('no-show');
    },
  },
];
