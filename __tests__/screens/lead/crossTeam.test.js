import { screen } from '@testing-library/react-native';

import { readDocuments } from '../../../functions/src/database.js';
import { createMember, createStaffedProject, createTeam } from '../../support/fixtures.js';
import { createLead, readProjectLeads } from '../../support/lead/leadFixtures.js';
import { fillLeadForm, openAddLead, openLeadList } from '../../support/lead/leadSteps.js';
import {
  addLead,
  getQueueItems,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { fillField, pressButton } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

const PHONE = '13800000000';

let project;
let lead;
let services;

beforeEach(async () => {
  const staffedProject = await createStaffedProject();
  project = staffedProject.project;
  lead = await createLead(staffedProject.prospector, { phone: PHONE });
  const { team } = await createTeam(project, { name: 'West Team' });
  ({ services } = await renderApp({
    user: await createMember(team, { displayName: 'Huang Lei' }),
  }));
});

function findRegistration() {
  return screen.findByText('Registered by Li Na');
}

async function readNotes() {
  await waitForEmptyQueue(services);
  const followUps = await readDocuments({
    collection: 'followUps',
    filters: [['leadId', '==', lead.id]],
  });
  return followUps.map(({ note }) => note);
}

test('a search by phone shows only the registration', async () => {
  await openLeadList();

  await fillField('Search leads', PHONE);

  expect(await findRegistration()).toBeOnTheScreen();
  expect(screen.getByText(/^East Team · Added \d+ \w{3}$/)).toBeOnTheScreen();
  expect(screen.queryByText(lead.name)).toBeNull();
});

test('Add lead offers the registration and adds notes in place of a duplicate', async () => {
  await openAddLead();
  await fillLeadForm({ phone: PHONE, name: 'Ms Chen' });
  await fillField('Notes', 'Wants a garden');
  await findRegistration();

  await pressButton('Add my notes to this lead');

  expect(await screen.findByText('Notes saved')).toBeOnTheScreen();
  expect(await readNotes()).toEqual([expect.stringContaining('Wants a garden')]);
  expect(await readProjectLeads(project)).toHaveLength(1);
});

test('the Upload queue offers the registration and adds the notes of a duplicate', async () => {
  await addLead(services, { phone: PHONE, notes: 'Wants a garden' });
  await uploadQueue(services);
  await pressButton(/1 not uploaded/);
  await findRegistration();

  await pressButton('Add my notes to this lead');

  await waitUntil(() => getQueueItems(services).every(({ type }) => type === 'followUp'));
  expect(await readNotes()).toEqual([expect.stringContaining('Wants a garden')]);
});
