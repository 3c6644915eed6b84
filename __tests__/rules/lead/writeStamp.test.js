import { WRITE_NONCE_LIMIT } from '../../../domain/lead/writeStamp.js';
import { buildTestLead } from '../support/documents.js';
import { NOW, buildCreateWrites, seedLead } from '../support/leads.js';
import { attemptBatch, attemptUpdate, setUpRulesProject } from '../support/requests.js';

setUpRulesProject();

const STAMP_CASES = [
  ['allowed', 'the largest writeNonce', { writeNonce: WRITE_NONCE_LIMIT - 1 }],
  ['denied', 'a writeNonce at the limit', { writeNonce: WRITE_NONCE_LIMIT }],
  ['denied', 'a negative writeNonce', { writeNonce: -1 }],
  ['denied', 'a fractional writeNonce', { writeNonce: 1.5 }],
  ['denied', 'no new writeNonce', { writeNonce: undefined }],
  ['denied', "the phone's time as writtenAt", { writtenAt: NOW }],
  ['denied', 'no new writtenAt', { writtenAt: undefined }],
];

test.each(STAMP_CASES)('%s: create with %s', async (expected, description, stamp) => {
  expect(await attemptBatch('owner', buildCreateWrites(buildTestLead(stamp)))).toBe(expected);
});

test.each(STAMP_CASES)('%s: update with %s', async (expected, description, stamp) => {
  const { id } = await seedLead();

  expect(await attemptUpdate('owner', 'leads', id, { intention: 'B', ...stamp })).toBe(expected);
});
