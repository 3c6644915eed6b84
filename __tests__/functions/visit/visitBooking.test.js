import { enqueueRefusals } from '../../../domain/erp/erpJob.js';
import { HOUR_MS } from '../../../domain/time.js';
import { hasOpenBooking, isBookingRefused } from '../../../domain/visit/booking.js';
import { readDocuments } from '../../../functions/src/database.js';
import { applyEvents } from '../../../functions/src/erp/applyEvents.js';
import { runJob } from '../../../functions/src/erp/runJob.js';
import { updateJob } from '../../../functions/src/erp/updateJob.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { buildErpEvent, readFakeErp, setErpFailureMode } from '../../support/erp/erpClient.js';
import {
  buildOwner,
  createProjectWithLead,
  createPushSettings,
  pushNewLead,
  readLead,
} from '../../support/erp/erpFixtures.js';
import { deliverBooking, deliverFollowUp } from '../../support/visit/visitFixtures.js';

const MANAGER = { id: 'manager-1', displayName: 'Wang Fang' };
const VISIT_AT = Date.parse('2099-01-16T10:00:00+08:00');

let project, lead, owner;

beforeEach(async () => {
  ({ project, lead } = await createProjectWithLead({ createdAt: Date.now() - 5 * HOUR_MS }));
  owner = buildOwner(project);
});

function postEvent(overrides) {
  return applyEvents([buildErpEvent(project, lead, overrides)], Date.now());
}

describe('the message for a booking', () => {
  let settings;

  beforeEach(async () => {
    await updateFields(`projects/${project.id}`, { utcOffsetMinutes: 480 });
    settings = createPushSettings();
    await pushNewLead(lead, settings);
  });

  async function readLastMessage() {
    return (await readFakeErp(project)).messages.at(-1);
  }

  test('is a follow-up that an ERP without bookings can record', async () => {
    await deliverBooking(lead, owner, { visitAt: VISIT_AT }, settings);

    expect(await readLastMessage()).toMatchObject({
      type: 'followUp.created',
      data: {
        method: 'message',
        note: '预约到访 Visit booked: 2099-01-16 10:00, 2 人',
        nextAt: '2099-01-16T02:00:00.000Z',
      },
    });
  });

  test('names the action, the time and the party size', async () => {
    await deliverBooking(lead, owner, { booking: 'cancelled', visitAt: VISIT_AT }, settings);

    expect((await readLastMessage()).data).toMatchObject({
      nextAt: null,
      booking: { action: 'cancelled', visitAt: '2099-01-16T02:00:00.000Z', partySize: 2 },
    });
  });

  describe('when refused', () => {
    beforeEach(() =>
      setErpFailureMode(project, { type: 'status', status: 422, message: 'Fully booked' }),
    );

    test.each(['booked', 'cancelled'])('as %s, marks the booking', async (booking) => {
      await deliverBooking(lead, MANAGER, { booking }, settings);

      expect(isBookingRefused(await readLead(lead))).toBe(true);
    });

    test('stores its reason apart from a refusal of the lead', async () => {
      await deliverBooking(lead, owner, {}, settings);

      expect(await readLead(lead)).toMatchObject({
        bookingPushError: 'Fully booked (HTTP 422)',
        erpPushError: null,
      });
    });

    test('leaves no mark once the visit is moved', async () => {
      await deliverBooking(lead, owner, { createdAt: Date.now() - HOUR_MS }, settings);

      await deliverBooking(lead, owner, { booking: 'moved', visitAt: VISIT_AT });

      expect(isBookingRefused(await readLead(lead))).toBe(false);
    });

    test("leaves no mark once the operator's retry is accepted", async () => {
      await deliverBooking(lead, owner, {}, settings);
      await setErpFailureMode(project, { type: 'none' });

      await updateJob(lead.id, settings.getNowMs(), enqueueRefusals);
      await runJob(lead.id, settings);

      expect(isBookingRefused(await readLead(lead))).toBe(false);
    });
  });

  test('is not marked by the refusal of an earlier booking that uploads late', async () => {
    await deliverBooking(lead, MANAGER, { visitAt: VISIT_AT }, settings);
    await setErpFailureMode(project, { type: 'status', status: 422 });

    await deliverBooking(lead, owner, { createdAt: Date.now() - HOUR_MS }, settings);

    expect(isBookingRefused(await readLead(lead))).toBe(false);
  });
});

test("a manager's booking reaches the lead", async () => {
  await deliverBooking(lead, MANAGER, { visitAt: VISIT_AT });

  expect(await readLead(lead)).toMatchObject({ bookedVisitAt: VISIT_AT, bookedPartySize: 2 });
});

test("the ERP's visit closes the booking", async () => {
  await deliverBooking(lead, owner, { createdAt: Date.now() - HOUR_MS });

  await postEvent();

  expect(hasOpenBooking(await readLead(lead))).toBe(false);
});

describe('contacts from the ERP', () => {
  const consultant = { name: 'Sun Mei', phone: '021-5555 0100' };

  test('are stored beside the number that the lead was registered with', async () => {
    await postEvent({ consultant, newPhone: '+86 137-0000-1111' });

    expect(await readLead(lead)).toMatchObject({
      consultant,
      erpPhone: '13700001111',
      phone: lead.phone,
    });
  });

  test('need no stage, and then add no timeline entry', async () => {
    const [{ result }] = await postEvent({ status: null, consultant });

    const filters = [['leadId', '==', lead.id]];
    expect(result).toBe('applied');
    expect(await readDocuments({ collection: 'followUps', filters })).toEqual([]);
  });

  test('are not replaced by an older event', async () => {
    await postEvent({ consultant });

    const updatedAt = new Date(Date.now() - HOUR_MS).toISOString();
    await postEvent({ consultant: { name: 'Guo Qiang' }, updatedAt });

    expect((await readLead(lead)).consultant).toEqual(consultant);
  });

  test('do not fail an event that uses their names for other values', async () => {
    const [{ result }] = await postEvent({ consultant: 'K-17', newPhone: false });

    expect(result).toBe('applied');
  });
});

describe("the note for a lead's owner", () => {
  test("is a colleague's note, also after the owner's own", async () => {
    await deliverFollowUp(lead, MANAGER, { note: 'Call her today' });
    await deliverFollowUp(lead, owner, { note: 'No answer' });

    expect((await readLead(lead)).noteForOwner).toMatchObject({
      authorName: 'Wang Fang',
      text: 'Call her today',
    });
  });

  test("is the sales office's note", async () => {
    await postEvent({ status: null, followUp: { method: 'call', note: 'Wants a high floor' } });

    expect((await readLead(lead)).noteForOwner.text).toBe('Wants a high floor');
  });

  test('is a note that uploads after a newer one of another author', async () => {
    await deliverFollowUp(lead, MANAGER);

    const lateNote = { note: 'Met her at the booth', createdAt: Date.now() - HOUR_MS };
    await deliverFollowUp(lead, { id: 'colleague', displayName: 'Zhang Wei' }, lateNote);

    expect((await readLead(lead)).noteForOwner.text).toBe(lateNote.note);
  });
});
