/** The caller adds the `collection`. Firestore sorts any of them by document ID without an index. */
export function buildPageQuery({ limit }) {
  return { orderBy: [['__name__', 'asc']], limit };
}
