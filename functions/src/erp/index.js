// Two-way sync with the developer's ERP; see docs/erp-integration.md.

import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { decodeSnapshot } from '../../../domain/documentCodec.js';
import { SECOND_MS } from '../../../domain/time.js';
import { readRequiredParameter } from '../readRequiredParameter.js';
import { handleEventsRequest } from './handleEventsRequest.js';
import { handleFollowUpCreate, handleLeadWrite, runDueJobs } from './pushHandlers.js';

const PUSH_TIMEOUT_MS = 15 * SECOND_MS;

const erpUrl = defineString('ERP_URL', {
  default: '',
  description: 'Endpoint that receives leads and follow-ups. While it is empty, they are queued.',
});
const inboundSecret = defineSecret('ERP_INBOUND_SECRET');
const outboundSecret = defineSecret('ERP_OUTBOUND_SECRET');

// The platform repeats a trigger that failed before its job was stored.
const TRIGGER_OPTIONS = { retry: true, secrets: [outboundSecret] };

function readPushSettings() {
  return {
    url: erpUrl.value().trim(),
    secret: outboundSecret.value(),
    timeoutMs: PUSH_TIMEOUT_MS,
    getNowMs: Date.now,
  };
}

export const receiveErpEvents = onRequest(
  { invoker: 'public', secrets: [inboundSecret], timeoutSeconds: 120 },
  async (request, response) => {
    const secret = readRequiredParameter(inboundSecret);
    const { status, body } = await handleEventsRequest(request, { secret, nowMs: Date.now() });
    response.status(status).set('allow', 'POST').json(body);
  },
);

export const pushLeadToErp = onDocumentWritten(
  { document: 'leads/{leadId}', ...TRIGGER_OPTIONS },
  ({ data }) =>
    handleLeadWrite(
      { before: decodeSnapshot(data.before), after: decodeSnapshot(data.after) },
      readPushSettings(),
    ),
);

export const pushFollowUpToErp = onDocumentCreated(
  { document: 'followUps/{followUpId}', ...TRIGGER_OPTIONS },
  ({ data }) => handleFollowUpCreate(decodeSnapshot(data), readPushSettings()),
);

export const retryErpPushes = onSchedule(
  { schedule: 'every 1 minutes', secrets: [outboundSecret], timeoutSeconds: 540 },
  async () => {
    const counts = await runDueJobs(readPushSettings());
    if (counts.failed + counts.refused > 0) warn('The ERP did not accept every push', counts);
  },
);
