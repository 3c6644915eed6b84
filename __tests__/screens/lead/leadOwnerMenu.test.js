import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { changeLead, readLead } from '../../support/erp/erpFixtures.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLeadLink } from '../../support/lead/leadSteps.js';
import { waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';

let prospector;
let lead;

beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
  lead = await createLead(prospector, { createdAt: Date.now() - DAY_MS });
});

async function renderDetail() {
  const app = await renderApp({ user: prospector });
  await openLeadLink(app.device, lead.id);
  await screen.findByText('Lead added');
  return app;
}

async function chooseMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

test('is named after the lead for screen readers', async () => {
  await renderDetail();

  await pressButton('More actions');

  expect(await screen.findByLabelText(lead.name)).toHaveProp('role', 'dialog');
});

test('edits the name, intention and notes', async () => {
  const { services } = await renderDetail();
  await chooseMenuItem(/Edit lead/);
  await fillField('Name', '陈静');
  await pressControl('radio', 'C, Just looking');
  await fillField('Notes', 'Next year');

  await pressButton('Save changes');

  await screen.findByRole('heading', { name: '陈静' });
  await waitForEmptyQueue(services);
  expect(await readLead(lead)).toMatchObject({
    name: '陈静',
    intention: 'C',
    notes: 'Next year',
  });
});

test.each([
  ['new', /delete this lead and add it again/],
  ['contacted', /mark this lead as lost and add the right number/],
])('says how to correct the phone of a %s lead', async (status, expectedText) => {
  await changeLead(lead, { status, fieldStatus: status });
  await renderDetail();

  await chooseMenuItem(/Edit lead/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

async function chooseLostForErpStatus(status) {
  await changeLead(lead, { status, erpStatus: status, erpStatusAt: Date.now() - HOUR_MS });
  await renderDetail();
  await chooseMenuItem(/Mark as lost/);
}

test.each(['Visited', 'Subscribed', 'Signed'])(
  'keeps the status %s when Mark as lost is cancelled',
  async (statusLabel) => {
    await chooseLostForErpStatus(statusLabel.toLowerCase());
    await screen.findByText(new RegExp(`to Contacted, not ${statusLabel}`));

    await pressButton('Cancel');

    expect(
      await screen.findByRole('progressbar', { name: new RegExp(statusLabel) }),
    ).toBeOnTheScreen();
  },
);

test('marks a visited lead as lost after confirmation', async () => {
  await chooseLostForErpStatus('visited');
  await screen.findByText(`Mark ${lead.name} as lost?`);

  await pressButton('Mark as lost');

  expect(await screen.findByText('Lost')).toBeOnTheScreen();
});

test('marks a new lead as contacted', async () => {
  await renderDetail();

  await chooseMenuItem(/Mark as contacted/);

  expect(await screen.findByRole('progressbar', { name: /Contacted/ })).toBeOnTheScreen();
});

test('reopens a lost lead as contacted', async () => {
  const { services } = await renderDetail();
  await chooseMenuItem(/Mark as lost/);
  await screen.findByText('Lost');

  await chooseMenuItem(/Reopen lead/);

  await screen.findByRole('progressbar', { name: /Contacted/ });
  await waitForEmptyQueue(services);
  expect(await readLead(lead)).toMatchObject({ status: 'contacted', lostAt: expect.any(Number) });
});
