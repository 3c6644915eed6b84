// The Leads tab for each role and in each state.

import { clickButton, clickTab, waitForText } from '../pageSteps.js';

const SCROLL_STEP_PX = 5000;
const SCROLL_DELAY_MS = 300;

function openList({ page, t }) {
  return clickTab(page, t('tabs.Leads'));
}

function waitForCount({ page, t }) {
  return page.getByText(new RegExp(`^${t('lead:list.allStatuses')} \\d+$`)).waitFor();
}

async function scrollToLastPage(page) {
  const list = page.getByTestId('lead-list');
  await list.hover();
  while (await list.getByRole('progressbar').isVisible()) {
    await page.mouse.wheel(0, SCROLL_STEP_PX);
    await page.waitForTimeout(SCROLL_DELAY_MS);
  }
}

export default [
  {
    name: 'prospector',
    login: 'prospector',
    async run({ page, capture, t }) {
      await openList({ page, t });
      await waitForCount({ page, t });
      await capture();
      await page.getByRole('button', { name: t('leadStatus.visited'), exact: true }).click();
      await capture('visited');
      await page.getByRole('searchbox').fill('nobody');
      await capture('no match');
    },
  },
  {
    name: 'empty',
    login: 'newMember',
    async run({ page, capture, t }) {
      await openList({ page, t });
      await waitForCount({ page, t });
      await capture();
    },
  },
  {
    name: 'lookup',
    login: 'newMember',
    async run({ page, capture, t, goOffline }) {
      await openList({ page, t });
      await page.getByRole('searchbox').fill('139 0000 2417');
      await waitForText(page, t('lead:duplicate.title'));
      await capture();
      await page.getByRole('searchbox').fill('138 0013 8000');
      await waitForText(page, t('lead:list.phoneNotFound'));
      await capture('not found');
      await goOffline();
      await page.getByRole('searchbox').fill('138 0013 8001');
      await capture('offline');
    },
  },
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, goOffline }) {
      await openList({ page, t });
      await waitForCount({ page, t });
      await capture();
      await goOffline();
      await capture('partial');
      await clickButton(page, t('lead:list.filter'));
      await capture('filters');
      await clickButton(page, t('lead:list.owner'));
      await capture('owners');
      await page.getByLabel(t('lead:list.searchOptions')).fill('nobody');
      await capture('no matching owner');
    },
  },
  {
    name: 'director',
    login: 'director',
    async run({ page, capture, t, goOffline, goOnline, stallBackend, restoreBackend }) {
      await stallBackend('leads');
      await openList({ page, t });
      await capture('loading');
      await goOffline();
      await capture('offline');
      await restoreBackend();
      await goOnline();
      await waitForCount({ page, t });
      await capture();
      await scrollToLastPage(page);
      await capture('last page');
    },
  },
  {
    name: 'error',
    login: 'director',
    async run({ page, capture, t, failBackend }) {
      await failBackend('leads');
      await openList({ page, t });
      await waitForText(page, t('loadError.title'));
      await capture();
    },
  },
];
