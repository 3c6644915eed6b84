import { screen } from '@testing-library/react-native';

import { readDocument } from '../../functions/src/database.js';
import { createStaffedProject } from '../support/fixtures.js';
import { createLead, readProjectLeads } from '../support/lead/leadFixtures.js';
import {
  getListedNames,
  openAddLead,
  openLeadList,
  submitLeadForm,
} from '../support/lead/leadSteps.js';
import { waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { renderApp } from '../support/renderApp.js';
import { fillField, pressButton } from '../support/userSteps.js';

let project;
let prospector;
let newLead;
let services;

beforeEach(async () => {
  ({ project, prospector } = await createStaffedProject());
  newLead = await createLead(prospector, { name: 'Zhou Yan' });
  await createLead(prospector, { name: 'Sun Hao', status: 'contacted', fieldStatus: 'contacted' });
  ({ services } = await renderApp({ user: prospector }));
  await openLeadList();
});

async function deleteNewLead() {
  await pressButton(/Zhou Yan/);
  await pressButton('More actions');
  await pressButton(/Delete lead/);
  await pressButton('Delete');
  await screen.findByLabelText('Search leads');
  await waitForEmptyQueue(services);
}

test('a new lead is soft-deleted and leaves the list', async () => {
  await deleteNewLead();

  expect(getListedNames()).toEqual(['Sun Hao']);
  expect(await readDocument(`leads/${newLead.id}`)).toMatchObject({ deleted: true });
});

test('a contacted lead cannot be deleted, and the menu says why', async () => {
  await pressButton(/Sun Hao/);

  await pressButton('More actions');

  expect(await screen.findByRole('button', { name: /Delete lead/ })).toBeDisabled();
  expect(screen.getByText('Only a new lead can be deleted.')).toBeOnTheScreen();
});

test('the phone of a deleted lead can be added as a new lead', async () => {
  await deleteNewLead();
  await openAddLead();
  await fillField('Phone', newLead.phone);
  await screen.findByText('Not yet a lead on this project');

  await submitLeadForm({ phone: newLead.phone, name: 'Ms Zhou' });

  await waitForEmptyQueue(services);
  expect(await readProjectLeads(project)).toContainEqual(
    expect.objectContaining({ name: 'Ms Zhou', phone: newLead.phone, deleted: false }),
  );
});
