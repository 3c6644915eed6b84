import { getLoopbackUrl } from '../../config.js';

/** Returns the reply of the fake service on `port`. Throws its error message on failure. */
export async function requestJson(port, path, options) {
  const response = await fetch(getLoopbackUrl(port) + path, options);
  const body = await response.json();
  if (!response.ok) throw new Error(body.error);
  return body;
}
