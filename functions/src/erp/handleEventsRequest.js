// The HTTP side of receiveErpEvents: method, size, signature and envelope.

import { isUtf8 } from 'node:buffer';

import { attempt } from 'es-toolkit/util';
import { Webhook } from 'standardwebhooks';

import { applyEvents } from './applyEvents.js';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_EVENT_COUNT = 500;

function buildErrorReply(status, error) {
  return { status, body: { error } };
}

/** Returns the `{ status, body }` of the reply. A reply other than 200 has changed nothing. */
export async function handleEventsRequest({ method, headers, rawBody }, { secret, nowMs }) {
  if (method !== 'POST') return buildErrorReply(405, `method must be POST, received ${method}`);
  // The platform provides rawBody only for a request with a body and a content type.
  if (!rawBody)
    return buildErrorReply(400, 'a body with content-type application/json is required');
  if (rawBody.length > MAX_BODY_BYTES) {
    const error = `body must have at most ${MAX_BODY_BYTES} bytes, received ${rawBody.length}`;
    return buildErrorReply(413, error);
  }

  const webhook = new Webhook(secret);
  const [signatureError] = attempt(() => webhook.verify(rawBody, headers, { jsonParse: false }));
  if (signatureError) return buildErrorReply(401, signatureError.message);

  if (!isUtf8(rawBody)) return buildErrorReply(400, 'body must be encoded in UTF-8');
  // TextDecoder removes a byte order mark.
  const [, body] = attempt(() => JSON.parse(new TextDecoder().decode(rawBody)));
  if (!Array.isArray(body?.events)) {
    return buildErrorReply(400, 'body must be a JSON object with an events array');
  }
  if (body.events.length > MAX_EVENT_COUNT) {
    const error = `events must have at most ${MAX_EVENT_COUNT} items, received ${body.events.length}`;
    return buildErrorReply(413, error);
  }
  return { status: 200, body: { results: await applyEvents(body.events, nowMs) } };
}
