import { screen } from '@testing-library/react-native';

import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { renderUpgradedApp } from '../../support/upgrade/renderUpgradedApp.js';
import { pressButton } from '../../support/userSteps.js';

isolateDatabasePerTest();

beforeEach(() => renderUpgradedApp());

test('Home shows the running shift', async () => {
  expect(await screen.findByRole('button', { name: 'Stop shift' })).toBeOnTheScreen();
});

test("today's route opens with its distance and check-in", async () => {
  await pressButton("Open today's route");

  expect(await screen.findByLabelText('km: 0.2')).toBeOnTheScreen();
  expect(await screen.findByText(/^11:\d\d · Checked in$/)).toBeOnTheScreen();
});
