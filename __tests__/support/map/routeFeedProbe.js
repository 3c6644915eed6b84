// Runs the live-routes service and records what it reads from Firestore.

import { getScope } from '../../../domain/scope.js';
import { startServices } from '../startServices.js';
import { waitUntil } from '../waitUntil.js';

/** `afterFetch` runs when a segment read has returned, before the service receives it. */
export async function createFeedProbe(user, { afterFetch, portOverrides } = {}) {
  const services = await startServices({ user, portOverrides });
  const { database, listeners, liveRoutes } = services;
  const { fetchDocuments } = database;
  const { listenToAdditions } = listeners;
  const readDocuments = [];
  const resultsByDescriptor = new Map();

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
        resultsByDescriptor.set(descriptor, [
          ...(resultsByDescriptor.get(descriptor) ?? []),
          ...documents,
        ]);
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
    waitForListenerCount: (count) => waitUntil(() => resultsByDescriptor.size >= count),
    getLastListenerResult: () => [...resultsByDescriptor.values()].at(-1),
  };
}

/** Returns a probe that is subscribed and listening, with its `unsubscribe`. */
export async function loadFeed(user) {
  const feed = await createFeedProbe(user);
  const unsubscribe = feed.subscribe();
  await feed.waitForListenerCount(1);
  return { ...feed, unsubscribe };
}
