// How each of MARK_FIELDS looks, in a cell, a row and the summary.

import { MARK_FIELDS } from '../../../domain/attendance/attendance.js';

export const MARK_STYLES = {
  absenceCount: { icon: 'close-circle', tone: 'danger' },
  lateStartCount: { icon: 'time', tone: 'warning' },
  missedCheckInCount: { icon: 'camera', tone: 'danger' },
  leftRunningCount: { icon: 'moon', tone: 'info' },
  lateUploadCount: { icon: 'cloud-upload', tone: 'warning' },
};

/** Returns `{ field, count, icon, tone }` of each mark that `figures` has. */
export function listMarks(figures) {
  return MARK_FIELDS.filter((field) => figures[field] > 0).map((field) => ({
    field,
    count: figures[field],
    ...MARK_STYLES[field],
  }));
}

/** Returns texts such as "2 late starts". */
export function describeMarks(t, figures) {
  return listMarks(figures).map(({ field, count }) => t(`attendance:counts.${field}`, { count }));
}

/** "7.5" */
export function formatHours(workedMinutes) {
  return (workedMinutes / 60).toFixed(1);
}
