import { pickBy } from 'es-toolkit/object';

import { updateDocument } from '../database.js';

/** Writes those of `fields` that differ from `lead`. Writes nothing when none does. */
export function updateLead(transaction, lead, fields) {
  const changes = pickBy(fields, (value, fieldName) => value !== lead[fieldName]);
  if (Object.keys(changes).length === 0) return;
  updateDocument(`leads/${lead.id}`, changes, transaction);
}
