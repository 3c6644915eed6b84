// Input validation, caller lookup and error mapping shared by every callable function.

import { HttpsError, onCall } from 'firebase-functions/https';
import { prettifyError } from 'zod';

import { AppError } from '../../domain/appError.js';
import { isSessionValid } from './auth/sessions.js';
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

/** Returns the user document of the session that sent `request`, or throws. */
export async function readCaller({ auth }, transaction) {
  const caller = auth ? await readDocument(`users/${auth.uid}`, transaction) : null;
  if (!isSessionValid(auth?.token, caller)) {
    throw new HttpsError('unauthenticated', 'request.auth is missing, deleted or revoked');
  }
  return caller;
}

/** Defines a callable for signed-in users. `handle` also receives the `caller`'s user document. */
export function defineCallable(options, handle) {
  return definePublicCallable(options, async ({ input, request }) =>
    handle({ input, request, caller: await readCaller(request) }),
  );
}
