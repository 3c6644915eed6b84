import { useEffect, useEffectEvent, useRef } from 'react';

import { listTaskExtentPoints } from '../../domain/task.js';

/** Moves the Live map to the team, member or spots that were just chosen. New points never do. */
export function useLiveMapCamera({ activity, suggestions, teamId, params }) {
  const mapRef = useRef(null);
  const { isReady } = activity;
  const { isShown: areSpotsShown, spots, selectedSpot } = suggestions;

  function listRoutePoints(userId) {
    return activity.getRoutesByUserId()[userId]?.legs.flat() ?? [];
  }

  function fitToTeam() {
    const routePoints = activity.members.flatMap((member) => listRoutePoints(member.id));
    const points = routePoints.concat(activity.checkIns);
    mapRef.current.fitToPoints(
      points.length > 0 ? points : activity.tasks.flatMap(listTaskExtentPoints),
    );
  }

  const showTeam = useEffectEvent(fitToTeam);
  useEffect(() => {
    if (isReady) showTeam();
  }, [isReady, teamId]);

  const showMember = useEffectEvent((userId) =>
    mapRef.current.fitToPoints(listRoutePoints(userId)),
  );
  useEffect(() => {
    if (isReady && params?.userId) showMember(params.userId);
  }, [isReady, params]);

  useEffect(() => {
    if (selectedSpot !== null) mapRef.current.centerOn(selectedSpot);
    else if (areSpotsShown) mapRef.current.fitToPoints(spots);
  }, [areSpotsShown, spots, selectedSpot]);

  return { mapRef, fitToTeam };
}
