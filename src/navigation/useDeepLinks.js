import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { useDevice } from '../context/DeviceContext.js';
import { sheetStore } from '../store/sheetStore.js';
import { createErrorLogger } from '../utils/errorLogger.js';
import { parseDeepLink } from './deepLinks.js';

/**
 * Opens links and tapped notifications. A link waits until its screen exists, so an invite that
 * is opened while signed out applies after sign-in. Call `openPendingLink` whenever the
 * navigator's state changes.
 */
export function useDeepLinks(navigationRef) {
  const { linking, notifications } = useDevice();
  const pendingRouteRef = useRef(null);
  const [hasPendingInvite, setHasPendingInvite] = useState(false);

  const setPendingRoute = useCallback((route) => {
    pendingRouteRef.current = route;
    setHasPendingInvite(route?.name === 'JoinTeam');
  }, []);

  const openPendingLink = useCallback(() => {
    const route = pendingRouteRef.current;
    if (route === null || !navigationRef.isReady()) return;
    if (!navigationRef.getRootState().routeNames.includes(route.name)) return;
    // An open sheet would stay above the new screen, with the actions of the previous one.
    if (sheetStore.getState().sheetIds.length > 0) return;
    setPendingRoute(null);
    // JoinTeam is the root of its stack, and `navigate` from Profile would push a second one.
    navigationRef.navigate(route.name, route.params, { pop: route.name === 'JoinTeam' });
  }, [navigationRef, setPendingRoute]);

  useEffect(() => sheetStore.subscribe(openPendingLink), [openPendingLink]);

  // A passive effect would miss a link that arrives just after the first screen has appeared.
  useLayoutEffect(() => {
    function handleUrl(url) {
      const route = parseDeepLink(url);
      if (route === null) return;
      setPendingRoute(route);
      openPendingLink();
    }
    const unsubscribes = [linking, notifications].map((source) => {
      source.getInitialUrl().then(handleUrl, createErrorLogger('Reading the initial URL'));
      return source.subscribe(handleUrl);
    });
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [linking, notifications, openPendingLink, setPendingRoute]);

  return { hasPendingInvite, openPendingLink, discardPendingLink: () => setPendingRoute(null) };
}
