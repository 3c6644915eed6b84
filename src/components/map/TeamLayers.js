// What the team does today: task areas, routes and check-ins.

import { useContext } from 'react';

import { areAtSameSite } from '../../../domain/checkInClusters.js';
import TaskAreaLayer from '../task/TaskAreaLayer.js';
import CheckInMarkers from './CheckInMarkers.js';
import { MapZoomContext } from './MapZoomContext.js';
import MemberLayer from './MemberLayer.js';

// Past these limits, gap labels would hide the map. The selected member's are always shown.
const MAX_LABELLED_MEMBER_COUNT = 30;
const MIN_LABEL_ZOOM_LEVEL = 14;

/** `isDimmed` leaves the foreground to another layer: only faded routes and positions remain. */
export default function TeamLayers({
  activity: { members, tasks, checkIns },
  selectedMember,
  isDimmed,
  onSelectMember,
  onOpenCheckIns,
  onZoomToPoints,
}) {
  const zoomLevel = useContext(MapZoomContext);
  const areRoutesDimmed = isDimmed || selectedMember !== null;
  const areAllGapsLabelled =
    !areRoutesDimmed &&
    zoomLevel >= MIN_LABEL_ZOOM_LEVEL &&
    members.length <= MAX_LABELLED_MEMBER_COUNT;
  const shownTasks = tasks.filter(
    (task) => selectedMember === null || task.assigneeIds.includes(selectedMember.id),
  );

  function openCluster(newestCheckIn, clusterCheckIns) {
    if (areAtSameSite(clusterCheckIns)) onOpenCheckIns(clusterCheckIns);
    else onZoomToPoints(clusterCheckIns);
  }

  return (
    <>
      {isDimmed
        ? null
        : shownTasks.map((task) => <TaskAreaLayer key={task.id} task={task} color="info" />)}
      {members.map((member) => (
        <MemberLayer
          key={member.id}
          member={member}
          isSelected={member === selectedMember}
          isDimmed={areRoutesDimmed}
          hasGapLabels={areAllGapsLabelled || member === selectedMember}
          onSelect={onSelectMember}
        />
      ))}
      {isDimmed ? null : <CheckInMarkers checkIns={checkIns} onPress={openCluster} />}
    </>
  );
}
