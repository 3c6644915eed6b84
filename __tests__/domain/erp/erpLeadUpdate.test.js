import * as fc from 'fast-check';

import { applyErpEvent, buildOnSiteFollowUp } from '../../../domain/erp/erpLeadUpdate.js';
import { ERP_STATUSES } from '../../../domain/lead/leadStatus.js';

const LEAD = {
  id: 'lead-1',
  projectId: 'project-1',
  status: 'new',
  fieldStatus: 'new',
  lostAt: null,
  erpCustomerId: null,
  erpStatus: null,
  erpStatusAt: null,
  visitedAt: null,
  subscribedAt: null,
  signedAt: null,
  updatedAt: 10,
};
const EVENT = { erpCustomerId: null, updatedAt: 20, status: null, followUp: null };

describe('applyErpEvent', () => {
  test('infers no earlier stage from a signing', () => {
    const lead = applyErpEvent(LEAD, { ...EVENT, status: 'signed' });

    expect(lead).toMatchObject({ visitedAt: null, subscribedAt: null, signedAt: 20 });
  });

  test('counts a visit follow-up as a visit', () => {
    const lead = applyErpEvent(LEAD, { ...EVENT, followUp: { method: 'visit' } });

    expect(lead).toMatchObject({ status: 'visited', visitedAt: 20 });
  });

  test('keeps the time of the first visit after a second one', () => {
    const visits = [20, 30].map((updatedAt) => ({ ...EVENT, status: 'visited', updatedAt }));

    expect(visits.reduce(applyErpEvent, LEAD)).toMatchObject({ visitedAt: 20, erpStatusAt: 30 });
  });

  test('keeps a lead lost after an on-site call', () => {
    const lead = { ...LEAD, fieldStatus: 'lost', lostAt: 9, erpStatus: 'visited', erpStatusAt: 5 };

    expect(applyErpEvent(lead, { ...EVENT, followUp: { method: 'call' } }).status).toBe('lost');
  });

  test('does not decrease updatedAt', () => {
    expect(applyErpEvent(LEAD, { ...EVENT, status: 'visited', updatedAt: 5 }).updatedAt).toBe(10);
  });

  test('replaces an existing erpCustomerId', () => {
    const event = { ...EVENT, status: 'visited', erpCustomerId: 'c-2' };

    expect(applyErpEvent({ ...LEAD, erpCustomerId: 'c-1' }, event).erpCustomerId).toBe('c-2');
  });

  test('gives the same lead for any order of events', () => {
    const eventArbitrary = fc.record({
      erpCustomerId: fc.constantFrom(null, 'c-1'),
      updatedAt: fc.integer({ min: 0, max: 30 }),
      status: fc.constantFrom(null, ...ERP_STATUSES),
      followUp: fc.constantFrom(null, { method: 'call' }, { method: 'visit' }),
    });
    const orderPairs = fc
      .array(eventArbitrary)
      .chain((events) =>
        fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
      );
    const leads = fc.constantFrom(LEAD, { ...LEAD, fieldStatus: 'lost', lostAt: 15 });

    fc.assert(
      fc.property(leads, orderPairs, (lead, [events, shuffledEvents]) => {
        const expectedLead = events.reduce(applyErpEvent, lead);
        expect(shuffledEvents.reduce(applyErpEvent, lead)).toEqual(expectedLead);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('buildOnSiteFollowUp', () => {
  test('builds a timeline entry for an event that has only a status', () => {
    expect(buildOnSiteFollowUp(LEAD, { ...EVENT, status: 'signed' })).toEqual({
      projectId: 'project-1',
      leadId: 'lead-1',
      authorId: null,
      authorName: null,
      origin: 'onsite',
      uploadedAt: null,
      method: null,
      status: 'signed',
      note: '',
      nextAt: null,
      createdAt: 20,
    });
  });
});
