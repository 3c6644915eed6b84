import { omit } from 'es-toolkit/object';

import { startEmulators } from './emulators.js';
import { getEmulatorEnvironment } from './environment.js';
import { startFakeErpServer } from './fakeErp.js';
import { startFakeSmsGateway } from './fakeSmsGateway.js';
import { startFirestoreProxy } from './firestoreProxy/firestoreProxy.js';
import { assertInstalled, assertPortsFree } from './prerequisites.js';

// Tests fill every core. With the defaults, the JVM spends more CPU time on compiling the Firestore
// emulator than on running it, so these limit inlining and turn off the concurrent collector.
const TEST_JAVA_OPTIONS = [
  '-XX:MaxInlineLevel=3',
  '-XX:FreqInlineSize=60',
  '-XX:InlineSmallCode=500',
  '-XX:+UseSerialGC',
  '-Xmn512m',
].join(' ');

/**
 * Starts the emulators and the fake external services, and points this process at them. With
 * `hasFirestoreProxy` false, `ports.firestore` is the emulator itself.
 */
export async function startBackend(ports, { hasFirestoreProxy = true, javaOptions } = {}) {
  assertInstalled('java', 'Java 17 or later');
  assertInstalled('firebase', 'the Firebase CLI: npm install --global firebase-tools@14');
  await assertPortsFree(omit(ports, ['preview']));

  const smsGateway = await startFakeSmsGateway(ports.smsGateway);
  const erp = await startFakeErpServer(ports);
  const firestorePort = hasFirestoreProxy ? ports.firestoreUpstream : ports.firestore;
  const proxy = hasFirestoreProxy
    ? await startFirestoreProxy(ports.firestore, firestorePort)
    : null;
  const emulators = await startEmulators(ports, firestorePort, javaOptions);
  Object.assign(process.env, getEmulatorEnvironment(ports));

  return {
    async stop() {
      await emulators.stop();
      await proxy?.stop();
      await erp.stop();
      await smsGateway.stop();
    },
  };
}

export function startTestBackend(ports) {
  return startBackend(ports, { javaOptions: TEST_JAVA_OPTIONS });
}
