import { keyBy } from 'es-toolkit/array/keyBy';
import { useState } from 'react';

import { useSession } from '../../context/SessionContext.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { useRanking } from './useRanking.js';

/**
 * Returns the ranking that Performance shows, with its `selection`, `{ subjectType, teamId }`, and
 * the user's or their team's `ownRow`. `getTeamName(row)` is null unless people of several teams
 * are ranked.
 */
export function useRankingSelection(periodType, { isPaused }) {
  const { profile } = useSession();
  const [selection, setSelection] = useState({ subjectType: 'member', teamId: profile.teamId });
  const isPeople = selection.subjectType === 'member';
  const teams = useRanking({ periodType, subjectType: 'team', isPaused });
  const people = useRanking({
    periodType,
    subjectType: 'member',
    teamId: selection.teamId,
    isPaused: isPaused || !isPeople,
  });

  const ranking = isPeople ? people : teams;
  const ownSubjectId = isPeople ? profile.id : profile.teamId;
  const teamsById = keyBy(teams.rows, (row) => row.subjectId);
  const hasSeveralTeams = isPeople && selection.teamId === null;
  const joinTeamNames = (teamIds) => joinCaption(teamIds.map((id) => teamsById[id]?.subjectName));

  return {
    ...ranking,
    selection,
    changeSelection: (changes) => setSelection({ ...selection, ...changes }),
    ownRow: ranking.rows.find((row) => row.subjectId === ownSubjectId) ?? null,
    getTeamName: (row) => (hasSeveralTeams ? joinTeamNames(row.teamIds) : null),
  };
}
