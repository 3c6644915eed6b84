import { createTeamSchema } from '../../../domain/team/team.js';

test.each([
  ['team:validation.nameRequired', { name: ' ', projectId: 'lakeview' }],
  ['team:validation.nameTooLong', { name: 'a'.repeat(41), projectId: 'lakeview' }],
  ['team:validation.projectRequired', { name: 'East', projectId: null }],
  ['team:validation.projectRequired', { name: 'East', projectId: '' }],
])('reports %s for %j', (message, input) => {
  expect(createTeamSchema.safeParse(input).error.issues).toMatchObject([{ message }]);
});
