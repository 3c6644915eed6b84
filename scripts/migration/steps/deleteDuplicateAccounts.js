// Leaves one account per phone. A duplicate that is in a team stays until its manager removes it,
// because it can own leads.

import { buildUserPasskeysQuery } from '../../../domain/auth/passkeys.query.js';
import { sortAccounts } from '../../../functions/src/auth/accounts.js';
import { buildUsersByPhoneQuery } from '../../../functions/src/auth/accounts.query.js';

export const deleteDuplicateAccountsStep = {
  name: 'delete-duplicate-accounts',
  collection: 'users',

  async listWrites(user, { readDocuments }) {
    if (user.teamId !== null) return [];
    const [primaryUser] = sortAccounts(await readDocuments(buildUsersByPhoneQuery(user)));
    if (primaryUser.id === user.id) return [];
    const passkeys = await readDocuments(buildUserPasskeysQuery({ userId: user.id }));
    const paths = [`users/${user.id}`, ...passkeys.map(({ id }) => `passkeys/${id}`)];
    return paths.map((path) => ({ type: 'delete', path }));
  },
};
