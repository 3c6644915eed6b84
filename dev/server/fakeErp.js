// An in-memory ERP that speaks the protocol of docs/erp-integration.md.
//
//   POST /                              Receives a signed push
//   GET  /messages?erpProjectCode=…     Returns { messages, requestCount }: the distinct accepted
//                                       pushes in arrival order, and the number of attempts
//   POST /failure-mode                  { erpProjectCode, failureMode }; see fakeErpFailures.js
//   POST /events                        { erpProjectCode, phone, status }: posts a visit,
//                                       subscription or signing; returns { eventId, result, reason }

import { attempt } from 'es-toolkit/util';
import { Webhook } from 'standardwebhooks';

import { SECRETS } from '../config.js';
import { buildOnSiteEvent, postErpRequest } from './fakeErpEvents.js';
import { createPushReply } from './fakeErpFailures.js';
import { startJsonServer } from './httpServer.js';

export function startFakeErpServer(ports) {
  const webhook = new Webhook(SECRETS.ERP_OUTBOUND_SECRET);
  const projectsByCode = new Map();

  function getProject(erpProjectCode) {
    if (!projectsByCode.has(erpProjectCode)) {
      projectsByCode.set(erpProjectCode, {
        messagesById: new Map(),
        requestCount: 0,
        failureMode: { type: 'none' },
      });
    }
    return projectsByCode.get(erpProjectCode);
  }

  function receivePush({ headers, bodyText }) {
    const [error, message] = attempt(() => webhook.verify(bodyText, headers));
    if (error) return { status: 401, body: { message: error.message } };

    const id = headers['webhook-id'];
    const { erpProjectCode, erpCustomerId, phone } = message.data;
    const project = getProject(erpProjectCode);
    project.requestCount += 1;
    return createPushReply(project.failureMode, project.requestCount, () => {
      if (!project.messagesById.has(id)) project.messagesById.set(id, { id, ...message });
      return { body: { erpCustomerId: erpCustomerId ?? `c-${phone}` } };
    });
  }

  function listMessages({ url }) {
    const { messagesById, requestCount } = getProject(url.searchParams.get('erpProjectCode'));
    return { body: { messages: [...messagesById.values()], requestCount } };
  }

  function setFailureMode({ bodyText }) {
    const { erpProjectCode, failureMode } = JSON.parse(bodyText);
    getProject(erpProjectCode).failureMode = failureMode;
    return {};
  }

  async function postOnSiteEvent({ bodyText }) {
    const events = [buildOnSiteEvent(JSON.parse(bodyText))];
    const response = await postErpRequest(ports, { events });
    if (!response.ok) throw new Error(`receiveErpEvents replied with status ${response.status}`);
    const { results } = await response.json();
    return { body: results[0] };
  }

  const handlersByRoute = {
    'POST /': receivePush,
    'GET /messages': listMessages,
    'POST /failure-mode': setFailureMode,
    'POST /events': postOnSiteEvent,
  };

  return startJsonServer(ports.erp, (request) => {
    const handleRequest = handlersByRoute[`${request.method} ${request.url.pathname}`];
    return handleRequest ? handleRequest(request) : { status: 404 };
  });
}
