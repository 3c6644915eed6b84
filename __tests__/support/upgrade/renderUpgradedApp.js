import { createTestDevice, renderApp } from '../renderApp.js';
import { restorePhone, upgradeProject } from './upgradeSteps.js';

/** Migrates the project and renders the app on the old phone. Adds `fixtures` to `renderApp`'s result. */
export async function renderUpgradedApp({ isOnline = true } = {}) {
  const fixtures = await upgradeProject();
  const device = await restorePhone(createTestDevice(), fixtures);
  device.network.setIsOnline(isOnline);
  return { fixtures, ...(await renderApp({ device })) };
}
