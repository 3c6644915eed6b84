import { range } from 'es-toolkit/math';
import { getAuth } from 'firebase/auth';

import { AppError } from '../../../domain/appError.js';
import { getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { readDocument, readDocuments } from '../../../functions/src/database.js';
import { createRestFirestore } from '../../../src/services/firebase/restFirestore.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import {
  createUniqueId,
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addFollowUp,
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import {
  MAJOR_ACCOUNT_VALUES,
  addTestCheckIn,
  createTask,
} from '../../support/task/taskFixtures.js';

let project;
let lead;
let westTeam;
let westManager;
let services;

beforeEach(async () => {
  const staffedProject = await createStaffedProject();
  project = staffedProject.project;
  lead = await createLead(staffedProject.prospector, { notes: 'Budget of 4 million' });
  ({ team: westTeam, manager: westManager } = await createTeam(project, { name: 'West Team' }));
  services = await startServices({
    user: await createMember(westTeam, { displayName: 'Huang Lei' }),
  });
});

function getRegistration() {
  return {
    teamName: 'East Team',
    createdBy: lead.createdBy,
    createdByName: 'Li Na',
    createdAt: lead.createdAt,
  };
}

function readFollowUps() {
  return readDocuments({ collection: 'followUps', filters: [['leadId', '==', lead.id]] });
}

describe('a lookup by phone', () => {
  test('tells a prospector of another team only the registration', async () => {
    expect(await services.leads.fetchLeadByPhone(lead.phone)).toEqual({
      id: lead.id,
      isRestricted: true,
      ...getRegistration(),
    });
  });

  test('tells the manager of another team only the registration', async () => {
    const { leads } = await startServices({ user: westManager });

    expect(await leads.fetchLeadByPhone(lead.phone)).toEqual({
      id: lead.id,
      isRestricted: true,
      ...getRegistration(),
    });
  });

  test('gives a director the lead', async () => {
    const { leads } = await startServices({ user: await createDirector(project) });

    expect(await leads.fetchLeadByPhone(lead.phone)).toMatchObject({ notes: lead.notes });
  });

  test('of 1,000 numbers in one request returns only registrations', async () => {
    const { getName, post } = createRestFirestore(
      getAuth(services.firebaseApp),
      services.backendConfig,
    );
    const phones = [lead.phone, ...range(999).map((index) => String(12_000_000_000 + index))];
    const documents = phones.map((phone) =>
      getName('leadPhones', getLeadPhoneId({ projectId: project.id, phone })),
    );

    const results = await post('batchGet', { documents }, { timeoutMs: 20_000 });

    expect(results.flatMap(({ found }) => Object.keys(found?.fields ?? {})).sort()).toEqual(
      ['leadId', 'projectId', 'teamId', ...Object.keys(getRegistration())].sort(),
    );
  });

  test('does not open the lead that it names', async () => {
    const { id } = await services.leads.fetchLeadByPhone(lead.phone);

    await expect(services.database.fetchDocument('leads', id)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe("notes for another team's lead", () => {
  beforeEach(() => services.device.network.setIsOnline(false));

  test('upload from a rejected duplicate', async () => {
    await addLead(services, { phone: lead.phone, notes: 'Wants a garden' });
    await uploadQueue(services);

    await services.leadMerge.mergeDuplicate(
      getQueueItems(services)[0],
      await services.leads.fetchLeadByPhone(lead.phone),
    );
    await uploadQueue(services);

    expect(await readFollowUps()).toMatchObject([
      { authorName: 'Huang Lei', note: expect.stringContaining('Wants a garden') },
    ]);
  });

  test('upload once when the reply is lost', async () => {
    const { commitBatch } = services.database;
    jest.spyOn(services.database, 'commitBatch').mockImplementationOnce(async (addWrites) => {
      await commitBatch(addWrites);
      throw new AppError('common:unreachable', 'ECONNRESET');
    });
    await addFollowUp(services, { leadId: lead.id });

    await uploadQueue(services);

    expect(getUploadStates(services)).toEqual(['uploaded']);
    expect(await readFollowUps()).toHaveLength(1);
  });

  test('are kept with the reason when the lead was deleted meanwhile', async () => {
    await addFollowUp(services, { leadId: lead.id });
    await updateFields(`leads/${lead.id}`, { deleted: true });

    await uploadQueue(services);

    expect(getQueueItems(services)).toMatchObject([{ rejection: { reason: 'queue:leadDeleted' } }]);
  });
});

describe('after a move to another team', () => {
  beforeEach(() => services.device.network.setIsOnline(false));

  test('an edit of a lead that stayed behind says so', async () => {
    await services.leads.editLead(lead, { ...lead, intention: 'C' });

    await uploadQueue(services);

    expect(getQueueItems(services)).toMatchObject([
      { rejection: { reason: 'queue:leadInFormerTeam' } },
    ]);
  });

  test('a lead whose reply was lost counts as uploaded', async () => {
    await addLead(services, { id: lead.id, phone: lead.phone });

    await uploadQueue(services);

    expect(getUploadStates(services)).toEqual(['uploaded']);
  });
});

describe('a record queued before its author changed their name', () => {
  // No listener delivers the new name, as in a headless start.
  async function renameAndUpload() {
    const { getState } = services.session.store;
    const staleState = getState();
    jest.spyOn(services.session.store, 'getState').mockReturnValue(staleState);
    await updateFields(`users/${staleState.userId}`, { displayName: 'Huang Xiaolei' });
    await uploadQueue(services);
  }

  beforeEach(() => services.device.network.setIsOnline(false));

  test('uploads as a lead and its registration with the new name', async () => {
    const leadId = await addLead(services);

    await renameAndUpload();

    const storedLead = await readDocument(`leads/${leadId}`);
    expect(storedLead).toMatchObject({
      ownerName: 'Huang Xiaolei',
      createdByName: 'Huang Xiaolei',
    });
    expect(await readDocument(`leadPhones/${getLeadPhoneId(storedLead)}`)).toMatchObject({
      createdByName: 'Huang Xiaolei',
      teamName: 'West Team',
    });
  });

  test('uploads as a follow-up with the new name', async () => {
    await addFollowUp(services, { leadId: lead.id });

    await renameAndUpload();

    expect(await readFollowUps()).toMatchObject([{ authorName: 'Huang Xiaolei' }]);
  });

  test('uploads as a shift, a major account and a check-in with the new name', async () => {
    const { profile } = services.session.store.getState();
    const task = await createTask(westManager, [profile], { mode: 'checkin' });
    await startShift(services);
    await addTestCheckIn(services, task);
    await services.tasks.addMajorAccount(createUniqueId(), MAJOR_ACCOUNT_VALUES);

    await renameAndUpload();

    const readOwnDocuments = (collection, fieldName) =>
      readDocuments({ collection, filters: [[fieldName, '==', profile.id]] });
    expect(await readOwnDocuments('shifts', 'userId')).toMatchObject([
      { userName: 'Huang Xiaolei' },
    ]);
    expect(await readOwnDocuments('checkIns', 'userId')).toMatchObject([
      { userName: 'Huang Xiaolei' },
    ]);
    expect(await readOwnDocuments('tasks', 'createdBy')).toMatchObject([
      { assigneeNames: ['Huang Xiaolei'] },
    ]);
  });
});
