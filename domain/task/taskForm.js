// The Assign task form: its initial values, its validation, and the task fields that it sets.
// A `location` is `{ shape, vertices, point, radiusM }`, where `shape` is 'polygon' or 'circle'.
// The form makes one task for each of `dayOffsets`, that many days after `startAt` and `endAt`.

import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';

import { getPeriodRange } from '../period.js';
import {
  DEFAULT_RADIUS_M,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  SCENARIOS,
  getTaskPoint,
  listTaskExtentPoints,
} from './task.js';
import { getPolygonProblem, parseArea, serializeArea } from './taskArea.js';
import { createMaxLengthCheck, singleLineSchema } from '../text.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';

export const MAX_LEAD_TARGET = 999;

const MAX_TITLE_LENGTH = 80;
const MAX_INSTRUCTIONS_LENGTH = 500;
const MAX_ASSIGNEE_COUNT = 100;
const MAX_DAY_COUNT = 31;
// An earlier end time that would make a longer task is a mistake, not a night shift.
const MAX_OVERNIGHT_DURATION_MS = 12 * HOUR_MS;
const PLAIN_FIELDS = [
  'title',
  'scenario',
  'instructions',
  'mode',
  'leadTarget',
  'startAt',
  'endAt',
  'assigneeIds',
];
const DEFAULT_LEAD_TARGET = 5;
const WORKDAY_START_MS = 9 * HOUR_MS;
const WORKDAY_END_MS = 18 * HOUR_MS;
const START_TIME_STEP_MS = 15 * MINUTE_MS;

/** Returns why `location` cannot be saved, or null. */
export function getTaskLocationProblem({ shape, vertices, point }) {
  if (shape === 'polygon') return getPolygonProblem(vertices);
  return point === null ? 'pointRequired' : null;
}

const pointSchema = z.object({ lat: z.number(), lng: z.number() });

const locationSchema = z
  .object({
    shape: z.enum(['polygon', 'circle']),
    vertices: z.array(pointSchema),
    point: pointSchema.nullable(),
    radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  })
  .superRefine((location, context) => {
    const problem = getTaskLocationProblem(location);
    if (problem) context.addIssue({ code: 'custom', message: `task:validation.${problem}` });
  });

/** An assignee who is not one of `members` has left the team and does not count. */
export function createTaskFormSchema({ members, minEndAt }) {
  const memberIds = new Set(members.map((member) => member.id));
  const countMembers = (ids) => ids.filter((id) => memberIds.has(id)).length;
  return z
    .object({
      title: singleLineSchema
        .min(1, 'task:validation.titleRequired')
        .check(createMaxLengthCheck(MAX_TITLE_LENGTH, 'task:validation.nameTooLong')),
      scenario: z.enum(SCENARIOS),
      instructions: z
        .string()
        .trim()
        .check(
          createMaxLengthCheck(MAX_INSTRUCTIONS_LENGTH, 'task:validation.instructionsTooLong'),
        ),
      mode: z.enum(['route', 'checkin']),
      leadTarget: z.int().min(0).max(MAX_LEAD_TARGET),
      location: locationSchema,
      startAt: z.number(),
      endAt: z.number(),
      dayOffsets: z
        .array(z.int())
        .min(1, 'task:validation.dayRequired')
        .max(MAX_DAY_COUNT, 'task:validation.tooManyDays'),
      assigneeIds: z
        .array(z.string())
        .refine((ids) => countMembers(ids) > 0, 'task:validation.assigneeRequired')
        .refine(
          (ids) => countMembers(ids) <= MAX_ASSIGNEE_COUNT,
          'task:validation.tooManyAssignees',
        ),
    })
    .refine(({ mode, location }) => mode === 'route' || location.shape === 'circle', {
      path: ['location'],
      message: 'task:validation.pointRequired',
    })
    .refine(({ startAt, endAt }) => endAt > startAt, {
      path: ['endAt'],
      message: 'task:validation.endBeforeStart',
    })
    .refine(({ endAt, dayOffsets }) => endAt + Math.min(...dayOffsets) * DAY_MS >= minEndAt, {
      path: ['endAt'],
      message: 'task:validation.endInPast',
    });
}

/** Returns the rest of today's workday, or tomorrow's when less than an hour of it remains. */
function getDefaultWindow(now, utcOffsetMinutes) {
  const today = getPeriodRange('day', now, utcOffsetMinutes);
  const dayStartAt = now + HOUR_MS <= today.startAt + WORKDAY_END_MS ? today.startAt : today.endAt;
  return {
    startAt: Math.max(dayStartAt + WORKDAY_START_MS, now - (now % START_TIME_STEP_MS)),
    endAt: dayStartAt + WORKDAY_END_MS,
  };
}

/** Returns the workday's hours on those of `dayStartTimes` whose workday has not ended. */
function getWorkdaySchedule(dayStartTimes, now) {
  const [firstDayStartAt] = dayStartTimes;
  return {
    startAt: firstDayStartAt + WORKDAY_START_MS,
    endAt: firstDayStartAt + WORKDAY_END_MS,
    dayOffsets: dayStartTimes
      .filter((dayStartAt) => dayStartAt + WORKDAY_END_MS > now)
      .map((dayStartAt) => (dayStartAt - firstDayStartAt) / DAY_MS),
  };
}

/** A suggested spot prefills `title` and `point`, and the week plan `dayStartTimes` and `assigneeIds`. */
export function getNewTaskValues({
  title = '',
  point = null,
  dayStartTimes,
  assigneeIds = [],
  now,
  utcOffsetMinutes,
}) {
  const shape = point === null ? 'polygon' : 'circle';
  const schedule = dayStartTimes
    ? getWorkdaySchedule(dayStartTimes, now)
    : { ...getDefaultWindow(now, utcOffsetMinutes), dayOffsets: [0] };
  return {
    title,
    scenario: 'other',
    instructions: '',
    mode: 'route',
    leadTarget: DEFAULT_LEAD_TARGET,
    location: { shape, vertices: [], point, radiusM: DEFAULT_RADIUS_M },
    ...schedule,
    assigneeIds,
  };
}

export function getTaskValues(task) {
  const { area, radiusM } = task;
  const location = {
    shape: area === null ? 'circle' : 'polygon',
    vertices: area === null ? [] : parseArea(area),
    point: getTaskPoint(task),
    radiusM,
  };
  return { ...pick(task, PLAIN_FIELDS), location, dayOffsets: [0] };
}

/** Returns the values of `task` at its daily hours, on the first later day that has not passed. */
export function getDuplicateTaskValues(task, now) {
  const durationMs = (task.endAt - task.startAt) % DAY_MS || DAY_MS;
  const dayCount = Math.max(1, Math.floor((now - task.startAt - durationMs) / DAY_MS) + 1);
  const startAt = task.startAt + dayCount * DAY_MS;
  return { ...getTaskValues(task), startAt, endAt: startAt + durationMs };
}

/** Returns the end of a task that starts at `startAt` and ends at the time of day of `pickedAt`. */
export function getDailyEndAt(startAt, pickedAt, utcOffsetMinutes) {
  const getDayStartAt = (time) => getPeriodRange('day', time, utcOffsetMinutes).startAt;
  const endAt = getDayStartAt(startAt) + pickedAt - getDayStartAt(pickedAt);
  const isOvernight = endAt + DAY_MS - startAt <= MAX_OVERNIGHT_DURATION_MS;
  return isOvernight ? endAt + DAY_MS : endAt;
}

export function toLocationFields({ shape, vertices, point, radiusM }) {
  return shape === 'polygon'
    ? { area: serializeArea(vertices), pointLat: null, pointLng: null, radiusM }
    : { area: null, pointLat: point.lat, pointLng: point.lng, radiusM };
}

/** Returns the points that a map must contain to show `location`, which can be incomplete. */
export function listLocationExtentPoints(location) {
  if (location.shape === 'polygon') return location.vertices;
  return location.point === null ? [] : listTaskExtentPoints(toLocationFields(location));
}

/** Converts valid form values to the fields of a task. */
export function toTaskFields({ location, assigneeIds, ...fields }, members) {
  const assignees = members.filter((member) => assigneeIds.includes(member.id));
  return {
    ...omit(fields, ['dayOffsets']),
    ...toLocationFields(location),
    assigneeIds: assignees.map((member) => member.id),
    assigneeNames: assignees.map((member) => member.displayName),
  };
}
