import { decodeRouteSegment } from '../../../domain/shift/routeSegment.js';
import { createStaffedProject } from '../../support/fixtures.js';
import {
  getQueueItems,
  getUploadStates,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { buildFixes, startEarlierShift } from '../../support/shift/routeBacklog.js';
import { readShiftDocuments } from '../../support/shift/shiftSteps.js';
import { startProxy, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

const LARGE_QUEUE_TIMEOUT_MS = 600_000;

async function startEmptyShift(options) {
  const { prospector } = await createStaffedProject();
  const services = await startServices({ user: prospector, ...options });
  return { services, shift: await startEarlierShift(services) };
}

function getTimes(points) {
  return points.map((point) => point.recordedAt);
}

function getRejectedPoints(services) {
  return getQueueItems(services)
    .filter((item) => item.rejection)
    .map((item) => item.payload.point);
}

// The emulator's rules take about 10 ms a point. Its token "owner" skips them.
function skipRulesForUploads() {
  const originalFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    const headers = { ...options.headers, Authorization: 'Bearer owner' };
    return originalFetch(url, url.endsWith(':commit') ? { ...options, headers } : options);
  });
}

afterEach(() => jest.restoreAllMocks());

test('appends uploaded points to the route segments', async () => {
  const { services, shift } = await startEmptyShift();
  const fixes = buildFixes(shift, 3);

  for (const fix of fixes) await services.handleBackgroundFixes([fix]);
  await waitForEmptyQueue(services);

  const segments = await readShiftDocuments('routeSegments', shift);
  expect(getTimes(segments.flatMap(decodeRouteSegment))).toEqual(getTimes(fixes));
});

test('rejects only the denied point of a batch', async () => {
  const { services, shift } = await startEmptyShift();
  const fixes = buildFixes(shift, 9);
  fixes[4].lat = 91;

  await services.tracker.recordFixes(fixes);
  await waitForEmptyQueue(services);

  expect(getRejectedPoints(services)).toMatchObject([{ lat: 91 }]);
  expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(8);
});

test('counts the denied replay of a full batch as uploaded', async () => {
  const { services, shift } = await startEmptyShift();
  services.device.network.setIsOnline(false);
  await services.tracker.recordFixes(buildFixes(shift, 450));
  const items = getQueueItems(services).filter((item) => item.type === 'trackPoint');
  await uploadQueue(services);

  await services.queue.enqueue(items);
  await services.queue.flush();

  expect(services.queue.store.getState().failure).toBeNull();
  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('completes a batch that grew after its response was lost', async () => {
  const { portOverrides, setMode } = await startProxy('firestore');
  const { services, shift } = await startEmptyShift({ portOverrides });
  const fixes = buildFixes(shift, 8);
  setMode('loseResponses');
  await services.tracker.recordFixes(fixes.slice(0, 5));
  await waitUntil(async () => (await readShiftDocuments('trackPoints', shift)).length === 5);
  await services.tracker.recordFixes(fixes.slice(5));

  setMode('up');
  await waitForEmptyQueue(services);

  expect(getRejectedPoints(services)).toEqual([]);
  expect(getTimes(await readShiftDocuments('trackPoints', shift))).toEqual(getTimes(fixes));
});

test(
  'uploads 15,000 queued points in order after a restart',
  async () => {
    const { services, shift } = await startEmptyShift();
    const { device } = services;
    const fixes = buildFixes(shift, 15_000);
    device.network.setIsOnline(false);
    await services.tracker.recordFixes(fixes);
    await services.stop();
    skipRulesForUploads();
    device.network.setIsOnline(true);

    await waitForEmptyQueue(await startServices({ device }), { timeoutMs: LARGE_QUEUE_TIMEOUT_MS });

    const points = await readShiftDocuments('trackPoints', shift);
    const pointsInUploadOrder = points.sort(
      (first, second) => first.uploadedAt - second.uploadedAt,
    );
    expect(getTimes(pointsInUploadOrder)).toEqual(getTimes(fixes));
  },
  LARGE_QUEUE_TIMEOUT_MS,
);
