import { httpsCallable } from 'firebase/functions';

import { awaitRequest } from './errors.js';

const CALL_TIMEOUT_MS = 30_000;

export function createFunctionsService({ functions }) {
  return {
    /** Returns the result of a callable function. A refusal or a lost connection is an AppError. */
    async call(functionName, input = {}, { timeoutMs = CALL_TIMEOUT_MS } = {}) {
      const callable = httpsCallable(functions, functionName, { timeout: timeoutMs });
      const { data } = await awaitRequest(callable(input));
      return data;
    },
  };
}
