import { keyBy } from 'es-toolkit/array/keyBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import { selectComparedRankings } from '../../../domain/ranking/comparison.js';
import {
  addChanges,
  addUnrankedRows,
  mergeRankingsBySubject,
} from '../../../domain/ranking/ranking.js';
import { useSession } from '../../context/SessionContext.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { useMembers } from '../team/useMembers.js';
import { useTeams } from '../team/useTeams.js';
import { useRanking } from './useRanking.js';

/** Returns the members or teams that the user can name and that existed in `period`. */
function useSubjects({ subjectType, teamId, period, isPaused }) {
  const { profile } = useSession();
  const { members } = useMembers({ scope: profile, isPaused });
  const { teams } = useTeams();
  const isDirector = profile.role === 'director';

  if (subjectType === 'team') {
    const ownTeam = { id: profile.teamId, name: profile.teamName, createdAt: 0 };
    return (isDirector ? teams : [ownTeam])
      .filter((team) => team.createdAt < period.endAt)
      .map(({ id, name }) => ({ subjectType, subjectId: id, subjectName: name, teamId: id }));
  }
  return unionBy(members, [profile], ({ id }) => id)
    .filter((user) => user.role === 'prospector' && user.createdAt < period.endAt)
    .filter((user) => !teamId || user.teamId === teamId)
    .map((user) => ({
      subjectType,
      subjectId: user.id,
      subjectName: user.label ?? user.displayName,
      teamId: user.teamId,
      teamName: user.teamName,
    }));
}

/**
 * Returns the ranked `rows` of members or teams, then those without points, each with the `change`
 * of its score. A row has a `teamName` when people of several teams are ranked.
 */
export function useStandings(
  { period, previousPeriod, comparison },
  { subjectType, teamId, isPaused },
) {
  const selection = { subjectType, teamId, isPaused };
  const ranking = useRanking({ ...period, ...selection });
  const previous = useRanking({ ...previousPeriod, ...selection });
  const teams = useRanking({ ...period, subjectType: 'team', isPaused });
  const subjects = useSubjects({ ...selection, period });
  if (ranking.isLoading || ranking.error) return ranking;

  const teamsById = keyBy(teams.rows, (row) => row.subjectId);
  // A subject's name tells namesakes apart.
  const subjectsById = keyBy(subjects, (subject) => subject.subjectId);
  const hasSeveralTeams = subjectType === 'member' && !teamId;
  const getTeamName = (row) =>
    row.teamName ?? joinCaption(row.teamIds.map((id) => teamsById[id]?.subjectName));
  const rows = addUnrankedRows(ranking.rows, subjects).map((row) => ({
    ...row,
    subjectName: subjectsById[row.subjectId]?.subjectName ?? row.subjectName,
    teamName: hasSeveralTeams ? getTeamName(row) : null,
  }));
  const previousDocuments = previous.isLoading || previous.error ? null : previous.documents;
  const compared = selectComparedRankings(comparison, [ranking.documents, previousDocuments]);
  return { ...ranking, rows: addChanges(rows, compared?.map(mergeRankingsBySubject), 'score') };
}
