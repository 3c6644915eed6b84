// Builds the writes of a commit request.

import { mapValues } from 'es-toolkit/object/mapValues';
import { omitBy } from 'es-toolkit/object/omitBy';

import { encodeDocument } from '../../../domain/documentCodec.js';
import { addWriteStamp } from '../../../domain/lead/writeStamp.js';
import { SERVER_TIMESTAMP, encodeValue, getTransform } from './restValues.js';

function buildWrite(getName, collection, document, { merge }) {
  const name = getName(collection, document.id);
  const values = encodeDocument(addWriteStamp(collection, document, SERVER_TIMESTAMP));
  const fields = mapValues(omitBy(values, getTransform), encodeValue);
  const updateTransforms = Object.entries(values)
    .filter(([, value]) => getTransform(value))
    .map(([fieldPath, value]) => ({ fieldPath, ...getTransform(value) }));
  const updateMask = merge ? { fieldPaths: Object.keys(fields) } : undefined;
  return { update: { name, fields }, updateMask, updateTransforms };
}

/** Returns the writes that `addWrites(writer)` adds. Each `document` carries its `id`. */
export function collectWrites(getName, addWrites) {
  const writes = [];
  addWrites({
    /** With `merge`, top-level fields that `document` lacks keep their stored values. */
    set(collection, document, { merge = false } = {}) {
      writes.push(buildWrite(getName, collection, document, { merge }));
    },
    update(collection, document) {
      const write = buildWrite(getName, collection, document, { merge: true });
      writes.push({ ...write, currentDocument: { exists: true } });
    },
    delete(collection, id) {
      writes.push({ delete: getName(collection, id) });
    },
  });
  return writes;
}

/** Returns `writes` that fail unless the document `name` meets the precondition `currentDocument`. */
export function addPrecondition(writes, name, currentDocument) {
  const index = writes.findIndex((write) => (write.update?.name ?? write.delete) === name);
  if (index === -1) return [...writes, { verify: name, currentDocument }];
  return writes.map((write, writeIndex) =>
    writeIndex === index ? { ...write, currentDocument } : write,
  );
}
