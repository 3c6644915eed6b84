// The Live map for a manager and a director.

import { clickButton, clickTab, waitForText } from '../pageSteps.js';
import { createEmptyTeamManager } from '../supervisorSteps.js';
import { openTask } from '../taskSteps.js';

function openMapTab({ page, t }) {
  return clickTab(page, t('tabs.Map'));
}

async function openLoadedMap(scene) {
  await openMapTab(scene);
  await scene.page.getByTestId('member-marker-zhang-wei').waitFor();
}

export default [
  {
    name: 'manager',
    login: 'manager',
    async run(scene) {
      const { page, capture, captureLoaded, goOffline, t } = scene;
      await openLoadedMap(scene);
      await capture();
      await clickButton(page, t('map:panel.expand'));
      await capture('members');
      await page.getByTestId('member-row-liu-jia').click();
      await captureLoaded('mocked location');
      await clickButton(page, t('map:fitToTeam'));
      await page.getByTestId('member-marker-zhang-wei').click();
      await captureLoaded('member');
      await clickButton(page, t('ui:close'));
      await clickButton(page, t('map:fitToTeam'));
      await goOffline();
      await waitForText(page, t('map:reconnecting.title'));
      await capture('reconnecting');
    },
  },
  {
    name: 'task',
    login: 'manager',
    async run(scene) {
      await openTask(scene, 'Riverside office towers');
      await clickButton(scene.page, scene.t('task:detail.openMap'));
      await scene.page.getByTestId('live-map').waitFor();
      await scene.captureLoaded();
    },
  },
  {
    name: 'check-ins',
    login: 'manager',
    async run(scene) {
      await openLoadedMap(scene);
      await scene.page.getByTestId('check-in-marker').first().click();
      await scene.captureLoaded();
    },
  },
  {
    name: 'overlays',
    login: 'manager',
    async run(scene) {
      const { page, capture, captureLoaded, t } = scene;
      await openLoadedMap(scene);
      await clickButton(page, t('map:heat.toggle'));
      await page.getByTestId('heat-bin').first().waitFor({ state: 'attached' });
      await capture('heat');
      await clickButton(page, t('map:heat.toggle'));
      await clickButton(page, t('map:spots.toggle'));
      await page.getByTestId('spot-row').first().waitFor();
      await capture('spots');
      await page.getByTestId('spot-marker').first().click();
      await capture('spot');
      await clickButton(page, t('map:heat.toggle'));
      await captureLoaded('heat with spots');
    },
  },
  {
    name: 'overlay faults',
    login: 'manager',
    async run(scene) {
      const { page, capture, t } = scene;
      await openLoadedMap(scene);
      await scene.failBackend('leads');
      await clickButton(page, t('map:heat.toggle'));
      await waitForText(page, t('map:heat.failed'));
      await capture('heat error');
      await clickButton(page, t('ui:close'));
      await scene.stallBackend('suggestSpots');
      await clickButton(page, t('map:spots.toggle'));
      await capture('spots loading');
    },
  },
  {
    name: 'director',
    login: 'director',
    async run(scene) {
      const { page, capture, t } = scene;
      await openLoadedMap(scene);
      await capture();
      await page.getByRole('button', { name: t('map:allTeams') }).click();
      await capture('team filter');
    },
  },
  {
    name: 'empty',
    login: createEmptyTeamManager,
    async run(scene) {
      const { page, capture, t } = scene;
      await openMapTab(scene);
      await waitForText(page, t('map:members.emptyMessage'));
      await capture();
      await clickButton(page, t('map:spots.toggle'));
      await waitForText(page, t('map:errors.placesUnavailable'));
      await capture('no place data');
    },
  },
  {
    name: 'loading',
    login: null,
    async run(scene) {
      await scene.stallBackend('routeSegments');
      await scene.signIn('manager');
      await openMapTab(scene);
      await scene.capture();
      await scene.goOffline();
      await scene.capture('offline');
    },
  },
  {
    name: 'error',
    login: null,
    async run(scene) {
      await scene.failBackend('routeSegments');
      await scene.signIn('manager');
      await openMapTab(scene);
      await waitForText(scene.page, scene.t('loadError.title'));
      await scene.capture();
    },
  },
];
