// Forwards HTTP/1.1: the app's REST requests, and the WebChannel of a browser or a phone.

import { createServer, request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { buffer } from 'node:stream/consumers';
import { once } from 'node:events';

// Clearing a database is a commit too.
const COMMIT_REQUEST_PATTERN = /^(POST .*:(commit|batchWrite)|DELETE .*\/documents)$/;
const WEB_CHANNEL_LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';
// The emulator explains each denied write of a batch in a response header.
const MAX_HEADER_SIZE_BYTES = 16 * 2 ** 20;

export function createRestProxy({ emulatorUrl, getLock }) {
  async function forwardRequest(request, response) {
    const { method, headers } = request;
    const url = new URL(`${emulatorUrl}${request.url}`);
    const body = await buffer(request);

    function fetchResponse() {
      // The emulator closes a connection that is reused between WebChannel and REST.
      const options = { method, headers, agent: false, maxHeaderSize: MAX_HEADER_SIZE_BYTES };
      const emulatorRequest = sendRequest(url, options).end(body);
      emulatorRequest.on('error', () => response.destroy());
      return once(emulatorRequest, 'response');
    }

    function fetchResponseUnderLock() {
      if (COMMIT_REQUEST_PATTERN.test(`${method} ${url.pathname}`)) {
        return getLock(url.pathname).runCommit(fetchResponse);
      }
      if (method === 'POST' && url.pathname === WEB_CHANNEL_LISTEN_PATH) {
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
