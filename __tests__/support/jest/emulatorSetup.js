// Gives each test file its own emulated Firebase project, with the rules and no functions.

import { closeAdminApps } from '../closeAdminApps.js';
import { createIsolatedProjectId } from '../isolatedProjectId.js';
import { uploadChangedRules } from '../uploadChangedRules.js';

process.env.GCLOUD_PROJECT = createIsolatedProjectId();

beforeAll(uploadChangedRules);
afterAll(closeAdminApps);
