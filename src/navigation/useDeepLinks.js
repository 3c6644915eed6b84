import { useCallback, useEffect, useRef } from 'react';

import { useDevice } from '../context/DeviceContext.js';
import { createErrorLogger } from '../utils/errorLogger.js';
import { parseDeepLink } from './deepLinks.js';

/**
 * Opens links and tapped notifications. A link waits until its screen exists, so an invite that
 * is opened while signed out applies after sign-in. Call the returned function whenever the
 * navigator's state changes.
 */
export function useDeepLinks(navigationRef) {
  const { linking, notifications } = useDevice();
  const pendingRouteRef = useRef(null);

  const openPendingLink = useCallback(() => {
    const route = pendingRouteRef.current;
    if (route === null || !navigationRef.isReady()) return;
    if (!navigationRef.getRootState().routeNames.includes(route.name)) return;
    pendingRouteRef.current = null;
    navigationRef.navigate(route.name, route.params);
  }, [navigationRef]);

  useEffect(() => {
    function handleUrl(url) {
      pendingRouteRef.current = parseDeepLink(url) ?? pendingRouteRef.current;
      openPendingLink();
    }
    const unsubscribes = [linking, notifications].map((source) => {
      source.getInitialUrl().then(handleUrl, createErrorLogger('Reading the initial URL'));
      return source.subscribe(handleUrl);
    });
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [linking, notifications, openPendingLink]);

  return openPendingLink;
}
