/** A member's activities in any team from `firstDayKey` through `lastDayKey`. */
export function buildMemberActivitiesQuery({ projectId, userId, firstDayKey, lastDayKey }) {
  return {
    collection: 'rankingActivities',
    filters: [
      ['memberId', '==', userId],
      ['projectId', '==', projectId],
      ['dayKey', '>=', firstDayKey],
      ['dayKey', '<=', lastDayKey],
    ],
  };
}
