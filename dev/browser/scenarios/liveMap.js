// The Live map for a manager and a director.

import { createMember, createStaffedProject } from '../../../__tests__/support/fixtures.js';
import {
  buildWalk,
  createShift,
  savePoints,
} from '../../../__tests__/support/shift/routeFixtures.js';
import { createCheckIn, createTask } from '../../../__tests__/support/task/taskFixtures.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';
import { createEmptyTeamManager } from '../supervisorSteps.js';
import { openTask } from '../taskSteps.js';

function openMapTab({ page, t }) {
  return clickTab(page, t('tabs.Map'));
}

async function openLoadedMap(scenario) {
  await openMapTab(scenario);
  await scenario.page
    .getByTestId(/^member-marker/)
    .first()
    .waitFor();
}

/** Returns the manager of two members who checked in at one booth and stayed there. */
async function createBoothTeamManager() {
  const { project, team, manager, prospector } = await createStaffedProject();
  const members = [prospector, await createMember(team, { displayName: 'Zhang Wei' })];
  const task = await createTask(manager, members);
  for (const [index, member] of members.entries()) {
    const startedAt = Date.now() - (10 + index * 25) * MINUTE_MS;
    const { lat, lng } = await createCheckIn(member, task);
    const points = buildWalk({ count: 21, stepM: 0, start: { lat, lng } });
    await savePoints(await createShift(member, project, { startedAt }), points);
  }
  return manager;
}

export default [
  {
    name: 'booth',
    login: createBoothTeamManager,
    async run(scenario) {
      const { page, capture, t } = scenario;
      await openLoadedMap(scenario);
      await capture();
      await page.getByTestId(/^member-marker/).click();
      await capture('members');
      await page.getByRole('button', { name: 'Zhang Wei' }).last().click();
      await scenario.captureLoaded('member');
      await clickButton(page, t('map:member.replay'));
      await page.getByTestId('replay-status').waitFor();
      await scenario.captureLoaded('replay');
    },
  },
  {
    name: 'manager',
    login: 'manager',
    async run(scenario) {
      const { page, capture, captureLoaded, goOffline, t } = scenario;
      await openLoadedMap(scenario);
      await capture();
      await clickButton(page, t('map:panel.expand'));
      await capture('members');
      await page.getByTestId('member-row-liu-jia').click();
      await captureLoaded('mocked location');
      await clickButton(page, t('map:fitToTeam'));
      await clickButton(page, t('ui:close'));
      await page.getByTestId('member-row-zhang-wei').dispatchEvent('click');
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
    async run(scenario) {
      await openTask(scenario, 'Riverside office towers');
      await clickButton(scenario.page, scenario.t('task:detail.openMap'));
      await scenario.page.getByTestId('live-map').waitFor();
      await scenario.captureLoaded();
    },
  },
  {
    name: 'check-ins',
    login: 'manager',
    async run(scenario) {
      await openLoadedMap(scenario);
      await scenario.page.getByTestId('check-in-marker').first().click();
      await scenario.captureLoaded();
    },
  },
  {
    name: 'overlays',
    login: 'manager',
    async run(scenario) {
      const { page, capture, captureLoaded, t } = scenario;
      await openLoadedMap(scenario);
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
      await clickButton(page, t('map:heat.toggle'));
      await scenario.goOffline();
      await capture('outdated spots');
    },
  },
  {
    name: 'overlay faults',
    login: 'manager',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await openLoadedMap(scenario);
      await scenario.failBackend('leads');
      await clickButton(page, t('map:heat.toggle'));
      await waitForText(page, t('map:heat.failed'));
      await capture('heat error');
      await clickButton(page, t('ui:close'));
      await scenario.stallBackend('suggestSpots');
      await clickButton(page, t('map:spots.toggle'));
      await capture('spots loading');
    },
  },
  {
    name: 'director',
    login: 'director',
    async run(scenario) {
      const { page, capture, t } = scenario;
      await openLoadedMap(scenario);
      await capture();
      await page.getByRole('button', { name: t('map:allTeams') }).click();
      await capture('team filter');
    },
  },
  {
    name: 'empty',
    login: createEmptyTeamManager,
    async run(scenario) {
      const { page, capture, t } = scenario;
      await openMapTab(scenario);
      await waitForText(page, t('map:members.emptyMessage'));
      await capture();
      await clickButton(page, t('map:spots.toggle'));
      await waitForText(page, t('map:errors.placesMissing'));
      await capture('no place data');
    },
  },
  {
    name: 'loading',
    login: null,
    async run(scenario) {
      await scenario.stallBackend('routeSegments');
      await scenario.signIn('manager');
      await openMapTab(scenario);
      await scenario.capture();
      await scenario.goOffline();
      await scenario.capture('offline');
    },
  },
  {
    name: 'error',
    login: null,
    async run(scenario) {
      await scenario.failBackend('routeSegments');
      await scenario.signIn('manager');
      await openMapTab(scenario);
      await waitForText(scenario.page, scenario.t('loadError.title'));
      await scenario.capture();
    },
  },
];
