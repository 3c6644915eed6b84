import { closeAdminApps } from './closeAdminApps.js';
import { createUniqueId } from './fixtures.js';

/**
 * Gives each test of the file its own emulated Firebase project, with the rules and no functions.
 * A file that saves many leads needs it: their triggers would delay every other file's functions.
 */
export function isolateDatabasePerTest() {
  beforeEach(() => {
    process.env.GCLOUD_PROJECT = `demo-${createUniqueId()}`;
  });
  afterEach(closeAdminApps);
}
