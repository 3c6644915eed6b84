import { readDocument } from '../../../functions/src/database.js';
import { removeMember } from '../../../functions/src/team/removeMember.js';
import { createMember, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import {
  MAJOR_ACCOUNT_VALUES,
  addTestCheckIn,
  createMajorAccount,
} from '../../support/task/taskFixtures.js';

const DENIAL = { code: 'permission-denied' };

let users;
let task;

beforeEach(async () => {
  const { team, manager, prospector } = await createStaffedProject();
  users = { manager, previousOwner: prospector, colleague: await createMember(team) };
  task = await createMajorAccount(prospector);
});

async function transferMajorAccount(recipient) {
  const { id: memberId, teamId } = users.previousOwner;
  await removeMember({ teamId, memberId, leadRecipientId: recipient.id });
  task = await readDocument(`tasks/${task.id}`);
}

describe.each(['colleague', 'manager'])('a %s who received the major account', (userKey) => {
  let services;

  beforeEach(async () => {
    await transferMajorAccount(users[userKey]);
    services = await startServices({ user: users[userKey] });
  });

  test('can read its contact', async () => {
    const majorAccount = await services.database.fetchDocument('majorAccounts', task.id);

    expect(majorAccount.contact).toBe('Ms Qian, HR');
  });

  test('can edit it', async () => {
    await services.tasks.updateMajorAccount(
      task.id,
      { ...MAJOR_ACCOUNT_VALUES, companyName: 'Haitong Cloud' },
      [MAJOR_ACCOUNT_VALUES],
    );

    expect(await readDocument(`tasks/${task.id}`)).toMatchObject({ title: 'Haitong Cloud' });
  });

  test('can finish it', async () => {
    await services.tasks.closeTasks([task.id], 'done');

    expect(await readDocument(`tasks/${task.id}`)).toMatchObject({ status: 'done' });
  });
});

test('a colleague who received the major account can check in to it', async () => {
  await transferMajorAccount(users.colleague);
  const services = await startServices({ user: users.colleague });
  await startShift(services);

  const id = await addTestCheckIn(services, task);
  await waitForEmptyQueue(services);

  expect(await readDocument(`checkIns/${id}`)).toMatchObject({ userId: users.colleague.id });
});

describe('the previous owner, after joining again,', () => {
  let services;

  beforeEach(async () => {
    await transferMajorAccount(users.colleague);
    services = await startServices({ user: await saveDocument('users', users.previousOwner) });
  });

  test('cannot read the major account', async () => {
    const read = services.database.fetchDocument('majorAccounts', task.id);

    await expect(read).rejects.toMatchObject(DENIAL);
  });

  test('cannot finish the major account', async () => {
    const write = services.database.commitBatch((writer) =>
      writer.update('tasks', { id: task.id, status: 'done' }),
    );

    await expect(write).rejects.toMatchObject(DENIAL);
  });
});
