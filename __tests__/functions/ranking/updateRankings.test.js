import { updateFields } from '../../support/auth/accountFixtures.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { readRanking } from '../../support/ranking/rankingFixtures.js';
import { readSourceResults } from '../../support/ranking/readSourceResults.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

enableCloudFunctions();

test('counts a lead saved at 07:30 Beijing time for that Beijing day', async () => {
  const { prospector } = await createStaffedProject({ utcOffsetMinutes: 480 });

  await createLead(prospector, { createdAt: Date.parse('2027-01-07T23:30:00Z') });

  const ranking = await waitUntil(() => readRanking(prospector));
  expect(ranking).toMatchObject({ periodKey: '2027-01-08', leadCount: 1 });
});

test("renames a member's rankings when the display name changes", async () => {
  const { prospector } = await createStaffedProject();
  await createLead(prospector);
  await waitUntil(() => readRanking(prospector));

  await updateFields(`users/${prospector.id}`, { displayName: 'Lina Li' });

  await waitUntil(async () => (await readRanking(prospector)).subjectName !== 'Li Na');
  expect(await readRanking(prospector)).toMatchObject({ subjectName: 'Lina Li', leadCount: 1 });
});

test("lists a new task's place", async () => {
  const { project, manager, prospector } = await createStaffedProject();

  const task = await createTask(manager, [prospector]);

  const readPlace = async () =>
    (await readSourceResults(project, { timestampMs: task.startAt }))[0];
  expect(await waitUntil(readPlace)).toMatchObject({ place: task.title });
});
