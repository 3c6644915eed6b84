export function buildOwnPasskeysQuery({ userId }) {
  return { collection: 'passkeys', filters: [['userId', '==', userId]] };
}
