// Calls a callable function over HTTP, as the client SDK does.

import { getFunctionUrl, getLoopbackUrl } from '../../dev/config.js';
import { createSignInToken } from './fixtures.js';
import { ports } from './ports.js';

const SIGN_IN_PATH =
  '/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo-api-key';

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function createAuthorizationHeader(user) {
  const { idToken } = await postJson(getLoopbackUrl(ports.auth) + SIGN_IN_PATH, {
    token: await createSignInToken(user),
    returnSecureToken: true,
  });
  return { authorization: `Bearer ${idToken}` };
}

/** Returns the function's result, or throws an error with its `status` and `details`. `user` can be null. */
export async function callFunction(user, functionName, input = {}) {
  const headers = user ? await createAuthorizationHeader(user) : {};
  const { result, error } = await postJson(
    getFunctionUrl(ports, functionName),
    { data: input },
    headers,
  );
  if (error) throw Object.assign(new Error(error.message), error);
  return result;
}
