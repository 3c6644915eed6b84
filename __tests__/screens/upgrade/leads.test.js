import { screen, waitFor } from '@testing-library/react-native';

import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { getListedNames, openLeadLink, openLeadList } from '../../support/lead/leadSteps.js';
import { FIXTURE_IDS, listFixtureDocuments } from '../../support/upgrade/readFixtures.js';
import { renderUpgradedApp } from '../../support/upgrade/renderUpgradedApp.js';
import { pressButton } from '../../support/userSteps.js';

isolateDatabasePerTest();

/** Leaves out the leads that a queued change renames or deletes. */
function listOwnLeads(fixtures) {
  return listFixtureDocuments(fixtures, 'leads').filter(
    ({ id, ownerId, deleted }) =>
      ownerId === FIXTURE_IDS.users.prospector &&
      !deleted &&
      !['leadPendingEdit', 'leadPendingDelete'].includes(id),
  );
}

test('every own lead opens with its timeline', async () => {
  const { device, fixtures } = await renderUpgradedApp();

  for (const lead of listOwnLeads(fixtures)) {
    await openLeadLink(device, lead.id);
    expect(await screen.findByRole('heading', { name: lead.name })).toBeOnTheScreen();
    expect(await screen.findByText('Lead added')).toBeOnTheScreen();
    await pressButton('Back');
  }
});

test('a timeline has the on-site follow-up and the queued one', async () => {
  const { device } = await renderUpgradedApp();

  await openLeadLink(device, 'leadVisited');

  expect(await screen.findByRole('listitem', { name: /Toured the show flat/ })).toHaveTextContent(
    /On-site.*Sun Mei/,
  );
  expect(screen.getByText('Will bring her parents')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: /Visited/ })).toBeOnTheScreen();
});

test('offline, the list has the cached leads and the queued changes', async () => {
  await renderUpgradedApp({ isOnline: false });

  await openLeadList();

  await waitFor(() =>
    expect(getListedNames()).toEqual(
      expect.arrayContaining(['Yuan Shu', 'Cao Rui', 'Han Mei', 'Tang Wenjing']),
    ),
  );
  expect(getListedNames()).not.toContain('Deng Chao');
});

test("offline, a cached timeline has the owner's and the colleague's follow-ups", async () => {
  const { device } = await renderUpgradedApp({ isOnline: false });

  await openLeadLink(device, 'leadContacted');

  expect(
    await screen.findByRole('listitem', { name: /Met her again at the mall/ }),
  ).toHaveTextContent(/Zhang Wei/);
  expect(screen.getByRole('listitem', { name: /Asked for the price list/ })).toBeOnTheScreen();
});
