import { screen, within } from '@testing-library/react-native';

import { SAMPLE_THUMBNAIL } from '../../dev/device/samplePhoto.js';
import { createStaffedProject } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { createTask, readProjectDocuments } from '../support/task/taskFixtures.js';
import { renderNearTask, takeCheckInPhoto } from '../support/task/taskSteps.js';
import { pressButton, pressControl } from '../support/userSteps.js';

test("a check-in at 80 m with a photo uploads and shows its thumbnail on the manager's map", async () => {
  const { project, manager, prospector } = await createStaffedProject();
  const task = await createTask(manager, [prospector], { radiusM: 200 });
  const { close } = await renderNearTask(prospector, task, 80);
  await takeCheckInPhoto();

  await pressButton('Check in');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(await readProjectDocuments('checkIns', project)).toMatchObject([
    { taskId: task.id, userId: prospector.id, distanceM: 80, status: 'uploaded' },
  ]);
  expect(await readProjectDocuments('checkInPhotos', project)).toHaveLength(1);

  await close();
  await renderApp({ user: manager });
  await pressControl('tab', 'Map');

  const marker = await screen.findByTestId('check-in-marker');
  expect(within(marker).getByTestId('check-in-thumbnail')).toHaveProp('source', {
    uri: `data:image/jpeg;base64,${SAMPLE_THUMBNAIL.base64}`,
  });
});
