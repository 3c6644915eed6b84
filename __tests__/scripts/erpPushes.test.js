import { handleFollowUpCreate, runDueJobs } from '../../functions/src/erp/pushHandlers.js';
import { setErpFailureMode } from '../support/erp/erpClient.js';
import {
  createProjectWithLead,
  createPushSettings,
  pushNewLead,
  readJob,
  readLead,
  readMessageTypes,
} from '../support/erp/erpFixtures.js';
import { isolateDatabasePerTest } from '../support/isolateDatabasePerTest.js';
import { createFollowUp } from '../support/lead/leadFixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

const REFUSAL = { type: 'status', status: 422, message: 'Unknown sales channel' };
const NO_FAILURE = { type: 'none' };

// The command schedules jobs by the real clock.
const settings = { ...createPushSettings(), getNowMs: Date.now };

isolateDatabasePerTest();

async function createPushedLead(failureMode) {
  const { project, lead } = await createProjectWithLead();
  await setErpFailureMode(project, failureMode);
  await pushNewLead(lead, settings);
  await setErpFailureMode(project, NO_FAILURE);
  return { project, lead };
}

describe('erp-pushes list', () => {
  test('prints a refused lead with the reason', async () => {
    const { lead } = await createPushedLead(REFUSAL);

    const { stdout } = await runAdminCommand(['erp-pushes', 'list']);

    expect(stdout).toContain(`lead ${lead.id}: Unknown sales channel (HTTP 422)`);
  });

  test('prints the number of queued leads', async () => {
    await createPushedLead({ type: 'status', status: 503 });

    const { stdout } = await runAdminCommand(['erp-pushes', 'list']);

    expect(stdout).toContain('Leads with queued pushes: 1');
  });

  test('prints why a queued lead is failing', async () => {
    const { lead } = await createPushedLead({ type: 'status', status: 404 });

    const { stdout } = await runAdminCommand(['erp-pushes', 'list']);

    expect(stdout).toContain(`lead ${lead.id}: HTTP 404; attempt 2 at`);
  });
});

describe('erp-pushes retry', () => {
  test('lets the next run deliver a refused lead and clear its error', async () => {
    const { lead } = await createPushedLead(REFUSAL);

    await runAdminCommand(['erp-pushes', 'retry']);
    await runDueJobs(settings);

    expect(await readLead(lead)).toMatchObject({ ...lead, erpCustomerId: `c-${lead.phone}` });
  });

  test('lets the next run deliver a refused follow-up', async () => {
    const { project, lead } = await createPushedLead(NO_FAILURE);
    await setErpFailureMode(project, REFUSAL);
    await handleFollowUpCreate(await createFollowUp(lead), settings);
    await setErpFailureMode(project, NO_FAILURE);

    await runAdminCommand(['erp-pushes', 'retry', lead.id]);
    await runDueJobs(settings);

    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'followUp.created']);
  });

  test('queues only the named lead', async () => {
    const { lead } = await createPushedLead(REFUSAL);
    const { lead: otherLead } = await createPushedLead(REFUSAL);

    await runAdminCommand(['erp-pushes', 'retry', lead.id]);

    expect((await readJob(lead)).isLeadPending).toBe(true);
    expect((await readJob(otherLead)).isLeadPending).toBe(false);
  });

  test('fails for a leadId without a refusal', async () => {
    const result = await runAdminCommand(['erp-pushes', 'retry', 'lead-9']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('lead-9') });
  });
});
