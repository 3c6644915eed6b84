import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { DAY_MS } from '../../../domain/time.js';
import { createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { buildTestLead, createLead, saveLeadBatch } from '../../support/lead/leadFixtures.js';
import { createReview, deliverReview, readReviews } from '../../support/lead/leadReviewFixtures.js';
import { openLeadLink, openLeadList } from '../../support/lead/leadSteps.js';
import { waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { fillField, pressButton, pressControl, pressText } from '../../support/userSteps.js';

let manager, prospector, lead;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  lead = await createLead(prospector);
});

async function openLead(user) {
  const app = await renderApp({ user });
  await openLeadLink(app.device, lead.id);
  await screen.findByText('Timeline');
  return app;
}

async function excludeLead() {
  await deliverReview(await createReview(lead, manager));
}

describe('a manager', () => {
  test('excludes only the selected leads', async () => {
    const secondLead = await createLead(prospector, { name: 'Zhou Yan' });
    const unselectedLead = await createLead(prospector, { name: 'Sun Hao' });
    const { services } = await renderApp({ user: manager });
    await openLeadList();

    await userEvent.longPress(await screen.findByText('Chen Jing'));
    await pressControl('checkbox', /Zhou Yan/);
    await pressButton('Exclude');
    await pressButton('Not a real customer');
    await pressButton('Exclude 2 leads');

    await screen.findAllByText('Excluded · No points');
    await waitForEmptyQueue(services);
    const expected = [{ decision: 'excluded', reason: 'Not a real customer' }];
    const reviews = await Promise.all([lead, secondLead, unselectedLead].map(readReviews));
    expect(reviews).toMatchObject([expected, expected, []]);
  });

  test('excludes a burst of leads from Needs attention', async () => {
    await saveLeadBatch(range(12).map(() => buildTestLead(prospector, { sourcePoint: null })));
    await renderApp({ user: manager });

    await pressText(/^12 leads in a rush/);
    await pressButton('Exclude');

    expect(await screen.findByText('Exclude 12 leads?')).toBeOnTheScreen();
  });

  test('restores only the excluded leads of a selection', async () => {
    await excludeLead();
    await createLead(prospector, { name: 'Zhou Yan' });
    await renderApp({ user: manager });
    await openLeadList();

    await pressButton('Select leads');
    await pressButton('Select all 2');
    await pressButton('Restore');

    expect(await screen.findByText('Restore Chen Jing?')).toBeOnTheScreen();
  });

  test('cannot exclude a lead without a reason', async () => {
    await openLead(manager);

    await pressButton('Exclude');
    await pressButton('Exclude lead');

    expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  });

  test('sees a restoration that was saved offline after the exclusion on the timeline', async () => {
    await excludeLead();
    const { device } = await openLead(manager);
    await screen.findByText('Excluded');
    device.network.setIsOnline(false);

    await pressButton('Restore');
    await fillField('Reason', 'I called her');
    await pressButton('Restore lead');

    expect(await screen.findByText('Restored')).toBeOnTheScreen();
    expect(screen.queryByText('Excluded by Wang Fang')).toBeNull();
  });
});

describe('the owner', () => {
  async function openMarkedLead(markText) {
    await renderApp({ user: prospector });
    await openLeadList();
    await pressText(markText);
  }

  test('sees who excluded a lead and why', async () => {
    await excludeLead();

    await openMarkedLead('Excluded · No points');

    expect(
      await screen.findByText(/Excluded by Wang Fang · Not a real customer/),
    ).toBeOnTheScreen();
  });

  test('cannot restore a lead', async () => {
    await excludeLead();

    await openLead(prospector);

    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('sees that a lead with a 409 earns no points', async () => {
    await saveDocument('leads', { ...lead, erpPushError: 'HTTP 409', hasErpConflict: true });

    await openMarkedLead('Not accepted · No points');

    expect(await screen.findByText(/no points until the sales office accepts/)).toBeOnTheScreen();
  });

  test('sees that an earlier signing earns no points', async () => {
    const event = { status: 'signed', updatedAt: lead.createdAt - DAY_MS, erpCustomerId: 'c-1' };
    await saveDocument('leads', applyErpEvent(lead, event));

    await openMarkedLead('Signed before it was added');

    expect(await screen.findByText(/before this lead was added · Signed:/)).toBeOnTheScreen();
  });
});
