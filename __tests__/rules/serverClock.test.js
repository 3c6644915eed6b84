import { serverTimestamp } from 'firebase/firestore';

import { DAY_MS } from '../../domain/time.js';
import { PROJECT, buildTestFollowUp, buildTestLead, buildTestShift } from './support/documents.js';
import { buildCreateWrites, seedLead } from './support/leads.js';
import {
  attemptBatch,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

function attemptLead(overrides) {
  return attemptBatch('owner', buildCreateWrites(buildTestLead(overrides)));
}

async function attemptFollowUp(overrides) {
  return attemptSet('owner', 'followUps', buildTestFollowUp(await seedLead(), overrides));
}

function attemptShift(overrides) {
  return attemptSet('owner', 'shifts', buildTestShift(overrides));
}

setUpRulesProject();

beforeAll(() => seedDocument('projects', PROJECT));

describe.each([
  ['lead', attemptLead],
  ['follow-up', attemptFollowUp],
  ['shift', attemptShift],
])('creating a %s', (description, attemptCreate) => {
  test.each([
    ['allowed', "the server's", serverTimestamp()],
    ['denied', "the client's", Date.now()],
    ['denied', 'a null', null],
    ['denied', 'no', undefined],
  ])('%s: with %s uploadedAt', async (expected, source, uploadedAt) => {
    expect(await attemptCreate({ uploadedAt })).toBe(expected);
  });
});

test("denied: changing a lead's uploadedAt", async () => {
  const lead = await seedLead();

  expect(await attemptUpdate('owner', 'leads', lead.id, { uploadedAt: Date.now() - DAY_MS })).toBe(
    'denied',
  );
});

test("denied: changing a shift's uploadedAt with its end", async () => {
  const shift = await seedDocument('shifts', buildTestShift());
  const changes = { status: 'ended', endedAt: Date.now(), uploadedAt: shift.startedAt };

  expect(await attemptUpdate('owner', 'shifts', shift.id, changes)).toBe('denied');
});
