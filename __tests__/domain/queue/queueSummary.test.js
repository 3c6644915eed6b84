import { summarizeQueue } from '../../../domain/queue/queueSummary.js';
import { LEAD_ITEM, REJECTION, buildFollowUpItem } from '../support/leads.js';

function buildPoints(rejection) {
  const fields = { type: 'trackPoint', parentId: 'shift', uploaded: false, rejection };
  return ['shift_1', 'shift_2'].map((documentId) => ({ ...fields, documentId }));
}

test('counts track points apart from records', () => {
  const summary = summarizeQueue([LEAD_ITEM, ...buildPoints(null)]);

  expect(summary).toMatchObject({ recordCount: 1, routeItemCount: 2 });
});

test('counts the rejected points of a shift once', () => {
  expect(summarizeQueue(buildPoints(REJECTION)).rejectedCount).toBe(1);
});

test.each(['queue:noAccess', 'queue:shiftEnded'])(
  'does not count points that are rejected with %s',
  (reason) => {
    expect(summarizeQueue(buildPoints({ reason, details: {} })).rejectedCount).toBe(0);
  },
);

test('does not count the follow-up of a rejected lead as queued', () => {
  const summary = summarizeQueue([{ ...LEAD_ITEM, rejection: REJECTION }, buildFollowUpItem()]);

  expect(summary.recordCount).toBe(0);
});
