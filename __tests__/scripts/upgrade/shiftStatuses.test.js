import { readDocuments } from '../../../functions/src/database.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

isolateDatabasePerTest();

test("today's routes of 1.1.1 get a status, and earlier ones do not", async () => {
  await upgradeProject();

  const shifts = await readDocuments({ collection: 'shifts' });
  const segments = await readDocuments({ collection: 'routeSegments' });
  const expectedIds = shifts
    .filter(({ expiresAt }) => expiresAt > Date.now())
    .map(({ id }) => id)
    .filter((id) => segments.some(({ shiftId }) => shiftId === id));
  const statuses = await readDocuments({ collection: 'shiftStatuses' });
  expect(expectedIds).not.toEqual([]);
  expect(statuses.map(({ id }) => id)).toEqual(expectedIds);
});
