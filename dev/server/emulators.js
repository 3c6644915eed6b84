// Runs the Auth, Firestore and Functions emulators through the Firebase CLI on PATH.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync, statSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { FIREBASE_PROJECT_ID, LOOPBACK_HOST } from '../config.js';
import { getEmulatorDirectory, getPlacesDirectory } from './environment.js';
import { watchFunctions } from './functionsBundle.js';
import { SetupError, isPortFree } from './prerequisites.js';

const READY_MESSAGE = 'All emulators ready';
// The emulator starts one Node.js process per concurrent invocation.
const MAX_PARALLEL_INVOCATIONS = 4;

function createFirebaseConfig(functionsDirectory, ports, firestorePort) {
  const createAddress = (port) => ({ host: LOOPBACK_HOST, port });
  return {
    firestore: { rules: 'firestore.rules' },
    // The emulator runs the functions on the installed Node.js, whatever the runtime.
    functions: { source: functionsDirectory, runtime: 'nodejs24' },
    emulators: {
      auth: createAddress(ports.auth),
      firestore: { ...createAddress(firestorePort), websocketPort: ports.firestoreWebSocket },
      functions: createAddress(ports.functions),
      hub: createAddress(ports.hub),
      logging: createAddress(ports.logging),
      eventarc: createAddress(ports.eventarc),
      tasks: createAddress(ports.tasks),
      ui: { enabled: false },
      // Most tests use their own project IDs, in which no function is triggered.
      singleProjectMode: false,
    },
  };
}

function waitUntilReady(child, logPath) {
  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes(READY_MESSAGE)) resolve();
    });
    child.on('exit', (exitCode) => {
      reject(new SetupError(`The emulators exited with code ${exitCode}. See ${logPath}.`));
    });
  });
}

// The CLI refuses paths outside the directory of its configuration file.
function getConfigPath(ports) {
  return path.resolve(`.firebase.${ports.preview}.json`);
}

/** Returns true when this checkout's emulators are listening on `ports`. */
export async function isEmulatorSuiteRunning(ports) {
  return existsSync(getConfigPath(ports)) && !(await isPortFree(ports.hub));
}

/** Returns true when firestore.rules was written after the emulators on `ports` started. */
export function haveRulesChanged(ports) {
  return statSync('firestore.rules').mtimeMs > statSync(getConfigPath(ports)).mtimeMs;
}

/** The Firestore emulator listens on `firestorePort`; its clients connect to `ports.firestore`. */
export async function startEmulators(ports, firestorePort, javaOptions) {
  const workingDirectory = getEmulatorDirectory(ports);
  const functionsDirectory = path.join(workingDirectory, 'functions');
  const logPath = path.join(workingDirectory, 'emulators.log');
  const bundler = await watchFunctions(functionsDirectory, ports);
  await cp('dev/places', getPlacesDirectory(ports), { recursive: true });

  const configPath = getConfigPath(ports);
  const config = createFirebaseConfig(functionsDirectory, ports, firestorePort);
  await writeFile(configPath, JSON.stringify(config));
  // The CLI registers a suite in TMPDIR by project ID, which concurrent suites share.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'footfall-'));

  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${FIREBASE_PROJECT_ID}`,
      `--config=${configPath}`,
    ],
    {
      cwd: workingDirectory,
      stdio: ['ignore', 'pipe', 'pipe'],
      // In its own process group the CLI receives one SIGINT, from stop(), and shuts down cleanly.
      detached: true,
      env: {
        JAVA_TOOL_OPTIONS: javaOptions,
        ...process.env,
        TMPDIR: temporaryDirectory,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_INVOCATIONS),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const exited = once(child, 'exit');
  const log = createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  process.once('exit', () => child.kill('SIGINT'));

  async function stop() {
    child.kill('SIGINT');
    await Promise.all([exited, bundler.stop()]);
    await rm(configPath, { force: true });
    await rm(temporaryDirectory, { force: true, recursive: true });
  }

  try {
    await waitUntilReady(child, logPath);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
