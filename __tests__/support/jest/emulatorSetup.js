// Starts each test file in an empty emulated project.

import { closeAdminApps } from '../closeAdminApps.js';
import { uploadChangedRules } from '../uploadChangedRules.js';
import { WORKER_PROJECT_ID, clearWorkerProject } from '../workerProject.js';

// Each Firestore client would compile the same protocol definition again, in about 100 ms.
jest.mock('@grpc/proto-loader', () => {
  const protoLoader = jest.requireActual('@grpc/proto-loader');
  const memoize = jest.requireActual('es-toolkit/compat/memoize');
  return { ...protoLoader, fromJSON: memoize(protoLoader.fromJSON) };
});

// The Admin SDK formats a stack for each request, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

process.env.GCLOUD_PROJECT = WORKER_PROJECT_ID;

beforeAll(clearWorkerProject);
beforeAll(uploadChangedRules);
afterAll(closeAdminApps);
