// How a task is named and drawn.

import { isMajorAccount } from '../../../domain/task/task.js';

export const TASK_KIND_STYLES = {
  route: { icon: 'walk-outline', tone: 'accent' },
  checkin: { icon: 'camera-outline', tone: 'info' },
  majorAccount: { icon: 'business-outline', tone: 'warning' },
};

export const SCENARIO_STYLES = {
  street: { icon: 'trail-sign-outline', tone: 'accent' },
  mall: { icon: 'storefront-outline', tone: 'info' },
  community: { icon: 'home-outline', tone: 'success' },
  company: { icon: 'business-outline', tone: 'warning' },
  competitor: { icon: 'flag-outline', tone: 'accent' },
  other: { icon: 'location-outline', tone: 'neutral' },
};

/** Returns a key of TASK_KIND_STYLES. */
export function getTaskKind(task) {
  return isMajorAccount(task) ? 'majorAccount' : task.mode;
}

/** "09:00–14:00" today, "Tomorrow 09:00–14:00", or "Today 09:00 – 12 Jan 18:00". */
export function formatTaskWindow({ startAt, endAt }, { getDayOffset, formatTime, formatDayTime }) {
  const dayOffset = getDayOffset(startAt);
  if (dayOffset !== getDayOffset(endAt)) {
    return `${formatDayTime(startAt)} – ${formatDayTime(endAt)}`;
  }
  return `${dayOffset === 0 ? formatTime(startAt) : formatDayTime(startAt)}–${formatTime(endAt)}`;
}
