import { omit } from 'es-toolkit/object';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { readDocument, readDocuments } from '../../../functions/src/database.js';
import { runMigration } from '../../../scripts/migration/runMigration.js';
import { addWorkedUntilAtStep } from '../../../scripts/migration/steps/addWorkedUntilAt.js';
import { createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { buildWalk, createShift, savePoints } from '../../support/shift/routeFixtures.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

isolateDatabasePerTest();

test.each([
  ['its phone ended at 23:59', ({ expiresAt }) => ({ status: 'ended', endedAt: expiresAt })],
  ['never ended', () => ({})],
])('a 1.1.1 shift that %s counts to its last point', async (description, getEndFields) => {
  const { project, prospector } = await createStaffedProject();
  const shift = await createShift(prospector, project, { startedAt: Date.now() - 2 * DAY_MS });
  await saveDocument('shifts', { ...omit(shift, ['workedUntilAt']), ...getEndFields(shift) });
  const lastPointAt = shift.startedAt + 3 * HOUR_MS;
  await savePoints(shift, buildWalk({ endAt: lastPointAt }));

  await runMigration([addWorkedUntilAtStep]);

  expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({ workedUntilAt: lastPointAt });
});

test('every 1.1.1 shift gets workedUntilAt, so that the purge finds the unsettled ones', async () => {
  await upgradeProject();

  const shifts = await readDocuments({ collection: 'shifts' });

  expect(new Set(shifts.map((shift) => 'workedUntilAt' in shift))).toEqual(new Set([true]));
});
