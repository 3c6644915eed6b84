import { createStaffedProject, saveDocument } from '../support/fixtures.js';
import { createCountedLead, readRanking } from '../support/ranking/rankingFixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

test('reports the rankings that it corrected', async () => {
  const { project, prospector } = await createStaffedProject();
  await createCountedLead(prospector);
  const ranking = await readRanking(prospector);
  await saveDocument('rankings', { ...ranking, score: 99 });

  expect(await runAdminCommand(['rebuild-rankings', project.id])).toMatchObject({
    exitCode: 0,
    stdout: 'Leads read: 1. Rankings corrected: 1.\n',
  });
});

test('fails for an unknown project', async () => {
  expect(await runAdminCommand(['rebuild-rankings', 'unknown'])).toMatchObject({
    exitCode: 1,
    stderr: 'projectId "unknown" matches no project\n',
  });
});
