import { readDocument } from '../../../functions/src/database.js';
import { uploadQueue } from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';
import { editTask } from '../../support/task/taskFixtures.js';
import { FIXTURE_IDS, listFixtureQueueItems } from '../../support/upgrade/readFixtures.js';
import { startUpgradedServices } from '../../support/upgrade/startUpgradedServices.js';

test('a check-in that 1.1.1 queued uploads after its task was reassigned', async () => {
  const { fixtures, services } = await startUpgradedServices();
  const { payload } = listFixtureQueueItems(fixtures).find(
    (item) => item.documentId === 'checkInPending',
  );
  const task = await readDocument(`tasks/${payload.taskId}`);
  const managerServices = await startServices({
    user: await readDocument(`users/${task.createdBy}`),
  });
  await editTask(managerServices, task.id, {
    assigneeIds: [FIXTURE_IDS.users.colleague],
    assigneeNames: ['Zhang Wei'],
  });

  await uploadQueue(services);

  expect(await readDocument('checkIns/checkInPending')).toHaveProperty('taskRevisionId');
});
