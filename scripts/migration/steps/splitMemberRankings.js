// Replaces a member's ranking of a period with one for each team in which they scored. Together
// they have the same points.

import { groupBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import {
  buildRankingFromActivities,
  getDayKeyRange,
  getRankingId,
} from '../../../domain/ranking/rankingDocument.js';
import { buildMemberActivitiesQuery } from './splitMemberRankings.query.js';

const SHARED_KEY_FIELDS = ['projectId', 'periodType', 'periodKey', 'subjectType', 'subjectId'];

export const splitMemberRankings = {
  name: 'split-member-rankings',
  collection: 'rankings',
  async listWrites(ranking, { readDocuments }) {
    if (ranking.id === getRankingId(ranking)) return [];

    const { projectId, subjectId: userId, subjectName } = ranking;
    const memberActivities = await readDocuments(
      buildMemberActivitiesQuery({ projectId, userId, ...getDayKeyRange(ranking) }),
    );
    const activitiesByTeamId = groupBy(memberActivities, (activity) => activity.teamId);
    const teamRankings = Object.entries(activitiesByTeamId).map(([teamId, activities]) =>
      buildRankingFromActivities({
        key: { ...pick(ranking, SHARED_KEY_FIELDS), teamId },
        subject: { displayName: subjectName },
        activities,
      }),
    );
    return [
      ...teamRankings.map((fields) => ({ type: 'set', path: `rankings/${fields.id}`, fields })),
      { type: 'delete', path: `rankings/${ranking.id}` },
    ];
  },
};
