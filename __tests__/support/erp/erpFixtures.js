// Fixtures for tests that call the ERP handlers directly.

import { omit } from 'es-toolkit/object';

import { buildReservation, getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { getDatabase, readDocument } from '../../../functions/src/database.js';
import { handleLeadWrite } from '../../../functions/src/erp/pushHandlers.js';
import { updateFields } from '../auth/accountFixtures.js';
import { FAKE_ERP_URL, readFakeErp } from './erpClient.js';
import { createProject, saveDocument } from '../fixtures.js';
import { createLead } from '../lead/leadFixtures.js';

export function buildOwner(project) {
  return { id: 'owner-1', displayName: 'Li Na', projectId: project.id, teamId: 'team-1' };
}

export async function createProjectWithLead(leadOverrides) {
  const project = await createProject();
  return { project, lead: await createLead(buildOwner(project), leadOverrides) };
}

/** Returns push settings for the fake ERP, with a clock that only `advanceClock` moves. */
export function createPushSettings() {
  let nowMs = Date.now();
  return {
    url: FAKE_ERP_URL,
    secret: process.env.ERP_OUTBOUND_SECRET,
    timeoutMs: MINUTE_MS,
    getNowMs: () => nowMs,
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
  };
}

/** Omits the write stamp, which every write changes. */
export async function readLead(lead) {
  return omit(await readDocument(`leads/${lead.id}`), ['writtenAt', 'writeNonce']);
}

export function readJob(lead) {
  return readDocument(`erpJobs/${lead.id}`);
}

/** The rules accept a corrected phone only with its reservation. */
async function moveReservation(before, after) {
  await getDatabase()
    .doc(`leadPhones/${getLeadPhoneId(before)}`)
    .delete();
  await saveDocument('leadPhones', buildReservation(after, 'East Team'));
}

/** Writes `fields` to `lead` and returns the `{ before, after }` that a trigger would receive. */
export async function changeLead(lead, fields) {
  const before = await readLead(lead);
  const after = { ...before, ...fields };
  await updateFields(`leads/${lead.id}`, fields);
  if (after.phone !== before.phone) await moveReservation(before, after);
  return { before, after };
}

export function pushNewLead(lead, settings) {
  return handleLeadWrite({ before: null, after: lead }, settings);
}

export async function readMessageTypes(project) {
  const { messages } = await readFakeErp(project);
  return messages.map((message) => message.type);
}
