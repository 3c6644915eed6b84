import { buildTimeline } from '../../../domain/lead/leadTimeline.js';
import { LEAD, LEAD_ITEM, buildFollowUpItem } from '../support/leads.js';

function listIds(entries) {
  return entries.map((entry) => entry.id);
}

test("merges the server's and the queued follow-ups, newest first", () => {
  const followUps = [
    { id: 'oldest', createdAt: 1500 },
    { id: 'newest', createdAt: 3000 },
  ];

  const entries = buildTimeline(LEAD, followUps, [
    buildFollowUpItem({ id: 'queued', createdAt: 2000 }),
  ]);

  expect(listIds(entries)).toEqual(['newest', 'queued', 'oldest', LEAD.id]);
});

test('ends with the creation and its notes, even after an entry with an earlier time', () => {
  const entries = buildTimeline(LEAD, [{ id: 'early', createdAt: 1 }], []);

  expect(entries.at(-1)).toMatchObject({ isCreation: true, note: LEAD.notes });
});

test('lists a follow-up once when the server and the queue both have it', () => {
  const item = buildFollowUpItem();

  expect(listIds(buildTimeline(LEAD, [item.payload], [item]))).toEqual([item.documentId, LEAD.id]);
});

test('omits the queued follow-ups of other leads', () => {
  expect(listIds(buildTimeline(LEAD, [], [buildFollowUpItem({ leadId: 'other' })]))).toEqual([
    LEAD.id,
  ]);
});

test('marks the creation of a queued lead as pending', () => {
  expect(buildTimeline(LEAD, [], [LEAD_ITEM])).toMatchObject([{ uploadState: 'pending' }]);
});
