// Today's tasks, the task list and Task detail.

import { clickButton, scrollToText, waitForText } from '../pageSteps.js';
import { openTask, openTaskList } from '../taskSteps.js';

const GROUPS = ['today', 'upcoming', 'past', 'accounts'];
const TASK_DOCUMENT_PATH = encodeURIComponent('/documents/tasks/');

function createListScene(name, login, groups) {
  async function run(scene) {
    await openTaskList(scene);
    for (const group of groups) {
      await clickButton(scene.page, scene.t(`task:list.groups.${group}`));
      await scene.captureLoaded(group);
    }
  }
  return { name, login, run };
}

export default [
  createListScene('ownList', 'prospector', ['today', 'past']),
  createListScene('teamList', 'manager', GROUPS),
  {
    name: 'projectList',
    login: 'director',
    async run(scene) {
      await clickButton(scene.page, scene.t('home:projectTasks'));
      await scene.captureLoaded();
    },
  },
  createListScene('emptyList', 'newMember', ['today', 'accounts']),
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
      await clickButton(page, t('task:list.groups.accounts'));
      await waitForText(page, t('loadError.title'));
      await capture('error');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'ownDetail',
    login: 'prospector',
    async run(scene) {
      await waitForText(scene.page, 'Metro exit 3 booth');
      await scene.capture('home');
      await openTask(scene, 'Metro exit 3 booth');
      await scene.captureLoaded('top');
      await scrollToText(scene.page, scene.t('task:results.ownTitle'));
      await scene.capture('bottom');
    },
  },
  {
    name: 'teamDetail',
    login: 'manager',
    async run(scene) {
      const { page, capture, t, goOffline } = scene;
      await openTask(scene, 'Riverside office towers');
      await scene.captureLoaded('top');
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
    async run(scene) {
      await openTask(scene, 'Park run finish line', 'past');
      await scene.captureLoaded();
    },
  },
  {
    name: 'detailStates',
    login: 'manager',
    // A past task is not among the stored ones, so its detail needs the server.
    async run(scene) {
      const { page, capture, t, stallBackend, restoreBackend, failBackend, goOffline } = scene;
      await openTaskList(scene);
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
    async run(scene) {
      const { page, t } = scene;
      await openTask(scene, 'Sunrise Mall stand');
      await scrollToText(page, t('task:results.title'));
      await scene.captureLoaded('list');
      await page.getByTestId('check-in-thumbnail').last().click();
      await scene.captureLoaded('photo');
    },
  },
  {
    name: 'account',
    login: 'manager',
    async run(scene) {
      await openTask(scene, 'Haitong Software', 'accounts');
      await scene.captureLoaded();
    },
  },
];
