import { screen } from '@testing-library/react-native';

import { enableCloudFunctions } from '../support/enableCloudFunctions.js';
import { buildErpEvent, postErpEvents } from '../support/erp/erpClient.js';
import { readLead } from '../support/erp/erpFixtures.js';
import { createStaffedProject } from '../support/fixtures.js';
import { createLead } from '../support/lead/leadFixtures.js';
import { openLeadLink } from '../support/lead/leadSteps.js';
import { renderApp } from '../support/renderApp.js';
import { waitUntil } from '../support/waitUntil.js';

let project;
let prospector;
let lead;

enableCloudFunctions();

beforeEach(async () => {
  ({ project, prospector } = await createStaffedProject());
  lead = await createLead(prospector);
  const { device } = await renderApp({ user: prospector });
  await openLeadLink(device, lead.id);
  await screen.findByText('Lead added');
});

test('a visit posted by the ERP makes the open lead visited and adds an on-site entry', async () => {
  const erpCustomerId = await waitUntil(async () => (await readLead(lead)).erpCustomerId);
  const followUp = { method: 'visit', note: 'Toured the show flat', authorName: 'Gao Yu' };

  await postErpEvents([
    buildErpEvent(project, lead, { erpCustomerId, phone: undefined, status: undefined, followUp }),
  ]);

  expect(await screen.findByRole('listitem', { name: /Toured the show flat/ })).toHaveTextContent(
    /VisitOn-site.*Gao Yu/,
  );
  expect(await screen.findByRole('progressbar', { name: /Visited/ })).toBeOnTheScreen();
  expect(await readLead(lead)).toMatchObject({ status: 'visited' });
});

test('a status posted without a note is credited to the sales office', async () => {
  await postErpEvents([buildErpEvent(project, lead, { status: 'signed' })]);

  expect(await screen.findByRole('listitem', { name: /Signing/ })).toHaveTextContent(
    /On-siteSales office/,
  );
});
