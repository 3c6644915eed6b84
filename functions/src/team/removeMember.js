// Takes a member out of a team, one page of records per transaction. Membership ends in the same
// transaction as the last page, so an interrupted removal can be repeated, and a lead uploaded
// meanwhile is either transferred or denied by the rules.

import { AppError } from '../../../domain/appError.js';
import { readGrantedRoleFields } from '../auth/accounts.js';
import { getDatabase, readDocument, readDocuments, updateDocument } from '../database.js';
import { addTransfer, readDeparture, saveDeparture } from './departures.js';
import { saveFormerMember } from './formerMembers.js';
import { saveInviteCutoff } from './inviteCutoffs.js';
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
async function prepareTeamChanges(team, { memberId, isVoluntary }, transaction) {
  if (memberId === team.managerId)
    return { archivedAt: Date.now(), inviteCode: null, inviteExpiresAt: null };
  return isVoluntary ? null : generateInvite(transaction);
}

/** A role granted to a prospector during their membership takes effect when it ends. */
async function prepareUserChanges(member, transaction) {
  if (member.role !== 'prospector') return NO_MEMBERSHIP_FIELDS;
  return { ...NO_MEMBERSHIP_FIELDS, ...(await readGrantedRoleFields(member.phone, transaction)) };
}

/** Someone who leaves just before their removal must not return with an invite that they know. */
async function removeDepartedMember(removal, { member, team, departure }, transaction) {
  const cutoffAt = Date.now();
  updateDocument(`teams/${team.id}`, await generateInvite(transaction), transaction);
  saveInviteCutoff({ phone: member.phone, projectId: team.projectId, cutoffAt }, transaction);
  saveDeparture(removal, { ...departure, status: 'removedAfterLeaving' }, transaction);
}

/** Returns the departure's status. It reads, so it must precede every other write. */
async function endMembership(removal, { member, team }, transaction) {
  // Taken before the new invite is issued, so that the manager can invite the member back with it.
  const cutoffAt = Date.now();
  const userChanges = await prepareUserChanges(member, transaction);
  const teamChanges = await prepareTeamChanges(team, removal, transaction);
  await saveFormerMember(member, transaction);
  updateDocument(`users/${member.id}`, userChanges, transaction);
  if (teamChanges !== null) updateDocument(`teams/${team.id}`, teamChanges, transaction);
  if (removal.isVoluntary) return 'left';
  saveInviteCutoff({ phone: member.phone, projectId: team.projectId, cutoffAt }, transaction);
  return 'removed';
}

async function removePage(removal, transaction) {
  const { teamId, memberId } = removal;
  const member = await readDocument(`users/${memberId}`, transaction);
  const team = await readDocument(`teams/${teamId}`, transaction);
  const departure = await readDeparture(removal, transaction);
  if (member?.teamId !== teamId) {
    if (member !== null && departure?.status === 'left' && !removal.isVoluntary) {
      await removeDepartedMember(removal, { member, team, departure }, transaction);
    }
    return { leadCount: 0, isLastPage: true };
  }

  const recipient = await readRecipient(team, removal, transaction);
  const records = await readMemberRecords(removal, transaction);
  if (memberId === team.managerId) await assertTeamEmpty(teamId, records.leads, transaction);

  const status = records.isLastPage
    ? await endMembership(removal, { member, team }, transaction)
    : 'inProgress';
  releaseMemberRecords(records, { memberId, recipient }, transaction);
  const transfers = addTransfer(departure, recipient, records.leads.length);
  saveDeparture(removal, { status, transfers }, transaction);
  return { leadCount: records.leads.length, isLastPage: records.isLastPage };
}

/**
 * Performs `removal`: `{ teamId, memberId, leadRecipientId, isVoluntary, pageSize }`.
 * Leads go to the manager unless `leadRecipientId` is set. Removing the manager archives the team.
 * Unless `isVoluntary`, the invite is replaced and no earlier one admits the member.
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
