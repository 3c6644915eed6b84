// The week plan, Copy last week, and the form from the week plan. Nothing is saved.

import { clickButton, waitForText } from '../pageSteps.js';
import { openTask } from '../taskSteps.js';

export default [
  {
    name: 'week',
    login: 'manager',
    async run({ page, capture, t }) {
      await clickButton(page, t('weekPlan:title'));
      await waitForText(page, t('weekPlan:copy.toNextWeek'));
      await capture('current');
      await clickButton(page, t('weekPlan:copy.toNextWeek'));
      await page.getByRole('dialog').getByText(/09:00/).first().waitFor();
      await capture('copy');
      await clickButton(page, t('actions.cancel'));
      await clickButton(page, t('weekPlan:nextWeek'));
      await capture('next');
    },
  },
  {
    name: 'form',
    login: 'manager',
    async run({ page, capture, t }) {
      await clickButton(page, t('weekPlan:title'));
      await clickButton(page, t('weekPlan:nextWeek'));
      await clickButton(page, t('task:assign'));
      await page.getByLabel(t('task:form.title')).fill('Sunrise');
      await clickButton(page, t('task:scenarios.mall'));
      await capture('details');
      await clickButton(page, t('task:form.next'));
      await waitForText(page, t('task:form.start'));
      await capture('schedule');
      await clickButton(page, t('task:form.next'));
      await clickButton(page, 'Sunrise Mall stand');
      await capture('area');
      await clickButton(page, t('task:form.next'));
      await waitForText(page, t('task:form.selectAll'));
      await capture('assignees');
    },
  },
  {
    name: 'directions',
    login: 'prospector',
    async run({ page, capture, t }) {
      await openTask({ page, t }, 'Metro exit 3 booth');
      await capture('task');
      await clickButton(page, t('weekPlan:directions.action'));
      await waitForText(page, t('weekPlan:directions.apps.amap'));
      await capture('apps');
    },
  },
];
