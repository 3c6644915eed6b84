import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { getDatabase, readDocument } from '../../../functions/src/database.js';
import { readDeparture } from '../../../functions/src/team/departures.js';
import { removeMember } from '../../../functions/src/team/removeMember.js';
import { createStaffedProject, createUniqueId, saveDocument } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { createShift } from '../../support/shift/routeFixtures.js';
import { createMajorAccount, createTask } from '../../support/task/taskFixtures.js';

let project;
let team;
let manager;
let prospector;

function removeProspector() {
  return removeMember({
    teamId: team.id,
    memberId: prospector.id,
    pageSize: 2,
  });
}

function createThreeLeads() {
  return Promise.all(Array.from({ length: 3 }, () => createLead(prospector)));
}

async function readOwnerIds(leads) {
  const storedLeads = await Promise.all(leads.map(({ id }) => readDocument(`leads/${id}`)));
  return storedLeads.map(({ ownerId }) => ownerId);
}

function runAfterFirstTransaction(callback) {
  const database = getDatabase();
  const runTransaction = database.runTransaction.bind(database);
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
    const result = await runTransaction(updateFunction);
    await callback();
    return result;
  });
}

function createPastShift(ageInDays) {
  return createShift(prospector, project, { startedAt: Date.now() - ageInDays * DAY_MS });
}

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

afterEach(() => jest.restoreAllMocks());

test('transfers more leads than fit one page', async () => {
  const leads = await createThreeLeads();

  expect(await removeProspector()).toEqual({ transferredLeadCount: 3 });
  expect(await readOwnerIds(leads)).toEqual(Array(3).fill(manager.id));
});

test('records the leads of all pages as one transfer', async () => {
  await createThreeLeads();

  await removeProspector();

  expect(await readDeparture({ teamId: team.id, memberId: prospector.id })).toMatchObject({
    transfers: [{ recipientId: manager.id, leadCount: 3 }],
  });
});

test('completes an interrupted removal when repeated', async () => {
  const leads = await createThreeLeads();
  runAfterFirstTransaction(() => Promise.reject(new Error('Connection lost')));
  await expect(removeProspector()).rejects.toThrow('Connection lost');

  await removeProspector();

  expect(await readOwnerIds(leads)).toEqual(Array(3).fill(manager.id));
});

test('transfers a lead uploaded during the removal', async () => {
  await createThreeLeads();
  // This ID sorts before the page that has already been transferred.
  const id = `-${createUniqueId()}`;
  runAfterFirstTransaction(() => createLead(prospector, { id }));

  await removeProspector();

  expect(await readOwnerIds([{ id }])).toEqual([manager.id]);
});

test("does not decrease a lead's updatedAt", async () => {
  const { id, updatedAt } = await createLead(prospector, { updatedAt: Date.now() + HOUR_MS });

  await removeProspector();

  expect(await readDocument(`leads/${id}`)).toMatchObject({ ownerId: manager.id, updatedAt });
});

test('takes the member off an open task', async () => {
  const task = await createTask(manager, [prospector, manager]);

  await removeProspector();

  expect(await readDocument(`tasks/${task.id}`)).toMatchObject({
    status: 'open',
    assigneeIds: [manager.id],
    assigneeNames: [manager.displayName],
  });
});

test('cancels an open task that has no other assignee', async () => {
  const task = await createTask(manager, [prospector]);

  await removeProspector();

  expect(await readDocument(`tasks/${task.id}`)).toMatchObject({ status: 'cancelled' });
});

test('keeps the assignees of a finished task', async () => {
  const task = await createTask(manager, [prospector, manager], { status: 'done' });

  await removeProspector();

  expect(await readDocument(`tasks/${task.id}`)).toEqual(task);
});

test('does not cancel a task whose window has ended', async () => {
  const task = await createTask(manager, [prospector], { endAt: Date.now() - HOUR_MS });

  await removeProspector();

  expect(await readDocument(`tasks/${task.id}`)).toEqual(task);
});

describe('a major account', () => {
  test('passes to the recipient of the leads while it is open', async () => {
    const { id } = await createMajorAccount(prospector);

    await removeProspector();

    expect(await readDocument(`majorAccounts/${id}`)).toMatchObject({ createdBy: manager.id });
    expect(await readDocument(`tasks/${id}`)).toMatchObject({
      status: 'open',
      createdBy: manager.id,
      assigneeIds: [manager.id],
      assigneeNames: [manager.displayName],
    });
  });

  test('keeps its owner once it is finished', async () => {
    const openTask = await createMajorAccount(prospector);
    const task = await saveDocument('tasks', { ...openTask, status: 'done' });

    await removeProspector();

    expect(await readDocument(`tasks/${task.id}`)).toEqual(task);
  });

  test('is cancelled when the manager who received it closes the team', async () => {
    const { id } = await createMajorAccount(prospector);
    await removeProspector();

    await removeMember({ teamId: team.id, memberId: manager.id });

    expect(await readDocument(`tasks/${id}`)).toMatchObject({ status: 'cancelled' });
  });
});

test('ends the active shift', async () => {
  const { id, expiresAt } = await createShift(prospector, project);

  await removeProspector();

  const shift = await readDocument(`shifts/${id}`);
  expect(shift.status).toBe('ended');
  expect(shift.endedAt).toBeLessThan(expiresAt);
});

test('ends an expired shift at its expiry', async () => {
  const { id, expiresAt } = await createPastShift(1);

  await removeProspector();

  expect(await readDocument(`shifts/${id}`)).toMatchObject({ status: 'ended', endedAt: expiresAt });
});

describe('the former member document', () => {
  function readFormerMember() {
    return readDocument(`formerMembers/${team.id}_${prospector.id}`);
  }

  test('expires 90 days after the last shift', async () => {
    await createPastShift(9);
    const { startedAt } = await createPastShift(2);

    await removeProspector();

    expect(await readFormerMember()).toMatchObject({ expiresAt: startedAt + 90 * DAY_MS });
  });

  test('is not created for a member without a shift', async () => {
    await removeProspector();

    expect(await readFormerMember()).toBeNull();
  });
});
