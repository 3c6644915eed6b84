import { getDatabase, readDocuments, updateDocument } from '../functions/src/database.js';

const PAGE_SIZE = 200;

/**
 * Sets `createdBy` to `creatorId`, and so passes on the right to write, in every document of
 * `descriptor`, which must filter on another `createdBy`. Returns the number of documents.
 */
export async function replaceCreator(descriptor, creatorId) {
  let totalCount = 0;
  let updatedCount;
  do {
    updatedCount = await getDatabase().runTransaction(async (transaction) => {
      const documents = await readDocuments({ ...descriptor, limit: PAGE_SIZE }, transaction);
      for (const { id } of documents) {
        updateDocument(`${descriptor.collection}/${id}`, { createdBy: creatorId }, transaction);
      }
      return documents.length;
    });
    totalCount += updatedCount;
  } while (updatedCount === PAGE_SIZE);
  return totalCount;
}
