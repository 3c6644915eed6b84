import { randomBytes } from 'node:crypto';

/** The emulators create a project on first use. Only FIREBASE_PROJECT_ID has functions. */
export function createIsolatedProjectId() {
  return `demo-${randomBytes(10).toString('hex')}`;
}
