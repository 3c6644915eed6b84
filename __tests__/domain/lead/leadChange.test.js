import * as fc from 'fast-check';

import { applyLeadChange } from '../../../domain/lead/leadChange.js';
import { LEAD } from '../support/leads.js';

const FOLLOW_UP = { kind: 'followUp', note: 'Called', nextAt: 9000, changedAt: 2000 };
const LOST = { kind: 'status', fieldStatus: 'lost', changedAt: 3000 };
const CONTACTED = { kind: 'status', fieldStatus: 'contacted', changedAt: 4000 };
const EDIT = { kind: 'edit', name: '周燕', intention: 'B', notes: '', changedAt: 2000 };
const DELETION = { kind: 'delete', changedAt: 5000 };

function applyChanges(...changes) {
  return changes.reduce(applyLeadChange, LEAD);
}

test('the first follow-up makes a new lead contacted', () => {
  expect(applyChanges(FOLLOW_UP).status).toBe('contacted');
});

test("a follow-up sets the lead's next date", () => {
  expect(applyChanges(FOLLOW_UP).nextFollowUpAt).toBe(9000);
});

test('a follow-up without a next date clears the planned one', () => {
  const lead = applyChanges(FOLLOW_UP, { ...FOLLOW_UP, nextAt: null, changedAt: 2500 });

  expect(lead.nextFollowUpAt).toBeNull();
});

test('an older follow-up does not replace a newer one', () => {
  const lead = applyChanges(FOLLOW_UP, { ...FOLLOW_UP, note: 'Older', changedAt: 1500 });

  expect(lead.lastFollowUpNote).toBe('Called');
});

test('a follow-up does not reopen a lost lead', () => {
  expect(applyChanges(LOST, { ...FOLLOW_UP, changedAt: 3500 }).status).toBe('lost');
});

test('a long note is cut between characters to fit lastFollowUpNote', () => {
  const lead = applyChanges({ ...FOLLOW_UP, note: '🏠'.repeat(150) });

  expect(lead.lastFollowUpNote).toBe('🏠'.repeat(100));
});

test('status changes give the same lead in either order', () => {
  expect(applyChanges(CONTACTED, LOST)).toEqual(applyChanges(LOST, CONTACTED));
});

test('an edit makes the lead searchable by its new name only', () => {
  const { searchTokens } = applyChanges(EDIT);

  expect(searchTokens).toContain('zhouyan');
  expect(searchTokens).not.toContain('chen');
});

test('a deletion applies to a new lead', () => {
  expect(applyChanges(DELETION).deleted).toBe(true);
});

test('a deletion does not apply to a contacted lead', () => {
  expect(applyChanges(CONTACTED, DELETION).deleted).toBe(false);
});

test('updatedAt does not decrease when the clock is behind', () => {
  expect(applyChanges({ ...EDIT, changedAt: 1 }).updatedAt).toBe(LEAD.updatedAt);
});

test('applying a change twice equals applying it once', () => {
  const changeArbitrary = fc
    .tuple(fc.constantFrom(FOLLOW_UP, LOST, CONTACTED, EDIT, DELETION), fc.nat(6000))
    .map(([change, changedAt]) => ({ ...change, changedAt }));

  fc.assert(
    fc.property(fc.array(changeArbitrary, { maxLength: 4 }), changeArbitrary, (history, change) => {
      expect(applyChanges(...history, change, change)).toEqual(applyChanges(...history, change));
    }),
    { seed: 1 },
  );
});

test.each([
  ['excluded', { exclusion: { authorName: 'Wang Fang', reason: 'Invented' } }],
  ['handed-over', { ownerId: 'teammate' }],
])('a queued deletion does not hide a new but %s lead', (description, fields) => {
  expect(applyLeadChange({ ...LEAD, ...fields }, DELETION).deleted).toBe(false);
});
