import { inspect } from 'node:util';

import { attemptAsync } from 'es-toolkit/util';
import { error as logError } from 'firebase-functions/logger';

import { SECRETS } from '../../../dev/config.js';
import { startJsonServer } from '../../../dev/server/httpServer.js';
import { sendPhoneCode } from '../../../functions/src/auth/sendPhoneCode.js';
import { buildCallableError, requestCode } from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createUniquePhone } from '../../support/fixtures.js';

jest.mock('firebase-functions/logger');

enableCloudFunctions();

describe('when the SMS gateway fails', () => {
  let phone;
  let undeliveredCode;
  let error;

  beforeEach(async () => {
    phone = createUniquePhone();
    const server = await startJsonServer(0, ({ bodyText }) => {
      undeliveredCode = JSON.parse(bodyText).code;
      return { status: 503, body: { error: `Cannot send ${undeliveredCode}` } };
    });
    const gateway = { url: server.url, secret: SECRETS.SMS_GATEWAY_SECRET };
    [error] = await attemptAsync(() =>
      sendPhoneCode({ phone, hashKey: SECRETS.PHONE_CODE_SECRET, gateway }),
    );
    await server.stop();
  });

  test('the user is told that no SMS was sent', () => {
    expect(error.reason).toBe('auth:smsFailed');
  });

  test('the user can ask again at once', async () => {
    expect(await requestCode(phone)).toMatch(/^\d{6}$/);
  });

  test('the undelivered code is not valid', async () => {
    const verification = callFunction(null, 'verifyPhoneCode', { phone, code: undeliveredCode });

    await expect(verification).rejects.toMatchObject(buildCallableError('auth:codeExpired'));
  });

  test('the log has the status and not the code', () => {
    const logText = inspect(logError.mock.lastCall);

    expect(logText).toContain('status is 503');
    expect(logText).not.toContain(undeliveredCode);
  });
});
