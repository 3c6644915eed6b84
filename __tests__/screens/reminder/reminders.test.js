import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../../domain/time.js';
import { createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLeadLink } from '../../support/lead/leadSteps.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { deleteStoredCache } from '../../support/storedCache.js';
import { fillField, pressButton } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let manager;
let prospector;
let device;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  device = createTestDevice();
});

function createPlannedLead(name, dayOffset, overrides) {
  return createLead(prospector, {
    name,
    status: 'contacted',
    fieldStatus: 'contacted',
    nextFollowUpAt: Date.now() + dayOffset * DAY_MS,
    lastFollowUpNote: 'Send floor plans',
    ...overrides,
  });
}

function renderHome() {
  return renderApp({ user: prospector, device });
}

async function completeCall(name) {
  await pressButton(`Call ${name}`);
  device.appState.setIsActive(false);
  device.appState.setIsActive(true);
}

function listReminders() {
  return device.notifications.store.getState().reminders;
}

describe('follow-ups due', () => {
  test('Home lists overdue leads first, and no later or closed ones', async () => {
    await createPlannedLead('Zhao Min', -2);
    await createPlannedLead('Sun Hao', 0);
    await createPlannedLead('Xu Qing', 1);
    await createPlannedLead('Wu Lei', -1, { status: 'signed' });
    await renderHome();

    const callButtons = await screen.findAllByLabelText(/^Call /);

    expect(callButtons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Call Zhao Min',
      'Call Sun Hao',
    ]);
  });

  test('shows the overdue days in Chinese', async () => {
    device.localization.setLanguageCode('zh');
    await createPlannedLead('赵敏', -2);

    await renderHome();

    expect(await screen.findByText('逾期 2 天')).toBeOnTheScreen();
  });

  test('See all includes upcoming follow-ups', async () => {
    await createPlannedLead('Xu Qing', 3);
    await renderHome();

    await pressButton('See all');

    expect(await screen.findByRole('button', { name: 'Call Xu Qing' })).toBeOnTheScreen();
  });
});

describe('calling', () => {
  beforeEach(async () => {
    await createPlannedLead('Sun Hao', 0, { phone: '13900001234' });
    await renderHome();
  });

  test('one tap dials the lead', async () => {
    await pressButton('Call Sun Hao');

    expect(device.linking.getOpenedUrls()).toEqual(['tel:13900001234']);
  });

  test('returning from the call offers a follow-up of method Call', async () => {
    await completeCall('Sun Hao');

    expect(await screen.findByText('Follow-up with Sun Hao')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Call' })).toBeChecked();
  });

  test('a phone without a dialer shows the number', async () => {
    jest.spyOn(device.linking, 'openDialer').mockRejectedValue(new Error('No activity found'));

    await pressButton('Call Sun Hao');

    expect(await screen.findByText('139 0000 1234')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is requested when a follow-up with a next date is saved', async () => {
    await createPlannedLead('Sun Hao', 0);
    await renderHome();
    await completeCall('Sun Hao');
    await fillField('Note', 'Ask about the loan');
    await pressButton('Tomorrow');
    expect((await device.notifications.getPermission()).status).toBe('undetermined');

    await pressButton('Save follow-up');

    await waitFor(() => expect(listReminders()).toMatchObject([{ body: 'Ask about the loan' }]));
  });

  test("is not requested for a next date on another user's lead", async () => {
    const lead = await createLead(manager);
    await renderHome();
    await openLeadLink(device, lead.id);
    await pressButton('Add follow-up');
    await fillField('Note', 'Ask about the loan');
    await pressButton('Tomorrow');
    device.network.setIsOnline(false);

    await pressButton('Save follow-up');

    await screen.findByText('Waiting to upload');
    expect((await device.notifications.getPermission()).status).toBe('undetermined');
  });

  test('can be granted from the list', async () => {
    await createPlannedLead('Xu Qing', 3);
    await renderHome();
    await pressButton('See all');

    await pressButton('Turn on');

    await waitFor(() => expect(listReminders()).toHaveLength(1));
  });
});

describe('a scheduled reminder', () => {
  let lead;
  let app;

  beforeEach(async () => {
    device.notifications.setPermission('granted');
    lead = await createPlannedLead('Xu Qing', 3);
    app = await renderHome();
    await waitUntil(() => listReminders().length === 1);
  });

  test('opens its lead', async () => {
    await device.notifications.tapReminder(lead.id);

    expect(await screen.findByRole('heading', { name: 'Xu Qing' })).toBeOnTheScreen();
  });

  test("moves with the lead's next date", async () => {
    const nextFollowUpAt = lead.nextFollowUpAt + DAY_MS;

    await saveDocument('leads', { ...lead, nextFollowUpAt });

    await waitFor(() => expect(listReminders()).toMatchObject([{ triggerAt: nextFollowUpAt }]));
  });

  test('follows a change of language', async () => {
    app.services.preferences.setState({ language: 'zh' });

    await waitFor(() => expect(listReminders()).toMatchObject([{ title: '该跟进Xu Qing了' }]));
  });

  test('is cancelled when the lead is marked lost offline', async () => {
    device.network.setIsOnline(false);

    await app.services.leads.setFieldStatus(lead, 'lost');

    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  test('is cancelled on sign-out', async () => {
    await app.services.session.signOut();

    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  test('is cancelled when the user is removed from the team', async () => {
    await saveDocument('users', { ...prospector, projectId: null, teamId: null, teamName: null });

    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  test('survives an offline start without cached leads', async () => {
    await app.close();
    await deleteStoredCache(device);
    device.network.setIsOnline(false);

    await renderApp({ device });
    await screen.findByText('To do');

    expect(listReminders()).toHaveLength(1);
  });
});
