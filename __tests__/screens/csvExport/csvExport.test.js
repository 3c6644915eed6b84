import { screen } from '@testing-library/react-native';

import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLeadList } from '../../support/lead/leadSteps.js';
import { createCountedLead } from '../../support/ranking/rankingFixtures.js';
import { readSharedCsv } from '../../support/csvExport/readSharedCsv.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userSteps.js';

let manager;
let prospector;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
});

async function openLeadExport() {
  const app = await renderApp({ user: manager });
  await openLeadList();
  await pressButton('Export leads');
  return app;
}

test("shares the team's leads from the lead list", async () => {
  await createLead(prospector, { name: '陈静' });
  const { device } = await openLeadExport();

  await pressButton('Export CSV');

  expect(await readSharedCsv(device)).toMatchObject([{ Name: '陈静', Owner: 'Li Na' }]);
});

test('says when there is no lead to export', async () => {
  await openLeadExport();

  await pressButton('Export CSV');

  expect(await screen.findByText(/no leads to export/)).toBeOnTheScreen();
});

test('the lead export is disabled offline, with the reason', async () => {
  const { device } = await openLeadExport();

  device.network.setIsOnline(false);

  expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Export CSV')).toBeDisabled();
});

test('shares the ranking in Chinese', async () => {
  await createCountedLead(prospector, { visitedAt: Date.now() });
  const device = createTestDevice({ languageCode: 'zh' });
  await renderApp({ user: manager, device });
  await pressControl('tab', '业绩');
  await screen.findByLabelText(/^第 1 名/);

  await pressButton('导出排行榜');

  expect(await readSharedCsv(device)).toMatchObject([
    { 名次: '1', 姓名: 'Li Na', 获客: '1', 到访: '1', 积分: '4' },
  ]);
});
