// Sends requests to Firestore's REST API. Neither SDK can abort a request, so on a slow link their
// timed-out requests keep using the bandwidth. Their React Native builds also decode bytes with one
// function argument each, and Hermes' stack holds 131,072 values.

import { debounce } from 'es-toolkit/function/debounce';
import { kebabCase } from 'es-toolkit/string/kebabCase';
import { attempt } from 'es-toolkit/util/attempt';
import { FirebaseError } from 'firebase/app';
import pTimeout from 'p-timeout';

const HTTP_UNAUTHORIZED = 401;

async function readText(response, onProgress) {
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onProgress(result.value.length);
    text += decoder.decode(result.value, { stream: true });
  }
  return text;
}

/** Aborts the request when `signal` does, or when no byte of the response arrives for `timeoutMs`. */
async function fetchText(url, request, { timeoutMs, signal, onProgress }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const restartTimeout = debounce(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    restartTimeout();
    const response = await fetch(url, { ...request, signal: controller.signal });
    const text = await readText(response, (byteCount) => {
      restartTimeout();
      onProgress?.(byteCount);
    });
    return { status: response.status, text };
  } catch (error) {
    const code = controller.signal.aborted ? 'deadline-exceeded' : 'unavailable';
    throw new FirebaseError(code, error.message);
  } finally {
    restartTimeout.cancel();
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** A body that is not Firestore's comes from a gateway or a captive portal, whatever its status. */
function parseResponse(methodName, { status, text }) {
  const [, body] = attempt(() => JSON.parse(text));
  // A streaming method answers with an array, whose last element can be an error.
  const error = [body].flat().at(-1)?.error;
  if (status === 200 && body && !error) return body;
  const code = error?.status ? kebabCase(error.status) : 'unavailable';
  throw new FirebaseError(code, `${methodName} failed with HTTP ${status} (${code})`);
}

export function createRestFirestore(auth, { projectId, emulators }) {
  const origin = emulators
    ? `http://${emulators.host}:${emulators.firestorePort}`
    : 'https://firestore.googleapis.com';
  const rootPath = `projects/${projectId}/databases/(default)/documents`;
  // Auth judges a token's expiry by the phone's clock, so the server can refuse it earlier.
  let isTokenRefused = false;

  async function fetchAuthHeaders() {
    await auth.authStateReady();
    const token = await auth.currentUser?.getIdToken(isTokenRefused);
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  return {
    getName: (collection, id) => `${rootPath}/${collection}/${id}`,

    /** Returns the parsed response. Throws a FirebaseError with the SDK's code for the failure. */
    async post(methodName, body, options) {
      const authHeaders = await pTimeout(fetchAuthHeaders(), { milliseconds: options.timeoutMs });
      const headers = { ...authHeaders, 'Content-Type': 'application/json' };
      const request = { method: 'POST', headers, body: JSON.stringify(body) };
      const response = await fetchText(`${origin}/v1/${rootPath}:${methodName}`, request, options);
      isTokenRefused = response.status === HTTP_UNAUTHORIZED;
      return parseResponse(methodName, response);
    },
  };
}
