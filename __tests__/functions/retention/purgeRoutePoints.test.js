import { encodeDocument } from '../../../domain/documentCodec.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { getDatabase, readDocument } from '../../../functions/src/database.js';
import { purgeExpiredRoutes } from '../../../functions/src/retention/purgeExpiredRoutes.js';
import { createUniqueId, saveDocument } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';

const NOW = Date.UTC(2027, 0, 9);
const CUTOFF_AT = NOW - 90 * DAY_MS;

async function saveExpiredPoints(pointCount) {
  const batch = getDatabase().batch();
  for (let index = 0; index < pointCount; index += 1) {
    batch.set(
      getDatabase().collection('trackPoints').doc(),
      encodeDocument({ recordedAt: CUTOFF_AT - 1 }),
    );
  }
  await batch.commit();
}

// The purge covers the whole database.
isolateDatabasePerTest();

test.each([
  ['a point older than 90 days', 'trackPoints', { recordedAt: CUTOFF_AT - 1 }],
  ['a segment whose whole hour is older', 'routeSegments', { hourStartAt: CUTOFF_AT - HOUR_MS }],
  ['the status of a shift of that age', 'shiftStatuses', { dayKey: '2026-10-10' }],
])('deletes %s', async (description, collection, fields) => {
  const { id } = await saveDocument(collection, { id: createUniqueId(), ...fields });

  await purgeExpiredRoutes(NOW);

  expect(await readDocument(`${collection}/${id}`)).toBeNull();
});

test.each([
  ['a point exactly 90 days old', 'trackPoints', { recordedAt: CUTOFF_AT }],
  [
    'a segment that can hold a newer point',
    'routeSegments',
    { hourStartAt: CUTOFF_AT - HOUR_MS + 1 },
  ],
  ['the status of a newer shift', 'shiftStatuses', { dayKey: '2026-10-12' }],
  ['an old shift', 'shifts', { startedAt: CUTOFF_AT - DAY_MS }],
  ['an old check-in', 'checkIns', { createdAt: CUTOFF_AT - DAY_MS }],
])('keeps %s', async (description, collection, fields) => {
  const document = await saveDocument(collection, { id: createUniqueId(), ...fields });

  await purgeExpiredRoutes(NOW);

  expect(await readDocument(`${collection}/${document.id}`)).toEqual(document);
});

test('deletes more points with one timestamp than fit a page', async () => {
  await Promise.all([saveExpiredPoints(500), saveExpiredPoints(20)]);

  expect(await purgeExpiredRoutes(NOW)).toEqual({ pointCount: 520, segmentCount: 0 });
});

test('resumes after a run that failed on its second page', async () => {
  await Promise.all([saveExpiredPoints(500), saveExpiredPoints(20)]);
  const firstBatch = getDatabase().batch();
  jest
    .spyOn(getDatabase(), 'batch')
    .mockReturnValueOnce(firstBatch)
    .mockImplementationOnce(() => {
      throw new Error('Deadline exceeded');
    });
  await expect(purgeExpiredRoutes(NOW)).rejects.toThrow('Deadline exceeded');

  expect(await purgeExpiredRoutes(NOW)).toEqual({ pointCount: 20, segmentCount: 0 });
});
