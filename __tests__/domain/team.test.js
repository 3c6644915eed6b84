import { createTeamSchema } from '../../domain/team.js';

test('collapses the whitespace of a team name', () => {
  const { name } = createTeamSchema.parse({ name: ' East \n Team ', projectId: 'lakeview' });

  expect(name).toBe('East Team');
});

test.each([
  ['team:validation.nameRequired', { name: ' ', projectId: 'lakeview' }],
  ['team:validation.nameTooLong', { name: 'a'.repeat(41), projectId: 'lakeview' }],
  ['team:validation.projectRequired', { name: 'East', projectId: null }],
  ['team:validation.projectRequired', { name: 'East', projectId: '' }],
])('reports %s for %j', (message, input) => {
  expect(createTeamSchema.safeParse(input).error.issues).toMatchObject([{ message }]);
});
