// A session is valid while its token's `sessionVersion` claim equals the user's. Auth alone cannot
// end one at once, because an ID token outlives its revocation by up to an hour. firestore.rules
// repeats the comparison.

import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';

import { buildUserPasskeysQuery } from '../../../domain/auth/passkeys.query.js';
import { getAdminApp, getDatabase, readDocuments, updateDocument } from '../database.js';

/** A user who was never revoked has no `sessionVersion`, nor has a token from before 2.0.0. */
function getSessionVersion({ sessionVersion = 0 }) {
  return sessionVersion;
}

export function createSignInToken(user) {
  return getAuth(getAdminApp()).createCustomToken(user.id, {
    sessionVersion: getSessionVersion(user),
  });
}

export function isSessionValid(tokenClaims, user) {
  return user !== null && getSessionVersion(tokenClaims) === getSessionVersion(user);
}

async function revokeRefreshTokens(userId) {
  try {
    await getAuth(getAdminApp()).revokeRefreshTokens(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Ends every session of `user`, and deletes their passkeys and their sign-in code. */
export async function revokeUserSessions(user) {
  const passkeyCount = await getDatabase().runTransaction(async (transaction) => {
    const passkeys = await readDocuments(buildUserPasskeysQuery({ userId: user.id }), transaction);
    const paths = [`phoneCodes/${user.phone}`, ...passkeys.map(({ id }) => `passkeys/${id}`)];
    for (const path of paths) transaction.delete(getDatabase().doc(path));
    updateDocument(`users/${user.id}`, { sessionVersion: FieldValue.increment(1) }, transaction);
    return passkeys.length;
  });
  await revokeRefreshTokens(user.id);
  return { passkeyCount };
}
