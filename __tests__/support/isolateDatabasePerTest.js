import { closeAdminApps } from './closeAdminApps.js';
import { createIsolatedProjectId } from './isolatedProjectId.js';
import { uploadChangedRules } from './uploadChangedRules.js';

/** Gives each test an empty database, for code that reads or counts a whole collection. */
export function isolateDatabasePerTest() {
  beforeEach(async () => {
    process.env.GCLOUD_PROJECT = createIsolatedProjectId();
    await uploadChangedRules();
  });
  afterEach(closeAdminApps);
}
