import { chunk } from 'es-toolkit/array';

import { encodeWrite, getDatabase } from '../../functions/src/database.js';

const MAX_BATCH_SIZE = 500;

/** `documentsByCollection` maps each collection path to documents that have an `id`. */
export async function writeCollections(documentsByCollection) {
  const database = getDatabase();
  for (const [collection, documents] of Object.entries(documentsByCollection)) {
    for (const batchDocuments of chunk(documents, MAX_BATCH_SIZE)) {
      const batch = database.batch();
      for (const document of batchDocuments) {
        const path = `${collection}/${document.id}`;
        batch.set(database.doc(path), encodeWrite(path, document));
      }
      await batch.commit();
    }
  }
}
