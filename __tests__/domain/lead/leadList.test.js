import { matchesLeadFilter } from '../../../domain/lead/leadFilter.js';
import { selectListedLeads } from '../../../domain/lead/leadList.js';
import { summarizeLead } from '../../../domain/lead/leadSummary.js';
import { LEAD } from '../support/leads.js';

const scope = { projectId: LEAD.projectId };

describe('matchesLeadFilter', () => {
  test('accepts a lead that meets every condition', () => {
    const ownerScope = { ...scope, teamId: LEAD.teamId, userId: LEAD.ownerId };

    expect(matchesLeadFilter(LEAD, { scope: ownerScope, status: 'new', searchToken: '8000' })).toBe(
      true,
    );
  });

  test.each([
    ['project', { scope: { projectId: 'other' } }],
    ['team', { scope: { ...scope, teamId: 'other' } }],
    ['owner', { scope: { ...scope, userId: 'other' } }],
    ['status', { scope, status: 'lost' }],
    ['search token', { scope, searchToken: 'zhou' }],
  ])('rejects a lead for another %s', (description, filter) => {
    expect(matchesLeadFilter(LEAD, filter)).toBe(false);
  });

  test('rejects a deleted lead', () => {
    expect(matchesLeadFilter({ ...LEAD, deleted: true }, { scope })).toBe(false);
  });
});

describe('selectListedLeads', () => {
  const leads = [
    { ...LEAD, id: 'c', createdAt: 1 },
    { ...LEAD, id: 'B', createdAt: 2 },
    { ...LEAD, id: 'a', createdAt: 2 },
  ];

  test('orders by createdAt and then by ID, both descending', () => {
    expect(selectListedLeads(leads, { scope }).map((lead) => lead.id)).toEqual(['a', 'B', 'c']);
  });

  test('omits leads older than minCreatedAt', () => {
    expect(selectListedLeads(leads, { scope }, 2).map((lead) => lead.id)).toEqual(['a', 'B']);
  });

  test('ignores a later copy that still matches the filter', () => {
    const copies = [{ ...LEAD, status: 'lost' }, LEAD];

    expect(selectListedLeads(copies, { scope, status: 'new' })).toEqual([]);
  });
});

describe('summarizeLead', () => {
  test.each([
    [{}, 'added', LEAD.createdAt],
    [{ lastFollowUpAt: 2000 }, 'lastFollowUp', 2000],
    [{ lastFollowUpAt: 2000, nextFollowUpAt: 9000 }, 'nextFollowUp', 9000],
    [{ status: 'visited', visitedAt: 3000, lastFollowUpAt: 2000 }, 'visited', 3000],
    [{ status: 'visited', visitedAt: 3000, lastFollowUpAt: 4000 }, 'lastFollowUp', 4000],
    [{ status: 'signed', signedAt: 3000, nextFollowUpAt: 9000 }, 'signed', 3000],
    [{ status: 'lost', fieldStatusAt: 3000, nextFollowUpAt: 9000 }, 'lost', 3000],
  ])('summarizes %j as %s', (fields, kind, timestampMs) => {
    expect(summarizeLead({ ...LEAD, ...fields })).toMatchObject({ kind, timestampMs });
  });
});
