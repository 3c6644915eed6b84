// The lines of the attendance export.

import { uniq } from 'es-toolkit/array/uniq';

import { hasRecords } from './attendance.js';

function getDayTeamId({ spans, checkIns, assignments }) {
  return (spans[0]?.shift ?? checkIns[0] ?? assignments[0].task).teamId;
}

function listPersonLines({ name, teamId, days, figures }, now) {
  // A day without records takes the team of the last day with some.
  const firstRecordedDay = days.find(hasRecords);
  let dayTeamId = firstRecordedDay ? getDayTeamId(firstRecordedDay) : teamId;
  const dayLines = days
    .filter((day) => day.startAt <= now)
    .map((day) => {
      if (hasRecords(day)) dayTeamId = getDayTeamId(day);
      const hasShift = day.spans.length > 0;
      return {
        name,
        teamIds: [dayTeamId],
        dayAt: day.startAt,
        startAt: hasShift ? day.spans[0].startAt : null,
        endAt: hasShift ? Math.max(...day.spans.map(({ endAt }) => endAt)) : null,
        taskTitles: day.assignments.map(({ task }) => task.title),
        ...day.figures,
      };
    });
  const teamIds = uniq(dayLines.flatMap((line) => line.teamIds));
  return [...dayLines, { name, teamIds, ...figures }];
}

/**
 * Returns a line for each person and day until `now`, each person's total, which has no `dayAt`, and
 * last the total of everyone, which has no `name` either.
 */
export function listAttendanceLines({ rows, figures, now }) {
  return [...rows.flatMap((row) => listPersonLines(row, now)), figures];
}
