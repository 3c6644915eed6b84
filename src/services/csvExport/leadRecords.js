// Adds what the lead export shows and a stored lead lacks.

import { mapAsync } from 'es-toolkit/array/mapAsync';

import { getLatestFollowUpFields } from '../../../domain/lead/latestFollowUp.js';
import { getStageCredit, isLeadCounted } from '../../../domain/lead/leadCredit.js';
import { ERP_STATUSES } from '../../../domain/lead/leadStatus.js';
import { buildFollowUpsQuery } from '../queries/leads.query.js';
import { fetchMajorAccountNames } from '../task/majorAccountNames.js';
import { fetchReadableTeams } from '../team/fetchReadableTeams.js';
import { fetchNameResolver } from './memberNames.js';

const FETCH_CONCURRENCY = 10;

/**
 * Returns `buildRecords(leads)`. A lead receives its latest follow-up moments after the upload, so
 * the follow-ups are read for `queuedLeadIds` and for a lead whose owner has made a later one.
 */
export async function createLeadRecordBuilder({ database, profile, queuedLeadIds }) {
  const [majorAccountNames, teams, getName] = await Promise.all([
    fetchMajorAccountNames(database, profile),
    fetchReadableTeams(database, profile),
    fetchNameResolver(database, profile),
  ]);

  async function fetchLatestFields(lead) {
    const isOutdated = lead.lastFollowUpAt > (lead.latestFollowUpAt ?? 0);
    if (!isOutdated && !queuedLeadIds.has(lead.id)) return {};
    const query = buildFollowUpsQuery({ scope: profile, leadId: lead.id });
    return getLatestFollowUpFields(lead, await database.fetchDocuments(query));
  }

  function getCreditedNames(lead) {
    const entries = ERP_STATUSES.map((stage) => {
      const credit = isLeadCounted(lead) ? getStageCredit(lead, stage) : null;
      return [`${stage}CreditName`, credit && getName(credit.memberId, credit.memberName)];
    });
    return Object.fromEntries(entries);
  }

  async function buildRecord(lead) {
    const { latestFollowUp, latestFollowUpAt } = { ...lead, ...(await fetchLatestFields(lead)) };
    return {
      ...lead,
      latestFollowUpAt,
      latestFollowUp: latestFollowUp && {
        ...latestFollowUp,
        authorName: getName(latestFollowUp.authorId, latestFollowUp.authorName),
      },
      ownerName: getName(lead.ownerId, lead.ownerName),
      createdByName: getName(lead.createdBy, lead.createdByName),
      ...getCreditedNames(lead),
      teamName: teams.find(({ id }) => id === lead.teamId)?.name,
      sourceTaskTitle: majorAccountNames.get(lead.sourceTaskId) ?? lead.sourceTaskTitle,
    };
  }

  return (leads) => mapAsync(leads, buildRecord, { concurrency: FETCH_CONCURRENCY });
}
