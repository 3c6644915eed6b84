import { FIREBASE_PROJECT_ID } from '../../dev/config.js';
import { closeAdminApps } from './closeAdminApps.js';
import { WORKER_PROJECT_ID } from './workerProject.js';

async function switchProject(projectId) {
  await closeAdminApps();
  process.env.GCLOUD_PROJECT = projectId;
}

/**
 * Runs the tests of the file, or of the enclosing `describe`, in the one shared project in which
 * triggers fire, callable and HTTP functions answer, and the app sees the Admin SDK's Auth accounts.
 */
export function enableCloudFunctions() {
  beforeAll(() => switchProject(FIREBASE_PROJECT_ID));
  afterAll(() => switchProject(WORKER_PROJECT_ID));
}
