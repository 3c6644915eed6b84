import { createStaffedProject, saveDocument } from '../support/fixtures.js';
import { createLead } from '../support/lead/leadFixtures.js';
import { readRanking } from '../support/ranking/rankingFixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';
import { waitUntil } from '../support/waitUntil.js';

test('reports the rankings that it corrected', async () => {
  const { project, prospector } = await createStaffedProject();
  await createLead(prospector);
  const ranking = await waitUntil(() => readRanking(prospector));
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
