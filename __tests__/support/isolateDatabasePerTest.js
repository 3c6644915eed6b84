import { clearWorkerProject } from './workerProject.js';

/** Gives each test an empty database, for code that reads or counts a whole collection. */
export function isolateDatabasePerTest() {
  beforeEach(clearWorkerProject);
}
