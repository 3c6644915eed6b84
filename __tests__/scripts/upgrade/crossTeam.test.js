import { readDocument, readDocuments } from '../../../functions/src/database.js';
import { runMigration } from '../../../scripts/migration/runMigration.js';
import { addLastContactAtStep } from '../../../scripts/migration/steps/addLastContactAt.js';
import { createFollowUp } from '../../support/lead/leadFixtures.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

beforeAll(() => upgradeProject());

test.each([
  ['leadPassedOn', 'Yang Fan', 'East Team'],
  ['leadPreviousTeam', 'Li Na', 'West Team'],
])('the reservation of %s names %s of %s', async (leadId, createdByName, teamName) => {
  const { createdAt, teamId } = await readDocument(`leads/${leadId}`);

  const reservations = await readDocuments({
    collection: 'leadPhones',
    filters: [['leadId', '==', leadId]],
  });

  expect(reservations).toMatchObject([{ createdByName, teamId, teamName, createdAt }]);
});

test("a lead's last contact is its latest follow-up by anyone", async () => {
  const followUps = await readDocuments({
    collection: 'followUps',
    filters: [['leadId', '==', 'leadContacted']],
  });

  const { lastContactAt } = await readDocument('leads/leadContacted');

  expect(lastContactAt).toBe(Math.max(...followUps.map(({ createdAt }) => createdAt)));
});

test("a lead's transfer does not become its last contact", async () => {
  const { createdAt, lastContactAt } = await readDocument('leads/leadOld');

  expect(lastContactAt).toBe(createdAt);
});

test('a repeated migration does not count a hand-over as contact', async () => {
  const lead = await readDocument('leads/leadOld');
  await createFollowUp(lead, { origin: 'event', status: 'handedOver', method: null, note: '' });

  expect(await runMigration([addLastContactAtStep])).toEqual({ changedCount: 0 });
});

test('a lead receives its latest follow-up for the export', async () => {
  const { latestFollowUp, latestFollowUpAt, lastContactAt } =
    await readDocument('leads/leadContacted');

  expect(latestFollowUpAt).toBe(lastContactAt);
  expect(latestFollowUp).toMatchObject({
    authorName: expect.any(String),
    note: expect.any(String),
  });
});
