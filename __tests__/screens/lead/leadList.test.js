import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { ServicesContext } from '../../../src/context/ServicesContext.js';
import { SessionProvider } from '../../../src/context/SessionContext.js';
import { useOwnLeads } from '../../../src/hooks/lead/useOwnLeads.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { buildTestLead, createLead, saveLeadBatch } from '../../support/lead/leadFixtures.js';
import { getListedNames, openFilter, openLeadList } from '../../support/lead/leadSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { isCached } from '../../support/storedCache.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

const CONTACTED_FIELDS = { status: 'contacted', fieldStatus: 'contacted' };

let project;
let team;
let manager;
let prospector;

isolateDatabasePerTest();

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

async function renderList(options) {
  const app = await renderApp(options);
  await openLeadList();
  return app;
}

describe('prospector', () => {
  test('invites the first lead when there is none', async () => {
    await renderList({ user: prospector });

    expect(await screen.findByText('No leads yet — add your first')).toBeOnTheScreen();
  });

  test('lists only own leads, with their count', async () => {
    await createLead(prospector, { name: 'Zhou Yan' });
    await createLead(manager, { name: 'Ma Ke' });

    await renderList({ user: prospector });

    await screen.findByText('All 1');
    expect(getListedNames()).toEqual(['Zhou Yan']);
  });

  test("captions each row with the lead's most relevant event", async () => {
    const now = Date.now();
    await createLead(prospector, { status: 'visited', visitedAt: now - 2.5 * HOUR_MS });
    await createLead(prospector, { status: 'signed', signedAt: now - DAY_MS });
    await createLead(prospector, { ...CONTACTED_FIELDS, nextFollowUpAt: now });
    await createLead(prospector, { ...CONTACTED_FIELDS, nextFollowUpAt: now - 2 * DAY_MS });

    await renderList({ user: prospector });

    expect(await screen.findByText('On-site visit · 2 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Signed yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Follow up today')).toBeOnTheScreen();
    expect(screen.getByText('Follow-up 2 days overdue')).toBeOnTheScreen();
  });

  test('searches own leads after an offline restart', async () => {
    await createLead(prospector, { name: '周燕' });
    await createLead(prospector, { name: 'Sun Hao' });
    const { device, close } = await renderList({ user: prospector });
    await waitUntil(() => isCached(device, '周燕'));
    await close();
    device.network.setIsOnline(false);
    await renderList({ device });

    await fillField('Search leads', 'zy');

    await waitFor(() => expect(getListedNames()).toEqual(['周燕']));
  });

  test('shares one sorted list of own leads between hooks', async () => {
    await createLead(prospector);
    const { services } = await renderApp({ user: prospector });
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.cache.queryClient}>
          <SessionProvider>{children}</SessionProvider>
        </QueryClientProvider>
      </ServicesContext>
    );

    const { result } = renderHook(() => [useOwnLeads().leads, useOwnLeads().leads], { wrapper });

    await waitFor(() => expect(result.current[0]).toHaveLength(1));
    expect(result.current[1]).toBe(result.current[0]);
  });

  test('offers to clear a search and a status that match nothing', async () => {
    await createLead(prospector, { name: 'Zhou Yan' });
    await renderList({ user: prospector });
    await fillField('Search leads', 'nobody');
    await pressButton('Signed');
    await screen.findByText('No matching leads');

    await pressButton('Clear filters');

    await waitFor(() => expect(getListedNames()).toEqual(['Zhou Yan']));
  });
});

describe('manager', () => {
  test("sees a member's new lead arrive", async () => {
    await renderList({ user: manager });
    await screen.findByText('All 0');

    await createLead(prospector, { name: 'Zhou Yan' });

    expect(await screen.findByTestId('lead-row')).toHaveTextContent(
      /Zhou YanLi Na · Added at \d\d:\d\d/,
    );
  });

  async function renderTwoPages() {
    await createLead(prospector, { name: 'Ouyang Fei', createdAt: Date.now() - DAY_MS });
    await saveLeadBatch(range(50).map(() => buildTestLead(prospector)));
    await renderList({ user: manager });
    await screen.findByText('All 51');
  }

  test('searches the leads beyond the first page', async () => {
    await renderTwoPages();

    await fillField('Search leads', 'ouyang');

    await waitFor(() => expect(getListedNames()).toEqual(['Ouyang Fei']));
  });

  test('loads the next page at the end of the list', async () => {
    await renderTwoPages();

    // FlashList learns its length by measuring each row that is scrolled into view.
    for (const y of range(300, 3000, 300)) {
      fireEvent.scroll(screen.getByTestId('lead-list'), { nativeEvent: { contentOffset: { y } } });
    }

    expect(await screen.findByText('Ouyang Fei')).toBeOnTheScreen();
  });

  test('a keystroke keeps the rows without rendering them again', async () => {
    await createLead(prospector);
    await renderList({ user: manager });
    await screen.findByText('All 1');
    const rowProps = screen.getByTestId('lead-row').props;

    fireEvent.changeText(screen.getByLabelText('Search leads'), 'x');

    expect(screen.getByTestId('lead-row').props).toBe(rowProps);
  });

  test('filters by status', async () => {
    await createLead(prospector, { name: 'Zhou Yan' });
    await createLead(prospector, { name: 'Sun Hao', ...CONTACTED_FIELDS });
    await renderList({ user: manager });

    await pressButton('Contacted');

    await screen.findByText('Contacted 1');
    expect(getListedNames()).toEqual(['Sun Hao']);
  });

  test('filters by owner', async () => {
    await createLead(prospector, { name: 'Zhou Yan' });
    await createLead(manager, { name: 'Ma Ke' });
    await renderList({ user: manager });

    await openFilter('Owner');
    await pressControl('radio', 'Li Na');

    await screen.findByText('All 1');
    expect(getListedNames()).toEqual(['Zhou Yan']);
  });

  test('searches the owners of a large team by initials', async () => {
    await createMember(team, { displayName: '张伟' });
    await Promise.all(range(6).map(() => createMember(team)));
    await renderList({ user: manager });
    await openFilter('Owner');

    await fillField('Search by name or pinyin', 'zw');

    await waitFor(() => expect(screen.getByRole('radio')).toHaveAccessibleName('张伟'));
  });

  test('sees the stored first page after an offline restart, marked as partial', async () => {
    await createLead(prospector, { name: 'Zhou Yan' });
    const { device, close } = await renderList({ user: manager });
    await waitUntil(() => isCached(device, 'Zhou Yan'));
    await close();
    device.network.setIsOnline(false);

    await renderList({ device });

    expect(await screen.findByText('Partial list')).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Zhou Yan']);
  });

  test('is not told that there are no leads when offline with nothing stored', async () => {
    const { device } = await renderApp({ user: manager });
    device.network.setIsOnline(false);

    await openLeadList();

    expect(await screen.findByText(/when you have signal again/)).toBeOnTheScreen();
  });
});

describe('director', () => {
  test('filters by team', async () => {
    const westTeam = await createTeam(project, { name: 'West Team' });
    await createLead(prospector, { name: 'Zhou Yan' });
    await createLead(westTeam.manager, { name: 'Ma Ke' });
    await renderList({ user: await createDirector(project) });

    await openFilter('Team');
    await pressControl('radio', 'West Team');

    await screen.findByText('All 1');
    expect(getListedNames()).toEqual(['Ma Ke']);
  });

  test('cannot add a lead', async () => {
    await renderList({ user: await createDirector(project) });

    await screen.findByText('No leads yet');

    expect(screen.queryByRole('button', { name: 'Add lead' })).toBeNull();
  });
});
