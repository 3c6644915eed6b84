import { AppError } from '../../../domain/appError.js';
import { getPeriodRange } from '../../../domain/period.js';
import { getScope } from '../../../domain/scope.js';
import { listQueuedShifts, listStatusPoints } from '../../../domain/shift/shiftStatus.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { loadFeed } from '../../support/map/routeFeedProbe.js';
import { recordRequests } from '../../support/queue/slowNetworkSteps.js';
import { restartCoreServices } from '../../support/shift/headlessSteps.js';
import { buildWalk, createShift, savePoints } from '../../support/shift/routeFixtures.js';
import { rewindClock, startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import { createCheckIn, createTask } from '../../support/task/taskFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

afterEach(() => jest.restoreAllMocks());

async function recordPoint({ device, queue, tracker }, fields) {
  device.clock.advance(MINUTE_MS);
  const [{ lat, lng, accuracyM, isMocked }] = buildWalk({ count: 1, ...fields });
  await tracker.recordFixes([{ lat, lng, accuracyM, isMocked, recordedAt: device.clock.now() }]);
  await queue.flush();
}

async function recordPoints(services, pointCount) {
  for (let index = 0; index < pointCount; index += 1) await recordPoint(services);
}

function listCommittedCollections(requests) {
  return requests.map(({ body }) => [
    ...new Set(JSON.parse(body).writes.map(({ update }) => update.name.split('/').at(-2))),
  ]);
}

function countStatusWrites(requests) {
  return listCommittedCollections(requests).filter((names) => names.includes('shiftStatuses'))
    .length;
}

describe('on shift', () => {
  let services;
  let shift;

  const readStatus = () => readDocument(`shiftStatuses/${shift.id}`);

  beforeEach(async () => {
    services = await startServices({ user: prospector });
    rewindClock(services.device);
    shift = await startShift(services);
  });

  test('the status is written every 5 minutes, without a request of its own', async () => {
    const requests = recordRequests('commit');

    await recordPoints(services, 10);

    expect([requests.length, countStatusWrites(requests)]).toEqual([10, 2]);
  });

  test('a headless start does not write the status early', async () => {
    services = await restartCoreServices(services);
    await services.start();
    const requests = recordRequests('commit');

    await recordPoint(services);

    expect([requests.length, countStatusWrites(requests)]).toEqual([1, 0]);
  });

  test('a low battery is written at once', async () => {
    services.device.battery.getLevel = async () => 0.2;

    await recordPoint(services);

    expect(listStatusPoints(await readStatus())).toMatchObject([{ batteryLevel: 0.2 }]);
  });

  test('a mocked point is written at once, and later points do not erase it', async () => {
    await recordPoint(services, { isMocked: true });
    const { lastMockedAt } = await readStatus();

    await recordPoints(services, 5);

    expect(await readStatus()).toMatchObject({ lastMockedAt: expect.any(Number) });
    expect((await readStatus()).lastMockedAt).toBe(lastMockedAt);
  });
});

describe("behind yesterday's backlog", () => {
  let services;
  let shift;

  beforeEach(async () => {
    services = await startServices({ user: prospector });
    const { device } = services;
    device.network.setIsOnline(false);
    device.clock.setNow(Date.now() - DAY_MS);
    await startShift(services);
    await recordPoints(services, 3);
    device.clock.setNow(Date.now() - 5 * MINUTE_MS);
    shift = await startShift(services);
    await recordPoints(services, 3);
  });

  /** Reconnects, and lets only the first commit through. */
  async function sendFirstCommit() {
    const { database, device, queue } = services;
    const { commitBatch } = database;
    jest
      .spyOn(database, 'commitBatch')
      .mockImplementationOnce(commitBatch)
      .mockRejectedValue(new AppError('common:unreachable', 'The link is down'));
    device.network.setIsOnline(true);
    await queue.flush();
  }

  test("the manager's map has the current position after the first commit", async () => {
    const feed = await loadFeed(manager);

    await sendFirstCommit();

    await feed.waitForPointCount(1);
    const { recordedAt } = services.tracker.store.getState().lastPoint;
    expect(feed.getRoute(prospector).lastPoint).toMatchObject({ recordedAt });
  });

  test('the status describes the shift whose start is still queued', async () => {
    await sendFirstCommit();

    const status = await readDocument(`shiftStatuses/${shift.id}`);
    expect(listQueuedShifts([status], project.utcOffsetMinutes)).toMatchObject([
      { id: shift.id, startedAt: shift.startedAt, status: 'active' },
    ]);
  });

  test('the queue stays oldest first after the status', async () => {
    const requests = recordRequests('commit');
    services.device.network.setIsOnline(true);

    await services.queue.flush();

    expect(listCommittedCollections(requests).map(([name]) => name)).toEqual([
      'shiftStatuses',
      ...['shifts', 'trackPoints', 'shifts'],
      ...['shifts', 'trackPoints'],
    ]);
  });

  test("the manager's map reads none of yesterday's points", async () => {
    const feed = await loadFeed(manager);
    services.device.network.setIsOnline(true);

    await feed.waitForPointCount(4);

    expect(new Set(feed.readDocuments.map(({ shiftId }) => shiftId))).toEqual(new Set([shift.id]));
  });

  test('the backlog has ended once the last point is uploaded', async () => {
    services.device.network.setIsOnline(true);

    await services.queue.flush();

    expect(await readDocument(`shiftStatuses/${shift.id}`)).toMatchObject({ hasBacklog: false });
  });
});

describe('the alert feed', () => {
  async function loadAlertFeed() {
    const { alertFeeds } = await startServices({ user: manager });
    const dayStartAt = getPeriodRange('day', Date.now(), project.utcOffsetMinutes).startAt;
    const scope = { ...getScope(manager), dayStartAt };
    const feed = alertFeeds.getFeed(scope);
    alertFeeds.subscribe(scope);
    await waitUntil(() => feed.store.getState().isSynced);
    return feed;
  }

  test('reads check-ins without their thumbnails', async () => {
    const task = await createTask(manager, [prospector]);
    const { id, createdAt, uploadedAt } = await createCheckIn(prospector, task);

    const feed = await loadAlertFeed();

    expect(feed.store.getState().checkIns).toEqual([
      { id, taskId: task.id, userId: prospector.id, createdAt, uploadedAt },
    ]);
  });

  test('has the points of a member only while they are watched', async () => {
    await savePoints(await createShift(prospector, project), buildWalk({ count: 5 }));
    const feed = await loadAlertFeed();
    const countPoints = () => feed.getWatchedRoutes()[prospector.id].points.length;

    feed.watchMembers([{ scope: { ...getScope(manager), userId: prospector.id }, sinceAt: 0 }]);
    await waitUntil(() => countPoints() === 5);
    feed.watchMembers([]);

    expect(countPoints()).toBe(1);
  });
});
