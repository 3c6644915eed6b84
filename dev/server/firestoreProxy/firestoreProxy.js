// The Firestore emulator writes to a Listen stream both from a commit and from a target change (a
// listener that starts or stops), without synchronization. When the two overlap, it drops the
// commit's change or corrupts the stream. This proxy keeps the two from overlapping.

import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST, getLoopbackUrl } from '../../config.js';
import { createGrpcProxy } from './grpcProxy.js';
import { createLockRegistry } from './lock.js';
import { createRestProxy } from './restProxy.js';

const HTTP2_PREFACE = 'PRI * HTTP/2.0';

/** Serves gRPC and HTTP/1.1 on `port`, as the emulator does on `emulatorPort`. */
export async function startFirestoreProxy(port, emulatorPort) {
  const options = { emulatorUrl: getLoopbackUrl(emulatorPort), getLock: createLockRegistry() };
  const grpcProxy = createGrpcProxy(options);
  const restProxy = createRestProxy(options);
  const sockets = new Set();

  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.once('data', (chunk) => {
      socket.pause().unshift(chunk);
      if (chunk.toString().startsWith(HTTP2_PREFACE)) {
        grpcProxy.emit('connection', socket);
      } else {
        restProxy.emit('connection', socket);
        socket.resume();
      }
    });
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    async stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
  };
}
