// The Assign task form: its initial values, its validation, and the task fields that it sets.
// A `location` is `{ shape, vertices, point, radiusM }`, where `shape` is 'polygon' or 'circle'.

import { z } from 'zod';

import { getPeriodRange } from '../period.js';
import {
  DEFAULT_RADIUS_M,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  getTaskPoint,
  listTaskExtentPoints,
} from './task.js';
import { getPolygonProblem, parseArea, serializeArea } from './taskArea.js';
import { createMaxLengthCheck, singleLineSchema } from '../text.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';

export const MAX_LEAD_TARGET = 999;

const MAX_TITLE_LENGTH = 80;
const MAX_ASSIGNEE_COUNT = 100;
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
      mode: z.enum(['route', 'checkin']),
      leadTarget: z.int().min(0).max(MAX_LEAD_TARGET),
      location: locationSchema,
      startAt: z.number(),
      endAt: z.number(),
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
    .refine(({ endAt }) => endAt >= minEndAt, {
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

/** `title` and `point` prefill the form, for example from a suggested spot. */
export function getNewTaskValues({ title = '', point = null, now, utcOffsetMinutes }) {
  const shape = point === null ? 'polygon' : 'circle';
  return {
    title,
    mode: 'route',
    leadTarget: DEFAULT_LEAD_TARGET,
    location: { shape, vertices: [], point, radiusM: DEFAULT_RADIUS_M },
    ...getDefaultWindow(now, utcOffsetMinutes),
    assigneeIds: [],
  };
}

export function getTaskValues(task) {
  const { title, mode, leadTarget, area, radiusM, startAt, endAt, assigneeIds } = task;
  const location = {
    shape: area === null ? 'circle' : 'polygon',
    vertices: area === null ? [] : parseArea(area),
    point: getTaskPoint(task),
    radiusM,
  };
  return { title, mode, leadTarget, location, startAt, endAt, assigneeIds };
}

/** Returns the values of `task` at the same hours on the first later day that has not passed. */
export function getDuplicateTaskValues(task, now) {
  const dayCount = Math.max(1, Math.floor((now - task.endAt) / DAY_MS) + 1);
  const offsetMs = dayCount * DAY_MS;
  return { ...getTaskValues(task), startAt: task.startAt + offsetMs, endAt: task.endAt + offsetMs };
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
    ...fields,
    ...toLocationFields(location),
    assigneeIds: assignees.map((member) => member.id),
    assigneeNames: assignees.map((member) => member.displayName),
  };
}
