import { OTHER_TEAM_ID, PROJECT_ID, TEAM_AND_DIRECTOR } from '../support/actors.js';
import { buildActorCases } from '../support/cases.js';
import { buildTestFollowUp, buildTestLead } from '../support/documents.js';
import {
  attemptGet,
  attemptList,
  attemptSet,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const lead = buildTestLead();

setUpRulesProject();

beforeAll(() => seedDocument('leads', lead));

test.each(buildActorCases([...TEAM_AND_DIRECTOR, 'otherManager']))(
  '%s: get of a follow-up that another team wrote by %s',
  async (expected, actorId) => {
    const { id } = await seedDocument(
      'followUps',
      buildTestFollowUp(lead, { authorId: 'otherManager' }),
    );

    expect(await attemptGet(actorId, 'followUps', id)).toBe(expected);
  },
);

test("denied: list of a lead's follow-ups by another team that has written one", async () => {
  await seedDocument('followUps', buildTestFollowUp(lead, { authorId: 'otherManager' }));
  const filters = [
    ['projectId', '==', PROJECT_ID],
    ['leadId', '==', lead.id],
  ];

  expect(await attemptList('otherManager', 'followUps', filters)).toBe('denied');
});

test('denied: get of a lead by its creator from another team', async () => {
  const { id } = await seedDocument(
    'leads',
    buildTestLead({ teamId: OTHER_TEAM_ID, ownerId: 'otherManager' }),
  );

  expect(await attemptGet('owner', 'leads', id)).toBe('denied');
});

test("denied: create of a follow-up with a colleague's authorName", async () => {
  await seedDocument('users', { id: 'colleague', projectId: PROJECT_ID, displayName: 'Wu Lei' });
  const followUp = buildTestFollowUp(lead, { authorId: 'colleague', authorName: 'Li Na' });

  expect(await attemptSet('colleague', 'followUps', followUp)).toBe('denied');
});
