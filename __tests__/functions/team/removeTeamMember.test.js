import { readDocument } from '../../../functions/src/database.js';
import { buildCallableError, saveGrant } from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import {
  NO_MEMBERSHIP,
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';

let project;
let team;
let manager;
let prospector;

function leaveTeam(user) {
  return callFunction(user, 'removeTeamMember', { memberId: user.id });
}

function removeProspector(caller, leadRecipientId) {
  return callFunction(caller, 'removeTeamMember', { memberId: prospector.id, leadRecipientId });
}

enableCloudFunctions();

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

describe('a prospector who leaves', () => {
  test('has no team or project', async () => {
    await leaveTeam(prospector);

    expect(await readDocument(`users/${prospector.id}`)).toEqual({
      ...prospector,
      ...NO_MEMBERSHIP,
    });
  });

  test('passes leads to the manager', async () => {
    const lead = await createLead(prospector);

    await leaveTeam(prospector);

    expect(await readDocument(`leads/${lead.id}`)).toMatchObject({
      ownerId: manager.id,
      ownerName: manager.displayName,
    });
  });

  test('remains the creator of those leads', async () => {
    const lead = await createLead(prospector);

    await leaveTeam(prospector);

    expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ createdBy: prospector.id });
  });

  test('does not change the invite', async () => {
    await leaveTeam(prospector);

    expect(await readDocument(`teams/${team.id}`)).toEqual(team);
  });

  test('receives a role that was granted meanwhile', async () => {
    await saveGrant({ projectId: project.id, phone: prospector.phone, role: 'director' });

    await leaveTeam(prospector);

    expect(await readDocument(`users/${prospector.id}`)).toMatchObject({
      role: 'director',
      projectId: project.id,
      teamId: null,
    });
  });

  test('can retry', async () => {
    await leaveTeam(prospector);

    expect(await leaveTeam(prospector)).toEqual({ transferredLeadCount: 0 });
  });

  test('cannot choose the recipient', async () => {
    const teammate = await createMember(team);

    await expect(removeProspector(prospector, teammate.id)).rejects.toMatchObject(
      buildCallableError('team:notManager'),
    );
  });
});

describe('a removal', () => {
  test('passes leads to the chosen member', async () => {
    const lead = await createLead(prospector);
    const teammate = await createMember(team, { displayName: 'Sun Hao' });

    await removeProspector(manager, teammate.id);

    expect(await readDocument(`leads/${lead.id}`)).toMatchObject({
      ownerId: teammate.id,
      ownerName: 'Sun Hao',
    });
  });

  test('voids the invite that the member knows', async () => {
    await removeProspector(manager);

    await expect(
      callFunction(prospector, 'joinTeam', { code: team.inviteCode }),
    ).rejects.toMatchObject(buildCallableError('team:inviteInvalid'));
  });

  test('keeps the new invite on a retry', async () => {
    await removeProspector(manager);
    const updatedTeam = await readDocument(`teams/${team.id}`);

    await removeProspector(manager);

    expect(await readDocument(`teams/${team.id}`)).toEqual(updatedTeam);
  });

  test('reports the first recipient when it is repeated with another', async () => {
    await createLead(prospector);
    const teammate = await createMember(team, { displayName: 'Sun Hao' });
    await removeProspector(manager, teammate.id);

    expect(await removeProspector(manager, manager.id)).toEqual({
      hasLeft: false,
      transfers: [{ recipientId: teammate.id, recipientName: 'Sun Hao', leadCount: 1 }],
    });
  });

  test('reports that the member had left, and that the manager has their leads', async () => {
    await createLead(prospector);
    const teammate = await createMember(team);
    await leaveTeam(prospector);

    expect(await removeProspector(manager, teammate.id)).toMatchObject({
      hasLeft: true,
      transfers: [{ recipientId: manager.id, leadCount: 1 }],
    });
  });

  test('refuses a recipient in another team', async () => {
    const { manager: otherManager } = await createTeam(project);

    await expect(removeProspector(manager, otherManager.id)).rejects.toMatchObject(
      buildCallableError('team:recipientNotInTeam'),
    );
  });

  test('refuses the removed member as recipient', async () => {
    await expect(removeProspector(manager, prospector.id)).rejects.toMatchObject(
      buildCallableError('team:recipientNotInTeam'),
    );
  });

  test('is refused to a teammate', async () => {
    const teammate = await createMember(team);

    await expect(removeProspector(teammate)).rejects.toMatchObject(
      buildCallableError('team:notManager'),
    );
  });

  test('is refused to a director', async () => {
    const director = await createDirector(project);

    await expect(removeProspector(director)).rejects.toMatchObject(
      buildCallableError('team:notManager'),
    );
  });

  test("is refused to another team's manager", async () => {
    const { manager: otherManager } = await createTeam(project);

    await expect(removeProspector(otherManager)).rejects.toMatchObject(
      buildCallableError('team:memberNotInTeam'),
    );
  });
});

describe('a manager who leaves', () => {
  test('is refused while the team has members', async () => {
    await expect(leaveTeam(manager)).rejects.toMatchObject(buildCallableError('team:teamNotEmpty'));
  });

  test('is refused while the team has leads', async () => {
    await createLead(prospector);
    await leaveTeam(prospector);

    await expect(leaveTeam(manager)).rejects.toMatchObject(buildCallableError('team:teamHasLeads'));
  });

  test('archives an empty team', async () => {
    await leaveTeam(prospector);

    await leaveTeam(manager);

    expect(await readDocument(`teams/${team.id}`)).toMatchObject({
      archivedAt: expect.any(Number),
      inviteCode: null,
      inviteExpiresAt: null,
    });
  });

  test('remains a manager of the granted projects', async () => {
    await leaveTeam(prospector);

    await leaveTeam(manager);

    expect(await readDocument(`users/${manager.id}`)).toEqual({ ...manager, ...NO_MEMBERSHIP });
  });
});
