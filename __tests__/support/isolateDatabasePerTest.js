import { closeAdminApps } from './closeAdminApps.js';
import { createIsolatedProjectId } from './isolatedProjectId.js';

/** Gives each test an empty database, for code that reads or counts a whole collection. */
export function isolateDatabasePerTest() {
  beforeEach(() => {
    process.env.GCLOUD_PROJECT = createIsolatedProjectId();
  });
  afterEach(closeAdminApps);
}
