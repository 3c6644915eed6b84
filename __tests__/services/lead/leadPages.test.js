import { range } from 'es-toolkit/math';

import { listenToLeadPages } from '../../../src/services/lead/leadPages.js';
import { LEAD } from '../../domain/support/leads.js';
import { addCleanup } from '../../support/cleanup.js';
import { createOwnerListeners } from '../../support/createOwnerListeners.js';
import { createUniqueId, saveDocument } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { saveLeadBatch } from '../../support/lead/leadFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

const SHARED_CREATED_AT = 5000;

let savedIds;
let listenToQuery;
let pages;
let results;

isolateDatabasePerTest();

async function saveLeads(leadCount, createdAt) {
  const ids = range(leadCount).map(createUniqueId);
  await saveLeadBatch(ids.map((id) => ({ ...LEAD, id, createdAt })));
  savedIds.push(...ids);
}

function waitForLeadCount(leadCount) {
  return waitUntil(() => results.at(-1)?.leads.length === leadCount && results.at(-1));
}

async function loadAllPages() {
  pages.loadNextPage();
  await waitForLeadCount(100);
  pages.loadNextPage();
  return waitForLeadCount(110);
}

function listSortedIds({ leads }) {
  return leads.map((lead) => lead.id).sort();
}

beforeEach(async () => {
  savedIds = [];
  results = [];
  await saveLeads(110, SHARED_CREATED_AT);
  const listeners = createOwnerListeners();
  listenToQuery = jest.spyOn(listeners, 'listenToQuery');
  pages = listenToLeadPages(
    listeners,
    { scope: { projectId: LEAD.projectId } },
    { onData: (result) => results.push(result), onError: console.error },
  );
  addCleanup(pages.stop);
  await waitForLeadCount(50);
});

test('pages through leads that share a createdAt without skipping or repeating one', async () => {
  expect(listSortedIds(await loadAllPages())).toEqual(savedIds.sort());
});

test('reports hasMore until the last page', async () => {
  const firstResult = results.at(-1);

  const lastResult = await loadAllPages();

  expect([firstResult.hasMore, lastResult.hasMore]).toEqual([true, false]);
});

test('queries each page once, with a limit of 50', async () => {
  pages.loadNextPage();

  await loadAllPages();

  expect(listenToQuery.mock.calls.map(([descriptor]) => descriptor.limit)).toEqual([50, 50, 50]);
});

test.each([
  ['at the top', SHARED_CREATED_AT + 1],
  ['inside the loaded pages', SHARED_CREATED_AT],
])(
  'keeps every loaded lead when more than a page of leads arrives %s',
  async (description, createdAt) => {
    await loadAllPages();

    await saveLeads(60, createdAt);

    expect(listSortedIds(await waitForLeadCount(170))).toEqual(savedIds.sort());
  },
);

test('never publishes a list without the lead that was pushed out of the first page', async () => {
  const boundaryId = results.at(-1).leads.at(-1).id;
  await loadAllPages();

  await saveLeads(1, SHARED_CREATED_AT + 1);

  await waitForLeadCount(111);
  expect(results.filter((result) => !listSortedIds(result).includes(boundaryId))).toEqual([]);
});

test('repeats no lead when a deletion moves one into the previous page', async () => {
  const [deletedLead] = (await loadAllPages()).leads;

  await saveDocument('leads', { ...deletedLead, deleted: true });

  const expectedIds = savedIds.filter((id) => id !== deletedLead.id).sort();
  expect(listSortedIds(await waitForLeadCount(109))).toEqual(expectedIds);
});
