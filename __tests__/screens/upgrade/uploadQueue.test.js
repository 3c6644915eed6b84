import { screen } from '@testing-library/react-native';

import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { uploadQueue } from '../../support/queue/queueSteps.js';
import { renderUpgradedApp } from '../../support/upgrade/renderUpgradedApp.js';
import { pressText } from '../../support/userSteps.js';

let services;

isolateDatabasePerTest();

beforeEach(async () => {
  ({ services } = await renderUpgradedApp({ isOnline: false }));
  await pressText(/\d+ (queued|not uploaded)/);
  await screen.findByText('Saved on this phone');
});

test('Upload queue lists the records of every type', () => {
  const expectedTexts = [
    /Yuan Shu/,
    /Ms Song/,
    /Lead edit/,
    /Status change/,
    /Lead deletion/,
    /Follow-up/,
    /Mall atrium/,
    /West gate stall/,
    /Pujiang Bank/,
    /Donghai Logistics/,
  ];

  expect(expectedTexts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
});

test('an item whose cause remains shows its reason after reconnection', async () => {
  await uploadQueue(services);

  expect(await screen.findByText(/already a lead on this project/)).toBeOnTheScreen();
});

test("the previous team's route is listed with its content", async () => {
  await uploadQueue(services);

  expect(await screen.findByText(/Shift start · 1 point · Shift end/)).toBeOnTheScreen();
});
