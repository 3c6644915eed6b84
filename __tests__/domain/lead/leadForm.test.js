import { followUpFormSchema } from '../../../domain/lead/followUp.js';
import { addLeadSchema, isValidSourceFix } from '../../../domain/lead/leadForm.js';

const VALUES = { phone: '138 0013 8000', name: 'Zhou Yan', intention: 'B', notes: '' };

test.each([
  ['phoneInvalid', 'a phone that starts with 2', { phone: '238 0013 8000' }],
  ['nameRequired', 'a blank name', { name: ' \u3000' }],
  ['nameTooLong', 'a name of 41 letters', { name: 'a'.repeat(41) }],
  ['nameTooLong', 'a name of 21 emoji', { name: '🏠'.repeat(21) }],
  ['noteTooLong', 'notes of 2,001 letters', { notes: 'a'.repeat(2001) }],
  ['noteTooLong', 'notes of 1,001 emoji', { notes: '🏠'.repeat(1001) }],
])('the lead form reports %s for %s', (messageName, description, overrides) => {
  const { error } = addLeadSchema.safeParse({ ...VALUES, ...overrides });

  expect(error.issues).toMatchObject([{ message: `lead:validation.${messageName}` }]);
});

test('a follow-up needs a note', () => {
  const { error } = followUpFormSchema.safeParse({ method: 'call', note: '\n', nextAt: null });

  expect(error.issues).toMatchObject([{ message: 'lead:validation.noteRequired' }]);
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
