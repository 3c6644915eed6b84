// Today's tasks, the task list and Task detail.

import { clickButton, scrollToText, waitForText } from '../pageSteps.js';
import { openTask, openTaskList } from '../taskSteps.js';

const GROUPS = ['today', 'upcoming', 'past', 'majorAccounts'];
const TASK_DOCUMENT_PATH = encodeURIComponent('/documents/tasks/');

function createListScenario(name, login, groups) {
  async function run(scenario) {
    await openTaskList(scenario);
    for (const group of groups) {
      await clickButton(scenario.page, scenario.t(`task:list.groups.${group}`));
      await scenario.captureLoaded(group);
    }
  }
  return { name, login, run };
}

export default [
  createListScenario('ownList', 'prospector', ['today', 'past']),
  createListScenario('teamList', 'manager', GROUPS),
  {
    name: 'projectList',
    login: 'director',
    async run(scenario) {
      await clickButton(scenario.page, scenario.t('home:projectTasks'));
      await scenario.captureLoaded();
    },
  },
  createListScenario('emptyList', 'newMember', ['today', 'majorAccounts']),
  {
    name: 'listStates',
    login: 'newMember',
    async run({ page, capture, t, stallBackend, failBackend, goOffline }) {
      await waitForText(page, t('task:empty.today.title'));
      await openTaskList({ page, t });
      await stallBackend('runQuery');
      await clickButton(page, t('task:list.groups.past'));
      await capture('loading');
      await failBackend('runQuery');
      await clickButton(page, t('task:list.groups.majorAccounts'));
      await waitForText(page, t('loadError.title'));
      await capture('error');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'ownDetail',
    login: 'prospector',
    async run(scenario) {
      await waitForText(scenario.page, 'Metro exit 3 booth');
      await scenario.capture('home');
      await openTask(scenario, 'Metro exit 3 booth');
      await scenario.captureLoaded('top');
      await scrollToText(scenario.page, scenario.t('task:results.ownTitle'));
      await scenario.capture('bottom');
    },
  },
  {
    name: 'teamDetail',
    login: 'manager',
    async run(scenario) {
      const { page, capture, t, goOffline } = scenario;
      await openTask(scenario, 'Riverside office towers');
      await scenario.captureLoaded('top');
      await scrollToText(page, t('task:detail.assignees'));
      await capture('assignees');
      await clickButton(page, t('task:menu.open'));
      await capture('menu');
      await clickButton(page, t('task:menu.cancel.action'));
      await capture('cancel');
      await clickButton(page, t('task:menu.keepOpen'));
      await goOffline();
      await clickButton(page, t('task:menu.open'));
      await capture('offline');
    },
  },
  {
    name: 'cancelled',
    login: 'prospector',
    async run(scenario) {
      await openTask(scenario, 'Park run finish line', 'past');
      await scenario.captureLoaded();
    },
  },
  {
    name: 'detailStates',
    login: 'manager',
    // A past task is not among the stored ones, so its detail needs the server.
    async run(scenario) {
      const { page, capture, t, stallBackend, restoreBackend, failBackend, goOffline } = scenario;
      await openTaskList(scenario);
      await clickButton(page, t('task:list.groups.past'));
      const rows = page.getByRole('button', { name: 'A/B' });
      await rows.nth(1).waitFor();
      await stallBackend(TASK_DOCUMENT_PATH);
      await rows.first().click();
      await capture('loading');
      await restoreBackend();
      await clickButton(page, t('ui:back'));
      await failBackend(TASK_DOCUMENT_PATH);
      await rows.nth(1).click();
      await waitForText(page, t('task:detail.missingTitle'));
      await capture('unavailable');
      await clickButton(page, t('ui:back'));
      await goOffline();
      await rows.nth(2).click();
      await capture('offline');
    },
  },
  {
    name: 'checkIns',
    login: 'manager',
    async run(scenario) {
      const { page, t } = scenario;
      await openTask(scenario, 'Sunrise Mall stand');
      await scrollToText(page, t('task:results.title'));
      await scenario.captureLoaded('list');
      await page.getByTestId('check-in-thumbnail').last().click();
      await scenario.captureLoaded('photo');
    },
  },
  {
    name: 'majorAccount',
    login: 'manager',
    async run(scenario) {
      await openTask(scenario, 'Haitong Software', 'majorAccounts');
      await scenario.captureLoaded();
    },
  },
];
