import { screen, waitFor } from '@testing-library/react-native';

import { createStaffedProject, createUniquePhone } from '../support/fixtures.js';
import { readProjectLeads } from '../support/lead/leadFixtures.js';
import {
  getListedNames,
  openAddLead,
  openLeadList,
  submitLeadForm,
} from '../support/lead/leadSteps.js';
import { uploadQueue } from '../support/queue/queueSteps.js';
import { renderApp } from '../support/renderApp.js';
import { pressButton } from '../support/userSteps.js';

let project;
let app;

beforeEach(async () => {
  const staffedProject = await createStaffedProject();
  project = staffedProject.project;
  app = await renderApp({ user: staffedProject.prospector });
  app.device.network.setIsOnline(false);
  for (const name of ['Zhou Yan', 'He Jun']) {
    await openAddLead();
    await submitLeadForm({ name, phone: createUniquePhone() });
    await pressButton('Back');
  }
});

async function readServerNames() {
  return (await readProjectLeads(project)).map((lead) => lead.name).sort();
}

test('two leads added offline show as queued, then upload and clear the banner', async () => {
  expect(await screen.findByText('2 queued')).toBeOnTheScreen();
  expect(screen.getAllByText('Waiting to upload')).toHaveLength(2);
  expect(await readServerNames()).toEqual([]);

  app.device.network.setIsOnline(true);

  await waitFor(() => expect(screen.queryAllByText('Waiting to upload').length).toBe(0));
  expect(await readServerNames()).toEqual(['He Jun', 'Zhou Yan']);
  expect(screen.queryByText(/queued/)).toBeNull();
});

test('leads added offline survive a restart and upload on reconnect', async () => {
  await app.close();
  const { services } = await renderApp({ device: app.device });
  await openLeadList();
  expect(await screen.findByText('2 queued')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['He Jun', 'Zhou Yan']);

  await uploadQueue(services);

  expect(await readServerNames()).toEqual(['He Jun', 'Zhou Yan']);
});
