import { rebuildRankings } from '../../../functions/src/ranking/rebuildRankings.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { createReview, deliverReview } from '../../support/lead/leadReviewFixtures.js';
import {
  createCountedLead,
  readRanking,
  readRankings,
} from '../../support/ranking/rankingFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

describe('a signed lead', () => {
  let project, manager, prospector, lead, nowMs;

  beforeEach(async () => {
    nowMs = Date.now();
    ({ project, manager, prospector } = await createStaffedProject());
    lead = await createCountedLead(prospector, { signedAt: nowMs });
  });

  async function reviewLead(decision, createdAt) {
    return deliverReview(await createReview(lead, manager, { decision, createdAt }));
  }

  test('counts in no ranking once it is excluded', async () => {
    await reviewLead('excluded', nowMs);

    expect(await readRankings(project)).toEqual([]);
  });

  test('is marked with the author and the reason of its exclusion', async () => {
    const { exclusion } = await reviewLead('excluded', nowMs);

    expect(exclusion).toEqual({ authorName: 'Wang Fang', reason: 'Not a real customer' });
  });

  test('has its former rankings once it is restored', async () => {
    const expectedRankings = await readRankings(project);
    await reviewLead('excluded', nowMs);

    await reviewLead('restored', nowMs + 1);

    expect(await readRankings(project)).toEqual(expectedRankings);
  });

  test('stays restored when an earlier exclusion uploads late', async () => {
    await reviewLead('restored', nowMs);

    await reviewLead('excluded', nowMs - 1);

    expect(await readRanking(prospector)).toMatchObject({ score: 11 });
  });

  test.each([
    ['excluded', 'restored'],
    ['restored', 'excluded'],
  ])('is excluded after %s and %s with one createdAt', async (firstDecision, secondDecision) => {
    await reviewLead(firstDecision, nowMs);

    await reviewLead(secondDecision, nowMs);

    expect(await readRankings(project)).toEqual([]);
  });

  test('is excluded by a rebuild when the event of its review was lost', async () => {
    await createReview(lead, manager);

    await rebuildRankings(project.id);

    expect(await readRankings(project)).toEqual([]);
  });
});

describe('with triggers', () => {
  enableCloudFunctions();

  test('a new review removes the points of its lead', async () => {
    const { manager, prospector } = await createStaffedProject();
    const lead = await createLead(prospector);
    await waitUntil(() => readRanking(prospector));

    await createReview(lead, manager);

    await waitUntil(async () => (await readRanking(prospector)) === null);
    expect(await readRankings({ id: lead.projectId })).toEqual([]);
  });
});
