// When a task runs and where. A major account is a task that runs until its owner finishes it.

import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { meanBy } from 'es-toolkit/math/meanBy';

import { EARTH_RADIUS_M, calculateDistanceM, toRadians } from '../geo.js';
import { isInsideArea, parseArea } from './taskArea.js';

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 2000;
export const DEFAULT_RADIUS_M = 200;
export const SCENARIOS = ['street', 'mall', 'community', 'company', 'competitor', 'other'];
/** Tasks that were assigned together, and their weekly copies, share a `seriesId`. */
export const DEFAULT_PLAN_FIELDS = { scenario: 'other', instructions: '', seriesId: null };

const METERS_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;

export function isMajorAccount(task) {
  return task.type === 'major_account';
}

/** Returns true for a major account that exists only in the phone's upload queue. */
export function isTaskQueued({ uploadState }) {
  return uploadState === 'pending' || uploadState === 'rejected';
}

/** `assignedAtByUserId` lists only the assignments that an edit made. */
export function getAssignedAt(task, userId) {
  return task.assignedAtByUserId?.[userId] ?? task.createdAt;
}

/** Returns the center of `task`, or null when it has a polygon. */
export function getTaskPoint({ area, pointLat, pointLng }) {
  return area === null ? { lat: pointLat, lng: pointLng } : null;
}

/** Returns a point inside `task`: its center, or a vertex when that lies outside its polygon. */
export function getTaskCenter(task) {
  if (task.area === null) return getTaskPoint(task);
  const vertices = parseArea(task.area);
  const center = {
    lat: meanBy(vertices, ({ lat }) => lat),
    lng: meanBy(vertices, ({ lng }) => lng),
  };
  return isInsideArea(task.area, center) ? center : vertices[0];
}

/** Returns the points that a map must contain to show the whole polygon or circle of `task`. */
export function listTaskExtentPoints(task) {
  if (task.area !== null) return parseArea(task.area);
  const latDelta = task.radiusM / METERS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(toRadians(task.pointLat));
  return [
    { lat: task.pointLat - latDelta, lng: task.pointLng - lngDelta },
    { lat: task.pointLat + latDelta, lng: task.pointLng + lngDelta },
  ];
}

export function isInsideTask(task, point) {
  if (task.area !== null) return isInsideArea(task.area, point);
  return calculateDistanceM(getTaskPoint(task), point) <= task.radiusM;
}

/** Returns 'upcoming', 'active' or 'ended' for an open task, otherwise 'done' or 'cancelled'. */
export function getTaskPhase(task, now) {
  if (task.status !== 'open') return task.status;
  if (now < task.startAt) return 'upcoming';
  return now <= task.endAt ? 'active' : 'ended';
}

/**
 * Returns the active assigned task that started last, or null. Tasks that contain `point` take
 * precedence. The result is never a major account.
 */
export function selectCurrentTask(tasks, now, point = null) {
  const activeTasks = tasks.filter(
    (task) => !isMajorAccount(task) && getTaskPhase(task, now) === 'active',
  );
  const containingTasks = activeTasks.filter((task) => point !== null && isInsideTask(task, point));
  const candidates = containingTasks.length > 0 ? containingTasks : activeTasks;
  return maxBy(candidates, (task) => task.startAt) ?? null;
}

/** Returns the current task, a check-in task before a route, or else the next to start, or null. */
export function selectFeaturedTask(tasks, now) {
  const checkInTasks = tasks.filter((task) => task.mode === 'checkin');
  const nextTask = sortBySchedule(tasks).find(
    (task) => !isMajorAccount(task) && getTaskPhase(task, now) === 'upcoming',
  );
  return selectCurrentTask(checkInTasks, now) ?? selectCurrentTask(tasks, now) ?? nextTask ?? null;
}

/** Returns 'past', 'today' or 'upcoming'. A task belongs to every day that its window overlaps. */
export function getTaskDayGroup(task, today) {
  if (task.endAt <= today.startAt) return 'past';
  return task.startAt < today.endAt ? 'today' : 'upcoming';
}

/** Sorts by start time, with finished and cancelled tasks last. */
export function sortBySchedule(tasks) {
  return sortBy(tasks, [(task) => task.status !== 'open', 'startAt', 'title']);
}

/** Returns a new open task of the team of `creator`. `fields` are the remaining stored fields. */
export function buildTask({ creator, createdAt, ...fields }) {
  return {
    ...DEFAULT_PLAN_FIELDS,
    ...fields,
    projectId: creator.projectId,
    teamId: creator.teamId,
    createdBy: creator.id,
    status: 'open',
    createdAt,
    updatedAt: createdAt,
  };
}
