// POST / receives a signed `{ phone, code }`. GET /?phone=… returns the latest code for a phone.

import { Webhook } from 'standardwebhooks';

import { SECRETS } from '../config.js';
import { startJsonServer } from './httpServer.js';

export function startFakeSmsGateway(port) {
  const webhook = new Webhook(SECRETS.SMS_GATEWAY_SECRET);
  const codesByPhone = new Map();

  return startJsonServer(port, ({ method, url, headers, bodyText }) => {
    if (method === 'GET') {
      return { body: { code: codesByPhone.get(url.searchParams.get('phone')) ?? null } };
    }
    const { phone, code } = webhook.verify(bodyText, headers);
    codesByPhone.set(phone, code);
    return { status: 202 };
  });
}
