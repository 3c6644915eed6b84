// Android counts the duration of each background task invocation against a daily quota.

import { AppError } from '../../../domain/appError.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { PROJECT_CENTER, createStaffedProject } from '../../support/fixtures.js';
import { getQueueItems, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { restartCoreServices } from '../../support/shift/headlessSteps.js';
import { moveNorth, startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';

const SHIFT_DURATION_MS = 10 * HOUR_MS;
const BATCH_INTERVAL_MS = 30 * SECOND_MS;
const FIX_INTERVAL_MS = 5 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
// Storage answers at once here. This is an allowance for it, and for the job's own start.
const INVOCATION_OVERHEAD_MS = 100;

let services;
let device;
let taskDurationsMs;

/** Answers each request after `responseTimeMs`, or lets it time out. */
function simulateServer(responseTimeMs) {
  async function sendRequest() {
    await new Promise((resolve) =>
      setTimeout(resolve, Math.min(responseTimeMs, REQUEST_TIMEOUT_MS)),
    );
    if (responseTimeMs > REQUEST_TIMEOUT_MS) throw new AppError('common:unreachable', 'Timed out');
    return null;
  }
  jest.spyOn(services.database, 'fetchDocument').mockImplementation(sendRequest);
  jest
    .spyOn(services.database, 'fetchDocuments')
    .mockImplementation(() => sendRequest().then(() => []));
  jest.spyOn(services.database, 'commitBatch').mockImplementation(sendRequest);
}

/** Walks in the background. The fixes of a batch are emitted together, to save timer steps. */
async function simulateWalk(durationMs, fixFields) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BATCH_INTERVAL_MS) {
    for (let ageMs = BATCH_INTERVAL_MS - FIX_INTERVAL_MS; ageMs >= 0; ageMs -= FIX_INTERVAL_MS) {
      const position = moveNorth(PROJECT_CENTER, (1.2 * (elapsedMs - ageMs)) / SECOND_MS);
      device.location.emitFix({
        ...position,
        ...fixFields,
        recordedAt: device.clock.now() - ageMs,
      });
    }
    await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);
  }
}

function getTotalTaskTimeMs() {
  return taskDurationsMs.reduce((total, duration) => total + duration + INVOCATION_OVERHEAD_MS, 0);
}

beforeEach(async () => {
  const { prospector } = await createStaffedProject();
  services = await startServices({ user: prospector });
  ({ device } = services);
  device.clock.advance(-SHIFT_DURATION_MS - MINUTE_MS);
  services = await restartCoreServices(services);
  await services.start();
  await startShift(services);
  await waitForEmptyQueue(services);

  jest.useFakeTimers();
  taskDurationsMs = [];
  device.location.defineBackgroundTask(async (fixes) => {
    const startedAt = Date.now();
    await services.handleBackgroundFixes(fixes);
    taskDurationsMs.push(Date.now() - startedAt);
  });
  device.appState.setIsActive(false);
  await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);
});

afterEach(async () => {
  const shutdown = services.stop();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  jest.useRealTimers();
  await shutdown;
});

test.each([
  ['answers in 200 ms', 200],
  ['answers in 3 s', 3 * SECOND_MS],
  ['hangs', Infinity],
])('a 10-hour shift takes under 10 minutes of task time when the server %s', async (_, timeMs) => {
  simulateServer(timeMs);

  await simulateWalk(SHIFT_DURATION_MS);

  expect(taskDurationsMs).toHaveLength(SHIFT_DURATION_MS / BATCH_INTERVAL_MS);
  expect(getTotalTaskTimeMs()).toBeLessThan(10 * MINUTE_MS);
});

test('waits for the upload of every batch while the server answers in 200 ms', async () => {
  simulateServer(200);

  await simulateWalk(HOUR_MS);

  expect(Math.min(...taskDurationsMs)).toBe(200);
  expect(getQueueItems(services).filter((item) => !item.uploaded)).toEqual([]);
});

test('does not wait for an upload when a batch yields no point', async () => {
  simulateServer(Infinity);
  await simulateWalk(BATCH_INTERVAL_MS);
  taskDurationsMs = [];

  await simulateWalk(10 * MINUTE_MS, { accuracyM: 500 });

  expect(Math.max(...taskDurationsMs)).toBe(0);
});
