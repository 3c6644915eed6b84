// Starts each test file in an empty emulated project.

import { closeAdminApps } from '../closeAdminApps.js';
import { uploadChangedRules } from '../uploadChangedRules.js';
import { WORKER_PROJECT_ID, clearWorkerProject } from '../workerProject.js';

process.env.GCLOUD_PROJECT = WORKER_PROJECT_ID;

beforeAll(clearWorkerProject);
beforeAll(uploadChangedRules);
afterAll(closeAdminApps);
