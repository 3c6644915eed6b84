import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { takeWhile } from 'es-toolkit/array';
import { getAuth } from 'firebase/auth';

import { SECOND_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { signIn } from '../../support/buildServices.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { addCheckInWithPhoto } from '../../support/queue/addCheckInWithPhoto.js';
import {
  addFollowUp,
  addLead,
  failCommits,
  getQueueItems,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { recordRequests, startOnSlowLink } from '../../support/queue/slowNetworkSteps.js';
import { buildFixes, startEarlierShift } from '../../support/shift/routeBacklog.js';
import { readShiftDocuments, startShift } from '../../support/shift/shiftSteps.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

let manager;
let prospector;
let link;
let services;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  link = await startOnSlowLink(prospector);
  ({ services } = link);
});

afterEach(() => jest.restoreAllMocks());

function waitForLead(leadId) {
  return waitUntil(() => readDocument(`leads/${leadId}`));
}

function countWrites({ body }) {
  return JSON.parse(body).writes.length;
}

function listCommitsTo(commits, collection) {
  return commits.filter(({ body }) => body.includes(`/${collection}/`));
}

describe('450 points and then a lead at 50 kbit/s', () => {
  let shift;
  let leadId;
  let commits;

  beforeEach(async () => {
    shift = await startEarlierShift(services);
    services.device.network.setIsOnline(false);
    await services.tracker.recordFixes(buildFixes(shift, 450));
    leadId = await addLead(services);
    commits = recordRequests('commit');
    link.setKilobitsPerSecond(50);
    services.device.network.setIsOnline(true);
  });

  test('the lead follows the first request, which is aborted', async () => {
    await waitForLead(leadId);

    expect(commits[0].signal.aborted).toBe(true);
    expect(commits[1].body).toContain(leadId);
  });

  test('every point uploads in smaller batches', async () => {
    await waitForEmptyQueue(services);

    const [fullBatch, ...retries] = listCommitsTo(commits, 'trackPoints').map(countWrites);
    expect(Math.max(...retries)).toBeLessThan(fullBatch / 2);
    expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(450);
  });
});

test('a batch that was stored before its request timed out is not sent again', async () => {
  const shift = await startEarlierShift(services);
  services.device.network.setIsOnline(false);
  await services.tracker.recordFixes(buildFixes(shift, 60));
  const originalFetch = globalThis.fetch;
  const commitUrls = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (!url.endsWith(':commit')) return originalFetch(url, options);
    commitUrls.push(url);
    await Promise.all([
      originalFetch(url, { ...options, signal: null }),
      once(options.signal, 'abort'),
    ]);
    throw options.signal.reason;
  });

  await uploadQueue(services);

  expect(commitUrls).toHaveLength(1);
  expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(60);
});

describe('a photo at 25 kbit/s', () => {
  async function queueCheckIn(sizeBytes) {
    const task = await createTask(manager, [prospector]);
    await startShift(services);
    await waitForEmptyQueue(services);
    link.setKilobitsPerSecond(25);
    return addCheckInWithPhoto(services, { task, bytes: randomBytes(sizeBytes) });
  }

  // The photo's request would otherwise delay the end of the test.
  afterEach(() => link.setMode('down'));

  test('lets a lead behind it go first', async () => {
    const checkInId = await queueCheckIn(500_000);

    await waitForLead(await addLead(services));

    expect(await readDocument(`checkIns/${checkInId}`)).toBeNull();
  });

  test('delays a lead behind three photos by one timeout only', async () => {
    const commits = recordRequests('commit');
    const task = await createTask(manager, [prospector]);
    await queueCheckIn(500_000);
    services.device.network.setIsOnline(false);
    await addCheckInWithPhoto(services, { task, bytes: randomBytes(500_000) });
    await addCheckInWithPhoto(services, { task, bytes: randomBytes(500_000) });
    const leadId = await addLead(services);
    services.device.network.setIsOnline(true);

    await waitForLead(leadId);

    const earlierCommits = takeWhile(commits, ({ body }) => !body.includes(leadId));
    expect(listCommitsTo(earlierCommits, 'checkInPhotos')).toHaveLength(1);
  });

  test('gives way to a lead that is saved during its second attempt', async () => {
    const commits = recordRequests('commit');
    const checkInId = await queueCheckIn(500_000);
    await waitUntil(() => listCommitsTo(commits, 'checkInPhotos').length === 2);

    await waitForLead(await addLead(services));

    expect(await readDocument(`checkIns/${checkInId}`)).toBeNull();
  });

  test("does not delay the next user's lead after a sign-out during its second attempt", async () => {
    const commits = recordRequests('commit');
    const checkInId = await queueCheckIn(500_000);
    await waitUntil(() => listCommitsTo(commits, 'checkInPhotos').length === 2);
    await services.session.signOut();
    await signIn(services, manager);

    await waitForLead(await addLead(services));

    expect(await readDocument(`checkIns/${checkInId}`)).toBeNull();
  });

  test('uploads although it takes longer than the timeout', async () => {
    const checkInId = await queueCheckIn(100_000);

    await waitForEmptyQueue(services);

    expect(await readDocument(`checkIns/${checkInId}`)).not.toBeNull();
  });
});

describe('a lead for which the server keeps answering with an error', () => {
  let failingLeadId;

  beforeEach(async () => {
    services.device.network.setIsOnline(false);
    failingLeadId = await addLead(services);
    await addFollowUp(services, { leadId: failingLeadId });
    const originalFetch = globalThis.fetch;
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const isFailing = url.endsWith(':commit') && options.body.includes(failingLeadId);
      if (!isFailing) return originalFetch(url, options);
      return Response.json({ error: { status: 'INTERNAL' } }, { status: 500 });
    });
  });

  test('stays pending with its follow-up while a later lead uploads', async () => {
    const leadId = await addLead(services);
    services.device.network.setIsOnline(true);

    await waitUntil(async () => {
      await services.queue.flush();
      return readDocument(`leads/${leadId}`);
    });

    expect(getQueueItems(services)).toMatchObject([
      { uploaded: false, rejection: null },
      { uploaded: false, rejection: null },
      { uploaded: true },
    ]);
  });
});

test('a route that was deferred before a sign-out goes first after the next sign-in', async () => {
  const commitSpy = failCommits(services);
  const shift = await startShift(services);
  await waitUntil(async () => {
    await services.queue.flush();
    return commitSpy.mock.calls.length > 3;
  });
  await services.session.signOut();
  await signIn(services, prospector);
  services.device.network.setIsOnline(false);
  await services.queue.flush();
  await addLead(services);
  commitSpy.mockRestore();
  const commits = recordRequests('commit');

  await uploadQueue(services);

  expect(commits[0].body).toContain(`/shifts/${shift.id}`);
});

test('a request with a token that the server refuses is repeated with a new token', async () => {
  services.device.network.setIsOnline(false);
  const leadId = await addLead(services);
  const refusal = Response.json({ error: { status: 'UNAUTHENTICATED' } }, { status: 401 });
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(refusal);
  const getIdToken = jest.spyOn(getAuth(services.firebaseApp).currentUser, 'getIdToken');

  await uploadQueue(services);

  expect(getIdToken).toHaveBeenCalledWith(true);
  expect(await readDocument(`leads/${leadId}`)).not.toBeNull();
});

test("a captive portal's 403 rejects nothing", async () => {
  const loginPage = async () => new Response('<html>Sign in to Wi-Fi</html>', { status: 403 });
  jest.spyOn(globalThis, 'fetch').mockImplementation(loginPage);
  await addLead(services);

  await services.queue.flush();

  expect(getQueueItems(services)).toMatchObject([{ uploaded: false, rejection: null }]);
});

describe('while the server is unreachable on shift', () => {
  const FIX_INTERVAL_MS = 5 * SECOND_MS;
  const FIXES_PER_HOUR = 720;
  let fixes;

  async function recordFix(fix) {
    services.device.clock.advance(FIX_INTERVAL_MS);
    await services.tracker.recordFixes([fix]);
    await services.queue.flushIfDue();
  }

  beforeEach(async () => {
    fixes = buildFixes(await startEarlierShift(services), FIXES_PER_HOUR);
    link.setMode('down');
  });

  test('an hour of fixes makes about one request per two minutes', async () => {
    const requests = recordRequests();

    for (const fix of fixes) await recordFix(fix);

    expect(requests.length).toBeGreaterThan(25);
    expect(requests.length).toBeLessThan(45);
  });

  test('a lead that the user saves does not wait for the backoff', async () => {
    for (const fix of fixes.slice(0, 60)) await recordFix(fix);
    const requests = recordRequests();

    await addLead(services);
    await services.queue.flushIfDue();

    expect(requests).not.toEqual([]);
  });
});
