import { overlayLeads } from '../../../domain/lead/leadOverlay.js';
import {
  LEAD,
  LEAD_ITEM,
  REJECTION,
  buildChangeItem,
  buildFollowUpItem,
} from '../support/leads.js';

const LOST_ITEM = buildChangeItem({ kind: 'status', fieldStatus: 'lost' });

test('adds a queued lead as pending', () => {
  expect(overlayLeads([], [LEAD_ITEM])).toMatchObject([{ id: LEAD.id, uploadState: 'pending' }]);
});

test("prefers the server's copy to the queued one", () => {
  const serverLead = { ...LEAD, erpCustomerId: 'c-1' };

  expect(overlayLeads([serverLead], [LEAD_ITEM])).toEqual([serverLead]);
});

test('applies a queued change and marks the lead as pending', () => {
  expect(overlayLeads([LEAD], [LOST_ITEM])).toMatchObject([
    { status: 'lost', uploadState: 'pending' },
  ]);
});

test('applies an uploaded change without marking the lead', () => {
  const [lead] = overlayLeads([LEAD], [{ ...LOST_ITEM, uploaded: true }]);

  expect(lead.status).toBe('lost');
  expect(lead.uploadState).toBeUndefined();
});

test("applies the owner's follow-up to a queued lead", () => {
  expect(overlayLeads([], [LEAD_ITEM, buildFollowUpItem()])).toMatchObject([
    { status: 'contacted' },
  ]);
});

test('keeps a rejected lead rejected when a follow-up waits on it', () => {
  const items = [{ ...LEAD_ITEM, rejection: REJECTION }, buildFollowUpItem()];

  expect(overlayLeads([], items)).toMatchObject([
    { uploadState: 'rejected', rejection: REJECTION },
  ]);
});

test.each([
  ['a rejected change', { ...LOST_ITEM, rejection: REJECTION }],
  ["a non-owner's follow-up", buildFollowUpItem({ authorId: 'manager' })],
  ['a follow-up on another lead', buildFollowUpItem({ leadId: 'other' })],
])('returns the same lead object after %s', (description, item) => {
  const leads = overlayLeads([LEAD], [item]);

  expect(leads).toHaveLength(1);
  expect(leads[0]).toBe(LEAD);
});

test('a rejected duplicate has no reminder', () => {
  const items = [{ ...LEAD_ITEM, rejection: REJECTION }, buildFollowUpItem({ nextAt: 9000 })];

  expect(overlayLeads([], items)).toMatchObject([{ nextFollowUpAt: null }]);
});
