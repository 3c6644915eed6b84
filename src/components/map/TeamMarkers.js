// The members' positions, with the check-ins and gap labels arranged around them.

import { sortBy } from 'es-toolkit/array/sortBy';
import { useContext } from 'react';

import { listClusters } from '../../../domain/map/markerClusters.js';
import { getScope } from '../../../domain/scope.js';
import { applyShifts } from '../../../domain/shift/shiftRoute.js';
import { SECOND_MS } from '../../../domain/time.js';
import { useSession } from '../../context/SessionContext.js';
import { useNow } from '../../hooks/app/useClock.js';
import { useCheckInClusters } from '../../hooks/map/useCheckInClusters.js';
import { useIsRouteFeedSynced, useRoutesByUserId } from '../../hooks/map/useLiveRoutes.js';
import CheckInMarkers from './CheckInMarkers.js';
import GapLabels from './GapLabels.js';
import { MapZoomContext } from './MapZoomContext.js';
import MemberMarker from './MemberMarker.js';

// In a wider view, gap labels would hide the routes. The selected member's are always shown.
const MIN_LABEL_ZOOM_LEVEL = 14;
const LABEL_REFRESH_INTERVAL_MS = 5 * SECOND_MS;
const NO_CHECK_INS = [];

function MemberGapLabels({ members, routesByUserId, markerPoints }) {
  const now = useNow(LABEL_REFRESH_INTERVAL_MS);
  const isSynced = useIsRouteFeedSynced(getScope(useSession().profile));
  const routes = members
    .filter(({ id }) => id in routesByUserId)
    .map(({ id, shifts }) => applyShifts(routesByUserId[id], shifts, isSynced ? now : null));

  return <GapLabels routes={routes} markerPoints={markerPoints} />;
}

export default function TeamMarkers({
  activity: { members, checkIns },
  selectedMember,
  isDimmed,
  onPressMembers,
  onPressCheckIns,
}) {
  const zoomLevel = useContext(MapZoomContext);
  const routesByUserId = useRoutesByUserId(getScope(useSession().profile));
  const positions = sortBy(members, [(member) => member !== selectedMember])
    .filter(({ id }) => routesByUserId[id]?.lastPoint)
    .map((member) => ({ ...routesByUserId[member.id].lastPoint, member }));
  const memberClusters = listClusters(positions, zoomLevel);
  const memberPoints = memberClusters.map(([position]) => position);
  const checkInClusters = useCheckInClusters({
    checkIns: isDimmed ? NO_CHECK_INS : checkIns,
    fixedPoints: memberPoints,
    zoomLevel,
  });
  const hasGapLabels = selectedMember !== null || (!isDimmed && zoomLevel >= MIN_LABEL_ZOOM_LEVEL);

  return (
    <>
      {memberClusters.map((cluster) => (
        <MemberMarker
          key={cluster[0].member.id}
          members={cluster.map(({ member }) => member)}
          isSelected={cluster[0].member === selectedMember}
          onPress={onPressMembers}
        />
      ))}
      <CheckInMarkers clusters={checkInClusters} onPress={onPressCheckIns} />
      {hasGapLabels ? (
        <MemberGapLabels
          members={selectedMember ? [selectedMember] : members}
          routesByUserId={routesByUserId}
          markerPoints={[...memberPoints, ...checkInClusters]}
        />
      ) : null}
    </>
  );
}
