// The emulated project of this Jest worker, which has the rules and no functions.

import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { getLoopbackUrl } from '../../dev/config.js';
import { MINUTE_MS, SECOND_MS } from '../../domain/time.js';
import { ports } from './ports.js';

// The Firestore emulator compiles the rules for a new project under a lock that stops all others,
// and a query in an emptied project still scans the deleted documents. So test files share a
// project for this long.
const PROJECT_LIFETIME_MS = 2 * MINUTE_MS;
const projectIndex = Math.floor((process.uptime() * SECOND_MS) / PROJECT_LIFETIME_MS);

export const WORKER_PROJECT_ID = `demo-worker-${process.pid}-${projectIndex}`;

async function deleteResources(port, resourcePath) {
  const url = `${getLoopbackUrl(port)}/emulator/v1/projects/${WORKER_PROJECT_ID}/${resourcePath}`;
  // A pooled connection can have expired while the worker was loading the test file.
  const [response] = await once(request(url, { method: 'DELETE', agent: false }).end(), 'response');
  const responseText = await text(response);
  if (response.statusCode !== 200) throw new Error(`Deleting ${url} failed: ${responseText}`);
}

/** Deletes the project's documents and Auth accounts. */
export async function clearWorkerProject() {
  await Promise.all([
    deleteResources(ports.firestore, 'databases/(default)/documents'),
    deleteResources(ports.auth, 'accounts'),
  ]);
}
