// An account is a `users` document, identified by its phone number. Auth cannot identify it: a
// client can unlink the number from its Auth user, and any sign-in recreates a deleted one.

import { orderBy } from 'es-toolkit/array';
import { getAuth } from 'firebase-admin/auth';

import { encodeDocument } from '../../../domain/documentCodec.js';
import { resolveRoleFields } from '../../../domain/project/grant.js';
import { getAdminApp, getDatabase, readDocuments } from '../database.js';
import { buildPhoneGrantsQuery, buildUsersByPhoneQuery } from './accounts.query.js';

const COUNTRY_CALLING_CODE = '+86';

/** Returns the uid of the Auth user with the normalized `phone`, or null. */
export async function findAuthUserId(phone) {
  const { users } = await getAuth(getAdminApp()).getUsers([
    { phoneNumber: COUNTRY_CALLING_CODE + phone },
  ]);
  return users[0]?.uid ?? null;
}

/** The Auth user exists after an interrupted sign-in, or when a retry overlaps its first attempt. */
async function ensureAuthUserId(phone) {
  try {
    const { uid } = await getAuth(getAdminApp()).createUser({
      phoneNumber: COUNTRY_CALLING_CODE + phone,
    });
    return uid;
  } catch (error) {
    if (error.code !== 'auth/phone-number-already-exists') throw error;
    return findAuthUserId(phone);
  }
}

/** Releases before 2.0.0 could give one phone several accounts. Sign-in uses the first of this order. */
export function sortAccounts(users) {
  return orderBy(users, [(user) => Number(user.teamId !== null), 'createdAt'], ['desc', 'desc']);
}

export async function readAccounts(phone, transaction) {
  return sortAccounts(await readDocuments(buildUsersByPhoneQuery({ phone }), transaction));
}

/** Returns true when `phone` has an account or a granted role. */
export async function isKnownPhone(phone) {
  const results = await Promise.all([
    readAccounts(phone),
    readDocuments(buildPhoneGrantsQuery({ phone })),
  ]);
  return results.flat().length > 0;
}

/** Returns the role fields that the operator's grants give the teamless owner of `phone`. */
export async function readGrantedRoleFields(phone, transaction) {
  return resolveRoleFields(await readDocuments(buildPhoneGrantsQuery({ phone }), transaction));
}

async function createAccount(phone) {
  const userId = await ensureAuthUserId(phone);
  return getDatabase().runTransaction(async (transaction) => {
    const [concurrentUser] = await readAccounts(phone, transaction);
    if (concurrentUser) return concurrentUser;
    const user = {
      id: userId,
      displayName: null,
      phone,
      teamId: null,
      teamName: null,
      createdAt: Date.now(),
      ...(await readGrantedRoleFields(phone, transaction)),
    };
    transaction.create(getDatabase().doc(`users/${userId}`), encodeDocument(user));
    return user;
  });
}

/** Returns the account of a verified `phone`, which is created if there is none. */
export async function ensureAccount(phone) {
  const [user] = await readAccounts(phone);
  return user ?? createAccount(phone);
}
