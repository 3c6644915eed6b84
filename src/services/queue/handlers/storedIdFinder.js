/** Returns the `findStoredIds` of a handler that creates one document in `collection` per request. */
export function createStoredIdFinder(database, collection) {
  return async ([{ documentId }]) =>
    (await database.fetchDocument(collection, documentId)) ? [documentId] : [];
}
