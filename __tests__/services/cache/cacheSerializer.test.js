import { range } from 'es-toolkit/math';

import { buildLead } from '../../../domain/lead/lead.js';
import { deserializeCache, serializeCache } from '../../../src/services/cache/cacheSerializer.js';

const MAX_ROW_SIZE_BYTES = 2 * 1024 * 1024;
const OWNER = {
  id: 'u'.repeat(28),
  projectId: 'lakeview',
  teamId: 't'.repeat(20),
  displayName: '李娜',
};

function buildLeads(leadCount) {
  return range(leadCount).map((index) =>
    buildLead({
      id: String(index).padStart(20, '0'),
      owner: OWNER,
      name: `陈${String.fromCodePoint(0x4e00 + index)}`,
      phone: String(13_800_000_000 + index),
      intention: 'A',
      notes: `三室两厅，靠近学校 ${index}`,
      sourceTask: null,
      sourcePoint: { lat: 31.2304 + index / 1e6, lng: 121.4737 + index / 1e6 },
      createdAt: 1_800_000_000_000 - index,
    }),
  );
}

function buildQuery(queryHash, data, dataUpdatedAt = 0) {
  return { queryHash, state: { data, dataUpdatedAt, isInvalidated: false } };
}

function serializeQueries(queries) {
  return serializeCache({ clientState: { queries } });
}

function restoreQuery(queries, queryHash) {
  const { clientState } = deserializeCache(serializeQueries(queries));
  return clientState.queries.find((query) => query.queryHash === queryHash);
}

const leads = buildLeads(6000);

test('restores 3,000 leads unchanged', () => {
  const query = buildQuery('leads', leads.slice(0, 3000));

  expect(restoreQuery([query], 'leads')).toEqual(query);
});

test('marks a truncated list as invalidated', () => {
  expect(restoreQuery([buildQuery('leads', leads)], 'leads').state.isInvalidated).toBe(true);
});

test('a truncated list keeps its mark when it is stored again', () => {
  const truncatedQuery = restoreQuery([buildQuery('leads', leads)], 'leads');

  expect(restoreQuery([truncatedQuery], 'leads').state.isInvalidated).toBe(true);
});

describe('with enough opened leads to fill the cache', () => {
  const documentQueries = leads
    .slice(0, 2500)
    .map((lead, index) => buildQuery(lead.id, lead, index));
  const queries = [...documentQueries, buildQuery('leads', leads)];

  test('the list keeps most of the space', () => {
    expect(restoreQuery(queries, 'leads').state.data.length).toBeGreaterThan(2500);
  });

  test('keeps the lead that was opened last', () => {
    const lastQuery = documentQueries.at(-1);

    expect(restoreQuery(queries, lastQuery.queryHash)).toEqual(lastQuery);
  });

  test('fits in one storage row', () => {
    expect(Buffer.byteLength(serializeQueries(queries))).toBeLessThan(MAX_ROW_SIZE_BYTES);
  });
});
