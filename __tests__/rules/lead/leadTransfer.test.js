import { DAY_MS } from '../../../domain/time.js';
import { buildActorCases } from '../support/cases.js';
import { buildEventWrites, findUser } from '../support/leadEvents.js';
import { LOST_FIELDS, NOW, seedLead } from '../support/leads.js';
import { attemptBatch, setUpRulesProject } from '../support/requests.js';

setUpRulesProject();

function buildHandoverWrites(lead, { recipientId = 'teammate', ownerName, ...options } = {}) {
  const owner = { ownerId: recipientId, ownerName: ownerName ?? findUser(recipientId).displayName };
  const fields = { ...owner, editTimes: { ownerId: NOW }, updatedAt: NOW };
  return buildEventWrites(lead, { fields, kind: 'handedOver', details: owner, ...options });
}

describe('a hand-over', () => {
  test.each(buildActorCases(['owner']))('%s: by %s', async (expected, authorId) => {
    const writes = buildHandoverWrites(await seedLead(), { authorId });

    expect(await attemptBatch(authorId, writes)).toBe(expected);
  });

  test.each([
    ['allowed', 'to the manager', { recipientId: 'manager' }],
    ['denied', 'to another team', { recipientId: 'otherManager' }],
    ['denied', 'to a director', { recipientId: 'director' }],
    ['denied', 'to a removed member', { recipientId: 'removedMember' }],
    ['denied', "without the recipient's name", { ownerName: 'Somebody' }],
    ['denied', 'with an event of another kind', { kind: 'reopened', details: {} }],
    ['denied', 'with an event that names another owner', { details: { ownerId: 'manager' } }],
    ['denied', 'with a forged author', { overrides: { authorId: 'manager' } }],
    ['denied', "with a forged author's name", { overrides: { authorName: 'Somebody' } }],
    ['denied', 'with a note in its event', { overrides: { note: 'Signed' } }],
    ['denied', 'with a forged upload time', { overrides: { uploadedAt: NOW - DAY_MS } }],
  ])('%s: %s', async (expected, description, options) => {
    const writes = buildHandoverWrites(await seedLead(), options);

    expect(await attemptBatch('owner', writes)).toBe(expected);
  });

  test('denied: without its event', async () => {
    const [leadWrite] = buildHandoverWrites(await seedLead());

    expect(await attemptBatch('owner', [leadWrite])).toBe('denied');
  });

  test('denied: its event alone', async () => {
    const [, eventWrite] = buildHandoverWrites(await seedLead());

    expect(await attemptBatch('owner', [eventWrite])).toBe('denied');
  });
});

describe('a lost event', () => {
  test.each([
    ['allowed', 'overBudget'],
    ['denied', 'anything'],
  ])('%s: with the reason %s', async (expected, lostReason) => {
    const fields = { ...LOST_FIELDS, lostReason };
    const event = { kind: 'lost', details: { lostReason } };
    const writes = buildEventWrites(await seedLead(), { fields, ...event });

    expect(await attemptBatch('owner', writes)).toBe(expected);
  });
});

describe('editTimes', () => {
  test.each([
    ['allowed', { name: NOW, notes: NOW - DAY_MS }],
    ['denied', { name: NOW + 1 }],
    ['denied', { notes: 'now' }],
    ['denied', { createdBy: NOW }],
  ])('%s: %j', async (expected, editTimes) => {
    const [write] = buildEventWrites(await seedLead(), { fields: { editTimes, updatedAt: NOW } });

    expect(await attemptBatch('owner', [write])).toBe(expected);
  });
});
