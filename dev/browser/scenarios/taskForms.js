// Assign task and Major account. Nothing is uploaded, so the seeded project does not change.

import { clickButton, waitForText } from '../pageSteps.js';
import { getSeedText } from '../seedText.js';
import { createEmptyTeamManager } from '../supervisorSteps.js';
import { dragMarker, openTask, openTaskList, pressMap } from '../taskSteps.js';

const VERTICES = [
  [0.2, 0.3],
  [0.75, 0.25],
  [0.8, 0.6],
  [0.3, 0.75],
];
const COLLINEAR_VERTICES = [
  [0.2, 0.4],
  [0.5, 0.4],
  [0.8, 0.401],
];
const CROSSING_VERTEX = [0.92, 0.42];

async function openAreaStep({ page, t }, mode) {
  await page.getByLabel(t('task:form.title')).fill('Sunrise Mall forecourt');
  await page.getByRole('radio', { name: t(`task:kinds.${mode}`) }).click();
  await clickButton(page, t('task:form.next'));
  await waitForText(page, t('task:form.start'));
  await clickButton(page, t('task:form.next'));
}

export default [
  {
    name: 'route',
    login: 'manager',
    async run({ page, capture, t, failBackend, goOffline }) {
      await openTaskList({ page, t });
      await clickButton(page, t('task:assign'));
      await capture('details');
      await openAreaStep({ page, t }, 'route');
      await waitForText(page, t('task:area.choose'));
      await clickButton(page, t('task:form.next'));
      await capture('noArea');
      await clickButton(page, t('task:area.choose'));
      await pressMap(page, t('task:area.mapLabel'), COLLINEAR_VERTICES);
      await capture('narrow');
      await clickButton(page, t('task:area.clear'));
      await pressMap(page, t('task:area.mapLabel'), [...VERTICES, CROSSING_VERTEX]);
      await capture('crossing');
      await clickButton(page, t('task:area.undo'));
      await capture('polygon');
      await dragMarker(page, t('task:area.vertex', { number: 4 }), { x: -50, y: -90 });
      await capture('dragged');
      await clickButton(page, t('actions.done'));
      await capture('area');
      await clickButton(page, t('task:form.next'));
      await waitForText(page, t('task:form.selectAll'));
      await clickButton(page, t('task:assign'));
      await capture('noAssignee');
      await page.getByRole('checkbox').first().click();
      await failBackend('documents:');
      await clickButton(page, t('task:assign'));
      await page.getByRole('alert').waitFor();
      await capture('error');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'point',
    login: createEmptyTeamManager,
    async run({ page, capture, t }) {
      await openTaskList({ page, t });
      await clickButton(page, t('task:assign'));
      await openAreaStep({ page, t }, 'checkin');
      await clickButton(page, t('task:area.choose'));
      await pressMap(page, t('task:area.mapLabel'), [[0.5, 0.5]]);
      await dragMarker(page, t('task:area.pin'), { x: 70, y: 40 });
      await capture('dragged');
      await clickButton(page, t('actions.done'));
      await clickButton(page, t('task:form.next'));
      await waitForText(page, t('task:form.noMembersTitle'));
      await capture('noMembers');
    },
  },
  {
    name: 'edit',
    login: 'manager',
    async run({ page, capture, t }) {
      await openTask({ page, t }, 'Riverside office towers');
      await clickButton(page, t('task:menu.open'));
      await clickButton(page, t('task:menu.edit'));
      await waitForText(page, t('task:form.leadTarget'));
      await capture();
    },
  },
  {
    name: 'majorAccount',
    login: 'prospector',
    async run({ page, capture, t, goOffline }) {
      await clickButton(page, t('task:today.addMajorAccount'));
      await capture('empty');
      await clickButton(page, t('task:majorAccount.save'));
      await capture('invalid');
      await page
        .getByLabel(t('task:majorAccount.company'), { exact: true })
        .fill('Huaxin Design Institute');
      await page.getByLabel(t('task:majorAccount.headcount')).fill('1,200');
      await clickButton(page, t('task:majorAccount.placePin'));
      await pressMap(page, t('task:majorAccount.pinMapLabel'), [[0.5, 0.5]]);
      await capture('pin');
      await clickButton(page, t('actions.done'));
      await capture('filled');
      await goOffline();
      await clickButton(page, t('task:majorAccount.save'));
      await waitForText(page, t('task:results.ownTitle'));
      await capture('queued');
    },
  },
  {
    name: 'manyMajorAccounts',
    login: 'prospector',
    async run({ page, capture, t, goOffline }) {
      const companyField = page.getByLabel(t('task:majorAccount.company'), { exact: true });
      await clickButton(page, t('task:today.addMajorAccount'));
      await companyField.fill('仁和医院');
      await waitForText(page, /已在拓展|already has/);
      await capture('teamDuplicate');
      await goOffline();
      await page.evaluate(() => {
        const { database, tasks } = window.footfall.services;
        const details = { contact: '', headcount: 200, address: '', notes: '' };
        const point = { lat: 31.23, lng: 121.47 };
        return Promise.all(
          ['Donghai Logistics', 'Huaxin Design', 'Jinqiao Bank'].map((companyName) =>
            tasks.addMajorAccount(database.createId(), { ...details, companyName, point }),
          ),
        );
      });
      await companyField.fill(`${getSeedText('Haitong Software')} Co., Ltd.`);
      await capture('ownDuplicate');
      await companyField.fill('');
      await clickButton(page, t('ui:close'));
      await page
        .getByText(t('task:today.moreMajorAccounts', { count: 1 }))
        .scrollIntoViewIfNeeded();
      await capture('home');
    },
  },
  {
    name: 'removeMajorAccount',
    login: 'prospector',
    async run({ page, capture, t }) {
      await openTask({ page, t }, 'Haitong Software', 'majorAccounts');
      await clickButton(page, t('task:menu.open'));
      await clickButton(page, t('task:menu.removeMajorAccount.action'));
      await waitForText(page, t('task:menu.removeMajorAccount.title'));
      await capture();
    },
  },
  {
    name: 'editMajorAccount',
    login: 'prospector',
    async run({ page, capture, t, goOffline }) {
      await openTask({ page, t }, 'Haitong Software', 'majorAccounts');
      await clickButton(page, t('task:menu.open'));
      await capture('menu');
      await clickButton(page, t('task:menu.editMajorAccount'));
      await waitForText(page, t('task:form.saveChanges'));
      await capture('form');
      await goOffline();
      await waitForText(page, t('needsConnection'));
      await page.getByLabel(t('task:majorAccount.notes')).last().scrollIntoViewIfNeeded();
      await capture('offline');
    },
  },
];
