import { range } from 'es-toolkit/math';

import { getScope } from '../../../domain/scope.js';
import { DAY_MS } from '../../../domain/time.js';
import { fetchHeatLeads } from '../../../src/services/map/fetchHeatLeads.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { buildTestLead, saveLeadBatch } from '../../support/lead/leadFixtures.js';
import { startServices } from '../../support/startServices.js';

const PERIOD = { startAt: Date.now() - DAY_MS, endAt: Date.now() };

async function fetchLeadsCreatedAt(times) {
  const { manager, prospector } = await createStaffedProject();
  await saveLeadBatch(times.map((createdAt) => buildTestLead(prospector, { createdAt })));
  const { leads } = await fetchHeatLeads(await startServices({ user: manager }), {
    scope: getScope(manager),
    period: PERIOD,
    signal: new AbortController().signal,
    pageSize: 2,
  });
  return leads;
}

test('reads every page, also of leads that share a time', async () => {
  expect(await fetchLeadsCreatedAt(range(5).map(() => PERIOD.startAt))).toHaveLength(5);
});

test('reads no lead outside the period', async () => {
  expect(await fetchLeadsCreatedAt([PERIOD.startAt - 1, PERIOD.endAt])).toEqual([]);
});
