// A loopback TCP proxy that adds latency, a bandwidth limit and failures between the app and an emulator.

import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { LOOPBACK_HOST } from '../config.js';
import { createThrottledLink } from './throttledLink.js';

const BAD_GATEWAY_RESPONSE = 'HTTP/1.1 502 Bad Gateway\r\nconnection: close\r\n\r\n';

/**
 * Modes: 'up' forwards; 'down' closes every connection; 'hang' accepts requests and never
 * answers; 'loseResponses' forwards a request and closes the connection in place of its response;
 * 'badGateway' answers 502, as a gateway without a route to the server does. `setBandwidth`
 * limits each direction, for all connections together.
 */
export async function startNetworkProxy(targetPort, { roundTripMs = 0 } = {}) {
  const sockets = new Set();
  const uplink = createThrottledLink();
  const downlink = createThrottledLink();
  let mode = 'up';
  let receivedByteCount = 0;

  function closeConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function runAfterLatency(callback) {
    if (roundTripMs === 0) callback();
    else setTimeout(callback, roundTripMs / 2);
  }

  function trackSocket(socket, peerSocket, link) {
    sockets.add(socket);
    socket.on('error', () => peerSocket.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      runAfterLatency(() => link.end(peerSocket));
    });
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const targetSocket = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    trackSocket(clientSocket, targetSocket, uplink);
    trackSocket(targetSocket, clientSocket, downlink);
    clientSocket.on('data', (chunk) => {
      if (mode === 'down') clientSocket.destroy();
      else if (mode === 'badGateway') clientSocket.end(BAD_GATEWAY_RESPONSE);
      else if (mode !== 'hang') runAfterLatency(() => uplink.write(targetSocket, chunk));
    });
    targetSocket.on('data', (chunk) => {
      receivedByteCount += chunk.length;
      if (mode === 'up') runAfterLatency(() => downlink.write(clientSocket, chunk));
      else if (mode !== 'hang') clientSocket.destroy();
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: server.address().port,
    getReceivedByteCount: () => receivedByteCount,
    setMode(nextMode) {
      mode = nextMode;
      // A request on a connection that has just been closed would not be forwarded.
      if (mode !== 'loseResponses') closeConnections();
    },
    setBandwidth(bitsPerSecond) {
      uplink.setBandwidth(bitsPerSecond);
      downlink.setBandwidth(bitsPerSecond);
    },
    async stop() {
      server.close();
      closeConnections();
      await once(server, 'close');
    },
  };
}
