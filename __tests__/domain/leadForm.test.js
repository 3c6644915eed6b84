import { followUpFormSchema } from '../../domain/followUp.js';
import { canOpenSourceTask } from '../../domain/lead.js';
import { addLeadSchema, isValidSourceFix } from '../../domain/leadForm.js';
import { LEAD, OWNER } from './support/leads.js';

const VALUES = { phone: '138 0013 8000', name: 'Zhou Yan', intention: 'B', notes: '' };

test.each([
  ['phoneInvalid', { phone: '238 0013 8000' }],
  ['nameRequired', { name: ' \u3000' }],
  ['nameTooLong', { name: 'a'.repeat(41) }],
  ['nameTooLong', { name: '🏠'.repeat(21) }],
  ['noteTooLong', { notes: 'a'.repeat(2001) }],
  ['noteTooLong', { notes: '🏠'.repeat(1001) }],
])('the lead form reports %s (case %#)', (messageName, overrides) => {
  const { error } = addLeadSchema.safeParse({ ...VALUES, ...overrides });

  expect(error.issues).toMatchObject([{ message: `leads:validation.${messageName}` }]);
});

test('a follow-up needs a note', () => {
  const { error } = followUpFormSchema.safeParse({ method: 'call', note: '\n', nextAt: null });

  expect(error.issues).toMatchObject([{ message: 'leads:validation.noteRequired' }]);
});

test.each([
  [{}, true],
  [{ recordedAt: 39_999 }, false],
  [{ accuracyM: 101 }, false],
  [{ accuracyM: null }, false],
  [{ isMocked: true }, false],
])('isValidSourceFix with %j is %s', (overrides, expected) => {
  const fix = { accuracyM: 100, recordedAt: 40_000, isMocked: false, ...overrides };

  expect(isValidSourceFix(fix, 100_000)).toBe(expected);
});

test.each([
  [{ ...OWNER, role: 'prospector' }, true],
  [{ id: 'other', role: 'prospector', teamId: LEAD.teamId }, false],
  [{ id: 'other', role: 'manager', teamId: LEAD.teamId }, true],
  [{ id: 'other', role: 'manager', teamId: 'other' }, false],
  [{ id: 'other', role: 'director', teamId: null }, true],
])('canOpenSourceTask for %j is %s', (profile, expected) => {
  expect(canOpenSourceTask(LEAD, profile, [])).toBe(expected);
});
