import { displayNameFormSchema } from '../../domain/account.js';
import { addLeadSchema } from '../../domain/leadForm.js';
import { majorAccountSchema } from '../../domain/majorAccount.js';
import { createTaskFormSchema } from '../../domain/taskForm.js';
import { createTeamSchema } from '../../domain/team.js';

test.each([
  ['a display name', displayNameFormSchema.shape.displayName],
  ["a team's name", createTeamSchema.shape.name],
  ["a lead's name", addLeadSchema.shape.name],
  ["a company's name", majorAccountSchema.shape.companyName],
  ["a task's title", createTaskFormSchema({ members: [], minEndAt: 0 }).shape.title],
])('reduces the whitespace in %s to single spaces', (_fieldName, schema) => {
  expect(schema.parse(' Qin \u3000 Hao\nJr\t')).toBe('Qin Hao Jr');
});
