// Past, current and upcoming tasks, and the major accounts.

import { DAY_MS } from '../../domain/time.js';
import { convertFromGrid } from '../device/map/streetGrid.js';
import { WORKDAY_OFFSETS, getDailyId } from './calendar.js';
import { DISTRICTS, MALL_ENTRANCE, METRO_EXIT } from './locations.js';
import { PROJECT_ID, TEAMS, getUser } from './staff.js';

const AREA_MARGIN_BLOCKS = 0.35;

const SINGLE_TASKS = [
  {
    id: 'metro-booth',
    title: 'Metro exit 3 booth',
    mode: 'checkin',
    gridPoint: METRO_EXIT,
    dayOffset: 0,
    hours: [12, 19],
    leadTarget: 3,
    assigneeIds: ['li-na', 'zhang-wei'],
  },
  {
    id: 'mall-stand',
    title: 'Sunrise Mall stand',
    mode: 'checkin',
    gridPoint: MALL_ENTRANCE,
    dayOffset: 0,
    hours: [9, 12],
    leadTarget: 0,
    assigneeIds: ['yang-fan', 'liu-jia', 'guo-tao'],
  },
  {
    id: 'metro-leaflets',
    title: 'Morning leaflets at the metro',
    mode: 'checkin',
    gridPoint: METRO_EXIT,
    dayOffset: -1,
    hours: [8.5, 16],
    leadTarget: 0,
    assigneeIds: ['li-na', 'zhang-wei'],
  },
  {
    id: 'home-fair',
    title: 'Home fair at Sunrise Mall',
    mode: 'checkin',
    gridPoint: MALL_ENTRANCE,
    dayOffset: 1,
    hours: [10, 17],
    leadTarget: 12,
    assigneeIds: ['li-na', 'zhang-wei', 'yang-fan', 'luo-xin'],
  },
  {
    id: 'old-town',
    title: 'Old town lanes',
    mode: 'route',
    bounds: { west: -5, east: -1, north: -4, south: 1 },
    dayOffset: 2,
    hours: [9, 14],
    leadTarget: 6,
    assigneeIds: ['li-na', 'chen-siyuan', 'guo-tao'],
  },
  {
    id: 'park-run',
    title: 'Park run finish line',
    mode: 'checkin',
    gridPoint: { column: 6, row: -8 },
    dayOffset: -4,
    hours: [8, 11],
    leadTarget: 5,
    assigneeIds: ['li-na', 'luo-xin'],
    status: 'cancelled',
  },
];

const MAJOR_ACCOUNTS = [
  {
    id: 'haitong-software',
    createdBy: 'li-na',
    gridPoint: { column: 1.5, row: -1.5 },
    dayOffset: -3,
    companyName: 'Haitong Software',
    contact: 'Ms Qian, HR · 139 0000 8801',
    headcount: 640,
    address: 'Tower B, 88 Finance Street',
    notes: 'The staff union wants a lunchtime talk and a group discount.',
  },
  {
    id: 'renhe-hospital',
    createdBy: 'zhang-wei',
    gridPoint: { column: 5.5, row: -4.5 },
    dayOffset: 0,
    companyName: '仁和医院',
    contact: '工会 马主任',
    headcount: 1800,
    address: '滨江路 210 号',
    notes: '年轻医生较多，关注两居室。',
  },
];

function formatArea({ west, east, north, south }) {
  const [left, right] = [west - AREA_MARGIN_BLOCKS, east + AREA_MARGIN_BLOCKS];
  const [top, bottom] = [north - AREA_MARGIN_BLOCKS, south + AREA_MARGIN_BLOCKS];
  const ring = [
    [left, top],
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ]
    .map(([column, row]) => convertFromGrid({ column, row }))
    .map(({ lat, lng }) => [lng, lat]);
  return JSON.stringify({ type: 'Polygon', coordinates: [ring] });
}

function buildTask({ teamId = 'east', bounds, gridPoint, dayOffset, hours, ...fields }, calendar) {
  const point = gridPoint ? convertFromGrid(gridPoint) : null;
  const [startAt, endAt] = hours.map((hour) => calendar.getTime(dayOffset, hour));
  const createdAt = Math.min(startAt, calendar.nowMs) - DAY_MS;
  return {
    projectId: PROJECT_ID,
    teamId,
    createdBy: TEAMS.find((team) => team.id === teamId).managerId,
    type: 'assigned',
    area: bounds ? formatArea(bounds) : null,
    pointLat: point?.lat ?? null,
    pointLng: point?.lng ?? null,
    radiusM: 200,
    startAt,
    endAt,
    assigneeNames: fields.assigneeIds.map((userId) => getUser(userId).displayName),
    status: dayOffset < 0 ? 'done' : 'open',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

function describeDistrictTasks({ id, teamId, titles, leadTarget, bounds, boundsByUserId }) {
  return WORKDAY_OFFSETS.map((dayOffset, dayIndex) => ({
    id: getDailyId(id, dayOffset),
    teamId,
    title: titles[dayIndex % titles.length],
    mode: 'route',
    bounds,
    dayOffset,
    hours: [9, 18],
    leadTarget,
    assigneeIds: Object.keys(boundsByUserId),
  }));
}

function describeAccountTask({ id, createdBy, gridPoint, dayOffset, companyName }) {
  return {
    id,
    createdBy,
    type: 'major_account',
    title: companyName,
    mode: 'route',
    gridPoint,
    dayOffset,
    hours: [9, 23],
    leadTarget: 0,
    assigneeIds: [createdBy],
  };
}

function buildMajorAccount({ gridPoint, dayOffset, ...fields }, calendar) {
  return {
    ...fields,
    ...convertFromGrid(gridPoint),
    taskId: fields.id,
    projectId: PROJECT_ID,
    teamId: getUser(fields.createdBy).teamId,
    createdAt: calendar.getTime(dayOffset, 9),
  };
}

/** Returns the `tasks` and `majorAccounts` documents. */
export function buildTasks(calendar) {
  const descriptions = [
    ...DISTRICTS.flatMap(describeDistrictTasks),
    ...SINGLE_TASKS,
    ...MAJOR_ACCOUNTS.map(describeAccountTask),
  ];
  return {
    tasks: descriptions.map((description) => buildTask(description, calendar)),
    majorAccounts: MAJOR_ACCOUNTS.map((account) => buildMajorAccount(account, calendar)),
  };
}
