// One signed request to the ERP.

import { buildFollowUpMessage, buildLeadMessage } from '../../../domain/erp/erpMessage.js';
import { buildFailedOutcome, classifyErpReply } from '../../../domain/erp/erpReply.js';
import { isMajorAccount } from '../../../domain/task/task.js';
import { readDocument } from '../database.js';
import { postSignedJson } from '../postSignedJson.js';
import { hashJson } from './hashJson.js';

async function readRequiredDocument(path) {
  const document = await readDocument(path);
  if (document === null) throw new Error(`document ${path} does not exist`);
  return document;
}

/** A major account can be renamed after its leads have copied its title. */
async function readSourceTaskTitle({ projectId, sourceTaskId, sourceTaskTitle }) {
  if (sourceTaskId === null) return null;
  // The client chooses the ID, and a path with a slash would fail the push forever.
  const task = sourceTaskId.includes('/') ? null : await readDocument(`tasks/${sourceTaskId}`);
  return task?.projectId === projectId && isMajorAccount(task) ? task.title : sourceTaskTitle;
}

async function readMessage(lead, { version, followUpId }) {
  const project = await readRequiredDocument(`projects/${lead.projectId}`);
  if (followUpId === null) {
    const sourceTaskTitle = await readSourceTaskTitle(lead);
    return buildLeadMessage({ project, lead: { ...lead, sourceTaskTitle }, version });
  }
  const followUp = await readRequiredDocument(`followUps/${followUpId}`);
  return buildFollowUpMessage({ project, lead, followUp });
}

/** Returns the outcome of `push`, with its message's `booking`. Any error is a retryable failure. */
export async function sendPush(lead, push, { url, secret, timeoutMs, getNowMs }) {
  try {
    const message = await readMessage(lead, push);
    const messageId = `msg_${hashJson([lead.id, push.version, push.followUpId])}`;
    const response = await postSignedJson({ url, secret, messageId, body: message, timeoutMs });
    const reply = {
      status: response.status,
      retryAfter: response.headers.get('retry-after'),
      bodyText: await response.text(),
    };
    const { booking } = message.data;
    return { ...classifyErpReply(message, reply, getNowMs()), ...(booking && { booking }) };
  } catch (error) {
    // fetch reports every network failure as "fetch failed", with the detail in its cause.
    return buildFailedOutcome(error.cause?.message || error.message);
  }
}
