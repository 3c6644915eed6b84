import { screen } from '@testing-library/react-native';

import { createMember, createStaffedProject } from '../support/fixtures.js';
import { createLead, readProjectLeads } from '../support/lead/leadFixtures.js';
import { fillLeadForm, openAddLead, submitLeadForm } from '../support/lead/leadSteps.js';
import { addLead, uploadQueue, waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { renderApp } from '../support/renderApp.js';
import { fillField, pressButton } from '../support/userSteps.js';

const PHONE = '13800000000';

let project;
let device;
let services;

beforeEach(async () => {
  const staffedProject = await createStaffedProject();
  project = staffedProject.project;
  await createLead(staffedProject.prospector, { phone: PHONE });
  const user = await createMember(staffedProject.team, { displayName: 'Zhang Wei' });
  ({ device, services } = await renderApp({ user }));
  await openAddLead();
});

test.each([PHONE, '+86 138-0000-0000'])(
  'offers the existing lead with its owner, date and status in place of Save for %s',
  async (phone) => {
    await fillLeadForm({ phone, name: 'Ms Chen' });

    expect(await screen.findByText('Already a lead on this project')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Chen Jing/ })).toHaveTextContent(
      /Li Na · Added \d+ \w{3}New/,
    );
    expect(screen.queryByRole('button', { name: 'Save lead' })).toBeNull();
    expect(await readProjectLeads(project)).toHaveLength(1);
  },
);

test('the offer opens the existing lead', async () => {
  await fillField('Phone', PHONE);

  await pressButton('Open existing lead');

  expect(await screen.findByText("Li Na's lead")).toBeOnTheScreen();
});

test('typed values are still there after a look at the existing lead', async () => {
  await fillLeadForm({ phone: PHONE, name: 'Ms Chen' });

  await pressButton('Open existing lead');
  await pressButton('Back');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ms Chen');
});

describe('notes typed for a duplicate', () => {
  beforeEach(async () => {
    await fillField('Notes', 'Wants a south-facing flat');
    await fillField('Phone', PHONE);
  });

  test('become a follow-up of the existing lead', async () => {
    await fillField('Name', 'Ms Chen');

    await pressButton('Add my notes to this lead');

    await screen.findByText("Li Na's lead");
    await waitForEmptyQueue(services);
    expect(await screen.findByRole('listitem', { name: /south-facing/ })).toHaveTextContent(
      /Also met this customer: Ms Chen, intention B/,
    );
    expect(await readProjectLeads(project)).toHaveLength(1);
  });

  test('can be added without a name', async () => {
    await pressButton('Add my notes to this lead');

    expect(await screen.findByRole('listitem', { name: /south-facing/ })).toBeOnTheScreen();
  });

  test('stay in the form when storage fails', async () => {
    await screen.findByText('Already a lead on this project');
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Add my notes to this lead');

    expect(await screen.findByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wants a south-facing flat')).toBeOnTheScreen();
  });
});

test('a queued lead counts as a duplicate offline', async () => {
  device.network.setIsOnline(false);
  await addLead(services, { phone: '13900000000' });

  await fillField('Phone', '13900000000');

  expect(await screen.findByText('Already a lead on this project')).toBeOnTheScreen();
});

test('a duplicate saved offline creates no second lead and is marked in the list', async () => {
  device.network.setIsOnline(false);
  await submitLeadForm({ phone: PHONE, name: 'Ms Chen' });
  await pressButton('Back');

  await uploadQueue(services);

  expect(await screen.findByText('Not uploaded')).toBeOnTheScreen();
  expect(await readProjectLeads(project)).toHaveLength(1);
});
