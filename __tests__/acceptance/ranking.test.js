import { screen } from '@testing-library/react-native';

import { enableCloudFunctions } from '../support/enableCloudFunctions.js';
import { buildErpEvent, postErpEvents } from '../support/erp/erpClient.js';
import { createMember, createStaffedProject, createUniquePhone } from '../support/fixtures.js';
import { createLead } from '../support/lead/leadFixtures.js';
import { addLead, waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { renderApp } from '../support/renderApp.js';
import { pressControl } from '../support/userSteps.js';

enableCloudFunctions();

test('4 leads and 1 signing score 14 and rank between scores of 15 and 5', async () => {
  const { project, team, prospector } = await createStaffedProject();
  const teammate = await createMember(team, { displayName: 'Zhang Wei' });
  await Promise.all(Array.from({ length: 5 }, () => createLead(teammate)));
  const leader = await createMember(team, { displayName: 'Yang Fan' });
  const [visitor, subscriber] = await Promise.all(
    Array.from({ length: 4 }, () => createLead(leader)),
  );
  await postErpEvents([
    buildErpEvent(project, visitor, { status: 'visited' }),
    buildErpEvent(project, subscriber, { status: 'visited' }),
    buildErpEvent(project, subscriber, { status: 'subscribed' }),
  ]);
  const { services } = await renderApp({ user: prospector });
  const phones = Array.from({ length: 4 }, createUniquePhone);
  for (const phone of phones) await addLead(services, { phone });
  await waitForEmptyQueue(services);
  await postErpEvents([buildErpEvent(project, { phone: phones[0] }, { status: 'signed' })]);

  await pressControl('tab', 'Performance');

  expect(await screen.findByLabelText(/^Rank 1, Yang Fan, score 15,/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Rank 2, Li Na, score 14,/)).toHaveTextContent(/14/);
  expect(await screen.findByLabelText(/^Rank 3, Zhang Wei, score 5,/)).toBeOnTheScreen();
});
