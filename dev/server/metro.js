// Serves the browser preview with Expo's Metro server.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { getLoopbackUrl } from '../config.js';
import { SetupError, assertPortsFree } from './prerequisites.js';

const POLL_INTERVAL_MS = 250;
const EXPO_ENVIRONMENT = {
  NODE_ENV: 'development',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo downloads React Native DevTools and advertises itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Passkeys need the host name "localhost": an IP address is not a valid relying party ID. */
export function getPreviewUrl(ports) {
  return `http://localhost:${ports.preview}`;
}

export function isMetroRunning(ports) {
  return fetch(`${getLoopbackUrl(ports.preview)}/status`).then(
    async (response) => (await response.text()) === 'packager-status:running',
    () => false,
  );
}

function getLogPath(ports) {
  return path.join('.cache', 'metro', `${ports.preview}.log`);
}

/** Requests the preview's script, so that the first page load does not wait for the bundler. */
export async function buildPreviewBundle(ports) {
  const pageUrl = getLoopbackUrl(ports.preview);
  const html = await (await fetch(pageUrl, { headers: { accept: 'text/html' } })).text();
  const [, scriptPath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(scriptPath, pageUrl));
  await response.arrayBuffer();
  // Metro keeps running, and serves the bundle once the source is fixed.
  if (!response.ok) console.error(`The preview does not compile. See ${getLogPath(ports)}.`);
}

/** Starts Metro on `ports.preview`. Returns `{ url, stop }`. */
export async function startMetro(ports) {
  await assertPortsFree({ preview: ports.preview });
  const logPath = getLogPath(ports);
  await mkdir(path.dirname(logPath), { recursive: true });
  const logFile = await open(logPath, 'w');

  const child = spawn(
    process.execPath,
    ['node_modules/.bin/expo', 'start', 'dev', '--localhost', `--port=${ports.preview}`],
    {
      stdio: ['ignore', logFile.fd, logFile.fd],
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());
  await logFile.close();

  while (!(await isMetroRunning(ports))) {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null) throw new SetupError(`Metro exited (${exitReason}). See ${logPath}.`);
    await delay(POLL_INTERVAL_MS);
  }

  return {
    url: getPreviewUrl(ports),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
