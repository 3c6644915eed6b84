import { screen } from '@testing-library/react-native';

import { createStaffedProject } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { fillLeadForm, openAddLead, openLeadLink } from '../../support/lead/leadSteps.js';
import { addLead } from '../../support/queue/queueSteps.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { startProxy } from '../../support/startServices.js';
import { requireUpdate, saveMinimumVersion } from '../../support/update/minimumVersionSteps.js';
import { fillField, pressButton } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

const HEADLINE = 'Time to update';
const LINKS = {
  androidUrl: 'https://apps.example.com/android',
  iosUrl: 'https://apps.example.com/ios',
};

let staff;

isolateDatabasePerTest();

beforeEach(async () => {
  staff = await createStaffedProject();
});

async function renderOutdatedApp({ links, ...options } = {}) {
  const app = await renderApp({ user: staff.prospector, ...options });
  await requireUpdate(app.services, links);
  await screen.findByText(HEADLINE);
  return app;
}

test('replaces the tabs and names both versions', async () => {
  const { device } = await renderOutdatedApp();

  const text = `Your company needs Footfall 99.0.0 or later. You have ${device.system.appVersion}.`;
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('replaces sign-in', async () => {
  await renderOutdatedApp({ user: null });

  expect(screen.getByText('Ask your manager for the new version.')).toBeOnTheScreen();
});

test('counts the saved records after an offline restart', async () => {
  const { device, services, close } = await renderOutdatedApp();
  await addLead(services);
  await addLead(services);
  await close();
  device.network.setIsOnline(false);
  const { portOverrides, setMode } = await startProxy('firestore');
  setMode('down');

  await renderApp({ device, portOverrides });

  expect(await screen.findByText('2 records are safe on this phone')).toBeOnTheScreen();
});

test('returns to the tabs when the minimum is lowered', async () => {
  await renderOutdatedApp();

  await saveMinimumVersion('1.0.0');

  expect(await screen.findByRole('tab', { name: 'Leads' })).toBeOnTheScreen();
});

test.each(['android', 'ios'])('opens the link for %s', async (platform) => {
  const device = createTestDevice({ platform });
  await renderOutdatedApp({ device, links: LINKS });

  await pressButton('Get the update');

  expect(device.linking.getOpenedUrls()).toEqual([LINKS[`${platform}Url`]]);
});

test('says whom to ask when the link does not open', async () => {
  const { device } = await renderOutdatedApp({ links: LINKS });
  jest.spyOn(device.linking, 'openWebPage').mockRejectedValue(new Error('No browser'));

  await pressButton('Get the update');

  expect(await screen.findByText(/couldn't be opened. Ask your manager/)).toBeOnTheScreen();
});

test('sends a manager to the administrator when there is no link', async () => {
  await renderOutdatedApp({ user: staff.manager });

  expect(screen.getByText(/Ask your Footfall administrator/)).toBeOnTheScreen();
});

test('stops a running shift and keeps its route', async () => {
  const { services } = await renderApp({ user: staff.prospector });
  await startShift(services);
  await requireUpdate(services);
  await screen.findByText("You're still on shift");

  await pressButton('Stop shift');
  await pressButton('Stop now');
  await waitUntil(() => services.tracker.store.getState().shift === null);

  expect(services.tracker.store.getState().mode).toBeNull();
  expect(await screen.findByText('Your route is safe on this phone')).toBeOnTheScreen();
});

test('waits until a lead that is being typed is saved', async () => {
  const { services } = await renderApp({ user: staff.prospector });
  await openAddLead();
  await fillLeadForm({ phone: '13800138000', name: 'Zhou Yan' });
  await requireUpdate(services);

  await pressButton('Save lead');

  expect(await screen.findByText('1 record is safe on this phone')).toBeOnTheScreen();
});

test('waits until a follow-up that is being typed is saved', async () => {
  const lead = await createLead(staff.prospector);
  const { device, services } = await renderApp({ user: staff.prospector });
  await openLeadLink(device, lead.id);
  await pressButton('Add follow-up');
  await fillField('Note', 'Free on Sunday');
  await requireUpdate(services);

  await pressButton('Save follow-up');

  expect(await screen.findByText('1 record is safe on this phone')).toBeOnTheScreen();
});
