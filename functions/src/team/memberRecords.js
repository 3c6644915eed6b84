// The leads, open tasks and active shifts that refer to a departing member.

import { getShiftEndAt } from '../../../domain/shift/shift.js';
import { encodeDocument } from '../../../domain/documentCodec.js';
import { buildTaskRevision } from '../../../domain/task/taskRevision.js';
import { getDatabase, readDocuments, updateDocument } from '../database.js';
import {
  buildMemberActiveShiftsQuery,
  buildMemberLeadsQuery,
  buildMemberOpenTasksQuery,
} from './teams.query.js';

// One page each of leads, tasks, revisions, major accounts and shifts fits the 500 writes of a transaction.
const PAGE_SIZE = 90;

export async function readMemberRecords({ teamId, memberId, pageSize = PAGE_SIZE }, transaction) {
  const parameters = { teamId, userId: memberId, nowMs: Date.now(), limit: pageSize };
  const leads = await readDocuments(buildMemberLeadsQuery(parameters), transaction);
  const tasks = await readDocuments(buildMemberOpenTasksQuery(parameters), transaction);
  const shifts = await readDocuments(buildMemberActiveShiftsQuery(parameters), transaction);
  const isLastPage = [leads, tasks, shifts].every((documents) => documents.length < pageSize);
  return { leads, tasks, shifts, isLastPage };
}

/** A task needs at least one assignee, so the departure of the last one cancels it. */
function getTaskChanges({ assigneeIds, assigneeNames }, memberId) {
  const remainingIds = assigneeIds.filter((id) => id !== memberId);
  if (remainingIds.length === 0) return { status: 'cancelled' };
  return {
    assigneeIds: remainingIds,
    assigneeNames: assigneeNames.filter((name, index) => assigneeIds[index] !== memberId),
  };
}

/** A member who joins again can still upload the check-ins that they queued before leaving. */
function saveTaskRevision(task, replacedAt, transaction) {
  const revision = buildTaskRevision(task, replacedAt);
  if (revision === null) return;
  transaction.create(getDatabase().collection('taskRevisions').doc(), encodeDocument(revision));
}

/** The rules give the right to read and finish a major account to its `createdBy`. */
function transferMajorAccount({ id }, { recipient, updatedAt }, transaction) {
  const owner = { createdBy: recipient.id };
  const assignees = { assigneeIds: [recipient.id], assigneeNames: [recipient.displayName] };
  updateDocument(`tasks/${id}`, { ...owner, ...assignees, updatedAt }, transaction);
  updateDocument(`majorAccounts/${id}`, owner, transaction);
}

/** Updates every record so that `readMemberRecords` no longer returns it. */
export function releaseMemberRecords(
  { leads, tasks, shifts },
  { memberId, recipient },
  transaction,
) {
  const now = Date.now();
  for (const lead of leads) {
    const changes = {
      ownerId: recipient.id,
      ownerName: recipient.displayName,
      updatedAt: Math.max(lead.updatedAt, now),
    };
    updateDocument(`leads/${lead.id}`, changes, transaction);
  }
  // The default recipient is the manager, who is also the member when the team is archived.
  const hasRecipient = recipient.id !== memberId;
  for (const task of tasks) {
    saveTaskRevision(task, now, transaction);
    if (task.type === 'major_account' && hasRecipient) {
      transferMajorAccount(task, { recipient, updatedAt: now }, transaction);
    } else {
      const changes = { ...getTaskChanges(task, memberId), updatedAt: now };
      updateDocument(`tasks/${task.id}`, changes, transaction);
    }
  }
  for (const shift of shifts) {
    const changes = { status: 'ended', endedAt: getShiftEndAt(shift, now) };
    updateDocument(`shifts/${shift.id}`, changes, transaction);
  }
}
