import { screen } from '@testing-library/react-native';

import { openProfile } from '../../support/auth/accountSteps.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { addLead, getQueueItems, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { pressButton } from '../../support/userSteps.js';

let services;
let shift;

async function signOut() {
  await openProfile();
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

beforeEach(async () => {
  const { prospector } = await createStaffedProject();
  ({ services } = await renderApp({ user: prospector }));
  shift = await startShift(services);
  await waitForEmptyQueue(services);
  services.device.network.setIsOnline(false);
});

test('cancelling at the warning about queued items continues the shift', async () => {
  await addLead(services);
  await signOut();
  await screen.findByText('1 item and your route are still queued');

  await pressButton('Cancel');

  expect(services.tracker.store.getState().shift).toMatchObject({ id: shift.id });
  expect(getQueueItems(services).map(({ type }) => type)).not.toContain('shiftEnd');
});

test('signing out offline warns about the route before it ends the shift', async () => {
  await signOut();
  await screen.findByText('Your route is still queued');

  await pressButton('Sign out anyway');

  await screen.findByLabelText('Mobile number');
  expect(services.tracker.store.getState().shift).toBeNull();
});
