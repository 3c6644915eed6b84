import { HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { createReview, deliverReview, readReviews } from '../../support/lead/leadReviewFixtures.js';
import { getUploadStates, uploadQueue } from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';

let manager, prospector, lead, services;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  lead = await createLead(prospector);
  services = await startServices({ user: manager });
  services.device.network.setIsOnline(false);
});

function reviewLeads(leads, overrides) {
  const values = { id: createUniqueId(), decision: 'excluded', reason: 'Wrong number' };
  return services.leads.reviewLeads(leads, { ...values, ...overrides });
}

test('reviews that are saved offline upload one for each lead', async () => {
  const leads = [lead, await createLead(prospector)];

  await reviewLeads(leads);
  await uploadQueue(services);

  const expected = [{ authorId: manager.id, decision: 'excluded', reason: 'Wrong number' }];
  expect(await Promise.all(leads.map(readReviews))).toMatchObject([expected, expected]);
});

test('a repeated save stores one review', async () => {
  await reviewLeads([lead], { id: 'batch' });
  await reviewLeads([lead], { id: 'batch' });
  await uploadQueue(services);

  expect(await readReviews(lead)).toHaveLength(1);
});

test('a review whose reply was lost counts as uploaded', async () => {
  await createReview(lead, manager, { id: `batch_${lead.id}` });

  await reviewLeads([lead], { id: 'batch' });
  await uploadQueue(services);

  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('a restoration supersedes an exclusion that is dated in the future', async () => {
  const createdAt = Date.now() + 5 * MINUTE_MS;
  const excludedLead = await deliverReview(await createReview(lead, manager, { createdAt }));

  await reviewLeads([excludedLead], { decision: 'restored' });
  await uploadQueue(services);

  const restoration = (await readReviews(lead)).find(({ decision }) => decision === 'restored');
  expect(await deliverReview(restoration)).toMatchObject({ exclusion: null });
});

test("a review has the real time although the phone's clock is 3 hours fast", async () => {
  services.device.clock.setSkew(3 * HOUR_MS);

  await reviewLeads([lead]);
  await uploadQueue(services);

  const [{ createdAt }] = await readReviews(lead);
  expect(Math.abs(createdAt - Date.now())).toBeLessThan(MINUTE_MS);
});

test('a review uploads after its author has changed name', async () => {
  await reviewLeads([lead]);
  await updateFields(`users/${manager.id}`, { displayName: 'Fang Wang' });

  await uploadQueue(services);

  expect(await readReviews(lead)).toMatchObject([{ authorName: 'Fang Wang' }]);
});

test('a review is rejected when its lead has left the team meanwhile', async () => {
  await reviewLeads([lead]);
  await updateFields(`leads/${lead.id}`, { teamId: createUniqueId() });

  await uploadQueue(services);

  expect(getUploadStates(services)).toEqual(['rejected']);
});
