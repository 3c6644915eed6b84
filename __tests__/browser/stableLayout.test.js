import { clickButton, clickTab } from '../../dev/browser/pageSteps.js';
import { waitForStableLayout } from '../../dev/browser/waitForStableLayout.js';
import { enableCloudFunctions } from '../support/enableCloudFunctions.js';
import { createStaffedProject } from '../support/fixtures.js';
import { openPhone } from '../support/openPhone.js';

let page;

enableCloudFunctions();

beforeEach(async () => {
  page = await openPhone({ login: (await createStaffedProject()).prospector });
  await clickTab(page, 'Profile');
  await clickButton(page, 'Sign out');
});

test('waitForStableLayout resolves after a sheet has opened', async () => {
  await waitForStableLayout(page);

  const { y, height } = await page.getByRole('button', { name: 'Yes, sign out' }).boundingBox();
  expect(y + height).toBeLessThan(page.viewportSize().height);
});

test('waitForStableLayout resolves after a sheet has closed', async () => {
  await clickButton(page, 'Cancel');

  await waitForStableLayout(page);

  expect(await page.getByRole('dialog').count()).toBe(0);
});
