import { range } from 'es-toolkit/math';

import { getScope } from '../../../domain/scope.js';
import { getDataKey } from '../../../src/services/cache/liveQueries.service.js';
import { buildLatestCheckInsQuery } from '../../../src/services/queries/checkIns.query.js';
import { buildLeadReviewsQuery } from '../../../src/services/queries/leadReviews.query.js';
import { buildFollowUpsQuery } from '../../../src/services/queries/leads.query.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { findOwnLead, syncOwnLeads } from '../../support/lead/ownLeadSteps.js';
import { addCheckInWithPhoto } from '../../support/queue/addCheckInWithPhoto.js';
import { addLead, getQueueItems, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { recordRequests } from '../../support/queue/slowNetworkSteps.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

let manager;
let prospector;
let services;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
});

afterEach(() => jest.restoreAllMocks());

/** Later changes do not reach the phone. */
async function cacheOwnLeads() {
  await syncOwnLeads(services);
  services.ownLeads.stop();
}

async function uploadAndPrune() {
  await waitForEmptyQueue(services);
  await services.queuePruning.pruneCachedItems();
}

test('keeps an uploaded lead that the listener has not delivered', async () => {
  await cacheOwnLeads();
  await addLead(services);

  await uploadAndPrune();

  expect(getQueueItems(services)).toHaveLength(1);
});

test('keeps an uploaded edit while the cache has the earlier lead', async () => {
  const lead = await createLead(prospector);
  await cacheOwnLeads();
  await services.leads.editLead(lead, { ...lead, notes: 'Three bedrooms' });

  await uploadAndPrune();

  expect(getQueueItems(services)).toHaveLength(1);
});

test('removes a lead that was deleted before the listener delivered it', async () => {
  await services.leads.deleteLead({ id: await addLead(services) });

  await uploadAndPrune();

  expect(getQueueItems(services)).toEqual([]);
});

test('keeps an uploaded lead when the cache cannot be stored', async () => {
  await addLead(services);
  await waitForEmptyQueue(services);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(services.device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  await cacheOwnLeads();

  await expect(uploadAndPrune()).rejects.toThrow('SQLITE_FULL');

  expect(getQueueItems(services)).toHaveLength(1);
});

test('stores a check-in that no listener delivered before removing it', async () => {
  const task = await createTask(manager, [prospector]);
  await startShift(services);
  const id = await addCheckInWithPhoto(services, { task, bytes: 'photo' });

  await uploadAndPrune();

  const restarted = await restartServices(services);
  const queryKey = getDataKey(buildLatestCheckInsQuery({ scope: getScope(prospector) }));
  expect(getQueueItems(restarted)).toEqual([]);
  expect(restarted.cache.queryClient.getQueryData(queryKey)).toMatchObject([{ id }]);
});

test('stores a timeline event that no listener delivered before removing its change', async () => {
  const lead = await createLead(prospector);
  await services.leads.setFieldStatus(lead, 'lost', 'notInterested');
  await waitForEmptyQueue(services);
  await cacheOwnLeads();

  await uploadAndPrune();

  const queryKey = getDataKey(buildFollowUpsQuery({ scope: prospector, leadId: lead.id }));
  expect(getQueueItems(services)).toEqual([]);
  expect(services.cache.queryClient.getQueryData(queryKey)).toMatchObject([{ status: 'lost' }]);
});

test('stores a review that no listener delivered before removing it', async () => {
  const lead = await createLead(prospector);
  services = await startServices({ user: manager });
  await services.leads.reviewLeads([lead], { id: 'review', decision: 'excluded', reason: 'Fake' });

  await uploadAndPrune();

  const queryKey = getDataKey(buildLeadReviewsQuery({ ...lead, leadId: lead.id }));
  expect(getQueueItems(services)).toEqual([]);
  expect(services.cache.queryClient.getQueryData(queryKey)).toMatchObject([{ reason: 'Fake' }]);
});

test('removes an uploaded hand-over once the lead has left the phone', async () => {
  const lead = await createLead(prospector);
  await cacheOwnLeads();
  await syncOwnLeads(services);
  await services.leads.handOverLeads([lead], manager);

  await uploadAndPrune();
  await waitUntil(() => findOwnLead(services, lead.id) === undefined);
  await uploadAndPrune();

  expect(getQueueItems(services)).toEqual([]);
});

describe('a hand-over of several leads', () => {
  beforeEach(async () => {
    const leads = await Promise.all(range(5).map(() => createLead(prospector)));
    await cacheOwnLeads();
    await services.leads.handOverLeads(leads, manager);
    await waitForEmptyQueue(services);
  });

  test('stays in the queue while the phone has the leads', async () => {
    await services.queuePruning.pruneCachedItems();

    expect(getQueueItems(services)).toHaveLength(5);
  });

  test('is pruned with one request', async () => {
    await syncOwnLeads(services);
    const requests = recordRequests();

    await services.queuePruning.pruneCachedItems();

    expect(getQueueItems(services)).toEqual([]);
    expect(requests).toHaveLength(1);
  });
});
