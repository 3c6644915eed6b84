import { deleteApp } from 'firebase-admin/app';

import { getAdminApp } from '../../functions/src/database.js';
import { createUniqueId } from './fixtures.js';

/** Gives each test of the file its own emulated Firebase project, in which no trigger runs. */
export function isolateDatabasePerTest() {
  beforeEach(() => {
    process.env.GCLOUD_PROJECT = `demo-${createUniqueId()}`;
  });
  afterEach(() => deleteApp(getAdminApp()));
}
