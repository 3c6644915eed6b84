import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { buildBooking, buildCancellation, hasOpenBooking } from '../../../domain/visit/booking.js';
import { readDocuments } from '../../../functions/src/database.js';
import { applyEvents } from '../../../functions/src/erp/applyEvents.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { buildErpEvent } from '../../support/erp/erpClient.js';
import { readLead } from '../../support/erp/erpFixtures.js';
import { createStaffedProject, createTeam, createUniqueId } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { getQueueItems, getUploadStates, uploadQueue } from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';
import { deliverBooking } from '../../support/visit/visitFixtures.js';

const VISIT = { visitAt: Date.now() + DAY_MS, partySize: 3 };

let project, manager, prospector, lead, services;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  lead = await createLead(prospector, { createdAt: Date.now() - DAY_MS });
  services = await startServices({ user: prospector });
  services.device.network.setIsOnline(false);
});

function bookVisit(bookedLead, id = createUniqueId()) {
  return services.leads.addFollowUp({
    id,
    ...buildBooking(bookedLead, VISIT, services.clock.now()),
  });
}

async function uploadAndReadLead() {
  await uploadQueue(services);
  return readLead(lead);
}

function readFollowUps() {
  return readDocuments({ collection: 'followUps', filters: [['leadId', '==', lead.id]] });
}

test('a booking made offline uploads to the lead, which becomes contacted', async () => {
  await bookVisit(lead);

  expect(await uploadAndReadLead()).toMatchObject({
    bookedVisitAt: VISIT.visitAt,
    bookedPartySize: 3,
    status: 'contacted',
  });
});

test('a cancellation clears the booking', async () => {
  await bookVisit(lead);
  const bookedLead = await uploadAndReadLead();

  const cancellation = buildCancellation(bookedLead, services.clock.now());
  await services.leads.addFollowUp({ id: createUniqueId(), ...cancellation });

  expect(await uploadAndReadLead()).toMatchObject({ bookedVisitAt: null, bookedPartySize: null });
});

test('a booking whose reply was lost is stored once', async () => {
  await deliverBooking(lead, prospector, { id: 'booking', ...VISIT });

  await bookVisit(lead, 'booking');
  await uploadQueue(services);

  expect(getUploadStates(services)).toEqual(['uploaded']);
  expect(await readFollowUps()).toHaveLength(1);
});

test("a late upload does not undo the manager's later move", async () => {
  services.device.clock.advance(-2 * HOUR_MS);
  await bookVisit(lead);
  const visitAt = VISIT.visitAt + DAY_MS;
  await deliverBooking(lead, manager, { visitAt });

  expect((await uploadAndReadLead()).bookedVisitAt).toBe(visitAt);
});

test('a booking that uploads after its visit is already closed', async () => {
  services.device.clock.advance(-2 * HOUR_MS);
  await bookVisit(lead);
  await applyEvents([buildErpEvent(project, lead)], Date.now());

  expect(hasOpenBooking(await uploadAndReadLead())).toBe(false);
});

test('a phone whose clock is days ahead dates the booking by the server', async () => {
  services.device.clock.setSkew(3 * DAY_MS);

  await bookVisit(lead);

  const { bookingChangedAt } = await uploadAndReadLead();
  expect(Math.abs(bookingChangedAt - Date.now())).toBeLessThan(HOUR_MS);
});

test('a booking uploads after the lead has passed to a teammate', async () => {
  await bookVisit(lead);
  await updateFields(`leads/${lead.id}`, { ownerId: manager.id });

  await uploadQueue(services);

  expect(await readFollowUps()).toMatchObject([{ booking: 'booked', ...VISIT }]);
});

test("a booking of another team's lead is rejected with that reason", async () => {
  const { team } = await createTeam(project);
  await bookVisit(lead);
  await updateFields(`leads/${lead.id}`, { ownerId: 'other', teamId: team.id });

  await uploadQueue(services);

  expect(getQueueItems(services)[0].rejection.reason).toBe('visit:otherTeam');
});
