// Forwards HTTP/1.1: the app's REST requests, and the WebChannel of a browser or a phone.

import { createServer, request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { buffer } from 'node:stream/consumers';
import { once } from 'node:events';

const COMMIT_PATH_PATTERN = /:(commit|batchWrite)$/;
const WEB_CHANNEL_LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

export function createRestProxy({ emulatorUrl, getLock }) {
  async function forwardRequest(request, response) {
    const { method, headers } = request;
    const url = new URL(`${emulatorUrl}${request.url}`);
    const body = await buffer(request);

    function fetchResponse() {
      // The emulator closes a connection that is reused between WebChannel and REST.
      const emulatorRequest = sendRequest(url, { method, headers, agent: false }).end(body);
      emulatorRequest.on('error', () => response.destroy());
      return once(emulatorRequest, 'response');
    }

    function fetchResponseUnderLock() {
      if (method !== 'POST') return fetchResponse();
      if (COMMIT_PATH_PATTERN.test(url.pathname)) {
        return getLock(url.pathname).runCommit(fetchResponse);
      }
      if (url.pathname === WEB_CHANNEL_LISTEN_PATH) {
        return getLock(url.searchParams.get('database')).runTargetChange(fetchResponse);
      }
      return fetchResponse();
    }

    const [emulatorResponse] = await fetchResponseUnderLock();
    response.writeHead(emulatorResponse.statusCode, emulatorResponse.headers).flushHeaders();
    await pipeline(emulatorResponse, response);
  }

  return createServer({ keepAliveTimeout: 0 }, (request, response) => {
    forwardRequest(request, response).catch(() => response.destroy());
  });
}
