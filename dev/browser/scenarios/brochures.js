// The brochure list and the PDF viewer. The upload is stalled, so the seed does not change.

import { createBrochure } from '../../../__tests__/support/brochure/brochureFixtures.js';
import { createStaffedProject } from '../../../__tests__/support/fixtures.js';
import { getDatabase } from '../../../functions/src/database.js';
import { clickButton, waitForText } from '../pageSteps.js';
import { getSeedText } from '../seedText.js';

const BROCHURE_TITLE = 'Floor plans and prices';

async function addFile({ page, t }, file) {
  await page.evaluate(({ name, text }) => {
    window.footfall.device.pickers.setNextFile({ name, bytes: new TextEncoder().encode(text) });
  }, file);
  await clickButton(page, t('brochure:upload.add'));
}

export default [
  {
    name: 'viewer',
    login: 'prospector',
    async run({
      page,
      capture,
      t,
      goOffline,
      goOnline,
      failBackend,
      stallBackend,
      restoreBackend,
    }) {
      await waitForText(page, BROCHURE_TITLE);
      await goOffline();
      await clickButton(page, BROCHURE_TITLE);
      await capture('offline');
      await goOnline();
      await failBackend('chunks');
      await clickButton(page, t('common:actions.retry'));
      await page.getByRole('button', { name: t('common:actions.retry') }).waitFor();
      await capture('error');
      await restoreBackend();
      await stallBackend('chunks');
      await clickButton(page, t('common:actions.retry'));
      await capture('downloading');
      await restoreBackend();
      await page.getByTestId('pdf-view').waitFor();
      await capture();
      await clickButton(page, t('ui:close'));
      await page.getByText(getSeedText(BROCHURE_TITLE)).first().scrollIntoViewIfNeeded();
      await capture('home');
    },
  },
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, stallBackend }) {
      await clickButton(page, t('brochure:manage'));
      await clickButton(page, t('brochure:remove.action', { title: getSeedText(BROCHURE_TITLE) }));
      await capture('remove');
      await clickButton(page, t('common:actions.cancel'));
      await addFile({ page, t }, { name: 'January prices.pdf', text: 'Unit,Price' });
      await capture('refused');
      await stallBackend(':commit');
      await addFile({ page, t }, { name: 'January prices.pdf', text: '%PDF-1.7' });
      await capture('uploading');
    },
  },
  {
    name: 'removed',
    login: null,
    async run({ page, capture, t, signIn }) {
      const { manager } = await createStaffedProject();
      const brochure = await createBrochure(manager);
      await signIn(manager);
      await clickButton(page, t('brochure:manage'));
      await clickButton(page, brochure.title);
      await page.getByTestId('pdf-view').waitFor();
      await getDatabase().doc(`attachments/${brochure.id}`).delete();
      await waitForText(page, t('brochure:viewer.removedTitle'));
      await capture();
      await clickButton(page, t('ui:close'));
      await capture('empty list');
    },
  },
  {
    name: 'loading',
    login: null,
    async run({ page, capture, t, signIn, stallBackend, goOffline }) {
      await stallBackend('collectionId');
      await signIn('manager');
      await clickButton(page, t('brochure:manage'));
      await capture();
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'error',
    login: null,
    async run({ page, capture, t, signIn, failBackend }) {
      await failBackend('collectionId');
      await signIn('manager');
      await clickButton(page, t('brochure:manage'));
      await waitForText(page, t('loadError.title'));
      await capture();
    },
  },
];
