import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { startServices } from '../startServices.js';
import { restorePhone, upgradeProject } from './upgradeSteps.js';

/** Migrates the project and starts the services on the old phone, offline. Returns both. */
export async function startUpgradedServices() {
  const fixtures = await upgradeProject();
  const device = await restorePhone(createFakeDeviceCore(), fixtures);
  device.network.setIsOnline(false);
  return { fixtures, services: await startServices({ device }) };
}
