import { Webhook } from 'standardwebhooks';

import { SECRETS } from '../../dev/config.js';
import { startJsonServer } from '../../dev/server/httpServer.js';
import { postSignedJson } from '../../functions/src/postSignedJson.js';
import { addCleanup } from '../support/cleanup.js';

const MESSAGE = {
  secret: SECRETS.SMS_GATEWAY_SECRET,
  messageId: 'message-1',
  body: { name: '陈静' },
  timeoutMs: 60_000,
};

async function startReceiver(handleRequest) {
  const server = await startJsonServer(0, handleRequest);
  addCleanup(server.stop);
  return server;
}

test('signs a body that a Standard Webhooks receiver verifies', async () => {
  const { url } = await startReceiver(({ bodyText, headers }) => ({
    body: new Webhook(MESSAGE.secret).verify(bodyText, headers),
  }));

  const response = await postSignedJson({ ...MESSAGE, url });

  expect(await response.json()).toEqual(MESSAGE.body);
});

test('returns a redirect without following it', async () => {
  const { url } = await startReceiver(() => ({ status: 307, headers: { location: '/moved' } }));

  const response = await postSignedJson({ ...MESSAGE, url });

  expect(response.status).toBe(307);
});

test('rejects when the receiver does not reply within timeoutMs', async () => {
  const { url } = await startReceiver(() => new Promise(() => {}));

  const request = postSignedJson({ ...MESSAGE, url, timeoutMs: 50 });

  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});
