import { AppError } from '../../../domain/appError.js';

// A failed HTTP request surfaces as "internal" in callables.
const UNREACHABLE_CODES = [
  'auth/network-request-failed',
  'deadline-exceeded',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'unavailable',
  'unknown',
];

export function isPermissionDenied(error) {
  return error.code === 'permission-denied';
}

export function isUnreachable(error) {
  return error.reason === 'common:unreachable';
}

export function isTimeout(error) {
  return error.details?.code === 'deadline-exceeded';
}

/** Returns the result of `request`, or `fallback` when the rules deny it. */
export async function recoverFromDenial(request, fallback) {
  try {
    return await request;
  } catch (error) {
    if (isPermissionDenied(error)) return fallback;
    throw error;
  }
}

/** Converts a Firebase error that a user can act on to an AppError. Returns any other unchanged. */
function convertFirebaseError(error) {
  if (error.name === 'TimeoutError' || UNREACHABLE_CODES.includes(error.code)) {
    return new AppError('common:unreachable', error.message, { code: error.code });
  }
  if (error.code === 'functions/failed-precondition' && error.details?.reason) {
    return new AppError(error.details.reason, error.message, error.details.details);
  }
  return error;
}

/** Awaits a Firebase `request` and rethrows its error converted. */
export async function awaitRequest(request) {
  try {
    return await request;
  } catch (error) {
    throw convertFirebaseError(error);
  }
}
