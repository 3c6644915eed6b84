import { AppError } from '../../../domain/appError.js';
import { encodeDocument } from '../../../domain/documentCodec.js';
import { createTeamSchema } from '../../../domain/team/team.js';
import { buildActiveTeamsQuery } from '../../../domain/team/teams.query.js';
import { defineCallable } from '../callable.js';
import { getDatabase, readDocument, readDocuments, updateDocument } from '../database.js';
import { generateInvite } from './invites.js';
import { assertCanEnterTeam, getMembershipFields } from './membership.js';

function assertProjectGranted(user, projectId) {
  if (user.role !== 'manager') {
    throw new AppError('team:notManager', `role must be manager, received ${user.role}`);
  }
  if (!user.grantedProjectIds.includes(projectId)) {
    throw new AppError('team:projectNotGranted', 'projectId is not in grantedProjectIds');
  }
}

/** Rankings and team pickers identify a team by its name alone. */
async function assertNameUnused({ name, projectId }, transaction) {
  const teams = await readDocuments(buildActiveTeamsQuery({ projectId }), transaction);
  if (teams.some((team) => team.name.toLowerCase() === name.toLowerCase())) {
    throw new AppError('team:nameTaken', 'An active team of projectId already has this name');
  }
}

export const createTeam = defineCallable(
  { inputSchema: createTeamSchema },
  ({ input: { name, projectId }, caller }) =>
    getDatabase().runTransaction(async (transaction) => {
      // Reading the caller again in the transaction serializes concurrent requests.
      const manager = await readDocument(`users/${caller.id}`, transaction);
      assertProjectGranted(manager, projectId);
      const isRetry = manager.projectId === projectId && manager.teamName === name;
      if (isRetry) return { teamId: manager.teamId };
      assertCanEnterTeam(manager);
      await assertNameUnused({ name, projectId }, transaction);

      const reference = getDatabase().collection('teams').doc();
      const team = {
        id: reference.id,
        projectId,
        name,
        managerId: manager.id,
        ...(await generateInvite(transaction)),
        createdAt: Date.now(),
        archivedAt: null,
      };
      transaction.create(reference, encodeDocument(team));
      updateDocument(`users/${manager.id}`, getMembershipFields(team), transaction);
      return { teamId: team.id };
    }),
);
