import { createLockRegistry } from '../../dev/server/firestoreProxy/lock.js';

let getLock;
let lock;

beforeEach(() => {
  jest.useFakeTimers();
  getLock = createLockRegistry();
  lock = getLock('projects/demo-a/databases/(default)');
});

afterEach(() => jest.useRealTimers());

/** Submits an operation to `runOperation`. Once started, it runs until `finish` is called. */
async function submitOperation(runOperation) {
  const operation = { isStarted: false };
  runOperation(
    () => new Promise((resolve) => Object.assign(operation, { isStarted: true, finish: resolve })),
  );
  await jest.advanceTimersByTimeAsync(0);
  return operation;
}

test('a target change does not start during a commit', async () => {
  await submitOperation(lock.runCommit);

  const targetChange = await submitOperation(lock.runTargetChange);

  expect(targetChange.isStarted).toBe(false);
});

test('a commit does not start during a target change', async () => {
  await submitOperation(lock.runTargetChange);

  const commit = await submitOperation(lock.runCommit);

  expect(commit.isStarted).toBe(false);
});

test('a commit bypasses a queued target change', async () => {
  await submitOperation(lock.runCommit);
  await submitOperation(lock.runTargetChange);

  const commit = await submitOperation(lock.runCommit);

  expect(commit.isStarted).toBe(true);
});

test('a target change that has waited over 3 s starts before later commits', async () => {
  const runningCommit = await submitOperation(lock.runCommit);
  const targetChange = await submitOperation(lock.runTargetChange);
  await jest.advanceTimersByTimeAsync(3001);
  await submitOperation(lock.runCommit);

  runningCommit.finish();
  await jest.advanceTimersByTimeAsync(0);

  expect(targetChange.isStarted).toBe(true);
});

test('a REST path has the lock of its database', () => {
  expect(getLock('/v1/projects/demo-a/databases/(default)/documents:commit')).toBe(lock);
});

test('another project has another lock', () => {
  expect(getLock('projects/demo-b/databases/(default)')).not.toBe(lock);
});
