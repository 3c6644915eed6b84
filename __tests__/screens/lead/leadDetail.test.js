import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { changeLead, readLead } from '../../support/erp/erpFixtures.js';
import { createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { createFollowUp, createLead } from '../../support/lead/leadFixtures.js';
import { openLeadLink, submitFollowUp } from '../../support/lead/leadSteps.js';
import { addLead, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { isCached } from '../../support/storedCache.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

const ERP_REFUSAL_ADVICE =
  'The lead is still saved here. Check its details, or ask the sales office.';

let manager;
let prospector;
let lead;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  lead = await createLead(prospector, { createdAt: Date.now() - DAY_MS });
});

async function renderDetail(options = { user: prospector }) {
  const app = await renderApp(options);
  await openLeadLink(app.device, lead.id);
  await screen.findByText('Lead added');
  return app;
}

test.each([
  ['Call', 'tel'],
  ['Message', 'sms'],
])("%s opens the customer's number", async (label, scheme) => {
  const { device } = await renderDetail();

  await pressButton(label);

  expect(await waitUntil(() => device.linking.getOpenedUrls()[0])).toBe(`${scheme}:${lead.phone}`);
});

test.each([
  ['Registered to an agency (HTTP 422)', `Registered to an agency ${ERP_REFUSAL_ADVICE}`],
  ['HTTP 422', ERP_REFUSAL_ADVICE],
])('shows the ERP refusal "%s" with advice and no status', async (erpPushError, expectedText) => {
  await changeLead(lead, { erpPushError });

  await renderDetail();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('keeps an opened timeline for an offline start', async () => {
  const { note } = await createFollowUp(lead);
  const { device, close } = await renderDetail({ user: manager });
  await waitUntil(() => isCached(device, note));
  await close();
  device.network.setIsOnline(false);

  await renderDetail({ device });

  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('says when the open lead is deleted', async () => {
  await renderDetail({ user: manager });

  await changeLead(lead, { deleted: true });

  expect(await screen.findByText('This lead was deleted')).toBeOnTheScreen();
});

test('says when a linked lead does not exist', async () => {
  const { device } = await renderApp({ user: prospector });

  await openLeadLink(device, createUniqueId());

  expect(await screen.findByText('Lead not found')).toBeOnTheScreen();
});

describe('follow-up', () => {
  test('records the method, the note and a quick next date', async () => {
    await renderDetail();
    await pressButton('Add follow-up');
    await pressControl('radio', 'Message');
    await fillField('Note', 'Sent floor plans');
    await pressButton('Tomorrow');

    await pressButton('Save follow-up');

    expect(await screen.findByText('Next · Tomorrow')).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/MessageFieldSent floor plansYou/);
  });

  test('takes any other next date from the picker', async () => {
    const { device, services } = await renderDetail();
    const nextAt = Date.now() + 12 * DAY_MS;
    device.pickers.setNextDate(nextAt);
    await pressButton('Add follow-up');
    await fillField('Note', 'After the holiday');
    await pressButton('Next follow-up');

    await pressButton('Save follow-up');

    await screen.findByText(/^Next · /);
    await waitForEmptyQueue(services);
    expect(await readLead(lead)).toMatchObject({ nextFollowUpAt: nextAt });
  });

  test("keeps the lead's upcoming date", async () => {
    const nextFollowUpAt = Date.now() + 5 * DAY_MS;
    await changeLead(lead, { nextFollowUpAt });
    const { services } = await renderDetail();

    await submitFollowUp('Sent floor plans');

    await screen.findByRole('listitem', { name: /Sent floor plans/ });
    await waitForEmptyQueue(services);
    expect(await readLead(lead)).toMatchObject({ status: 'contacted', nextFollowUpAt });
  });

  test('clears a date that has passed', async () => {
    await changeLead(lead, { nextFollowUpAt: Date.now() - HOUR_MS });
    const { services } = await renderDetail();

    await submitFollowUp('Sent floor plans');

    await screen.findByRole('listitem', { name: /Sent floor plans/ });
    await waitForEmptyQueue(services);
    expect(await readLead(lead)).toMatchObject({ nextFollowUpAt: null });
  });

  test('sets the next date after a follow-up from a clock that was ahead', async () => {
    await changeLead(lead, { lastFollowUpAt: Date.now() + 3 * HOUR_MS });
    await renderDetail();
    await pressButton('Add follow-up');
    await fillField('Note', 'Sent floor plans');
    await pressButton('Tomorrow');

    await pressButton('Save follow-up');

    expect(await screen.findByText('Next · Tomorrow')).toBeOnTheScreen();
  });

  test('tells a non-owner that a next date sets no reminder', async () => {
    await renderDetail({ user: manager });

    await pressButton('Add follow-up');

    expect(await screen.findByText(/Only the owner can set a reminder/)).toBeOnTheScreen();
  });

  test('tells the owner of a signed lead that a next date sets no reminder', async () => {
    await changeLead(lead, { status: 'signed' });
    await renderDetail();

    await pressButton('Add follow-up');

    expect(await screen.findByText(/Signed and lost leads have no reminders/)).toBeOnTheScreen();
  });

  test("shows a non-owner's next date to the owner on the timeline", async () => {
    await createFollowUp(lead, { authorId: manager.id, nextAt: Date.now() + DAY_MS });

    await renderDetail();

    expect(await screen.findByText(/^Next follow-up: Tomorrow/)).toBeOnTheScreen();
  });

  test('on a queued lead is marked as waiting and makes the lead contacted', async () => {
    const { device, services } = await renderApp({ user: prospector });
    device.network.setIsOnline(false);
    await openLeadLink(device, await addLead(services));

    await submitFollowUp('Called back');

    expect(await screen.findByRole('listitem', { name: /Called back/ })).toHaveTextContent(
      /Waiting to upload/,
    );
    expect(screen.getByRole('progressbar', { name: /Contacted/ })).toBeOnTheScreen();
  });

  test('asks before a typed note is discarded', async () => {
    await renderDetail();
    await pressButton('Add follow-up');
    await fillField('Note', 'Wants a quote');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('keeps its note when storage fails', async () => {
    const { device } = await renderDetail();
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await submitFollowUp('Wants a quote');

    expect(await screen.findByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wants a quote');
  });

  test('is the only change that a non-owner can make', async () => {
    await renderDetail({ user: manager });

    await submitFollowUp('Offered a discount');

    expect(await screen.findByRole('listitem', { name: /Offered a discount/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });
});
