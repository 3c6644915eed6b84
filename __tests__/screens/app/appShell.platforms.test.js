import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addCleanup } from '../../support/cleanup.js';
import { createDirector, createStaffedProject } from '../../support/fixtures.js';
import { addLead } from '../../support/queue/queueSteps.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { startProxy } from '../../support/startServices.js';
import { pressButton } from '../../support/userSteps.js';

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

describe('tabs', () => {
  test('a prospector has no Map tab', async () => {
    await renderApp({ user: prospector });
    await screen.findByRole('tab', { name: 'Home' });

    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  });

  test('a manager has the Map tab', async () => {
    await renderApp({ user: manager });

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  test("the bar has the role from which the platform's screen reader counts tabs", async () => {
    await renderApp({ user: prospector });

    const { role, accessibilityRole } = (await screen.findByTestId('tab-bar')).props;

    expect(role ?? accessibilityRole).toBe(Platform.select({ android: 'tablist', ios: 'tabbar' }));
  });

  test('a director lands on Home without a team', async () => {
    await renderApp({ user: await createDirector(project) });

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

test("follows the phone's language", async () => {
  await renderApp({ user: prospector, device: createTestDevice({ languageCode: 'zh' }) });

  expect(await screen.findByRole('tab', { name: '首页' })).toBeOnTheScreen();
});

test('starts from stored state when no server is reachable', async () => {
  const { device, close } = await renderApp({ user: prospector });
  await close();
  const proxy = await startProxy('firestore');
  proxy.setMode('down');
  // After a closed connection, the Auth SDK leaves its 30 s request timer running.
  const authProxy = await startProxy('auth');
  authProxy.setMode('badGateway');

  await renderApp({ device, portOverrides: { auth: authProxy.port, firestore: proxy.port } });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the banner says when the phone is online but the server is unreachable', async () => {
  const { portOverrides, setMode } = await startProxy('firestore');
  const { services } = await renderApp({ user: prospector, portOverrides });
  setMode('down');

  await addLead(services);

  expect(await screen.findByText("1 queued · Can't reach the server")).toBeOnTheScreen();
});

test('recovers from a rendering error with Reload', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  addCleanup(() => consoleError.mockRestore());
  const { services } = await renderApp({ user: prospector });
  await screen.findByRole('tab', { name: 'Home' });
  services.queue.store.setState({ items: null });
  await screen.findByRole('button', { name: 'Reload' });
  services.queue.store.setState({ items: [] });

  await pressButton('Reload');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
