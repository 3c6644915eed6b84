// Which leads make up a figure of a Performance row. A `figure` is `{ row, period, countField }`.

import { getLeadCohort } from './cohort.js';
import { listActivities } from './rankingActivity.js';

/** A row of a member or a team counts activities; one with `taskIds` counts its leads' cohort. */
export function isLeadInFigure(lead, { row, period, countField }, utcOffsetMinutes) {
  const activities = listActivities(lead, utcOffsetMinutes).filter(
    ({ occurredAt }) => occurredAt >= period.startAt && occurredAt < period.endAt,
  );
  if (row.taskIds) {
    return (
      row.taskIds.includes(lead.sourceTaskId) &&
      activities.some((activity) => activity.countField === 'leadCount') &&
      getLeadCohort(lead)[countField] === 1
    );
  }
  return activities.some(
    (activity) =>
      activity.countField === countField &&
      activity.subjectIds.includes(row.subjectId) &&
      row.teamIds.includes(activity.teamId),
  );
}
