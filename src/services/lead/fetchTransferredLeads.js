// A lead's points stay when it changes owner or team, so a list by owner or by team can miss some of
// a figure's leads. The activities that the figure counts name them all.

import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { flatMapAsync } from 'es-toolkit/array/flatMapAsync';
import { mapAsync } from 'es-toolkit/array/mapAsync';

import { isLeadInFigure } from '../../../domain/ranking/resultLeads.js';
import { recoverFromDenial } from '../firebase/errors.js';
import { buildFigureActivitiesQuery } from '../queries/resultLeads.query.js';

const FETCH_CONCURRENCY = 10;

/**
 * Returns the `leads` of a member's or a team's `figure` that are not in `listedIds`, and the
 * `otherTeamCount` of those that the user cannot read.
 */
export async function fetchTransferredLeads(
  database,
  { figure, listedIds, scope, utcOffsetMinutes },
) {
  const { row, period, countField } = figure;
  const subjectId = row.subjectType === 'member' ? row.subjectId : null;
  const teamIds = row.teamIds.filter((teamId) => !scope.teamId || teamId === scope.teamId);
  const activities = await flatMapAsync(teamIds, (teamId) =>
    database.fetchDocuments(
      buildFigureActivitiesQuery({ ...scope, ...period, teamId, subjectId, countField }),
    ),
  );
  const leadIds = difference(
    activities.map(({ leadId }) => leadId),
    listedIds,
  );
  const fetchLead = (id) => recoverFromDenial(database.fetchDocument('leads', id), null);
  const leads = compact(await mapAsync(leadIds, fetchLead, { concurrency: FETCH_CONCURRENCY }));

  // A manager cannot read the activities that a member had in another team.
  const hasOtherTeam = teamIds.length < row.teamIds.length;
  const unreadActivityCount = hasOtherTeam ? Math.max(0, row[countField] - activities.length) : 0;
  return {
    leads: leads.filter((lead) => isLeadInFigure(lead, figure, utcOffsetMinutes)),
    otherTeamCount: leadIds.length - leads.length + unreadActivityCount,
  };
}
