// Input validation, caller lookup and error mapping shared by every callable function.

import { HttpsError, onCall } from 'firebase-functions/https';
import { prettifyError } from 'zod';

import { AppError } from '../../domain/appError.js';
import { readDocument } from './database.js';

/**
 * Defines a callable that needs no sign-in. `handle({ input, request })` receives the parsed
 * `inputSchema`. An AppError reaches the app with its `reason` and `details`.
 */
export function definePublicCallable({ inputSchema, ...options }, handle) {
  return onCall(options, async (request) => {
    const result = inputSchema.safeParse(request.data ?? {});
    if (!result.success) throw new HttpsError('invalid-argument', prettifyError(result.error));
    try {
      return await handle({ input: result.data, request });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { reason, details } = error;
      throw new HttpsError('failed-precondition', error.message, { reason, details });
    }
  });
}

/** Defines a callable for signed-in users. `handle` also receives the `caller`'s user document. */
export function defineCallable(options, handle) {
  return definePublicCallable(options, async ({ input, request }) => {
    const caller = request.auth ? await readDocument(`users/${request.auth.uid}`) : null;
    if (caller === null)
      throw new HttpsError('unauthenticated', 'request.auth must identify an existing user');
    return handle({ input, request, caller });
  });
}
