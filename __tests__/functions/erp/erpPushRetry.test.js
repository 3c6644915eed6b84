import { forEachAsync } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { SECRETS } from '../../../dev/config.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import {
  handleFollowUpCreate,
  handleLeadWrite,
  runDueJobs,
} from '../../../functions/src/erp/pushHandlers.js';
import { readFakeErp, setErpFailureMode } from '../../support/erp/erpClient.js';
import {
  buildOwner,
  changeLead,
  createProjectWithLead,
  createPushSettings,
  pushNewLead,
  readJob,
  readLead,
  readMessageTypes,
} from '../../support/erp/erpFixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { createFollowUp, createLead } from '../../support/lead/leadFixtures.js';

let project, lead, settings;

isolateDatabasePerTest();

beforeEach(async () => {
  ({ project, lead } = await createProjectWithLead());
  settings = createPushSettings();
});

async function pushWithFailure(failureMode) {
  await setErpFailureMode(project, failureMode);
  await pushNewLead(lead, settings);
}

function runDueJobsAfter(durationMs) {
  settings.advanceClock(durationMs);
  return runDueJobs(settings);
}

function restoreErp() {
  return setErpFailureMode(project, { type: 'none' });
}

function createBacklog(leadCount) {
  const createQueuedLead = async () =>
    pushNewLead(await createLead(buildOwner(project)), { ...settings, url: '' });
  return forEachAsync(range(leadCount), createQueuedLead, { concurrency: 10 });
}

describe('transient failures', () => {
  test('doubles the backoff up to 30 minutes', async () => {
    await pushWithFailure({ type: 'status', status: 503 });

    const delaysInMinutes = [];
    while (delaysInMinutes.length < 8) {
      const delayMs = (await readJob(lead)).nextAttemptAt - settings.getNowMs();
      delaysInMinutes.push(delayMs / MINUTE_MS);
      await runDueJobsAfter(delayMs);
    }

    expect(delaysInMinutes).toEqual([0.5, 1, 2, 4, 8, 16, 30, 30]);
  });

  test('delivers a lead and then its follow-up after an outage of 5 days', async () => {
    await pushWithFailure({ type: 'status', status: 500 });
    await handleFollowUpCreate(await createFollowUp(lead), settings);
    for (let day = 0; day < 5; day += 1) await runDueJobsAfter(DAY_MS);

    await restoreErp();
    await runDueJobsAfter(30 * MINUTE_MS);

    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'followUp.created']);
  });

  test('leaves the lead unchanged', async () => {
    await pushWithFailure({ type: 'status', status: 503 });

    expect(await readLead(lead)).toEqual(lead);
  });

  test('sends nothing before Retry-After, even for a new change', async () => {
    await pushWithFailure({ type: 'status', status: 429, retryAfter: '7200' });

    await runDueJobsAfter(2 * HOUR_MS - 1);
    await handleLeadWrite(await changeLead(lead, { intention: 'B' }), settings);

    expect((await readFakeErp(project)).requestCount).toBe(1);
  });

  test('retries after a timeout', async () => {
    await setErpFailureMode(project, { type: 'hang' });
    await pushNewLead(lead, { ...settings, timeoutMs: 100 });

    await restoreErp();

    expect(await runDueJobsAfter(MINUTE_MS)).toMatchObject({ acknowledged: 1 });
  });

  test('retries once a wrong secret is corrected', async () => {
    await pushNewLead(lead, { ...settings, secret: SECRETS.ERP_INBOUND_SECRET });

    expect(await runDueJobsAfter(MINUTE_MS)).toMatchObject({ acknowledged: 1 });
  });

  test('repeats the message ID after a lost response', async () => {
    await pushWithFailure({ type: 'lostResponse' });

    await restoreErp();
    await runDueJobsAfter(MINUTE_MS);

    expect(await readFakeErp(project)).toEqual({ requestCount: 2, messages: [expect.anything()] });
  });

  test('delivers every follow-up once, in order, through random failures', async () => {
    await pushWithFailure({ type: 'random', seed: 1, failureRate: 0.5 });
    const followUpIds = [];
    while (followUpIds.length < 8) {
      const followUp = await createFollowUp(lead);
      followUpIds.push(followUp.id);
      await handleFollowUpCreate(followUp, settings);
    }

    while ((await readJob(lead)).nextAttemptAt !== null) await runDueJobsAfter(HOUR_MS);

    const { messages, requestCount } = await readFakeErp(project);
    expect(messages.slice(1).map(({ data }) => data.followUpId)).toEqual(followUpIds);
    expect(requestCount).toBeGreaterThan(messages.length);
  });
});

describe('permanent refusals', () => {
  const REFUSAL = { type: 'status', status: 409, message: 'Registered by an agency' };
  const PUSH_ERROR = 'Registered by an agency (HTTP 409)';

  test('changes only erpPushError and hasErpConflict on the lead', async () => {
    await pushWithFailure(REFUSAL);

    expect(await readLead(lead)).toEqual({
      ...lead,
      erpPushError: PUSH_ERROR,
      hasErpConflict: true,
    });
  });

  test('does not retry automatically', async () => {
    await pushWithFailure(REFUSAL);

    await handleLeadWrite({ before: lead, after: await readLead(lead) }, settings);
    await runDueJobsAfter(DAY_MS);

    expect((await readFakeErp(project)).requestCount).toBe(1);
  });

  test('clears erpPushError when a later version is accepted', async () => {
    await pushWithFailure(REFUSAL);
    await restoreErp();

    await handleLeadWrite(await changeLead(lead, { name: 'Chen Jingyi' }), settings);

    expect((await readLead(lead)).erpPushError).toBeNull();
  });

  test('withholds a follow-up until its lead is accepted', async () => {
    await pushWithFailure(REFUSAL);
    await restoreErp();

    await handleFollowUpCreate(await createFollowUp(lead), settings);
    await handleLeadWrite(await changeLead(lead, { name: 'Chen Jingyi' }), settings);

    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'followUp.created']);
  });

  test('keeps the refusal of one follow-up while it delivers the next', async () => {
    await pushNewLead(lead, settings);
    await setErpFailureMode(project, REFUSAL);
    await handleFollowUpCreate(await createFollowUp(lead), settings);
    await restoreErp();

    await handleFollowUpCreate(await createFollowUp(lead), settings);

    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'followUp.created']);
    expect((await readLead(lead)).erpPushError).toBe(PUSH_ERROR);
  });
});

describe('backlog', () => {
  test('keeps a job due without a failure while the URL is empty', async () => {
    await pushNewLead(lead, { ...settings, url: '' });

    await runDueJobs({ ...settings, url: '' });

    const nextAttemptAt = settings.getNowMs();
    expect(await readJob(lead)).toMatchObject({ nextAttemptAt, failureCount: 0 });
  });

  test('sends more than one page in a run once the URL is set', async () => {
    await createBacklog(110);

    expect(await runDueJobs(settings)).toEqual({ acknowledged: 110, refused: 0, failed: 0 });
  });

  test('ends a run after one page while the ERP is down', async () => {
    await createBacklog(110);
    await setErpFailureMode(project, { type: 'status', status: 503 });

    expect(await runDueJobs(settings)).toEqual({ acknowledged: 0, refused: 0, failed: 100 });
  });

  test('continues past a job whose project is missing', async () => {
    const orphanLead = await createLead(buildOwner({ id: 'missing' }));
    await pushNewLead(orphanLead, { ...settings, url: '' });
    await createBacklog(1);

    expect(await runDueJobs(settings)).toEqual({ acknowledged: 1, refused: 0, failed: 1 });
  });
});
