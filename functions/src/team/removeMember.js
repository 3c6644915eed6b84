// Takes a member out of a team, one page of records per transaction. Membership ends in the same
// transaction as the last page, so an interrupted removal can be repeated, and a lead uploaded
// meanwhile is either transferred or denied by the rules.

import { AppError } from '../../../domain/appError.js';
import { readGrantedRoleFields } from '../auth/accounts.js';
import { getDatabase, readDocument, readDocuments, updateDocument } from '../database.js';
import { saveFormerMember } from './formerMembers.js';
import { generateInvite } from './invites.js';
import { readMemberRecords, releaseMemberRecords } from './memberRecords.js';
import { buildTeamUsersQuery } from './teams.query.js';

const NO_MEMBERSHIP_FIELDS = { projectId: null, teamId: null, teamName: null };

async function assertTeamEmpty(teamId, managerLeads, transaction) {
  const users = await readDocuments(buildTeamUsersQuery({ teamId, limit: 2 }), transaction);
  if (users.length > 1) throw new AppError('team:teamNotEmpty', `team ${teamId} has other members`);
  if (managerLeads.length > 0) throw new AppError('team:teamHasLeads', `team ${teamId} has leads`);
}

async function readRecipient(team, { memberId, leadRecipientId }, transaction) {
  const recipient = await readDocument(`users/${leadRecipientId ?? team.managerId}`, transaction);
  if (recipient?.teamId !== team.id || leadRecipientId === memberId) {
    throw new AppError(
      'team:recipientNotInTeam',
      `leadRecipientId ${leadRecipientId} is not another member of team ${team.id}`,
    );
  }
  return recipient;
}

/** Returns the changes that the departure makes to the team document, or null. */
async function prepareTeamChanges(team, { memberId, shouldRegenerateInvite }, transaction) {
  if (memberId === team.managerId)
    return { archivedAt: Date.now(), inviteCode: null, inviteExpiresAt: null };
  return shouldRegenerateInvite ? generateInvite(transaction) : null;
}

/** A role granted to a prospector during their membership takes effect when it ends. */
async function prepareUserChanges(member, transaction) {
  if (member.role !== 'prospector') return NO_MEMBERSHIP_FIELDS;
  return { ...NO_MEMBERSHIP_FIELDS, ...(await readGrantedRoleFields(member.phone, transaction)) };
}

async function removePage(removal, transaction) {
  const { teamId, memberId } = removal;
  const member = await readDocument(`users/${memberId}`, transaction);
  if (member?.teamId !== teamId) return { leadCount: 0, isLastPage: true };

  const team = await readDocument(`teams/${teamId}`, transaction);
  const recipient = await readRecipient(team, removal, transaction);
  const records = await readMemberRecords(removal, transaction);
  if (memberId === team.managerId) await assertTeamEmpty(teamId, records.leads, transaction);

  if (records.isLastPage) {
    const userChanges = await prepareUserChanges(member, transaction);
    const teamChanges = await prepareTeamChanges(team, removal, transaction);
    await saveFormerMember(member, transaction);
    updateDocument(`users/${memberId}`, userChanges, transaction);
    if (teamChanges !== null) updateDocument(`teams/${teamId}`, teamChanges, transaction);
  }
  releaseMemberRecords(records, { memberId, recipient }, transaction);
  return { leadCount: records.leads.length, isLastPage: records.isLastPage };
}

/**
 * Performs `removal`: `{ teamId, memberId, leadRecipientId, shouldRegenerateInvite, pageSize }`.
 * Leads go to the manager unless `leadRecipientId` is set. Removing the manager archives the team.
 */
export async function removeMember(removal) {
  let transferredLeadCount = 0;
  let page;
  do {
    page = await getDatabase().runTransaction((transaction) => removePage(removal, transaction));
    transferredLeadCount += page.leadCount;
  } while (!page.isLastPage);
  return { transferredLeadCount };
}
