// The Live map for a manager and a director.

import { createProject, createTeam } from '../../../__tests__/support/fixtures.js';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function openMapTab({ page, t }) {
  return page.getByRole('tab', { name: t('tabs.Map') }).click();
}

async function openLoadedMap(context) {
  await openMapTab(context);
  await context.page.getByTestId('member-marker-zhang-wei').waitFor();
}

async function createEmptyTeamManager() {
  return (await createTeam(await createProject())).manager;
}

export default [
  {
    name: 'manager',
    login: 'manager',
    async run(context) {
      const { page, capture, goOffline, t } = context;
      await openLoadedMap(context);
      await capture();
      await pressButton(page, t('map:panel.expand'));
      await capture('members');
      await page.getByTestId('member-row-liu-jia').click();
      await capture('mocked location');
      await pressButton(page, t('map:fitToTeam'));
      await page.getByTestId('member-marker-zhang-wei').click();
      await capture('member');
      await pressButton(page, t('ui:close'));
      await pressButton(page, t('map:fitToTeam'));
      await goOffline();
      await capture('reconnecting');
    },
  },
  {
    name: 'check-ins',
    login: 'manager',
    async run(context) {
      await openLoadedMap(context);
      await context.page.getByTestId('check-in-marker').first().click();
      await context.capture();
    },
  },
  {
    name: 'overlays',
    login: 'manager',
    async run(context) {
      const { page, capture, t } = context;
      await openLoadedMap(context);
      await pressButton(page, t('map:heat.toggle'));
      await page.getByText(t('map:heat.more'), { exact: true }).waitFor();
      await capture('heat');
      await pressButton(page, t('map:heat.toggle'));
      await pressButton(page, t('map:spots.toggle'));
      await page.getByTestId('spot-row').first().waitFor();
      await capture('spots');
      await page.getByTestId('spot-marker').first().click();
      await capture('spot');
    },
  },
  {
    name: 'director',
    login: 'director',
    async run(context) {
      const { page, capture, t } = context;
      await openLoadedMap(context);
      await capture();
      await page.getByRole('button', { name: t('map:allTeams') }).click();
      await capture('team filter');
    },
  },
  {
    name: 'empty',
    login: createEmptyTeamManager,
    async run(context) {
      const { page, capture, t } = context;
      await openMapTab(context);
      await page.getByText(t('map:members.emptyMessage')).waitFor();
      await capture();
      await pressButton(page, t('map:spots.toggle'));
      await page.getByText(t('map:errors.placesUnavailable')).waitFor();
      await capture('no place data');
    },
  },
  {
    name: 'loading',
    login: null,
    async run(context) {
      await context.stallBackend('routeSegments');
      await context.signIn('manager');
      await openMapTab(context);
      await context.capture();
      await context.goOffline();
      await context.capture('offline');
    },
  },
  {
    name: 'error',
    login: null,
    async run(context) {
      await context.failBackend('routeSegments');
      await context.signIn('manager');
      await openMapTab(context);
      await context.capture();
    },
  },
];
