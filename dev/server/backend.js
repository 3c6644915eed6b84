import { startEmulators } from './emulators.js';
import { getEmulatorEnvironment } from './environment.js';
import { startFakeErpServer } from './fakeErp.js';
import { startFakeSmsGateway } from './fakeSmsGateway.js';
import { assertInstalled, assertPortsFree } from './prerequisites.js';

/** Starts the emulators and the fake external services, and points this process at them. */
export async function startBackend(ports) {
  assertInstalled('java', 'Java 17 or later');
  assertInstalled('firebase', 'the Firebase CLI: npm install --global firebase-tools@14');
  await assertPortsFree(ports);

  const smsGateway = await startFakeSmsGateway(ports.smsGateway);
  const erp = await startFakeErpServer(ports);
  const emulators = await startEmulators(ports);
  Object.assign(process.env, getEmulatorEnvironment(ports));

  return {
    async stop() {
      await emulators.stop();
      await erp.stop();
      await smsGateway.stop();
    },
  };
}
