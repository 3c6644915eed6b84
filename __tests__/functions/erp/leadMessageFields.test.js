import { updateFields } from '../../support/auth/accountFixtures.js';
import { readFakeErp } from '../../support/erp/erpClient.js';
import { createPushSettings, pushNewLead } from '../../support/erp/erpFixtures.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { createMajorAccount } from '../../support/task/taskFixtures.js';

let project, prospector;

beforeEach(async () => {
  ({ project, prospector } = await createStaffedProject());
});

async function pushAndReadMessage(lead) {
  await pushNewLead(lead, createPushSettings());
  return (await readFakeErp(project)).messages[0].data;
}

test('names a renamed major account by its current name', async () => {
  const sourceTask = await createMajorAccount(prospector);
  const lead = await createLead(prospector, { sourceTask });
  await updateFields(`tasks/${sourceTask.id}`, { title: 'Haitong Cloud' });

  expect(await pushAndReadMessage(lead)).toMatchObject({ sourceTaskTitle: 'Haitong Cloud' });
});

test('gives the reason of a lost lead', async () => {
  const lead = await createLead(prospector, { fieldStatus: 'lost', lostReason: 'overBudget' });

  expect(await pushAndReadMessage(lead)).toMatchObject({ lostReason: 'overBudget' });
});
