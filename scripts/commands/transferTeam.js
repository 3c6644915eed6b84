// transfer-team: replaces a team's manager. The previous manager leaves last, so an interrupted
// transfer is completed by running it again.

import { Command } from 'commander';

import { InputError } from '../../domain/inputError.js';
import { readAccounts, readGrantedRoleFields } from '../../functions/src/auth/accounts.js';
import { getDatabase, readDocument, updateDocument } from '../../functions/src/database.js';
import { getMembershipFields } from '../../functions/src/team/membership.js';
import { removeMember } from '../../functions/src/team/removeMember.js';
import {
  buildCreatedAttachmentsQuery,
  buildCreatedOpenTasksQuery,
} from '../createdDocuments.query.js';
import { parsePhoneArgument } from '../phoneArgument.js';
import { replaceCreator } from '../replaceCreator.js';

const HELP_TEXT = `
The new manager must have signed in, be listed in the project's managerPhones, and have no team
or be a prospector in this one. They receive the previous manager's leads, open tasks and brochures.`;

async function replaceManager({ from, to }, transaction) {
  const [previousManager] = await readAccounts(from, transaction);
  if (previousManager?.role !== 'manager' || previousManager.teamId === null) {
    throw new InputError(`--from ${from} does not manage a team.`);
  }
  const team = await readDocument(`teams/${previousManager.teamId}`, transaction);

  const [newManager] = await readAccounts(to, transaction);
  if (!newManager?.displayName)
    throw new InputError(`--to ${to} must sign in and enter a name first.`);
  if (newManager.teamId !== null && newManager.teamId !== team.id) {
    throw new InputError(`--to ${to} must leave the team "${newManager.teamName}" first.`);
  }
  const roleFields = await readGrantedRoleFields(to, transaction);
  if (!roleFields.grantedProjectIds.includes(team.projectId)) {
    throw new InputError(
      `--to ${to} is not in managerPhones of project "${team.projectId}". Run import-project first.`,
    );
  }

  updateDocument(`teams/${team.id}`, { managerId: newManager.id }, transaction);
  updateDocument(
    `users/${newManager.id}`,
    { ...roleFields, ...getMembershipFields(team) },
    transaction,
  );
  return { team, previousManager, newManager };
}

/** Only the creator of a task or brochure can change it, so both follow the manager's role. */
async function transferTasksAndBrochures({ team, previousManager, newManager }) {
  const parameters = { projectId: team.projectId, teamId: team.id, userId: previousManager.id };
  await replaceCreator(buildCreatedOpenTasksQuery(parameters), newManager.id);
  await replaceCreator(buildCreatedAttachmentsQuery(parameters), newManager.id);
}

/** Passes the team managed by the phone number `from` to the phone number `to`. */
export async function transferTeam({ from, to }) {
  if (from === to) throw new InputError(`--from and --to are both ${from}.`);
  const transfer = await getDatabase().runTransaction((transaction) =>
    replaceManager({ from, to }, transaction),
  );
  await transferTasksAndBrochures(transfer);
  const { transferredLeadCount } = await removeMember({
    teamId: transfer.team.id,
    memberId: transfer.previousManager.id,
  });
  return { ...transfer, transferredLeadCount };
}

export const transferTeamCommand = new Command('transfer-team')
  .description('give a team to another manager')
  .requiredOption('--from <phone>', 'the current manager', parsePhoneArgument)
  .requiredOption('--to <phone>', 'the new manager', parsePhoneArgument)
  .addHelpText('after', HELP_TEXT)
  .action(async (options) => {
    const { team, newManager, transferredLeadCount } = await transferTeam(options);
    console.log(`${newManager.displayName} now manages "${team.name}", which has a new invite.`);
    console.log(`Leads transferred: ${transferredLeadCount}`);
  });
