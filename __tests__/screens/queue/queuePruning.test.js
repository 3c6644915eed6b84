import { screen } from '@testing-library/react-native';

import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLeadLink, submitFollowUp } from '../../support/lead/leadSteps.js';
import { getQueueItems, uploadQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

test('a follow-up that uploaded while its timeline was closed is on it offline', async () => {
  const { prospector } = await createStaffedProject();
  const lead = await createLead(prospector);
  const { device, services, close } = await renderApp({ user: prospector });
  await openLeadLink(device, lead.id);
  await screen.findByText('Lead added');
  device.network.setIsOnline(false);
  await submitFollowUp('Wants a south-facing flat');
  await waitUntil(() => getQueueItems(services).length === 1);
  await pressButton('Back');
  await uploadQueue(services);

  await waitUntil(async () => {
    await services.queuePruning.pruneCachedItems();
    return getQueueItems(services).length === 0;
  });

  device.network.setIsOnline(false);
  await close();
  await renderApp({ device });
  await openLeadLink(device, lead.id);
  expect(await screen.findByText('Wants a south-facing flat')).toBeOnTheScreen();
});
