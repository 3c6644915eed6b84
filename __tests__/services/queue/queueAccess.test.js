import { noop } from 'es-toolkit/function';

import { readDocument } from '../../../functions/src/database.js';
import { getMembershipFields } from '../../../functions/src/team/membership.js';
import {
  NO_MEMBERSHIP,
  createProject,
  createSignInToken,
  createStaffedProject,
  createTeam,
  saveDocument,
} from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addFollowUp,
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { readShiftDocuments, startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let project;
let team;
let prospector;
let services;

beforeEach(async () => {
  ({ project, team, prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
  services.device.network.setIsOnline(false);
});

async function setMembership(membership) {
  await saveDocument('users', { ...prospector, ...membership });
  await uploadQueue(services);
  await waitUntil(() => services.session.store.getState().profile.teamId === membership.teamId);
  await services.tracker.syncTrackingState();
  await waitForEmptyQueue(services);
}

function rejoinTeam() {
  return setMembership(getMembershipFields(team));
}

async function joinNewTeam(teamProject) {
  const { team: newTeam } = await createTeam(teamProject);
  await setMembership(getMembershipFields(newTeam));
  return newTeam;
}

describe('a lead that was rejected after a removal', () => {
  let leadPath;

  beforeEach(async () => {
    const leadId = await addLead(services);
    await addFollowUp(services, { leadId, note: 'Called' });
    leadPath = `leads/${leadId}`;
    await setMembership(NO_MEMBERSHIP);
  });

  test('uploads with its follow-up when the user joins the team again', async () => {
    await rejoinTeam();

    expect(await readDocument(leadPath)).toMatchObject({ lastFollowUpNote: 'Called' });
  });

  test('uploads into another team of its project', async () => {
    const newTeam = await joinNewTeam(project);

    expect(await readDocument(leadPath)).toMatchObject({ teamId: newTeam.id });
  });

  test('uploads after a restart when the user joined on another phone', async () => {
    await services.stop();
    await saveDocument('users', prospector);

    await startServices({ device: services.device });

    await waitUntil(() => readDocument(leadPath));
    expect(await readDocument(leadPath)).toMatchObject({ ownerId: prospector.id });
  });

  describe('when the user joins another project', () => {
    beforeEach(async () => {
      await joinNewTeam(await createProject());
    });

    test('stays on the phone', async () => {
      expect(getUploadStates(services)).toEqual(['rejected', 'pending']);
      expect(await readDocument(leadPath)).toBeNull();
    });

    test('blocks no later lead after Retry', async () => {
      await services.queue.retry(getQueueItems(services));

      await addLead(services);
      await services.queue.flush();

      expect(getUploadStates(services)).toEqual(['rejected', 'pending', 'uploaded']);
    });

    test('uploads into its own project when the user returns', async () => {
      await rejoinTeam();

      expect(await readDocument(leadPath)).toMatchObject({ projectId: project.id });
    });
  });
});

describe('a shift that was rejected after a removal', () => {
  let shift;

  beforeEach(async () => {
    shift = await startShift(services);
    await setMembership(NO_MEMBERSHIP);
  });

  test('uploads its points when the user joins the team again', async () => {
    await rejoinTeam();

    expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(1);
  });

  test('is uploaded as ended', async () => {
    await rejoinTeam();

    expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({ status: 'ended' });
  });

  test('still names the lost team after Retry in another team', async () => {
    await joinNewTeam(project);

    await services.queue.retry(getQueueItems(services));

    expect(getQueueItems(services)[0].rejection.reason).toBe('queue:noAccess');
  });
});

test('a lead that is denied before the profile has loaded stays pending', async () => {
  await addLead(services, { phone: (await createLead(prospector)).phone });
  await services.session.signOut();
  jest.spyOn(services.listeners, 'listenToDocument').mockReturnValue(noop);
  services.device.network.setIsOnline(true);

  await services.session.signInWithToken(await createSignInToken(prospector));
  await services.queue.flush();

  expect(getQueueItems(services)).toMatchObject([{ uploaded: false, rejection: null }]);
});
