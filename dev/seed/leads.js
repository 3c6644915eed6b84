// Leads found along the seeded routes.

import { range } from 'es-toolkit/math';
import { kebabCase } from 'es-toolkit/string';

import { OPEN_LEAD_STATUSES } from '../../domain/alert/alerts.js';
import { buildLead } from '../../domain/lead/lead.js';
import { buildReservation } from '../../domain/lead/leadAccess.js';
import { MINUTE_MS } from '../../domain/time.js';
import { buildLeadHistory } from './leadHistory.js';
import { CHINESE_NAMES, FIELD_FOLLOW_UPS, LATIN_NAMES, LEAD_NOTES } from './leadTexts.js';
import { createRandom } from './random.js';
import { getUser } from './staff.js';

// Li Na's named leads have stable IDs, such as "chen-jing". Times are [dayOffset, hour].
const FEATURED_OWNER_ID = 'li-na';
const FEATURED_LEADS = [
  { name: 'Zhou Yan', intention: 'A', status: 'new', dayOffset: 0 },
  { name: 'He Jun', intention: 'C', status: 'new', dayOffset: 0 },
  {
    name: 'Chen Jing',
    intention: 'A',
    status: 'visited',
    dayOffset: -3,
    updateTime: [0, 11.33],
    notes: LEAD_NOTES[1],
  },
  {
    name: 'Sun Hao',
    intention: 'B',
    status: 'contacted',
    dayOffset: -2,
    updateTime: [-1, 18],
    nextFollowUpTime: [0, 17],
    followUp: FIELD_FOLLOW_UPS[1],
  },
  {
    name: 'Zhao Min',
    intention: 'A',
    status: 'contacted',
    dayOffset: -3,
    updateTime: [-2, 17],
    nextFollowUpTime: [-1, 10],
    followUp: FIELD_FOLLOW_UPS[0],
    taskId: 'haitong-software',
  },
  { name: 'Wu Lei', intention: 'A', status: 'signed', dayOffset: -12, updateTime: [-1, 15] },
  { name: 'Xu Qing', intention: 'B', status: 'subscribed', dayOffset: -8, updateTime: [0, 10.5] },
  { name: 'Ma Ke', intention: 'C', status: 'lost', dayOffset: -8, updateTime: [-5, 16] },
  { name: 'Tian Yuan', intention: 'A', status: 'new', dayOffset: -5 },
];

// Repeated values are picked more often.
const LEAD_COUNTS_BY_USER_ID = { 'li-na': [3, 3, 4], 'zhang-wei': [3, 4, 5] };
const DEFAULT_LEAD_COUNTS = [0, 1, 1, 1, 2, 2];
const INTENTIONS = ['A', 'B', 'B', 'C', 'C'];
const TODAY_STATUSES = ['new', 'new', 'new', 'contacted'];
const RECENT_STATUSES = ['new', 'contacted', 'contacted', 'visited'];
const OLDER_STATUSES = [
  ...RECENT_STATUSES,
  ...RECENT_STATUSES,
  'contacted',
  'visited',
  'subscribed',
  'signed',
  'lost',
  'lost',
];
// The seed runs between 13:00 and 14:00 in the project, so this hour is always in the past.
const LAST_EVENT_HOUR = 12.6;

function createName(random) {
  const { surnames, givenNames, separator } = random.nextBoolean(0.3) ? CHINESE_NAMES : LATIN_NAMES;
  return random.pickItem(surnames) + separator + random.pickItem(givenNames);
}

function pickStatus(dayOffset, random) {
  if (dayOffset === 0) return random.pickItem(TODAY_STATUSES);
  return random.pickItem(dayOffset > -3 ? RECENT_STATUSES : OLDER_STATUSES);
}

function describeRandomLead(route, random) {
  const status = pickStatus(route.dayOffset, random);
  const nextDayOffset = Math.min(0, route.dayOffset + 1);
  const updatedDayOffset = random.nextInteger(nextDayOffset, 0);
  const updatedHour =
    route.dayOffset === 0 ? LAST_EVENT_HOUR : random.nextFloat(9, LAST_EVENT_HOUR);
  return {
    route,
    name: createName(random),
    intention: random.pickItem(INTENTIONS),
    status,
    updateTime: [updatedDayOffset, updatedHour],
    nextFollowUpTime: random.nextBoolean(0.6)
      ? [random.nextInteger(0, 5), random.nextInteger(15, 19)]
      : null,
    followUp: random.pickItem(FIELD_FOLLOW_UPS),
  };
}

/** An old A lead is closed and none has a next follow-up, so they raise no alert or reminder. */
function describePastLead({ shift, task, dayOffset, fix }, random) {
  const status = random.pickItem(OLDER_STATUSES);
  const points = [{ ...fix, recordedAt: fix.recordedAt + random.nextInteger(0, 360) * MINUTE_MS }];
  return {
    route: { shift, points, taskId: task.id },
    name: createName(random),
    intention: OPEN_LEAD_STATUSES.includes(status) ? random.pickItem(['B', 'C']) : 'A',
    status,
    updateTime: [dayOffset + 2, random.nextFloat(10, 17)],
    followUp: random.pickItem(FIELD_FOLLOW_UPS),
  };
}

function describePastLeads(workdays) {
  const random = createRandom(9_000_011);
  return workdays
    .filter(({ leadRate }) => random.nextBoolean(leadRate))
    .map((workday) => describePastLead(workday, random));
}

function describeLeads(routes, random) {
  const featuredLeads = FEATURED_LEADS.map((description) => ({
    ...description,
    id: kebabCase(description.name),
    route: routes.find(
      ({ shift, dayOffset }) =>
        shift.userId === FEATURED_OWNER_ID && dayOffset === description.dayOffset,
    ),
  }));
  const randomLeads = routes.flatMap((route) => {
    const leadCounts = LEAD_COUNTS_BY_USER_ID[route.shift.userId] ?? DEFAULT_LEAD_COUNTS;
    return range(random.pickItem(leadCounts)).map(() => describeRandomLead(route, random));
  });
  return [...featuredLeads, ...randomLeads];
}

/** Returns the `leads`, `leadPhones` and `followUps` documents. */
export function buildLeads({ calendar, tasks, routes, workdays }) {
  const random = createRandom(20_000_003);
  const lastEventAt = calendar.getTime(0, LAST_EVENT_HOUR);

  const descriptions = [...describeLeads(routes, random), ...describePastLeads(workdays)];
  const histories = descriptions.map((description, index) => {
    const { route, name, intention, status, updateTime, nextFollowUpTime, followUp } = description;
    const point = random.pickItem(
      route.points.filter(({ recordedAt }) => recordedAt < lastEventAt),
    );
    const phone = String(13_900_002_343 + 37 * index);
    const lead = buildLead({
      id: description.id ?? `lead-${index}`,
      owner: getUser(route.shift.userId),
      name,
      phone,
      intention,
      notes: description.notes ?? random.pickItem(LEAD_NOTES),
      sourceTask: tasks.find((task) => task.id === (description.taskId ?? route.taskId)),
      sourcePoint: point,
      createdAt: point.recordedAt,
    });
    return buildLeadHistory(
      { ...lead, erpCustomerId: `c-${phone}` },
      {
        status,
        followUp,
        updatedAt: updateTime ? calendar.getTime(...updateTime) : null,
        nextAt: nextFollowUpTime ? calendar.getTime(...nextFollowUpTime) : null,
      },
    );
  });

  const leads = histories.map(({ lead }) => lead);
  return {
    leads,
    leadPhones: leads.map((lead) => buildReservation(lead, getUser(lead.createdBy).teamName)),
    followUps: histories.flatMap(({ followUps }) => followUps),
  };
}
