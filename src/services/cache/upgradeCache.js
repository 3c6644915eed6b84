// Converts the cache of 1.1.1: one value, in which the longest list is a table.

import { hashKey } from '@tanstack/react-query';
import { partition } from 'es-toolkit/array/partition';
import { zipObject } from 'es-toolkit/array/zipObject';

import { getAccessKey, getOwnScope } from '../../../domain/scope.js';
import { buildLeadsQuery } from '../queries/leads.query.js';
import { parseStoredJson } from '../storedValue.js';
import { getDataKey } from './liveQueries.service.js';

const STORAGE_KEY = 'cache';

function unpackList({ query, template, fieldNames, rows }) {
  const data = rows.map((row) => ({ ...template, ...zipObject(fieldNames, row) }));
  return { ...query, state: { ...query.state, data } };
}

async function importCache({ queries, list }, { cache, ownLeads, session }) {
  const scope = getOwnScope(session.store.getState().profile);
  const ownLeadsHash = hashKey(getDataKey(buildLeadsQuery({ scope })));
  const [[ownLeadsQuery], otherQueries] = partition(
    list ? [...queries, unpackList(list)] : queries,
    ({ queryHash }) => queryHash === ownLeadsHash,
  );
  cache.hydrateQueries(otherQueries);
  if (ownLeadsQuery) ownLeads.importLeads(ownLeadsQuery.state.data);
  await Promise.all([cache.save(), ownLeads.save()]);
}

export async function upgradeCache(services) {
  const { storage } = services.device;
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) return;
  const storedCache = parseStoredJson(json);
  const session = services.session.store.getState();
  try {
    if (session.profile && storedCache?.buster === getAccessKey(session)) {
      await importCache(storedCache, services);
    }
  } finally {
    // No sign-out would delete it later.
    await storage.removeItem(STORAGE_KEY);
  }
}
