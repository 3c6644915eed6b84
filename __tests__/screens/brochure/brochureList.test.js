import { screen, waitFor } from '@testing-library/react-native';

import { readDocument } from '../../../functions/src/database.js';
import { TWO_PAGE_PDF, createBrochure } from '../../support/brochure/brochureFixtures.js';
import { createDirector, createStaffedProject } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userSteps.js';

let project;
let manager;
let brochure;

beforeEach(async () => {
  ({ project, manager } = await createStaffedProject());
  brochure = await createBrochure(manager);
});

async function openBrochureList(user) {
  const { device } = await renderApp({ user });
  await pressButton('Add or remove');
  await screen.findByText('Floor plans');
  return device;
}

test('a director adds a PDF', async () => {
  const device = await openBrochureList(await createDirector(project));
  device.pickers.setNextFile({ name: '价格表.pdf', bytes: TWO_PAGE_PDF });

  await pressButton('Add brochure');

  expect(await screen.findByRole('button', { name: 'Remove 价格表' })).toBeOnTheScreen();
});

test('a file that is not a PDF is refused by name', async () => {
  const device = await openBrochureList(manager);
  device.pickers.setNextFile({ name: 'Prices.pdf', bytes: new Uint8Array(100) });

  await pressButton('Add brochure');

  expect(await screen.findByText(/^“Prices.pdf” isn't a PDF/)).toBeOnTheScreen();
});

test('adding is disabled offline, with the reason', async () => {
  const device = await openBrochureList(manager);

  device.network.setIsOnline(false);

  expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add brochure' })).toBeDisabled();
});

test('the creator removes a brochure after confirming', async () => {
  await openBrochureList(manager);

  await pressButton('Remove Floor plans');
  await pressButton('Remove');

  await waitFor(async () => expect(await readDocument(`attachments/${brochure.id}`)).toBeNull());
});

test("a director cannot remove a manager's brochure", async () => {
  await openBrochureList(await createDirector(project));

  expect(screen.queryByRole('button', { name: 'Remove Floor plans' })).toBeNull();
});

test("the creator's next launch deletes an abandoned upload", async () => {
  const { id } = await createBrochure(manager, { isComplete: false, createdAt: 0 });

  await renderApp({ user: manager });

  await waitFor(async () => expect(await readDocument(`attachments/${id}`)).toBeNull());
});
