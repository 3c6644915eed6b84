import { range } from 'es-toolkit/math';

import { getDatabase, readDocuments } from '../../../functions/src/database.js';
import { applyEvents } from '../../../functions/src/erp/applyEvents.js';
import { buildErpEvent } from '../../support/erp/erpClient.js';
import {
  buildOwner,
  changeLead,
  createProjectWithLead,
  readLead,
} from '../../support/erp/erpFixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { createLead } from '../../support/lead/leadFixtures.js';

const TIME_10_00 = '2026-06-01T10:00:00+08:00';
const TIME_11_00 = '2026-06-01T11:00:00+08:00';

isolateDatabasePerTest();

async function receiveEvents(events) {
  const results = await applyEvents(events, Date.now());
  return results.map(({ result }) => result);
}

function readTimeline() {
  return readDocuments({ collection: 'followUps' });
}

describe('status and timeline', () => {
  test('marks the lead visited', async () => {
    const { project, lead } = await createProjectWithLead();

    await receiveEvents([buildErpEvent(project, lead, { status: 'visited' })]);

    expect(await readLead(lead)).toMatchObject({ status: 'visited', erpStatus: 'visited' });
  });

  test('adds a follow-up as an on-site entry', async () => {
    const { project, lead } = await createProjectWithLead();
    const followUp = { method: 'visit', note: '看了样板间', authorName: 'Sales desk' };

    await receiveEvents([buildErpEvent(project, lead, { followUp })]);

    expect(await readTimeline()).toMatchObject([{ ...followUp, origin: 'onsite' }]);
  });

  test('stays signed with one visit when an older visit arrives twice', async () => {
    const { project, lead } = await createProjectWithLead();
    const signing = buildErpEvent(project, lead, { status: 'signed', updatedAt: TIME_11_00 });
    const visit = buildErpEvent(project, lead, { updatedAt: TIME_10_00 });

    for (const event of [signing, visit, visit]) await receiveEvents([event]);

    const visitedAt = Date.parse(TIME_10_00);
    expect(await readLead(lead)).toMatchObject({ status: 'signed', visitedAt });
    expect((await readTimeline()).filter(({ status }) => status === 'visited')).toHaveLength(1);
  });

  test.each([
    ['signed', TIME_10_00, TIME_11_00],
    ['lost', TIME_11_00, TIME_10_00],
  ])('is %s when lost at %s and signed at %s', async (expectedStatus, lostTime, updatedAt) => {
    const lostFields = { status: 'lost', fieldStatus: 'lost', lostAt: Date.parse(lostTime) };
    const { project, lead } = await createProjectWithLead(lostFields);

    await receiveEvents([buildErpEvent(project, lead, { status: 'signed', updatedAt })]);

    expect((await readLead(lead)).status).toBe(expectedStatus);
  });

  test('is visited although the field contact is later than the visit', async () => {
    const { project, lead } = await createProjectWithLead({
      status: 'contacted',
      fieldStatus: 'contacted',
      fieldStatusAt: Date.parse(TIME_11_00),
    });

    await receiveEvents([buildErpEvent(project, lead, { updatedAt: TIME_10_00 })]);

    expect((await readLead(lead)).status).toBe('visited');
  });
});

describe('idempotency', () => {
  test.each(['2027/01/09#1', '..', '__proto__', '到访 №1'])(
    'reports the second delivery of eventId %j as a duplicate',
    async (eventId) => {
      const { project, lead } = await createProjectWithLead();
      const event = buildErpEvent(project, lead, { eventId });

      const results = [await receiveEvents([event]), await receiveEvents([event])];

      expect(results).toEqual([['applied'], ['duplicate']]);
    },
  );

  test('applies an event once when one batch has it with a numeric and a string ID', async () => {
    const { project, lead } = await createProjectWithLead();
    const events = [7, '7'].map((eventId) => buildErpEvent(project, lead, { eventId }));

    expect(await receiveEvents(events)).toEqual(['applied', 'duplicate']);
  });

  test('applies an event once when two requests overlap', async () => {
    const { project, lead } = await createProjectWithLead();
    const events = [buildErpEvent(project, lead)];

    await Promise.all([receiveEvents(events), receiveEvents(events)]);

    expect(await readTimeline()).toHaveLength(1);
  });

  test('applies the same eventId in two projects', async () => {
    const fixtures = [await createProjectWithLead(), await createProjectWithLead()];
    const events = fixtures.map(({ project, lead }) =>
      buildErpEvent(project, lead, { eventId: 1 }),
    );

    expect(await receiveEvents(events)).toEqual(['applied', 'applied']);
  });

  test('applies a resent event once its customer exists', async () => {
    const { project } = await createProjectWithLead();
    const event = buildErpEvent(project, { phone: '13800000000' });
    await receiveEvents([event]);

    await createLead(buildOwner(project), { phone: '13800000000' });

    expect(await receiveEvents([event])).toEqual(['applied']);
  });
});

describe('customer matching', () => {
  test('prefers erpCustomerId to phone', async () => {
    const { project, lead } = await createProjectWithLead({ erpCustomerId: '88' });
    const otherLead = await createLead(buildOwner(project));

    await receiveEvents([buildErpEvent(project, otherLead, { erpCustomerId: 88 })]);

    expect(await readTimeline()).toMatchObject([{ leadId: lead.id }]);
  });

  test('links erpCustomerId to a lead that was found by phone', async () => {
    const { project, lead } = await createProjectWithLead();

    await receiveEvents([buildErpEvent(project, lead, { erpCustomerId: 'c/88' })]);

    expect((await readLead(lead)).erpCustomerId).toBe('c/88');
  });

  test('uses a link that a later event of the batch makes', async () => {
    const { project, lead } = await createProjectWithLead();

    const results = await receiveEvents([
      buildErpEvent(project, lead, { erpCustomerId: 'c-88', phone: null }),
      buildErpEvent(project, lead, { erpCustomerId: 'c-88' }),
    ]);

    expect(results).toEqual(['applied', 'applied']);
  });

  test('does not match a deleted lead', async () => {
    const { project, lead } = await createProjectWithLead({ deleted: true, erpCustomerId: 'c-88' });
    const event = buildErpEvent(project, lead, { erpCustomerId: 'c-88' });

    expect(await receiveEvents([event])).toEqual(['unknown_customer']);
  });

  test('stores nothing for a lead that is deleted after it was matched', async () => {
    const { project, lead } = await createProjectWithLead();
    jest.spyOn(getDatabase(), 'runTransaction').mockImplementationOnce(async (updateFunction) => {
      await changeLead(lead, { deleted: true });
      return getDatabase().runTransaction(updateFunction);
    });

    expect(await receiveEvents([buildErpEvent(project, lead)])).toEqual(['unknown_customer']);
    expect(await readTimeline()).toEqual([]);
  });

  test('does not match a reservation whose lead document is gone', async () => {
    const { project, lead } = await createProjectWithLead();
    await getDatabase().doc(`leads/${lead.id}`).delete();

    expect(await receiveEvents([buildErpEvent(project, lead)])).toEqual(['unknown_customer']);
  });

  test('does not match a lead of another project', async () => {
    const { lead } = await createProjectWithLead({ erpCustomerId: 'c-88' });
    const { project } = await createProjectWithLead();
    const event = buildErpEvent(project, lead, { erpCustomerId: 'c-88' });

    expect(await receiveEvents([event])).toEqual(['unknown_customer']);
  });
});

describe('batches', () => {
  test('returns a result per event, in order, when some events are invalid', async () => {
    const { project, lead } = await createProjectWithLead();
    const events = [
      buildErpEvent(project, lead, { eventId: 1, erpProjectCode: 'OTHER' }),
      null,
      buildErpEvent(project, lead, { eventId: 3 }),
      buildErpEvent(project, lead, { eventId: 4, phone: '13800000000' }),
    ];

    expect(await applyEvents(events, Date.now())).toEqual([
      { eventId: 1, result: 'invalid', reason: 'erpProjectCode "OTHER" matches no project' },
      { eventId: null, result: 'invalid', reason: 'event must be an object' },
      { eventId: 3, result: 'applied', reason: null },
      { eventId: 4, result: 'unknown_customer', reason: expect.stringContaining('no lead') },
    ]);
  });

  test.each([1, 100])('applies 500 events spread over %i leads', async (leadCount) => {
    const { project } = await createProjectWithLead();
    const leads = await Promise.all(range(leadCount).map(() => createLead(buildOwner(project))));
    const events = range(500).map((index) => buildErpEvent(project, leads[index % leadCount]));

    expect(await receiveEvents(events)).toEqual(Array(500).fill('applied'));
    expect(await readTimeline()).toHaveLength(500);
  });
});
