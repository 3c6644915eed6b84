// The test plays both sides of the proxy: the SDK and the emulator.

import { once } from 'node:events';
import { connect, createServer } from 'node:http2';

import { LOOPBACK_HOST, getLoopbackUrl } from '../../dev/config.js';
import { createGrpcProxy } from '../../dev/server/firestoreProxy/grpcProxy.js';
import { createLockRegistry } from '../../dev/server/firestoreProxy/lock.js';
import { addCleanup } from '../support/cleanup.js';

let emulatorServer;
let clientSession;

/** Returns the URL of `server`. */
async function startServer(server) {
  server.on('session', (session) => addCleanup(() => session.destroy()));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  addCleanup(() => once(server.close(), 'close'));
  return getLoopbackUrl(server.address().port);
}

/** Calls `methodName` and returns the stream on each side, once the call reaches the emulator. */
async function startCall(methodName) {
  const clientStream = clientSession.request(
    {
      ':method': 'POST',
      ':path': `/google.firestore.v1.Firestore/${methodName}`,
      'google-cloud-resource-prefix': 'projects/demo-a/databases/(default)',
    },
    { endStream: methodName !== 'Listen' },
  );
  const [emulatorStream] = await once(emulatorServer, 'stream');
  return { clientStream: clientStream.resume(), emulatorStream: emulatorStream.resume() };
}

/** Returns the message that the client receives when the emulator fails a call with `message`. */
async function forwardError(message) {
  const { clientStream, emulatorStream } = await startCall('RunQuery');
  emulatorStream.respond({ 'grpc-message': message }, { endStream: true });
  const [headers] = await once(clientStream, 'response');
  return headers['grpc-message'];
}

async function endListenDuringCommit() {
  const listen = await startCall('Listen');
  const commit = await startCall('Commit');
  await once(listen.clientStream.end(), 'finish');
  // Frames arrive in order, so after this round trip a forwarded end would have arrived too.
  await forwardError('Unavailable.');
  return { listen, commit };
}

beforeEach(async () => {
  emulatorServer = createServer();
  const emulatorUrl = await startServer(emulatorServer);
  const proxy = createGrpcProxy({ emulatorUrl, getLock: createLockRegistry() });
  clientSession = connect(await startServer(proxy));
});

test('a Listen stream stays open on the emulator during a commit', async () => {
  const { listen } = await endListenDuringCommit();

  expect(listen.emulatorStream.readableEnded).toBe(false);
});

test('a Listen stream ends on the emulator after the commit', async () => {
  const { listen, commit } = await endListenDuringCommit();

  commit.emulatorStream.respond({}, { endStream: true });

  await expect(once(listen.emulatorStream, 'end')).resolves.toEqual([]);
});

test('a closed transaction is reported in the words on which the Admin SDK retries', async () => {
  expect(await forwardError('Transaction is invalid or closed.')).toMatch(
    /transaction has expired/,
  );
});

test('any other error keeps its message', async () => {
  expect(await forwardError('No such document.')).toBe('No such document.');
});
