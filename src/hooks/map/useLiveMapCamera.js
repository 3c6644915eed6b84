import { useEffect, useEffectEvent, useRef } from 'react';

import { listCentralPoints } from '../../../domain/map/heatScope.js';
import { listTaskExtentPoints } from '../../../domain/task/task.js';

/**
 * Moves the Live map to the team, member, task, heat or spots that were just chosen. The first fit
 * can use cached routes, so it is repeated once when they sync, unless an overlay is shown or
 * `cancelRefit` was called. Later points and leads never move the camera.
 */
export function useLiveMapCamera({ activity, heat, suggestions, teamId, selectedTask, params }) {
  const mapRef = useRef(null);
  const isRefitPendingRef = useRef(true);
  const { isReady, areRoutesSynced } = activity;
  const { isShown: areSpotsShown, spots, selectedSpot } = suggestions;

  const isHeatShown = heat.isShown;

  function listRoutePoints(userId) {
    return activity.getRoutesByUserId()[userId]?.legs.flat() ?? [];
  }

  function fitToHeat() {
    mapRef.current.fitToPoints(listCentralPoints(heat.points));
  }

  function fitToTeam() {
    const routePoints = activity.members.flatMap((member) => listRoutePoints(member.id));
    const points = routePoints.concat(activity.checkIns);
    mapRef.current.fitToPoints(
      points.length > 0 ? points : activity.tasks.flatMap(listTaskExtentPoints),
    );
  }

  function cancelRefit() {
    isRefitPendingRef.current = false;
  }

  const showTeam = useEffectEvent(fitToTeam);
  useEffect(() => {
    if (isReady && !isHeatShown) showTeam();
  }, [isReady, teamId, isHeatShown]);

  const showSelection = useEffectEvent(() => {
    const routePoints = listRoutePoints(params?.userId);
    if (routePoints.length > 0) mapRef.current.fitToPoints(routePoints);
    else if (selectedTask !== null) mapRef.current.fitToPoints(listTaskExtentPoints(selectedTask));
  });
  // Each navigation creates a new `params` object, so repeating a selection moves the camera again.
  useEffect(() => {
    if (isReady) showSelection();
  }, [isReady, params, selectedTask?.id, isHeatShown]);

  const hasSelection = Boolean(params?.userId || params?.taskId);
  useEffect(() => {
    if (areSpotsShown || isHeatShown) cancelRefit();
    if (!isReady || !areRoutesSynced || !isRefitPendingRef.current) return;
    isRefitPendingRef.current = false;
    if (hasSelection) showSelection();
    else showTeam();
  }, [isReady, areRoutesSynced, areSpotsShown, isHeatShown, hasSelection]);

  const showHeat = useEffectEvent(fitToHeat);
  const { periodType, periodKey } = heat.periodSelection.period;
  const isHeatInFocus = heat.hasPanel && heat.points.length > 0;
  useEffect(() => {
    if (isHeatInFocus) showHeat();
  }, [isHeatInFocus, periodType, periodKey, teamId]);

  useEffect(() => {
    if (isHeatInFocus) return;
    if (selectedSpot !== null) mapRef.current.centerOn(selectedSpot);
    else if (areSpotsShown) mapRef.current.fitToPoints(spots);
  }, [areSpotsShown, spots, selectedSpot, isHeatInFocus]);

  return { mapRef, fitToLayer: isHeatShown ? fitToHeat : fitToTeam, cancelRefit };
}
