import { range } from 'es-toolkit/math';

import { listQueueEntries } from '../../../domain/queue/queueEntries.js';

const REJECTION = { reason: 'queue:denied', details: {} };
const SHIFT_START = { type: 'shiftStart', documentId: 'shift', payload: { startedAt: 0 } };
const FOLLOW_UP = { type: 'followUp', documentId: 'followUp', parentId: 'lead' };

function buildPoint(recordedAt, fields) {
  return {
    type: 'trackPoint',
    documentId: `shift_${recordedAt}`,
    parentId: 'shift',
    payload: { point: { recordedAt } },
    ...fields,
  };
}

function listEntries(drafts) {
  return listQueueEntries(
    drafts.map((draft, sequence) => ({
      sequence,
      parentId: null,
      uploaded: false,
      rejection: null,
      ...draft,
    })),
  );
}

test('omits uploaded items', () => {
  expect(listEntries([{ ...FOLLOW_UP, uploaded: true }])).toEqual([]);
});

test('lists a shift of 15,000 points as one entry', () => {
  const shiftEnd = {
    type: 'shiftEnd',
    documentId: 'shift_end',
    parentId: 'shift',
    payload: { endedAt: 20_000 },
  };

  const entries = listEntries([
    SHIFT_START,
    ...range(15_000).map((time) => buildPoint(time)),
    shiftEnd,
  ]);

  expect(entries.map((entry) => entry.payload)).toEqual([
    { startAt: 0, endAt: 20_000, pointCount: 15_000, hasShiftStart: true, hasShiftEnd: true },
  ]);
});

test('limits Retry and Discard of a route to its rejected items', () => {
  const [entry] = listEntries([buildPoint(1), buildPoint(2, { rejection: REJECTION })]);

  expect(entry).toMatchObject({ rejection: REJECTION, items: [{ documentId: 'shift_2' }] });
});

test('lists an item with the rejected parent that blocks it', () => {
  const entries = listEntries([
    { type: 'lead', documentId: 'lead', rejection: REJECTION },
    FOLLOW_UP,
  ]);

  expect(entries).toMatchObject([{ documentId: 'lead', dependentItems: [FOLLOW_UP] }]);
});

test('lists waiting entries in upload order', () => {
  const entries = listEntries([
    { type: 'lead', documentId: 'lead' },
    SHIFT_START,
    FOLLOW_UP,
    buildPoint(1),
  ]);

  expect(entries.map((entry) => entry.type)).toEqual(['lead', 'route', 'followUp']);
});
