import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST, getLoopbackUrl } from '../config.js';

// The preview page calls the fakes from another port.
const RESPONSE_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-allow-methods': '*',
  'content-type': 'application/json',
};

/**
 * Starts a loopback JSON server. `handleRequest({ method, url, headers, bodyText })` returns
 * `{ status, body, headers }`, each optional. Port 0 selects a free port.
 */
export async function startJsonServer(port, handleRequest) {
  async function createReply(request) {
    if (request.method === 'OPTIONS') return {};
    const { method, headers } = request;
    const url = new URL(request.url, getLoopbackUrl(port));
    return handleRequest({ method, url, headers, bodyText: await text(request) });
  }

  const server = createServer(async (request, response) => {
    const reply = await createReply(request).catch((error) => ({
      status: 500,
      body: { error: error.message },
    }));
    response.writeHead(reply.status ?? 200, { ...RESPONSE_HEADERS, ...reply.headers });
    response.end(JSON.stringify(reply.body ?? {}));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    url: getLoopbackUrl(server.address().port),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
