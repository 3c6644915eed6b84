import { canOpenSourceTask } from '../../../domain/lead/lead.js';
import { LEAD, OWNER } from '../support/leads.js';

const CREATOR = { ...OWNER, role: 'prospector' };
const TEAMMATE = { ...CREATOR, id: 'teammate' };

test.each([
  ["the lead's creator", CREATOR],
  ["the team's manager", { id: 'manager', role: 'manager', teamId: LEAD.teamId }],
  ['a director', { id: 'director', role: 'director', teamId: null }],
])('%s can open the source task', (description, profile) => {
  expect(canOpenSourceTask(LEAD, profile, [])).toBe(true);
});

test.each([
  ['a teammate', TEAMMATE],
  ["another team's manager", { id: 'manager', role: 'manager', teamId: 'other' }],
])('%s cannot open the source task', (description, profile) => {
  expect(canOpenSourceTask(LEAD, profile, [])).toBe(false);
});

test('a teammate who received the major account can open it', () => {
  expect(canOpenSourceTask(LEAD, TEAMMATE, [{ id: LEAD.sourceTaskId }])).toBe(true);
});
