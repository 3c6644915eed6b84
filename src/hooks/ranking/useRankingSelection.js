import { useState } from 'react';

import { SOURCE_GROUPINGS } from '../../../domain/ranking/sourceResults.js';
import { useSession } from '../../context/SessionContext.js';
import { useSourceResults } from './useSourceResults.js';
import { useStandings } from './useStandings.js';

/**
 * Returns the rows that Performance shows for `periodSelection`, their `comparison`, their
 * `selection`, `{ subjectType, teamId }`, and the user's or their team's `ownRow`. A null `teamId`
 * stands for the project.
 */
export function useRankingSelection(periodSelection, { isPaused }) {
  const { profile } = useSession();
  const [subjectType, setSubjectType] = useState('member');
  const [memberTeamId, setMemberTeamId] = useState(profile.teamId);
  const isBySource = SOURCE_GROUPINGS.includes(subjectType);
  const isByMember = subjectType === 'member';
  const standingsTeamId = isByMember ? memberTeamId : null;
  const standings = useStandings(periodSelection, {
    subjectType: isByMember ? 'member' : 'team',
    teamId: standingsTeamId,
    isPaused,
  });
  const sources = useSourceResults(periodSelection, {
    grouping: isBySource ? subjectType : 'place',
    isPaused: isPaused || !isBySource,
  });

  const ranking = isBySource ? sources : standings;
  const ownSubjectId = isByMember ? profile.id : profile.teamId;
  return {
    ...ranking,
    isBySource,
    comparison: periodSelection.comparison,
    selection: { subjectType, teamId: isBySource ? profile.teamId : standingsTeamId },
    setSubjectType,
    setMemberTeamId,
    ownRow: ranking.rows.find((row) => row.subjectId === ownSubjectId) ?? null,
  };
}
