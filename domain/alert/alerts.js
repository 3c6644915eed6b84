// What needs a supervisor's attention: `{ id, kind, sinceAt?, member?, task?, lead?, leads? }` each.

import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { listLeadBurstAlerts } from './leadBursts.js';
import { MIN_OUTSIDE_DURATION_MS, listMemberAlerts } from './memberAlerts.js';
import { groupTasksByAssignee } from '../task/taskAssignees.js';
import { DAY_MS } from '../time.js';

export const STALE_LEAD_AGE_MS = 3 * DAY_MS;
/** The statuses in which the field team still has to win the customer. */
export const OPEN_LEAD_STATUSES = ['new', 'contacted', 'visited'];

const MEMBER_KINDS_BY_URGENCY = [
  'mockedLocation',
  'leadBurst',
  'noSignal',
  'notOnShift',
  'missedCheckIn',
  'outsideArea',
  'lowBattery',
];

// A status is minutes old and a single fix, so only the member's points can confirm these.
const POINT_DEPENDENT_KINDS = ['noSignal', 'outsideArea'];

function isLeadStale(lead, now) {
  return (
    lead.intention === 'A' &&
    !lead.exclusion &&
    OPEN_LEAD_STATUSES.includes(lead.status) &&
    now - lead.lastContactAt >= STALE_LEAD_AGE_MS
  );
}

/** Any other alert ends when its cause does. */
export function canDismissAlert({ kind }) {
  return kind === 'mockedLocation' || kind === 'leadBurst';
}

/**
 * Returns the alerts on `members`, most urgent and longest-standing first, then those on `leads`,
 * stalest first. `today` is the `{ startAt, endAt }` of the project's day.
 */
export function listAlerts({
  members,
  shiftsByUserId,
  routesByUserId,
  tasks,
  checkIns,
  leads,
  unlocatedLeads = [],
  today,
  now,
}) {
  const tasksByUserId = groupTasksByAssignee(tasks);
  const checkInsByUserId = groupBy(checkIns, (checkIn) => checkIn.userId);

  const memberAlerts = members.flatMap((member) =>
    listMemberAlerts({
      today,
      now,
      shift: shiftsByUserId[member.id] ?? null,
      route: routesByUserId[member.id] ?? null,
      // A member who has changed teams remains an assignee of the former team's tasks.
      tasks: (tasksByUserId[member.id] ?? []).filter((task) => task.teamId === member.teamId),
      checkIns: checkInsByUserId[member.id] ?? [],
    }).map((alert) => ({
      ...alert,
      member,
      id: [alert.kind, member.id, alert.task?.id, alert.revision].join('_'),
    })),
  );
  const burstAlerts = listLeadBurstAlerts({ members, leads: unlocatedLeads });
  const leadAlerts = leads
    .filter((lead) => isLeadStale(lead, now))
    .map((lead) => ({ id: lead.id, kind: 'staleLead', lead, sinceAt: lead.lastContactAt }));

  return [
    ...sortBy(
      [...memberAlerts, ...burstAlerts],
      [({ kind }) => MEMBER_KINDS_BY_URGENCY.indexOf(kind), ({ sinceAt = 0 }) => sinceAt],
    ),
    ...sortBy(leadAlerts, ['sinceAt']),
  ];
}

/**
 * Returns `{ scope, sinceAt }` for each member whose points `listAlerts` needs from `sinceAt` on.
 * `records` are its parameters, with routes that were built from the shift statuses alone.
 */
export function listMemberWatches(records) {
  return listAlerts(records)
    .filter(({ kind }) => POINT_DEPENDENT_KINDS.includes(kind))
    .map(({ member: { id, projectId, teamId } }) => {
      const statusAt = records.routesByUserId[id]?.lastPoint?.recordedAt ?? records.today.startAt;
      return {
        scope: { projectId, teamId, userId: id },
        sinceAt: statusAt - MIN_OUTSIDE_DURATION_MS,
      };
    });
}
