// Past, current and upcoming tasks.

import { DEFAULT_RADIUS_M, buildTask } from '../../domain/task/task.js';
import { toTaskFields } from '../../domain/task/taskForm.js';
import { DAY_MS } from '../../domain/time.js';
import { convertFromGrid } from '../device/map/streetGrid.js';
import { WORKDAY_OFFSETS, getDailyId } from './calendar.js';
import { DISTRICTS, MALL_ENTRANCE, METRO_EXIT } from './locations.js';
import { buildMajorAccounts } from './majorAccounts.js';
import { USERS, getManager } from './staff.js';

const AREA_MARGIN_BLOCKS = 0.35;

const SINGLE_TASKS = [
  {
    id: 'metro-booth',
    title: 'Metro exit 3 booth',
    instructions: 'Set up by the escalator. The banner and leaflets are at the sales office.',
    scenario: 'street',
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
    scenario: 'mall',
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
    scenario: 'street',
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
    scenario: 'mall',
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
    scenario: 'community',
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

function listVertices({ west, east, north, south }) {
  const [left, right] = [west - AREA_MARGIN_BLOCKS, east + AREA_MARGIN_BLOCKS];
  const [top, bottom] = [north - AREA_MARGIN_BLOCKS, south + AREA_MARGIN_BLOCKS];
  return [
    { column: left, row: top },
    { column: left, row: bottom },
    { column: right, row: bottom },
    { column: right, row: top },
  ].map(convertFromGrid);
}

export function buildAssignedTask(description, calendar) {
  const { teamId = 'east', bounds, gridPoint, dayOffset, hours, status, ...values } = description;
  const [startAt, endAt] = hours.map((hour) => calendar.getTime(dayOffset, hour));
  const location = bounds
    ? { shape: 'polygon', vertices: listVertices(bounds), radiusM: DEFAULT_RADIUS_M }
    : { shape: 'circle', point: convertFromGrid(gridPoint), radiusM: DEFAULT_RADIUS_M };
  const task = buildTask({
    ...toTaskFields({ ...values, location, startAt, endAt }, USERS),
    type: 'assigned',
    creator: getManager(teamId),
    createdAt: Math.min(startAt, calendar.nowMs) - DAY_MS,
  });
  if (status) return { ...task, status };
  return dayOffset < 0 ? { ...task, status: 'done', updatedAt: endAt } : task;
}

function describeDistrictTasks({
  id,
  teamId,
  scenario,
  titles,
  leadTarget,
  bounds,
  boundsByUserId,
}) {
  return WORKDAY_OFFSETS.map((dayOffset, dayIndex) => ({
    id: getDailyId(id, dayOffset),
    teamId,
    title: titles[dayIndex % titles.length],
    scenario,
    mode: 'route',
    bounds,
    dayOffset,
    hours: [9, 18],
    leadTarget,
    assigneeIds: Object.keys(boundsByUserId),
  }));
}

/** Returns the `tasks` and `majorAccounts` documents. */
export function buildTasks(calendar) {
  const descriptions = [...DISTRICTS.flatMap(describeDistrictTasks), ...SINGLE_TASKS];
  const majorAccounts = buildMajorAccounts(calendar);
  return {
    tasks: [
      ...descriptions.map((description) => buildAssignedTask(description, calendar)),
      ...majorAccounts.map(({ task }) => task),
    ],
    majorAccounts: majorAccounts.map(({ majorAccount }) => majorAccount),
  };
}
