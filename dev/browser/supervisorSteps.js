// Steps that the manager's and the director's scenarios share.

import { createProject, createTeam } from '../../__tests__/support/fixtures.js';

export async function createEmptyTeamManager() {
  return (await createTeam(await createProject())).manager;
}

export function selectPeriod({ page, t }, periodType, labelKey = 'ranking:periodTypes') {
  return page.getByRole('radio', { name: t(`${labelKey}.${periodType}`), exact: true }).click();
}
