// Faults in the requests that `page` sends to Firestore and to callable functions from now on.
// `filterText`, such as a collection or function name, limits a fault to the requests whose URL or
// body contains it. Listeners that are already open keep their data.

import { FIREBASE_PROJECT_ID } from '../config.js';

const BACKEND_URL_PATTERN = new RegExp(FIREBASE_PROJECT_ID);
// The collection of a query or of a document path in a URL-encoded listen request.
const LISTEN_COLLECTION_PATTERN = /(collectionId%22%3A%22|%2Fdocuments%2F)\w+/g;
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

const stalledRoutesByPage = new WeakMap();

function interceptRequests(page, filterText, handleRoute) {
  return page.route(BACKEND_URL_PATTERN, (route, request) => {
    const isMatch =
      request.method() === 'POST' && `${request.url()} ${request.postData()}`.includes(filterText);
    return isMatch ? handleRoute(route, request) : route.fallback();
  });
}

/** Holds requests until `restoreBackend`, for loading states. */
export function stallBackend(page, filterText = '') {
  return interceptRequests(page, filterText, (route) => {
    stalledRoutesByPage.set(page, [...(stalledRoutesByPage.get(page) ?? []), route]);
  });
}

/** Fails requests with status 500 and listeners with "permission-denied", for error states. */
export function failBackend(page, filterText = '') {
  return interceptRequests(page, filterText, (route, request) => {
    // A listener survives any transport failure, so it is sent to a collection that rules deny.
    if (request.url().includes('/Listen/channel')) {
      return route.continue({
        postData: request.postData()?.replace(LISTEN_COLLECTION_PATTERN, '$1denied'),
      });
    }
    return route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: { error: { status: 'INTERNAL', message: 'Injected failure' } },
    });
  });
}

/** Acknowledges writes without sending them, so that they appear uploaded and change nothing. */
export function discardWrites(page) {
  return interceptRequests(page, 'documents:commit', (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: {} }),
  );
}

/** Removes every fault and sends the held requests. */
export async function restoreBackend(page) {
  const stalledRoutes = stalledRoutesByPage.get(page) ?? [];
  stalledRoutesByPage.delete(page);
  await Promise.all([
    ...stalledRoutes.map((route) => route.continue()),
    page.unroute(BACKEND_URL_PATTERN),
  ]);
}
