// Fixtures for tests that call the ERP handlers directly.

import { deleteApp } from 'firebase-admin/app';

import { encodeDocument } from '../../domain/documentCodec.js';
import { MINUTE_MS } from '../../domain/time.js';
import { getAdminApp, getDatabase, readDocument } from '../../functions/src/database.js';
import { handleLeadWrite } from '../../functions/src/erp/pushHandlers.js';
import { FAKE_ERP_URL, readFakeErp } from './erpClient.js';
import { createProject, createUniqueId, saveDocument } from './fixtures.js';
import { createLead } from './leadFixtures.js';

/** Gives each test of the file its own emulated Firebase project, in which no trigger runs. */
export function isolateDatabasePerTest() {
  beforeEach(() => {
    process.env.GCLOUD_PROJECT = `demo-${createUniqueId()}`;
  });
  afterEach(() => deleteApp(getAdminApp()));
}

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

export function readLead(lead) {
  return readDocument(`leads/${lead.id}`);
}

export function readJob(lead) {
  return readDocument(`erpJobs/${lead.id}`);
}

/** Writes `fields` to `lead` and returns the `{ before, after }` that a trigger would receive. */
export async function changeLead(lead, fields) {
  const before = await readLead(lead);
  await getDatabase().doc(`leads/${lead.id}`).update(encodeDocument(fields));
  return { before, after: { ...before, ...fields } };
}

export function pushNewLead(lead, settings) {
  return handleLeadWrite({ before: null, after: lead }, settings);
}

export function createFieldFollowUp(lead) {
  return saveDocument('followUps', {
    id: createUniqueId(),
    projectId: lead.projectId,
    leadId: lead.id,
    authorId: lead.ownerId,
    authorName: lead.ownerName,
    origin: 'field',
    method: 'call',
    status: null,
    note: 'Will visit on Saturday',
    nextAt: null,
    createdAt: Date.now(),
  });
}

export async function readMessageTypes(project) {
  const { messages } = await readFakeErp(project);
  return messages.map((message) => message.type);
}
