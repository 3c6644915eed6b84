import { displayNameFormSchema } from '../../domain/auth/account.js';
import { addLeadSchema } from '../../domain/lead/leadForm.js';
import { majorAccountSchema } from '../../domain/task/majorAccount.js';
import { createTaskFormSchema } from '../../domain/task/taskForm.js';
import { createTeamSchema } from '../../domain/team/team.js';

describe.each([
  ['a display name', displayNameFormSchema.shape.displayName],
  ["a team's name", createTeamSchema.shape.name],
  ["a lead's name", addLeadSchema.shape.name],
  ["a company's name", majorAccountSchema.shape.companyName],
  ["a task's title", createTaskFormSchema({ members: [], minEndAt: 0 }).shape.title],
])('%s', (description, schema) => {
  test('has its whitespace reduced to single spaces', () => {
    expect(schema.parse(' Qin \u3000 Hao\nJr\t\u3000')).toBe('Qin Hao Jr');
  });

  test('loses the direction marks of a contact app', () => {
    expect(schema.parse('\u202dQin Hao\u202c')).toBe('Qin Hao');
  });

  test('keeps an emoji sequence whole', () => {
    expect(schema.parse('👩\u200d💼')).toBe('👩\u200d💼');
  });

  test.each([
    ['a zero-width space', '\u200b'],
    ['joiners', '\u200d \u200c'],
    ['a soft hyphen', '\u00ad'],
    ['a Hangul filler', '\u3164'],
    ['a blank Braille pattern', '\u2800'],
    ['a variation selector', '\ufe0f'],
    ['a tag character', '\u{e0041}'],
    ['a control character', '\u0007'],
  ])('cannot be only %s', (characterName, text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});
