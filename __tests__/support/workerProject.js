// The emulated project of this Jest worker, which has the rules and no functions. The Firestore
// emulator compiles the rules for each new project, for seconds and under a lock that stops all
// others, so a worker empties one project instead of creating many.

import { getLoopbackUrl } from '../../dev/config.js';
import { ports } from './ports.js';

export const WORKER_PROJECT_ID = `demo-worker-${process.pid}`;

async function deleteResources(port, resourcePath) {
  const url = `${getLoopbackUrl(port)}/emulator/v1/projects/${WORKER_PROJECT_ID}/${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`Deleting ${url} failed: ${responseText}`);
}

/** Deletes the project's documents and Auth accounts. */
export async function clearWorkerProject() {
  await Promise.all([
    deleteResources(ports.firestore, 'databases/(default)/documents'),
    deleteResources(ports.auth, 'accounts'),
  ]);
}
