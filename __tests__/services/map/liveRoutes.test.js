import { getPeriodRange } from '../../../domain/period.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { createFeedProbe, loadFeed } from '../../support/map/routeFeedProbe.js';
import {
  buildWalk,
  createRoute,
  createShift,
  savePoints,
} from '../../support/shift/routeFixtures.js';
import { startProxy } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let project;
let team;
let manager;
let prospector;
let shift;
let walk;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
  shift = await createShift(prospector, project);
  walk = buildWalk({ count: 9 });
});

function listTimes(points) {
  return points.map((point) => point.recordedAt);
}

/** Saves 240 points that were uploaded over an hour ago, and one point now. */
async function saveLongRoute() {
  const endAt = Date.now() - HOUR_MS - MINUTE_MS;
  await savePoints(shift, buildWalk({ count: 240, endAt }), endAt);
  await savePoints(shift, buildWalk({ count: 1 }));
}

test('joins stored and new points, each once', async () => {
  await savePoints(shift, walk.slice(0, 5));
  const feed = await loadFeed(manager);

  await savePoints(shift, walk.slice(5));
  await feed.waitForPointCount(9);

  expect(listTimes(feed.getRoute(prospector).points)).toEqual(listTimes(walk));
});

test('misses no point that uploads between the segment read and the listener', async () => {
  await savePoints(shift, walk.slice(0, 5));
  const feed = await createFeedProbe(manager, {
    afterFetch: () => savePoints(shift, walk.slice(5)),
  });

  feed.subscribe();
  await feed.waitForPointCount(9);

  expect(listTimes(feed.getRoute(prospector).points)).toEqual(listTimes(walk));
});

test('receives a batch that commits after one with a later upload time', async () => {
  const uploadedAt = Date.now();
  await savePoints(shift, walk.slice(0, 5), uploadedAt);
  const feed = await loadFeed(manager);

  await savePoints(shift, walk.slice(5), uploadedAt - SECOND_MS);
  await feed.waitForPointCount(9);

  expect(listTimes(feed.getRoute(prospector).points)).toEqual(listTimes(walk));
});

test('reads segments in place of the earlier points', async () => {
  await saveLongRoute();

  const feed = await loadFeed(manager);

  expect(feed.getRoute(prospector).points).toHaveLength(241);
  expect(feed.readDocuments.length).toBeLessThanOrEqual(5);
});

describe('after more than 5 minutes of uploads', () => {
  let feed;

  beforeEach(async () => {
    await savePoints(shift, walk.slice(0, 5), Date.now() - 6 * MINUTE_MS);
    feed = await loadFeed(manager);
    await savePoints(shift, walk.slice(5, 7));
    await feed.waitForListenerCount(2);
  });

  test('the listener no longer holds the earlier points', () => {
    expect(listTimes(feed.getLastListenerResult()).sort()).toEqual(listTimes(walk.slice(5, 7)));
  });

  test('the route continues with every point', async () => {
    await savePoints(shift, walk.slice(7));
    await feed.waitForPointCount(9);

    expect(listTimes(feed.getRoute(prospector).points)).toEqual(listTimes(walk));
  });
});

test('late points close the gap that they belong to', async () => {
  await savePoints(shift, [...walk.slice(0, 2), ...walk.slice(7)]);
  const feed = await loadFeed(manager);
  expect(feed.getRoute(prospector).gaps).toHaveLength(1);

  await savePoints(shift, walk.slice(2, 7));
  await feed.waitForPointCount(9);

  expect(feed.getRoute(prospector)).toMatchObject({
    gaps: [],
    lastPoint: { recordedAt: walk[8].recordedAt },
  });
});

test("ignores yesterday's points that upload today", async () => {
  const feed = await loadFeed(manager);
  const startedAt = shift.startedAt - DAY_MS;
  const previousShift = await createShift(prospector, project, { startedAt });

  await savePoints(previousShift, buildWalk({ endAt: startedAt + HOUR_MS }));
  await savePoints(shift, walk);
  await feed.waitForPointCount(9);

  expect(listTimes(feed.getRoute(prospector).points)).toEqual(listTimes(walk));
});

test("a new point leaves the other members' routes untouched", async () => {
  const teammate = await createMember(team);
  await createRoute(teammate, project);
  const feed = await loadFeed(manager);
  const teammateRoute = feed.getRoute(teammate);

  await savePoints(shift, walk);
  await feed.waitForPointCount(9);

  expect(feed.getRoute(teammate).legs).toBe(teammateRoute.legs);
});

describe('scope', () => {
  let westMember;

  beforeEach(async () => {
    westMember = await createMember((await createTeam(project, { name: 'West Team' })).team);
    await createRoute(westMember, project);
    await savePoints(shift, walk);
  });

  test('a manager gets the routes of their team only', async () => {
    const feed = await loadFeed(manager);

    expect(Object.keys(feed.getState().routesByUserId)).toEqual([prospector.id]);
  });

  test('a director gets the routes of every team', async () => {
    const feed = await loadFeed(await createDirector(project));

    expect(Object.keys(feed.getState().routesByUserId)).toEqual(
      expect.arrayContaining([westMember.id, prospector.id]),
    );
  });
});

test('keeps listening while another screen is subscribed', async () => {
  const feed = await loadFeed(manager);
  feed.subscribe();
  feed.unsubscribe();

  await savePoints(shift, walk);

  await feed.waitForPointCount(9);
  expect(listTimes(feed.getRoute(prospector).points)).toEqual(listTimes(walk));
});

describe.each([
  [
    'no screen is subscribed',
    (feed, isSubscribed) => (isSubscribed ? feed.subscribe() : feed.unsubscribe()),
  ],
  [
    'the app is in the background',
    (feed, isActive) => feed.services.device.appState.setIsActive(isActive),
  ],
  ['the phone is offline', (feed, isOnline) => feed.services.device.network.setIsOnline(isOnline)],
])('points that upload while %s', (description, setIsConnected) => {
  let earlierUploadAt;
  let feed;

  beforeEach(async () => {
    earlierUploadAt = Date.now() - 2 * HOUR_MS;
    await savePoints(shift, buildWalk({ count: 1, endAt: earlierUploadAt }), earlierUploadAt);
    await savePoints(shift, walk.slice(0, 1), walk[0].recordedAt);
    feed = await loadFeed(manager);
    setIsConnected(feed, false);
    feed.readDocuments.length = 0;
    for (const point of walk.slice(1)) await savePoints(shift, [point], point.recordedAt);
  });

  test('are not read meanwhile', () => {
    expect(feed.readDocuments).toEqual([]);
  });

  test('are read afterwards without the unchanged segments', async () => {
    setIsConnected(feed, true);
    await feed.waitForPointCount(10);

    const uploadTimes = feed.readDocuments.map((document) => document.uploadedAt);
    expect(uploadTimes).not.toContain(earlierUploadAt);
  });
});

test('a resumed feed is not synced until it has caught up', async () => {
  await savePoints(shift, walk.slice(0, 5));
  const feed = await loadFeed(manager);
  feed.unsubscribe();
  await savePoints(shift, walk.slice(5));

  feed.subscribe();
  await waitUntil(() => feed.getState().isSynced);

  expect(feed.getRoute(prospector).points).toHaveLength(9);
});

describe('with an unreachable server', () => {
  let proxy;
  let feed;

  beforeEach(async () => {
    await savePoints(shift, walk);
    proxy = await startProxy('firestore');
    feed = await createFeedProbe(manager, { portOverrides: proxy.portOverrides });
    proxy.setMode('down');
    feed.subscribe();
    await waitUntil(() => feed.getState().error);
  });

  test('reports the cause', () => {
    expect(feed.getState().error.reason).toBe('common:unreachable');
  });

  test('loads when the server returns', async () => {
    proxy.setMode('up');
    await feed.waitForPointCount(9);

    expect(feed.getState().error).toBeNull();
  });
});

test("starts a new day at the project's midnight", async () => {
  await savePoints(shift, walk);
  const feed = await loadFeed(manager);
  const midnightAt = getPeriodRange('day', Date.now(), project.utcOffsetMinutes).endAt;
  const nextShift = await createShift(prospector, project, { startedAt: midnightAt });
  const nextWalk = buildWalk({ count: 2, endAt: midnightAt + MINUTE_MS });

  feed.services.device.clock.setNow(midnightAt + MINUTE_MS);
  await feed.waitForListenerCount(2);
  await savePoints(nextShift, nextWalk, midnightAt + MINUTE_MS);
  await feed.waitForPointCount(2);

  expect(listTimes(feed.getRoute(prospector).points)).toEqual(listTimes(nextWalk));
});

test('drops the routes on sign-out', async () => {
  await savePoints(shift, walk);
  const feed = await loadFeed(manager);

  await feed.services.session.signOut();
  await waitUntil(() => !feed.getState().isLoaded);

  expect(feed.getState().routesByUserId).toEqual({});
});
