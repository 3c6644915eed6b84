import { Webhook } from 'standardwebhooks';

import { SECOND_MS } from '../../domain/time.js';

/**
 * Posts the object `body` as JSON with a Standard Webhooks signature and returns the Response,
 * whatever its status. A redirect is returned as it is, so the body never reaches another host.
 * Rejects on a network failure, and with a TimeoutError after `timeoutMs`.
 */
export function postSignedJson({ url, secret, messageId, body, timeoutMs }) {
  const bodyText = JSON.stringify(body);
  const sentDate = new Date();
  return fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentDate.getTime() / SECOND_MS)),
      'webhook-signature': new Webhook(secret).sign(messageId, sentDate, bodyText),
    },
    body: bodyText,
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
}
