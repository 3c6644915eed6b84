export function buildProjectLeadsQuery({ projectId }) {
  return { collection: 'leads', filters: [['projectId', '==', projectId]] };
}

export function buildProjectReviewsQuery({ projectId }) {
  return { collection: 'leadReviews', filters: [['projectId', '==', projectId]] };
}

export function buildProjectActivitiesQuery({ projectId }) {
  return { collection: 'rankingActivities', filters: [['projectId', '==', projectId]] };
}

export function buildProjectRankingsQuery({ projectId }) {
  return { collection: 'rankings', filters: [['projectId', '==', projectId]] };
}

export function buildProjectTasksQuery({ projectId }) {
  return { collection: 'tasks', filters: [['projectId', '==', projectId]] };
}

export function buildProjectRevisionsQuery({ projectId }) {
  return { collection: 'taskRevisions', filters: [['projectId', '==', projectId]] };
}

export function buildTaskRevisionsQuery({ taskId }) {
  return { collection: 'taskRevisions', filters: [['taskId', '==', taskId]] };
}

export function buildProjectSchedulesQuery({ projectId }) {
  return { collection: 'teamSchedules', filters: [['projectId', '==', projectId]] };
}

export function buildTaskLeadsQuery({ projectId, taskId }) {
  return {
    collection: 'leads',
    filters: [
      ['projectId', '==', projectId],
      ['sourceTaskId', '==', taskId],
    ],
  };
}

export function buildSubjectRankingsQuery({ subjectId }) {
  return { collection: 'rankings', filters: [['subjectId', '==', subjectId]] };
}

/** A subject's activities in `teamId` from `firstDayKey` through `lastDayKey`, latest first. */
export function buildSubjectActivitiesQuery({
  projectId,
  subjectId,
  teamId,
  firstDayKey,
  lastDayKey,
}) {
  return {
    collection: 'rankingActivities',
    filters: [
      ['projectId', '==', projectId],
      ['subjectIds', 'array-contains', subjectId],
      ['teamId', '==', teamId],
      ['dayKey', '>=', firstDayKey],
      ['dayKey', '<=', lastDayKey],
    ],
    orderBy: [
      ['dayKey', 'desc'],
      ['occurredAt', 'desc'],
    ],
  };
}
