// Runs the live-routes service and records what it reads from Firestore.

import { getScope } from '../../domain/scope.js';
import { startServices } from './startServices.js';
import { waitUntil } from './waitUntil.js';

/** `afterFetch` runs when a segment read has returned, before the service receives it. */
export async function createFeedProbe(user, { afterFetch, portOverrides } = {}) {
  const services = await startServices({ user, portOverrides });
  const { database, listeners, liveRoutes } = services;
  const { fetchDocuments } = database;
  const { listenToAdditions } = listeners;
  const readDocuments = [];
  const syncedDescriptors = new Set();

  database.fetchDocuments = async (descriptor) => {
    const documents = await fetchDocuments(descriptor);
    readDocuments.push(...documents);
    await afterFetch?.();
    return documents;
  };
  listeners.listenToAdditions = (descriptor, { onData, onError }) =>
    listenToAdditions(descriptor, {
      onData(documents) {
        readDocuments.push(...documents);
        syncedDescriptors.add(descriptor);
        onData(documents);
      },
      onError,
    });

  const scope = getScope(user);
  const { getState } = liveRoutes.getStore(scope);
  return {
    services,
    readDocuments,
    getState,
    getRoute: (member) => getState().routesByUserId[member.id],
    subscribe: () => liveRoutes.subscribe(scope),
    waitForPointCount: (count) =>
      waitUntil(() =>
        Object.values(getState().routesByUserId).some(({ points }) => points.length >= count),
      ),
    // On the emulator, a listener can miss a write that commits while it is being registered.
    waitForListenerCount: (count) => waitUntil(() => syncedDescriptors.size >= count),
  };
}

/** Returns a probe that is subscribed and listening, with its `unsubscribe`. */
export async function loadFeed(user) {
  const feed = await createFeedProbe(user);
  const unsubscribe = feed.subscribe();
  await feed.waitForListenerCount(1);
  return { ...feed, unsubscribe };
}
