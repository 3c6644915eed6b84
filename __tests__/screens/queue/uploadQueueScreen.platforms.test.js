import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { readDocument } from '../../../functions/src/database.js';
import { signIn } from '../../support/buildServices.js';
import { addCleanup } from '../../support/cleanup.js';
import { createMember, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLeadLink } from '../../support/lead/leadSteps.js';
import {
  addFollowUp,
  addLead,
  failCommits,
  getQueueItems,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { rewindClock, startShift, walkDistance } from '../../support/shift/shiftSteps.js';
import { pressButton, pressText } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

const PHONE = '13900001234';
// After this many failures the next automatic retry is 30 s away, which is beyond the timeout.
const FAILURE_COUNT_AT_MAX_BACKOFF = 6;
const MANUAL_UPLOAD_TIMEOUT_MS = 20_000;
const STORAGE_STATUS = /^Uploads can't use your phone's storage/;

let team;
let prospector;
let device;
let services;

beforeEach(async () => {
  ({ team, prospector } = await createStaffedProject());
  ({ device, services } = await renderApp({ user: prospector }));
  await screen.findByRole('tab', { name: 'Home' });
  device.network.setIsOnline(false);
});

/** Android reads the text of a live region. iOS has none, and needs an announcement. */
function isAnnounced({ props: { children: text } }) {
  if (Platform.OS === 'ios') {
    return AccessibilityInfo.announceForAccessibility.mock.calls.flat().includes(text);
  }
  const regions = screen.UNSAFE_queryAllByProps({ 'aria-live': 'polite' });
  return regions.some((region) => within(region).queryByText(text) !== null);
}

describe('waiting items', () => {
  test('a shift with its points is one row', async () => {
    rewindClock(device);
    await startShift(services);
    await walkDistance(device, 104);

    await pressText('Route queued');

    expect(await screen.findByText('Today · Shift start · 5 points')).toBeOnTheScreen();
  });

  test('the banner names a route that waits with a lead', async () => {
    await startShift(services);

    await addLead(services);

    expect(await screen.findByText('1 queued, plus your route')).toBeOnTheScreen();
  });

  test('the content of a lead can be copied', async () => {
    await addLead(services, { phone: PHONE, notes: 'Wants a garden' });
    await pressText('1 queued');
    await pressText('Zhou Yan');

    await pressButton('Copy');

    expect(await device.clipboard.readText()).toContain(
      'Name: Zhou Yan\nPhone: 139 0000 1234\nIntention: A\nNotes: Wants a garden',
    );
  });

  test('Upload now is disabled offline, with the reason', async () => {
    await addLead(services);

    await pressText('1 queued');

    expect(await screen.findByRole('button', { name: 'Upload now' })).toBeDisabled();
    expect(screen.getByText(/These upload when signal returns/)).toBeOnTheScreen();
  });

  test('Upload now empties the queue without waiting for the next automatic retry', async () => {
    // Only the writes fail, because a listener that reconnects would also start an upload.
    const commitSpy = failCommits(services);
    device.network.setIsOnline(true);
    await addLead(services);
    await pressText('1 queued');
    for (let count = 0; count < FAILURE_COUNT_AT_MAX_BACKOFF; count += 1) {
      await services.queue.flush();
    }
    commitSpy.mockRestore();

    await pressButton('Upload now');

    expect(
      await screen.findByText('Everything is uploaded', {}, { timeout: MANUAL_UPLOAD_TIMEOUT_MS }),
    ).toBeOnTheScreen();
  });
});

describe("a failure of the phone's storage", () => {
  function failStorage(...methodNames) {
    for (const methodName of methodNames) {
      jest.spyOn(device.storage, methodName).mockRejectedValue(new Error('SQLITE_IOERR'));
    }
  }

  test('is named in the banner', async () => {
    await addLead(services);
    failStorage('multiSet', 'multiRemove');

    device.network.setIsOnline(true);

    expect(await screen.findByText('Phone storage problem')).toBeOnTheScreen();
  });

  test('reaches screen readers on the open Upload queue', async () => {
    await addLead(services);
    await pressText('1 queued');
    failStorage('multiSet', 'multiRemove');

    device.network.setIsOnline(true);

    expect(isAnnounced(await screen.findByText(STORAGE_STATUS))).toBe(true);
  });

  test('does not show an unreadable queue as uploaded', async () => {
    const warning = jest.spyOn(console, 'warn').mockImplementation(() => {});
    addCleanup(() => warning.mockRestore());
    failStorage('getAllKeys');
    device.network.setIsOnline(true);
    await signIn(services, await createMember(team));

    await pressText('Phone storage problem');

    expect(await screen.findByText(STORAGE_STATUS)).toBeOnTheScreen();
  });
});

describe('a rejected change', () => {
  let lead;

  beforeEach(async () => {
    lead = await createLead(await createMember(team, { displayName: 'Zhang Wei' }));
    await services.leads.setFieldStatus(lead, 'lost');
    await uploadQueue(services);
    await pressText('1 not uploaded');
  });

  test('shows its reason', async () => {
    expect(await screen.findByText(/^This lead now belongs to Zhang Wei/)).toBeOnTheScreen();
  });

  test('uploads on Retry once the cause is gone', async () => {
    await saveDocument('leads', { ...lead, ownerId: prospector.id });

    await pressButton('Retry');
    await screen.findByText('Everything is uploaded');

    expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ status: 'lost' });
  });

  test('stays when Discard is not confirmed', async () => {
    await pressButton('Discard');

    await pressButton('Keep it');

    expect(screen.queryByText('Discard this change?')).toBeNull();
    expect(getQueueItems(services)).toHaveLength(1);
  });
});

describe('a lead rejected as a duplicate', () => {
  let leadId;

  beforeEach(async () => {
    await createLead(await createMember(team, { displayName: 'Zhang Wei' }), { phone: PHONE });
    leadId = await addLead(services, { phone: PHONE, notes: 'Wants a garden' });
    await addFollowUp(services, { leadId, note: 'Coming on Sunday' });
    await uploadQueue(services);
  });

  test('offers the existing lead with its owner, status and date', async () => {
    await pressText('1 not uploaded');

    const offer = await screen.findByRole('button', { name: /Chen Jing/ });

    expect(offer).toHaveTextContent(/Zhang Wei · Added \d+ \w{3}New$/);
  });

  test('shows the follow-up that it blocks', async () => {
    await pressText('1 not uploaded');

    expect(await screen.findByText('Follow-up · Coming on Sunday')).toBeOnTheScreen();
  });

  test('is copied with its follow-up, which does not repeat the customer', async () => {
    await pressText('1 not uploaded');
    await pressText('Zhou Yan');

    await pressButton('Copy');

    expect(await device.clipboard.readText()).toMatch(
      /\nFollow-up · .*\nMethod: Call\nNotes: Coming on Sunday$/,
    );
  });

  test('merges into the existing lead with one tap', async () => {
    await pressText('1 not uploaded');

    await pressButton('Add my notes to this lead');

    expect(await screen.findByText(/^Also met this customer.*Wants a garden$/)).toBeOnTheScreen();
    expect(screen.getByText('Coming on Sunday')).toBeOnTheScreen();
  });

  test('merges from Lead detail too', async () => {
    await openLeadLink(device, leadId);

    await pressButton('Add my notes to this lead');

    expect(await screen.findByRole('heading', { name: 'Chen Jing' })).toBeOnTheScreen();
  });

  test('is discarded with its follow-up after a warning', async () => {
    await pressText('1 not uploaded');
    await pressButton('Discard');
    await screen.findByText(/with the 1 record you added to it/);

    await pressButton('Discard for good');

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });
});

test('a user who was removed from the team can still read their lead', async () => {
  await addLead(services, { phone: PHONE });
  await saveDocument('users', { ...prospector, projectId: null, teamId: null, teamName: null });
  await uploadQueue(services);
  await waitUntil(() => screen.queryByRole('tab', { name: 'Home' }) === null);

  await pressText('1 not uploaded');

  expect(await screen.findByText('New lead · 139 0000 1234')).toBeOnTheScreen();
  expect(screen.getByText(/^You're no longer in the team this was saved for/)).toBeOnTheScreen();
});
