// Alerts from shift statuses and watched members, against alerts from whole routes.

import { range } from 'es-toolkit/math';

import { createRandom } from '../../../dev/seed/random.js';
import { listAlerts, listMemberWatches } from '../../../domain/alert/alerts.js';
import { getPeriodRange } from '../../../domain/period.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { buildShift } from '../../../domain/shift/shift.js';
import {
  buildShiftStatus,
  buildStatusRoute,
  isStatusDue,
} from '../../../domain/shift/shiftStatus.js';
import { HOUR_MS, SECOND_MS } from '../../../domain/time.js';
import { PROJECT_CENTER } from '../../support/fixtures.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';
import { buildTestTask } from '../../support/task/taskFixtures.js';

const START_AT = Date.parse('2027-01-09T10:00:00+08:00');
const STEP_MS = 30 * SECOND_MS;
const STEP_COUNT = 240;
const MEMBER = { id: 'li-na', displayName: 'Li Na', projectId: 'lakeview', teamId: 'east' };
const SHIFT = buildShift({ id: 'shift', user: MEMBER, startedAt: START_AT, utcOffsetMinutes: 480 });
const SCHEDULE = { startAt: START_AT, createdAt: START_AT, endAt: START_AT + 8 * HOUR_MS };
const RECORDS = {
  members: [MEMBER],
  shiftsByUserId: { [MEMBER.id]: SHIFT },
  tasks: [buildTestTask(MEMBER, [MEMBER], { mode: 'route', ...SCHEDULE })],
  checkIns: [],
  leads: [],
  today: getPeriodRange('day', START_AT, 480),
};

/** Walks in and out of the task's 200 m while the battery drains. A null step is silence. */
function generateSteps(random) {
  let distanceM = 0;
  let stepM = 30;
  let isSilent = false;
  return range(STEP_COUNT).map((index) => {
    if (random.nextBoolean(0.04)) isSilent = !isSilent;
    if (random.nextBoolean(0.05)) stepM = -stepM;
    distanceM = Math.min(Math.max(distanceM + stepM, 0), 420);
    if (isSilent) return null;
    return {
      ...moveNorth(PROJECT_CENTER, distanceM),
      shiftId: SHIFT.id,
      accuracyM: 8,
      recordedAt: START_AT + index * STEP_MS,
      batteryLevel: index < 200 ? 0.5 : 0.2,
      isMocked: random.nextBoolean(0.005),
      followsGap: false,
    };
  });
}

function withRoute(route, now) {
  return { ...RECORDS, routesByUserId: { [MEMBER.id]: route }, now };
}

function describeAlerts(route, now) {
  return listAlerts(withRoute(route, now)).map(({ kind, sinceAt }) => [kind, sinceAt]);
}

function buildWatchedRoute(statuses, points, now) {
  const [watch] = listMemberWatches(withRoute(buildStatusRoute({ statuses }, now), now));
  const recentPoints = watch ? points.filter((point) => point.recordedAt >= watch.sinceAt) : [];
  return buildStatusRoute({ statuses, recentPoints }, now);
}

test.each(range(1, 13))('statuses raise the same alerts as routes with seed %i', (seed) => {
  const points = [];
  let writtenStatus;
  let statuses = [];

  for (const [index, point] of generateSteps(createRandom(seed)).entries()) {
    if (point !== null) points.push(point);
    const status = point && buildShiftStatus(SHIFT, [point]);
    if (status && isStatusDue(status, writtenStatus)) {
      writtenStatus = status;
      statuses = [{ ...statuses[0], ...status }];
    }

    const now = START_AT + index * STEP_MS;
    expect([index, describeAlerts(buildWatchedRoute(statuses, points, now), now)]).toEqual([
      index,
      describeAlerts(buildRoute(points, now), now),
    ]);
  }
});
