// Which queue items upload next. An item's `parentId` names the document that it depends on: the
// lead of a follow-up, or the shift of a track point.

/** Returns 'uploaded', 'rejected' or 'pending'. */
export function getUploadState(item) {
  if (item.uploaded) return 'uploaded';
  return item.rejection === null ? 'pending' : 'rejected';
}

/** Returns the ID of the record that `item` creates or belongs to, such as a lead or a shift. */
export function getRecordId(item) {
  return item.parentId ?? item.documentId;
}

/** Returns the pending `items` that do not depend on a rejected item, oldest first. */
export function listUploadableItems(items) {
  const rejectedIds = new Set(
    items.filter((item) => item.rejection !== null).map((item) => item.documentId),
  );
  return items.filter(
    (item) => getUploadState(item) === 'pending' && !rejectedIds.has(item.parentId),
  );
}

/** Returns the `items` that depend on one of `parentItems`. */
export function listDependentItems(items, parentItems) {
  const parentIds = new Set(parentItems.map((item) => item.documentId));
  return items.filter((item) => parentIds.has(item.parentId));
}
