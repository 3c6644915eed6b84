import { getUncreditedCause } from '../../../domain/lead/leadCredit.js';
import { readDocument } from '../../../functions/src/database.js';
import { FIXTURE_IDS } from '../../support/upgrade/readFixtures.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

beforeAll(() => upgradeProject());

test('a lead of 1.1.1 has the fields on which results are filtered', async () => {
  const lead = await readDocument('leads/leadPreviousTeam');

  expect(lead).toMatchObject({
    createdByTeamId: FIXTURE_IDS.teams.previous,
    exclusion: null,
    hasErpConflict: false,
  });
});

test.each(['leadErpRefused', 'leadEarlyStage'])('%s of 1.1.1 lacks no points', async (leadId) => {
  expect(getUncreditedCause(await readDocument(`leads/${leadId}`))).toBeNull();
});

test('the ERP job of an accepted 1.1.1 lead has the accepted number', async () => {
  const { phone } = await readDocument('leads/leadColleague');

  expect(await readDocument('erpJobs/leadColleague')).toMatchObject({ acknowledgedPhone: phone });
});
