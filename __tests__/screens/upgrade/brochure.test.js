import { screen } from '@testing-library/react-native';

import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { renderApp } from '../../support/renderApp.js';
import { FIXTURE_IDS } from '../../support/upgrade/readFixtures.js';
import { renderUpgradedApp } from '../../support/upgrade/renderUpgradedApp.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';
import { pressText } from '../../support/userSteps.js';

isolateDatabasePerTest();

test('a brochure on the phone opens offline', async () => {
  await renderUpgradedApp({ isOnline: false });

  await pressText('Floor plans');

  expect(await screen.findByText('Tower A')).toBeOnTheScreen();
});

test('a brochure on the server opens on another phone', async () => {
  await upgradeProject();
  await renderApp({ user: { id: FIXTURE_IDS.users.colleague } });

  await pressText('Floor plans');

  expect(await screen.findByText('Tower A')).toBeOnTheScreen();
});
