import { sortBy } from 'es-toolkit/array';
import * as fc from 'fast-check';
import { WriteBatch } from 'firebase-admin/firestore';

import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { ERP_STATUSES } from '../../../domain/lead/leadStatus.js';
import { HOUR_MS } from '../../../domain/time.js';
import { getDatabase } from '../../../functions/src/database.js';
import { updateLeadRankings } from '../../../functions/src/ranking/updateLeadRankings.js';
import { rebuildRankings } from '../../../functions/src/ranking/rebuildRankings.js';
import {
  NO_MEMBERSHIP,
  createStaffedProject,
  createTeam,
  saveDocument,
} from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { buildTestLead } from '../../support/lead/leadFixtures.js';
import {
  createCountedLead,
  createCountedTask,
  readRanking,
  readRankings,
  updateCountedLead,
  updateCountedTask,
} from '../../support/ranking/rankingFixtures.js';

const MONTH_END_AT = Date.parse('2026-12-31T23:00:00+08:00');

function createBeijingProject() {
  return createStaffedProject({ utcOffsetMinutes: 480 });
}

function createUncountedLead(owner, overrides) {
  return saveDocument('leads', buildTestLead(owner, { createdAt: MONTH_END_AT, ...overrides }));
}

isolateDatabasePerTest();

test('counts leads whose events were never delivered', async () => {
  const { project, prospector } = await createBeijingProject();
  await Promise.all(Array.from({ length: 130 }, () => createUncountedLead(prospector)));

  await rebuildRankings(project.id);

  expect(await readRanking(prospector)).toMatchObject({ leadCount: 130 });
});

test('corrects a ranking with wrong counts', async () => {
  const { project, prospector } = await createBeijingProject();
  await createCountedLead(prospector);
  const expected = await readRanking(prospector);
  await saveDocument('rankings', { ...expected, leadCount: 9, score: 9 });

  await rebuildRankings(project.id);

  expect(await readRanking(prospector)).toEqual(expected);
});

test('deletes the rankings of a lead document that no longer exists', async () => {
  const { project, prospector } = await createBeijingProject();
  const lead = await createCountedLead(prospector);
  await getDatabase().doc(`leads/${lead.id}`).delete();

  await rebuildRankings(project.id);

  expect(await readRankings(project)).toEqual([]);
});

test("applies a change of the project's time zone", async () => {
  const { project, prospector } = await createBeijingProject();
  await createCountedLead(prospector, { createdAt: MONTH_END_AT });
  await saveDocument('projects', { ...project, utcOffsetMinutes: 540 });

  await rebuildRankings(project.id);

  expect(await readRanking(prospector, 'month')).toMatchObject({ periodKey: '2027-01' });
});

test('ignores an event that arrives after the rebuild counted its lead', async () => {
  const { project, prospector } = await createBeijingProject();
  const lead = await createUncountedLead(prospector);
  await rebuildRankings(project.id);

  await updateLeadRankings(null, lead);

  expect(await readRanking(prospector)).toMatchObject({ leadCount: 1 });
});

test('lets a later event subtract a lead that the rebuild counted', async () => {
  const { project, prospector } = await createBeijingProject();
  await createUncountedLead(prospector, { createdAt: MONTH_END_AT });
  const lead = await createUncountedLead(prospector, { createdAt: MONTH_END_AT + 1 });
  await rebuildRankings(project.id);

  await updateCountedLead(lead, { deleted: true });

  expect(await readRanking(prospector)).toMatchObject({
    leadCount: 1,
    lastActivityAt: MONTH_END_AT,
  });
});

test('counts a lead that is saved during the rebuild', async () => {
  const { project, prospector } = await createBeijingProject();
  await createUncountedLead(prospector);

  await Promise.all([
    rebuildRankings(project.id),
    createCountedLead(prospector, { createdAt: MONTH_END_AT }),
  ]);

  expect(await readRanking(prospector)).toMatchObject({ leadCount: 2 });
});

test('keeps a lead that is counted between the scan and the write', async () => {
  const { project, prospector } = await createBeijingProject();
  await createCountedLead(prospector, { createdAt: MONTH_END_AT });
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockImplementation(async function commitAfterNewLead() {
    commitSpy.mockRestore();
    await createCountedLead(prospector, { createdAt: MONTH_END_AT });
    return this.commit();
  });

  await rebuildRankings(project.id);

  expect(await readRanking(prospector)).toMatchObject({ leadCount: 2 });
});

describe('under repeated and reordered events', () => {
  // Few distinct times, so that ties occur, across a day, a week and a month boundary.
  const timeArbitrary = fc
    .constantFrom(0, 1, 2, 30, 80)
    .map((hours) => MONTH_END_AT + hours * HOUR_MS);
  const eventArbitrary = fc.record({
    status: fc.constantFrom(...ERP_STATUSES),
    updatedAt: timeArbitrary,
  });
  const writeArbitrary = fc.record({
    leadIndex: fc.nat(3),
    ownerIndex: fc.nat(2),
    createdAt: timeArbitrary,
    erpEvents: fc.array(eventArbitrary, { maxLength: 2 }),
    taskIndex: fc.nat(2),
    changes: fc.record({
      intention: fc.constantFrom('A', 'C'),
      deleted: fc.constantFrom(false, false, false, true),
      hasErpConflict: fc.constantFrom(false, false, false, true),
      exclusion: fc.constantFrom(null, null, null, { authorName: 'Wang Fang', reason: 'Invented' }),
    }),
    // The event is delivered once per entry, after that many further writes.
    deliveryDelays: fc.array(fc.nat(3), { minLength: 1, maxLength: 2 }),
  });

  async function applyWrites(writes, owners, tasks) {
    const leads = [];
    const deliveries = [];
    for (const [step, write] of writes.entries()) {
      const { leadIndex, ownerIndex, createdAt, erpEvents, changes, deliveryDelays } = write;
      const before = leads[leadIndex] ?? null;
      const owner = owners[ownerIndex];
      const after = erpEvents.reduce(applyErpEvent, {
        ...(before ?? buildTestLead(owner, { createdAt })),
        ...changes,
        sourceTaskId: tasks[write.taskIndex]?.id ?? null,
        ownerId: owner.id,
        ownerName: owner.displayName,
        teamId: owner.teamId,
        erpCustomerId: 'c-1',
      });
      leads[leadIndex] = await saveDocument('leads', after);
      for (const delay of deliveryDelays) {
        deliveries.push({
          before,
          after,
          delay,
          dueStep: Math.min(step + delay, writes.length - 1),
        });
      }
      const dueDeliveries = deliveries.filter(({ dueStep }) => dueStep === step);
      for (const event of sortBy(dueDeliveries, ['delay'])) {
        await updateLeadRankings(event.before, event.after);
      }
    }
  }

  test('agrees with the incremental rankings', async () => {
    const writesArbitrary = fc.array(writeArbitrary, { minLength: 6, maxLength: 10 });
    const property = fc.asyncProperty(writesArbitrary, async (writes) => {
      const { project, manager, prospector } = await createBeijingProject();
      const { team: otherTeam } = await createTeam(project);
      await saveDocument('users', { ...prospector, ...NO_MEMBERSHIP });
      const tasks = await Promise.all([1, 2].map(() => createCountedTask(manager, [prospector])));
      const owners = [manager, prospector, { ...prospector, teamId: otherTeam.id }];
      await applyWrites(writes, owners, tasks);
      await updateCountedTask(tasks[0], { title: 'Lakeside Mall', scenario: 'mall' });
      const incrementalRankings = await readRankings(project);

      await rebuildRankings(project.id);

      expect(await readRankings(project)).toEqual(incrementalRankings);
    });

    await fc.assert(property, { seed: 20270109, numRuns: 8 });
  });
});
