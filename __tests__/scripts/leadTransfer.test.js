import { transferLeads } from '../../scripts/commands/transferLeads.js';
import { readLead } from '../support/erp/erpFixtures.js';
import { createStaffedProject, createTeam, createUniquePhone } from '../support/fixtures.js';
import { readEvents, readReservation } from '../support/lead/leadEventSteps.js';
import { createLead } from '../support/lead/leadFixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

let project, manager, prospector, lead;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  lead = await createLead(prospector);
});

function transfer(options) {
  return transferLeads({
    customerPhones: [lead.phone],
    to: manager.phone,
    isConfirmed: true,
    ...options,
  });
}

test('the command transfers the named lead', async () => {
  const commandArguments = [lead.phone, '--to', manager.phone, '--yes'];

  const { exitCode } = await runAdminCommand(['transfer-leads', ...commandArguments]);

  expect(exitCode).toBe(0);
  expect(await readLead(lead)).toMatchObject({ ownerId: manager.id, createdBy: prospector.id });
});

test('nothing is written without confirmation', async () => {
  const { leads } = await transfer({ isConfirmed: false });

  expect(leads).toMatchObject([{ id: lead.id }]);
  expect(await readLead(lead)).toMatchObject({ ownerId: prospector.id });
});

test('a repeated transfer leaves one event, without an author', async () => {
  await transfer();

  await transfer();

  expect(await readEvents(lead)).toMatchObject([{ status: 'handedOver', authorId: null }]);
});

test("a transfer to another team moves the lead and its reservation, not the creator's team", async () => {
  const { team, manager: recipient } = await createTeam(project, { name: 'West Team' });

  await transfer({ to: recipient.phone });

  expect(await readLead(lead)).toMatchObject({ teamId: team.id, createdByTeamId: lead.teamId });
  expect(await readReservation(lead)).toMatchObject({
    teamId: team.id,
    teamName: prospector.teamName,
  });
});

test("--from transfers all of a member's leads", async () => {
  const leads = [lead, await createLead(prospector)];

  await transfer({ customerPhones: [], from: prospector.phone });

  const expected = { ownerId: manager.id };
  expect(await Promise.all(leads.map(readLead))).toMatchObject([expected, expected]);
});

test('one unknown number stops the whole transfer', async () => {
  const phone = createUniquePhone();

  await expect(transfer({ customerPhones: [lead.phone, phone] })).rejects.toThrow(phone);

  expect(await readLead(lead)).toMatchObject({ ownerId: prospector.id });
});

test('a recipient without a team is refused', async () => {
  await expect(transfer({ to: createUniquePhone() })).rejects.toThrow('not a member of a team');
});

test('numbers together with --from are refused', async () => {
  await expect(transfer({ from: prospector.phone })).rejects.toThrow('Give either');
});
