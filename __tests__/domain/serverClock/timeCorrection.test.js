import { listCorrectedItems } from '../../../domain/queue/timeCorrection.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';

const NOW = Date.parse('2027-01-09T06:00:00Z');

function buildItem(queuedAt, clockRevision, overrides) {
  const payload = { createdAt: queuedAt };
  return { type: 'followUp', documentId: 'id', payload, queuedAt, clockRevision, ...overrides };
}

function correctItems(items, corrections, serverNow = NOW) {
  return listCorrectedItems(items, { corrections, serverNow, utcOffsetMinutes: 480 });
}

function correctTimes(...parameters) {
  return correctItems(...parameters).map((item) => item.payload.createdAt);
}

test('moves only the items of the measured revision', () => {
  const items = [buildItem(NOW - 6 * HOUR_MS, 1), buildItem(NOW - 5 * HOUR_MS, 2)];

  expect(correctTimes(items, [{ revision: 2, errorMs: 4 * HOUR_MS }])).toEqual([NOW - HOUR_MS]);
});

test('moves an item of 1.1.1 by the first measured error', () => {
  const items = [buildItem(NOW - 40 * DAY_MS - HOUR_MS, undefined)];

  expect(correctTimes(items, [{ revision: 0, errorMs: 40 * DAY_MS }])).toEqual([NOW - HOUR_MS]);
});

test('moves items that are dated ahead together, and leaves the earlier ones', () => {
  const items = [-5, -0.25, 0.5, 1].map((hourCount) => buildItem(NOW + hourCount * HOUR_MS, 1));

  expect(correctTimes(items, [])).toEqual([-1.25, -0.5, 0].map((hours) => NOW + hours * HOUR_MS));
});

test('moves an item that is dated ahead by an error that was measured after a restart', () => {
  const items = [buildItem(NOW + HOUR_MS, 1)];

  expect(correctTimes(items, [{ revision: 2, errorMs: -3 * HOUR_MS }])).toEqual([
    NOW - 2 * HOUR_MS,
  ]);
});

test('leaves an item that is dated ahead while the clock is unverified', () => {
  expect(correctItems([buildItem(NOW + DAY_MS, 1)], [], Infinity)).toEqual([]);
});

test('leaves an uploaded item', () => {
  const items = [buildItem(NOW - HOUR_MS, 1, { uploaded: true })];

  expect(correctItems(items, [{ revision: 1, errorMs: HOUR_MS }])).toEqual([]);
});

test('leaves the end of a shift whose start 1.1.1 uploaded on the same clock', () => {
  const items = [buildItem(NOW, undefined, { type: 'shiftEnd', parentId: 'shift' })];

  expect(correctItems(items, [{ revision: 0, errorMs: -5 * MINUTE_MS }])).toEqual([]);
});

test("does not move a change past the present when it was dated by the lead's own time", () => {
  const payload = { changedAt: NOW - HOUR_MS };
  const items = [buildItem(NOW - DAY_MS, 1, { type: 'leadChange', payload })];

  const [item] = correctItems(items, [{ revision: 1, errorMs: DAY_MS }]);

  expect(item.payload.changedAt).toBe(NOW);
});
