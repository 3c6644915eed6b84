// The seeded months as each role sees them.

import { clickButton, clickTab, waitForText } from '../pageSteps.js';

async function openLastMonth({ page, t }) {
  await clickTab(page, t('tabs.Profile'));
  await clickButton(page, t('attendance:title'));
  await clickButton(page, t('attendance:previousMonth'));
  await waitForText(page, t('attendance:labels.workedDayCount'));
}

/** A cell's label has its marks after a comma, unlike a person's totals. */
function clickMarkedCell(page, markText) {
  return page
    .getByRole('button', { name: `, ${markText}` })
    .first()
    .click();
}

export default [
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, goOffline }) {
      await openLastMonth({ page, t });
      await clickButton(page, t('attendance:nextWeek'));
      await capture();
      await page.getByRole('button', { expanded: false }).first().click();
      await page.mouse.wheel(0, 420);
      await capture('expanded');
      await page.mouse.wheel(0, -1000);
      await goOffline();
      await capture('offline');
      await clickButton(page, t('attendance:previousMonth'));
      await capture('offline month');
    },
  },
  {
    name: 'prospector',
    login: 'prospector',
    async run({ page, capture, t }) {
      await openLastMonth({ page, t });
      await capture();
      await clickMarkedCell(page, t('attendance:counts.leftRunningCount', { count: 1 }));
      await capture('day');
    },
  },
  {
    name: 'director',
    login: 'director',
    async run({ page, capture, t }) {
      await openLastMonth({ page, t });
      await capture();
      await clickButton(page, t('attendance:previousMonth'));
      await clickButton(page, t('attendance:previousMonth'));
      await waitForText(page, t('attendance:emptyTitle'));
      await capture('empty');
    },
  },
];
