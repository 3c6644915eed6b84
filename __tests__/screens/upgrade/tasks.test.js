import { screen, waitFor } from '@testing-library/react-native';

import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { renderApp } from '../../support/renderApp.js';
import { openTask } from '../../support/task/taskSteps.js';
import { FIXTURE_IDS } from '../../support/upgrade/readFixtures.js';
import { renderUpgradedApp } from '../../support/upgrade/renderUpgradedApp.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';
import { pressButton } from '../../support/userSteps.js';

isolateDatabasePerTest();

test.each([
  ['a check-in task', 'Metro exit 3 booth', /m from the point/],
  ['a route task', 'Riverside streets', /of 8 leads/],
  ['a major account', 'Haitong Software', /Ms Qian, HR/],
])('%s opens', async (description, title, expectedText) => {
  await renderUpgradedApp();

  await openTask(title);

  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
});

test("the manager opens a check-in's photo", async () => {
  const { documentsByPath } = await upgradeProject();
  const base64 = documentsByPath['checkInPhotos/checkInUploaded'].data.toString('base64');
  await renderApp({ user: { id: FIXTURE_IDS.users.manager } });
  await pressButton('All tasks');
  await openTask('Metro exit 3 booth');

  await pressButton(/m from the point/);

  await waitFor(() =>
    expect(screen.getByLabelText('Check-in photo by Li Na')).toHaveProp('source', {
      uri: `data:image/jpeg;base64,${base64}`,
    }),
  );
});
