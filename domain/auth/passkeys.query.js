// Both the app and the functions run this query.

export function buildUserPasskeysQuery({ userId }) {
  return { collection: 'passkeys', filters: [['userId', '==', userId]] };
}
