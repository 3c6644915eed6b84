import { screen } from '@testing-library/react-native';

import { createMember, createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLeadList } from '../../support/lead/leadSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { fillField, pressButton } from '../../support/userSteps.js';

const COLLEAGUE_LEAD_PHONE = '13800000000';

let device;

beforeEach(async () => {
  const { team, prospector } = await createStaffedProject();
  await createLead(prospector, { name: 'Zhou Yan', phone: COLLEAGUE_LEAD_PHONE });
  ({ device } = await renderApp({ user: await createMember(team, { displayName: 'Zhang Wei' }) }));
  await openLeadList();
  await screen.findByText('All 0');
});

test.each([COLLEAGUE_LEAD_PHONE, '+86 138-0000-0000'])(
  "a search for %s opens a colleague's lead",
  async (searchText) => {
    await fillField('Search leads', searchText);

    await pressButton(/Zhou Yan/);

    expect(await screen.findByText("Li Na's lead")).toBeOnTheScreen();
  },
);

test("a partial number does not find a colleague's lead", async () => {
  await fillField('Search leads', COLLEAGUE_LEAD_PHONE.slice(0, -1));

  expect(await screen.findByText(/^Try part of the name/)).toBeOnTheScreen();
});

test('says when no lead of the project has the number', async () => {
  await fillField('Search leads', '13900000000');

  expect(await screen.findByText('No lead on this project has this number.')).toBeOnTheScreen();
});

test('says that the number was not looked up when offline', async () => {
  device.network.setIsOnline(false);

  await fillField('Search leads', COLLEAGUE_LEAD_PHONE);

  expect(await screen.findByText(/^Couldn't look up this number/)).toBeOnTheScreen();
});
