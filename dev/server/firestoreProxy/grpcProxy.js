// Forwards gRPC: the Admin SDK, and the client SDK under Node.js.

import { once } from 'node:events';
import { connect, constants, createServer } from 'node:http2';
import { buffer } from 'node:stream/consumers';

import { forwardListenRequests } from './listenStream.js';

const COMMIT_PATH_PATTERN = /\/(Commit|BatchWrite)$/;
const LISTEN_PATH_PATTERN = /\/Listen$/;
// At the default of 10 MB, a session refuses streams while it buffers a large response.
const MAX_SESSION_MEMORY_MB = 1000;

// The emulator closes a transaction whose read has waited 2 s for a lock. The Admin SDK starts such a
// transaction again only when the error has hosted Firestore's words, "transaction has expired".
function translateStatus(headers) {
  if (headers['grpc-message'] !== 'Transaction is invalid or closed.') return headers;
  return { ...headers, 'grpc-message': 'The transaction has expired.' };
}

/** Starts the client's call on the emulator and forwards its response. Returns the new stream. */
function openEmulatorStream(emulatorSession, clientStream, requestHeaders) {
  const emulatorStream = emulatorSession.request(requestHeaders);
  let trailers = {};
  emulatorStream.on('trailers', (headers) => {
    trailers = translateStatus(headers);
  });
  emulatorStream.on('response', (headers, flags) => {
    if (clientStream.closed || clientStream.destroyed) return;
    // An error response can consist of headers alone.
    const endStream = Boolean(flags & constants.NGHTTP2_FLAG_END_STREAM);
    clientStream.respond(translateStatus(headers), { endStream, waitForTrailers: !endStream });
  });
  // Without backpressure, a client that has stopped reading cannot hold the lock.
  emulatorStream.on('data', (chunk) => clientStream.write(chunk));
  emulatorStream.on('end', () => clientStream.end());
  emulatorStream.on('error', (error) => clientStream.destroy(error));
  clientStream.on('wantTrailers', () => clientStream.sendTrailers(trailers));
  return emulatorStream;
}

async function forwardCall({ emulatorSession, clientStream, headers, getLock }) {
  const databaseName = headers['google-cloud-resource-prefix'];
  const openStream = () => openEmulatorStream(emulatorSession, clientStream, headers);

  if (LISTEN_PATH_PATTERN.test(headers[':path'])) {
    forwardListenRequests(clientStream, openStream(), getLock(databaseName));
  } else if (COMMIT_PATH_PATTERN.test(headers[':path'])) {
    const body = await buffer(clientStream.iterator({ destroyOnReturn: false }));
    await getLock(databaseName).runCommit(() => once(openStream().end(body), 'close'));
  } else {
    const emulatorStream = clientStream.pipe(openStream());
    clientStream.on('close', () => emulatorStream.close(constants.NGHTTP2_CANCEL));
  }
}

export function createGrpcProxy({ emulatorUrl, getLock }) {
  return createServer({ maxSessionMemory: MAX_SESSION_MEMORY_MB }).on(
    'session',
    (clientSession) => {
      const emulatorSession = connect(emulatorUrl, { maxSessionMemory: MAX_SESSION_MEMORY_MB });
      emulatorSession.on('error', () => clientSession.destroy());
      emulatorSession.on('close', () => clientSession.destroy());
      // The commits and Listen streams of a disconnected client still end under the lock.
      clientSession.on('close', () => emulatorSession.close());
      clientSession.on('stream', (clientStream, headers) => {
        clientStream.on('error', () => clientStream.destroy());
        forwardCall({ emulatorSession, clientStream, headers, getLock }).catch((error) =>
          clientStream.destroy(error),
        );
      });
    },
  );
}
