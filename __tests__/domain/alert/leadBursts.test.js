import { range } from 'es-toolkit/math';

import { listLeadBurstAlerts } from '../../../domain/alert/leadBursts.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';

const START_AT = Date.parse('2027-01-05T21:00:00Z');
const members = [{ id: 'li' }, { id: 'zhang' }];

function buildLeads(leadCount, { intervalMs = MINUTE_MS, startAt = START_AT, ...fields } = {}) {
  return range(leadCount).map((index) => ({
    createdBy: 'li',
    createdAt: startAt + index * intervalMs,
    sourceLat: null,
    reviewedAt: null,
    ...fields,
  }));
}

test('flags 25 leads that were added off shift as one alert', () => {
  const leads = buildLeads(25);

  expect(listLeadBurstAlerts({ members, leads })).toMatchObject([{ member: members[0], leads }]);
});

test("leaves the member's other leads out of a burst", () => {
  const burstLeads = buildLeads(10);
  const leads = [...burstLeads, ...buildLeads(1, { startAt: START_AT - DAY_MS })];

  expect(listLeadBurstAlerts({ members, leads })[0].leads).toEqual(burstLeads);
});

test.each([
  ['9 leads', buildLeads(9)],
  ['10 leads in over an hour', buildLeads(10, { intervalMs: 7 * MINUTE_MS })],
  ['5 leads each of two members', [...buildLeads(5), ...buildLeads(5, { createdBy: 'zhang' })]],
  ['leads with a position', buildLeads(25, { sourceLat: 31.2 })],
  ['leads that a supervisor has reviewed', buildLeads(25, { reviewedAt: START_AT })],
])('does not flag %s', (description, leads) => {
  expect(listLeadBurstAlerts({ members, leads })).toEqual([]);
});
