import { screen, waitFor } from '@testing-library/react-native';

import { getPeriodRange } from '../../../domain/period.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { applyEvents } from '../../../functions/src/erp/applyEvents.js';
import { buildErpEvent } from '../../support/erp/erpClient.js';
import { changeLead, readLead } from '../../support/erp/erpFixtures.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLeadLink } from '../../support/lead/leadSteps.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { pressButton, pressText } from '../../support/userSteps.js';
import { deliverBooking } from '../../support/visit/visitFixtures.js';

let project, manager, prospector, lead, device;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  lead = await createLead(prospector, { phone: '13900001234' });
  device = createTestDevice();
  device.notifications.setPermission('granted');
});

function getTomorrowAt(hour) {
  return getPeriodRange('day', Date.now(), project.utcOffsetMinutes).endAt + hour * HOUR_MS;
}

function listReminders() {
  return device.notifications.store.getState().reminders;
}

async function openLead() {
  const app = await renderApp({ user: prospector, device });
  await openLeadLink(device, lead.id);
  await screen.findByText('Timeline');
  return app;
}

describe('four taps without a connection', () => {
  beforeEach(async () => {
    await openLead();
    device.network.setIsOnline(false);
    for (const name of ['Book visit', 'Tomorrow', '15:00', 'Book for 3 people']) {
      await pressButton(name);
    }
  });

  test('put the visit on the lead and its timeline', async () => {
    expect(await screen.findByText('Visit booked')).toBeOnTheScreen();
    expect(screen.getAllByText('Tomorrow 15:00 · 3 people')).toHaveLength(2);
  });

  test('set the reminder', async () => {
    await waitFor(() =>
      expect(listReminders()).toMatchObject([
        { title: 'Chen Jing visits at 15:00', body: 'Booked for 3 people.' },
      ]),
    );
  });
});

test('a time that passes while the sheet is open is refused', async () => {
  await openLead();
  await pressButton('Book visit');
  device.network.setIsOnline(false);
  device.clock.advance(2 * DAY_MS);

  await pressButton('Book for 1 person');

  expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
});

describe('a booked visit', () => {
  beforeEach(() => deliverBooking(lead, prospector, { visitAt: getTomorrowAt(10) }));

  test('can be moved', async () => {
    await openLead();

    for (const name of ['Move', '16:00', 'Book for 2 people']) await pressButton(name);

    await screen.findByText('Visit moved');
    await waitFor(async () => expect((await readLead(lead)).bookedVisitAt).toBe(getTomorrowAt(16)));
  });

  test('loses its reminder when it is cancelled', async () => {
    await openLead();
    await waitFor(() => expect(listReminders()).toHaveLength(1));

    await pressButton('Cancel visit');
    await pressButton('Yes, cancel');

    await screen.findByText('Visit cancelled');
    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  test("is on its owner's Home in Chinese", async () => {
    device.localization.setLanguageCode('zh');

    await renderApp({ user: prospector, device });

    expect(await screen.findByText('预约 · 明天 10:00 · 2 人')).toBeOnTheScreen();
  });

  test("leaves the manager's Home when the ERP reports the visit", async () => {
    await renderApp({ user: manager, device });
    await screen.findByText('Expected visits');

    await applyEvents([buildErpEvent(project, lead)], Date.now());

    await waitFor(() => expect(screen.queryByText('Expected visits')).not.toBeOnTheScreen());
  });

  describe("beside another team's", () => {
    beforeEach(async () => {
      const owner = await createMember((await createTeam(project)).team);
      await deliverBooking(await createLead(owner, { name: 'Xu Qing' }), owner);
    });

    test("is the only one on the manager's Home", async () => {
      await renderApp({ user: manager, device });

      await screen.findByRole('button', { name: 'Call Chen Jing' });
      expect(screen.queryByText('Xu Qing')).toBeNull();
    });

    test("is listed with it from the director's Home", async () => {
      await renderApp({ user: await createDirector(project), device });

      await pressButton('See all 2');

      await screen.findByText('Later visits');
      expect(screen.getAllByRole('button', { name: /^Call / })).toHaveLength(2);
    });
  });
});

describe('a no-show', () => {
  beforeEach(() => deliverBooking(lead, prospector, { visitAt: Date.now() - 2 * HOUR_MS }));

  test('is called from Home', async () => {
    await renderApp({ user: prospector, device });
    await screen.findByText('No-show');

    await pressButton('Call Chen Jing');

    expect(device.linking.getOpenedUrls()).toEqual(['tel:13900001234']);
  });

  test("is rebooked from the manager's Home without a connection", async () => {
    await renderApp({ user: manager, device });
    await pressButton('Rebook Chen Jing');
    device.network.setIsOnline(false);

    await pressButton('Book for 2 people');

    expect(await screen.findByText(/^Tomorrow 10:00 · 2 people/)).toBeOnTheScreen();
    expect(screen.queryByText('No-show')).toBeNull();
  });
});

test.each([
  ['Call Sun Mei', 'tel:13800000090'],
  ['Call the newer number', 'tel:13700001111'],
])('"%s" dials the number that the ERP gave', async (name, expectedUrl) => {
  const contacts = { consultant: { name: 'Sun Mei', phone: 13800000090 }, newPhone: '13700001111' };
  await applyEvents([buildErpEvent(project, lead, contacts)], Date.now());
  await openLead();

  await pressButton(name);

  expect(device.linking.getOpenedUrls()).toEqual([expectedUrl]);
});

describe('a booking that the ERP refused', () => {
  beforeEach(async () => {
    const createdAt = Date.now();
    await deliverBooking(lead, prospector, { visitAt: getTomorrowAt(10), createdAt });
    await changeLead(lead, {
      bookingPushError: 'Fully booked (HTTP 422)',
      refusedBookingAt: createdAt,
    });
  });

  test("leads from the owner's Home to the reason", async () => {
    await renderApp({ user: prospector, device });

    await pressText(/^Booking not accepted/);

    expect(await screen.findByText(/^Fully booked\sCall the sales office/)).toBeOnTheScreen();
  });

  test("is marked on a supervisor's Home", async () => {
    await renderApp({ user: manager, device });

    expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
  });
});
