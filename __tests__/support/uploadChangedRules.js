import { readFile } from 'node:fs/promises';

import { getLoopbackUrl } from '../../dev/config.js';
import { ports } from './ports.js';

/**
 * Gives the current project the rules on disk, if they changed after the emulators started. The
 * Firebase CLI reloads them only for FIREBASE_PROJECT_ID.
 */
export async function uploadChangedRules() {
  if (process.env.FOOTFALL_RULES_CHANGED !== 'true') return;
  const content = await readFile('firestore.rules', 'utf8');
  const projectPath = `/emulator/v1/projects/${process.env.GCLOUD_PROJECT}`;
  const response = await fetch(`${getLoopbackUrl(ports.firestore)}${projectPath}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({ rules: { files: [{ content }] } }),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`The emulator refused firestore.rules: ${responseText}`);
}
