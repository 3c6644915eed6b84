// An account is an Auth user, identified by phone number, and its `users` document.

import { getAuth } from 'firebase-admin/auth';

import { encodeDocument } from '../../../domain/documentCodec.js';
import { resolveRoleFields } from '../../../domain/project/grant.js';
import { getAdminApp, getDatabase, readDocument, readDocuments } from '../database.js';
import { buildPhoneGrantsQuery } from './accounts.query.js';

const COUNTRY_CALLING_CODE = '+86';

/** Returns the uid of the Auth user with the normalized `phone`, or null. */
export async function findUserId(phone) {
  const { users } = await getAuth(getAdminApp()).getUsers([
    { phoneNumber: COUNTRY_CALLING_CODE + phone },
  ]);
  return users[0]?.uid ?? null;
}

async function createAuthUser(phone) {
  const { uid } = await getAuth(getAdminApp()).createUser({
    phoneNumber: COUNTRY_CALLING_CODE + phone,
  });
  return uid;
}

/** Returns the role fields that the operator's grants give the teamless owner of `phone`. */
export async function readGrantedRoleFields(phone, transaction) {
  return resolveRoleFields(await readDocuments(buildPhoneGrantsQuery({ phone }), transaction));
}

/** Returns the uid for a verified `phone`, creating whichever part of the account is missing. */
export async function ensureAccount(phone) {
  const userId = (await findUserId(phone)) ?? (await createAuthUser(phone));
  const path = `users/${userId}`;
  await getDatabase().runTransaction(async (transaction) => {
    if ((await readDocument(path, transaction)) !== null) return;
    const user = {
      displayName: null,
      phone,
      teamId: null,
      teamName: null,
      createdAt: Date.now(),
      ...(await readGrantedRoleFields(phone, transaction)),
    };
    transaction.create(getDatabase().doc(path), encodeDocument(user));
  });
  return userId;
}

export function createSignInToken(userId) {
  return getAuth(getAdminApp()).createCustomToken(userId);
}
