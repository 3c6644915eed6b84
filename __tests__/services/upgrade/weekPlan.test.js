import { readDocuments } from '../../../functions/src/database.js';
import { uploadQueue } from '../../support/queue/queueSteps.js';
import { startUpgradedServices } from '../../support/upgrade/startUpgradedServices.js';

test('stored tasks and queued major accounts of 1.1.1 get the scenario "other"', async () => {
  const { services } = await startUpgradedServices();

  await uploadQueue(services);

  const tasks = await readDocuments({ collection: 'tasks' });
  expect(tasks.map(({ id }) => id)).toContain('majorAccountPending');
  expect(tasks).toMatchObject(
    tasks.map(() => ({ scenario: 'other', instructions: '', seriesId: null })),
  );
});
