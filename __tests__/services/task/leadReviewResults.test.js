import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { startServices } from '../../support/startServices.js';
import { createTask } from '../../support/task/taskFixtures.js';

test.each([
  ['an excluded lead', { exclusion: { authorName: 'Wang Fang', reason: 'Wrong number' } }],
  ['a lead with an ERP conflict', { hasErpConflict: true }],
])("a task's results omit %s", async (description, overrides) => {
  const { manager, prospector } = await createStaffedProject();
  const sourceTask = await createTask(manager, [prospector]);
  await createLead(prospector, { sourceTask });
  await createLead(prospector, { sourceTask, signedAt: Date.now(), ...overrides });
  const { tasks } = await startServices({ user: manager });

  expect(await tasks.fetchResults(sourceTask)).toMatchObject({ leadCount: 1, signingCount: 0 });
});
