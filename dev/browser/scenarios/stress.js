// The main screens with 30 members, long names, six-digit counts and 200 ranking rows.

import { once } from 'es-toolkit/function';

import { createStressProject } from '../../seed/stressProject.js';
import { TASK_TITLES, TEAM_NAMES } from '../../seed/stressTexts.js';
import { clickButton, clickTab, scrollToText } from '../pageSteps.js';

const getStressUsers = once(createStressProject);

function createScenario(role, run) {
  return {
    name: role,
    login: async () => (await getStressUsers())[role],
    run({ page, captureLoaded, t }) {
      async function captureTab(tabName) {
        await clickTab(page, t(`tabs.${tabName}`));
        await captureLoaded(tabName);
      }
      return run({ page, t, captureLoaded, captureTab });
    },
  };
}

export default [
  createScenario('prospector', async ({ page, t, captureLoaded, captureTab }) => {
    await captureTab('Home');
    await scrollToText(page, t('task:today.addMajorAccount'));
    await captureLoaded('tasks');
    await captureTab('Performance');
    await clickButton(page, t('ranking:scope.showProject'));
    const ownRank = t('ranking:ownRank.member', { rank: '\\d+', total: 200 });
    await page.getByRole('button', { name: new RegExp(ownRank) }).click();
    await captureLoaded('own rank');
    await captureTab('Profile');
    await captureTab('Leads');
    await page.getByTestId('lead-row').first().click();
    await captureLoaded('lead');
  }),
  createScenario('manager', async ({ page, t, captureLoaded, captureTab }) => {
    await captureTab('Home');
    await scrollToText(page, t('task:today.title'));
    await captureLoaded('tasks');
    await clickButton(page, TASK_TITLES[0]);
    await captureLoaded('task');
    await scrollToText(page, t('task:detail.assignees'));
    await captureLoaded('assignees');
    await clickButton(page, t('ui:back'));
    await clickButton(page, t('team:invite.action'));
    await captureLoaded('invite');
    await clickButton(page, t('ui:back'));
    await clickButton(page, TEAM_NAMES[0]);
    await captureLoaded('team');
    await clickButton(page, t('ui:back'));
    await captureTab('Leads');
    await captureTab('Map');
    await page
      .getByTestId(/^member-row-/)
      .first()
      .click();
    await captureLoaded('member');
  }),
  createScenario('director', async ({ page, captureLoaded, captureTab }) => {
    await captureTab('Performance');
    await captureTab('Home');
    await scrollToText(page, TEAM_NAMES[0]);
    await captureLoaded('teams');
    await clickButton(page, TEAM_NAMES[0]);
    await captureLoaded('team');
  }),
];
