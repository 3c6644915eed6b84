import { chunk } from 'es-toolkit/array';

import { encodeDocument } from '../../domain/documentCodec.js';
import { getDatabase } from '../../functions/src/database.js';

const MAX_BATCH_SIZE = 500;

/** `documentsByCollection` maps each collection path to documents that have an `id`. */
export async function writeCollections(documentsByCollection) {
  const database = getDatabase();
  for (const [collection, documents] of Object.entries(documentsByCollection)) {
    for (const batchDocuments of chunk(documents, MAX_BATCH_SIZE)) {
      const batch = database.batch();
      for (const document of batchDocuments) {
        batch.set(database.collection(collection).doc(document.id), encodeDocument(document));
      }
      await batch.commit();
    }
  }
}
