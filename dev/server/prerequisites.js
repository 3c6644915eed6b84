import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../config.js';

/** A problem with the developer's machine. Commands print its message without a stack trace. */
export class SetupError extends Error {}

/** Returns the path of `command` on PATH, or null. */
export function findExecutable(command) {
  const { status, stdout } = spawnSync('which', [command], { encoding: 'utf8' });
  return status === 0 ? stdout.trim() : null;
}

export function assertInstalled(command, description) {
  if (findExecutable(command) === null) {
    throw new SetupError(`"${command}" is not on PATH. Install ${description}.`);
  }
}

export async function isPortFree(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

export async function assertPortsFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop that process or set FOOTFALL_BASE_PORT.`,
      );
    }
  }
}
