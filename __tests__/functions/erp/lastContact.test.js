import { DAY_MS } from '../../../domain/time.js';
import { applyEvents } from '../../../functions/src/erp/applyEvents.js';
import { handleFollowUpCreate } from '../../../functions/src/erp/pushHandlers.js';
import { buildErpEvent } from '../../support/erp/erpClient.js';
import {
  createProjectWithLead,
  createPushSettings,
  readLead,
} from '../../support/erp/erpFixtures.js';
import { createFollowUp } from '../../support/lead/leadFixtures.js';

const NOW = Date.now();

let project;
let lead;

beforeEach(async () => {
  ({ project, lead } = await createProjectWithLead({ createdAt: NOW - 5 * DAY_MS }));
});

async function uploadFollowUp(overrides) {
  const settings = { ...createPushSettings(), url: '' };
  await handleFollowUpCreate(await createFollowUp(lead, overrides), settings);
}

test.each(['owner-1', 'colleague'])('a follow-up by %s counts as contact', async (authorId) => {
  await uploadFollowUp({ authorId, createdAt: NOW });

  expect((await readLead(lead)).lastContactAt).toBe(NOW);
});

test('a call from the sales office counts as contact', async () => {
  const call = {
    status: null,
    followUp: { method: 'call' },
    updatedAt: new Date(NOW).toISOString(),
  };

  await applyEvents([buildErpEvent(project, lead, call)], NOW);

  expect((await readLead(lead)).lastContactAt).toBe(NOW);
});

test('a note from the sales office becomes the latest follow-up', async () => {
  const followUp = { method: 'call', authorName: 'Xu Lei', note: 'Wants a south view' };
  const updatedAt = new Date(NOW).toISOString();

  await applyEvents([buildErpEvent(project, lead, { status: null, followUp, updatedAt })], NOW);

  expect(await readLead(lead)).toMatchObject({
    latestFollowUp: { authorName: 'Xu Lei', note: 'Wants a south view' },
    latestFollowUpAt: NOW,
  });
});

test('an older follow-up that uploads late keeps the latest contact', async () => {
  await uploadFollowUp({ createdAt: NOW });

  await uploadFollowUp({ createdAt: NOW - 4 * DAY_MS });

  expect((await readLead(lead)).lastContactAt).toBe(NOW);
});
