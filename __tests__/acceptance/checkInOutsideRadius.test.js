import { screen } from '@testing-library/react-native';

import { createStaffedProject } from '../support/fixtures.js';
import { getQueueItems, waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { createTask, readProjectDocuments } from '../support/task/taskFixtures.js';
import { renderNearTask } from '../support/task/taskSteps.js';
import { pressButton } from '../support/userSteps.js';

test('a check-in 350 m from a point with a 200 m radius shows the distance and uploads nothing', async () => {
  const { project, manager, prospector } = await createStaffedProject();
  const task = await createTask(manager, [prospector], { radiusM: 200 });
  const { services } = await renderNearTask(prospector, task, 350);

  await pressButton('Check in');

  expect(
    await screen.findByText("You're 350 m away. Get within 200 m to check in."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open camera' })).toBeNull();
  await waitForEmptyQueue(services);
  expect(getQueueItems(services).filter((item) => item.type === 'checkIn')).toEqual([]);
  expect(await readProjectDocuments('checkIns', project)).toEqual([]);
  expect(await readProjectDocuments('checkInPhotos', project)).toEqual([]);
});
