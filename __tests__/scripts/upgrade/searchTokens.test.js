import { toSearchToken } from '../../../domain/lead/leadSearch.js';
import { readDocument } from '../../../functions/src/database.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

test('a lead from 1.1.1 is found by the last six digits of its phone', async () => {
  await upgradeProject();

  const { phone, searchTokens } = await readDocument('leads/leadContacted');

  expect(searchTokens).toContain(toSearchToken(phone.slice(-6)));
});
