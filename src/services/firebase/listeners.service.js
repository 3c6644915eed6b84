// Realtime listeners. Offline, Firestore reports an empty result from its cache, which is not the
// server's answer, so those snapshots are never passed on as data.

import { mapValues } from 'es-toolkit/object/mapValues';
import * as full from 'firebase/firestore';

import { decodeSnapshot } from '../../../domain/documentCodec.js';
import { createBackoffTimer } from '../backoff.js';
import { createQuery } from './createQuery.js';
import { isPermissionDenied } from './errors.js';

/** Bytes become base64, so that listener data can be stored as JSON. */
function decodeDocument(snapshot) {
  const document = decodeSnapshot(snapshot);
  return (
    document &&
    mapValues(document, (value) => (value instanceof full.Bytes ? value.toBase64() : value))
  );
}

/** An error ends a Firestore listener, so this one subscribes again with backoff. */
function subscribeWithRetry(target, { onSnapshot, onError }) {
  const retryTimer = createBackoffTimer();
  let unsubscribe;

  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) retryTimer.reset();
    onSnapshot(snapshot);
  }

  function handleError(error) {
    retryTimer.schedule(subscribe);
    onError(error);
  }

  function subscribe() {
    unsubscribe = full.onSnapshot(
      target,
      { includeMetadataChanges: true },
      handleSnapshot,
      handleError,
    );
  }

  subscribe();
  return () => {
    retryTimer.reset();
    unsubscribe();
  };
}

/** Each `listenTo` method returns a function that stops its listener. */
export function createListenersService({ fullFirestore }) {
  const denialCallbacks = new Set();
  let wasOnline = true;

  function listen(target, { onSnapshot, onError }) {
    function handleError(error) {
      onError(error);
      if (isPermissionDenied(error)) for (const callback of denialCallbacks) callback();
    }
    return subscribeWithRetry(target, { onSnapshot, onError: handleError });
  }

  return {
    /** Calls `callback` whenever the rules deny a listener. Returns a function that stops this. */
    subscribeToDenials(callback) {
      denialCallbacks.add(callback);
      return () => denialCallbacks.delete(callback);
    },

    setIsOnline(isOnline) {
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      // Enabling the network reconnects at once; the SDK's own backoff would wait up to a minute.
      if (isOnline) full.enableNetwork(fullFirestore);
      else full.disableNetwork(fullFirestore);
    },

    /** Calls `onData(document)`, with null for a missing one, and `onDisconnect()` while offline. */
    listenToDocument({ collection, id }, { onData, onError, onDisconnect }) {
      function onSnapshot(snapshot) {
        if (snapshot.metadata.fromCache) onDisconnect?.();
        else onData(decodeDocument(snapshot));
      }
      return listen(full.doc(fullFirestore, collection, id), { onSnapshot, onError });
    },

    /** Calls `onData(documents)`. An unchanged document keeps its identity between calls. */
    listenToQuery(descriptor, { onData, onError }) {
      let documentsById = new Map();
      function onSnapshot(snapshot) {
        for (const change of snapshot.docChanges()) documentsById.delete(change.doc.id);
        if (snapshot.metadata.fromCache) return;
        const documents = snapshot.docs.map(
          (entry) => documentsById.get(entry.id) ?? decodeDocument(entry),
        );
        documentsById = new Map(documents.map((document) => [document.id, document]));
        onData(documents);
      }
      return listen(createQuery(fullFirestore, descriptor), { onSnapshot, onError });
    },

    /** Calls `onData(documents)` with only the new documents. After an error all are sent again. */
    listenToAdditions(descriptor, { onData, onError }) {
      function onSnapshot(snapshot) {
        const additions = snapshot.docChanges().filter((change) => change.type === 'added');
        if (snapshot.metadata.fromCache && additions.length === 0) return;
        onData(additions.map((change) => decodeDocument(change.doc)));
      }
      return listen(createQuery(fullFirestore, descriptor), { onSnapshot, onError });
    },
  };
}
