import { Webhook } from 'standardwebhooks';

import { SECRETS } from '../../dev/config.js';
import { startJsonServer } from '../../dev/server/httpServer.js';
import { postSignedJson } from '../../functions/src/postSignedJson.js';

const MESSAGE = {
  secret: SECRETS.SMS_GATEWAY_SECRET,
  messageId: 'message-1',
  body: { name: '陈静' },
  timeoutMs: 60_000,
};

let server;

afterEach(() => server.stop());

test('signs a body that a Standard Webhooks receiver verifies', async () => {
  server = await startJsonServer(0, ({ bodyText, headers }) => ({
    body: new Webhook(MESSAGE.secret).verify(bodyText, headers),
  }));

  const response = await postSignedJson({ ...MESSAGE, url: server.url });

  expect(await response.json()).toEqual(MESSAGE.body);
});

test('returns a redirect without following it', async () => {
  server = await startJsonServer(0, () => ({ status: 307, headers: { location: '/moved' } }));

  const response = await postSignedJson({ ...MESSAGE, url: server.url });

  expect(response.status).toBe(307);
});

test('rejects when the receiver does not reply within timeoutMs', async () => {
  server = await startJsonServer(0, () => new Promise(() => {}));

  const request = postSignedJson({ ...MESSAGE, url: server.url, timeoutMs: 50 });

  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});
