import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { changeLead, readLead } from '../../support/erp/erpFixtures.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createFollowUp, createLead } from '../../support/lead/leadFixtures.js';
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

test('keeps a name that changes on another phone while the form is open', async () => {
  const { services } = await renderDetail();
  await chooseMenuItem(/Edit lead/);
  await fillField('Notes', 'Next year');
  await changeLead(lead, { name: '陈静' });

  await pressButton('Save changes');

  await screen.findByText('Timeline');
  await waitForEmptyQueue(services);
  expect(await readLead(lead)).toMatchObject({ name: '陈静', notes: 'Next year' });
});

test("the deletion's confirmation names a colleague's follow-ups", async () => {
  await createFollowUp(lead, { authorId: 'colleague', authorName: 'Wu Lei' });
  await renderDetail();

  await chooseMenuItem(/Delete lead/);

  expect(await screen.findByText('1 follow-up by Wu Lei is deleted with it.')).toBeOnTheScreen();
});

async function chooseLostForErpStatus(status) {
  await changeLead(lead, { status, erpStatus: status, erpStatusAt: Date.now() - HOUR_MS });
  await renderDetail();
  await chooseMenuItem(/Mark as lost/);
}

test.each(['Visited', 'Subscribed', 'Signed'])(
  'warns that reopening does not restore the status %s',
  async (statusLabel) => {
    await chooseLostForErpStatus(statusLabel.toLowerCase());

    expect(
      await screen.findByText(new RegExp(`to Contacted, not ${statusLabel}`)),
    ).toBeOnTheScreen();
  },
);

test('marks a lead as lost with one tap on the reason', async () => {
  await chooseLostForErpStatus('visited');

  await pressButton(/Over budget/);

  expect(await screen.findByText('Lost')).toBeOnTheScreen();
  expect(screen.getByText('Marked lost')).toBeOnTheScreen();
});

test('marks a new lead as contacted', async () => {
  await renderDetail();

  await chooseMenuItem(/Mark as contacted/);

  expect(await screen.findByRole('progressbar', { name: /Contacted/ })).toBeOnTheScreen();
});

test('reopens a lost lead as contacted', async () => {
  const { services } = await renderDetail();
  await chooseMenuItem(/Mark as lost/);
  await pressButton(/Not interested/);
  await screen.findByText('Lost');

  await chooseMenuItem(/Reopen lead/);

  await screen.findByText('Reopened');
  await waitForEmptyQueue(services);
  expect(await readLead(lead)).toMatchObject({ status: 'contacted', lostAt: expect.any(Number) });
});

test("says why a teammate's new lead cannot be deleted", async () => {
  await changeLead(lead, { createdBy: 'teammate' });
  await renderDetail();

  await pressButton('More actions');

  expect(await screen.findByRole('button', { name: /Someone else added it/ })).toBeDisabled();
});
