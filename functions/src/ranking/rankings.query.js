export function buildProjectLeadsQuery({ projectId }) {
  return { collection: 'leads', filters: [['projectId', '==', projectId]] };
}

export function buildProjectActivitiesQuery({ projectId }) {
  return { collection: 'rankingActivities', filters: [['projectId', '==', projectId]] };
}

export function buildProjectRankingsQuery({ projectId }) {
  return { collection: 'rankings', filters: [['projectId', '==', projectId]] };
}

export function buildSubjectRankingsQuery({ subjectId }) {
  return { collection: 'rankings', filters: [['subjectId', '==', subjectId]] };
}

/** A member's or team's activities from `firstDayKey` through `lastDayKey`, latest first. */
export function buildSubjectActivitiesQuery({ projectId, subjectId, firstDayKey, lastDayKey }) {
  return {
    collection: 'rankingActivities',
    filters: [
      ['projectId', '==', projectId],
      ['subjectIds', 'array-contains', subjectId],
      ['dayKey', '>=', firstDayKey],
      ['dayKey', '<=', lastDayKey],
    ],
    orderBy: [
      ['dayKey', 'desc'],
      ['occurredAt', 'desc'],
      ['teamId', 'desc'],
    ],
  };
}
