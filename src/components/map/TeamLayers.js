// What the team does today: task areas, routes and check-ins.

import { useContext } from 'react';

import { areAtSameSite } from '../../../domain/map/checkInClusters.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { useRoutesByUserId } from '../../hooks/map/useLiveRoutes.js';
import TaskAreaLayer from '../task/TaskAreaLayer.js';
import CheckInMarkers from './CheckInMarkers.js';
import GapLabels from './GapLabels.js';
import { MapZoomContext } from './MapZoomContext.js';
import MemberLayer from './MemberLayer.js';

// In a wider view, gap labels would hide the routes. The selected member's are always shown.
const MIN_LABEL_ZOOM_LEVEL = 14;

function MemberGapLabels({ members, selectedMember, checkIns }) {
  const routesByUserId = useRoutesByUserId(getScope(useSession().profile));
  const labelledMembers = selectedMember ? [selectedMember] : members;
  const routes = labelledMembers.flatMap(({ id }) => routesByUserId[id] ?? []);
  const lastPoints = members.flatMap(({ id }) => routesByUserId[id]?.lastPoint ?? []);

  return <GapLabels routes={routes} markerPoints={[...lastPoints, ...checkIns]} />;
}

/** `isDimmed` leaves the foreground to another layer: only faded routes and positions remain. */
export default function TeamLayers({
  activity: { members, tasks, checkIns },
  selectedMember,
  selectedTask,
  isDimmed,
  hasTaskAreas,
  onSelectMember,
  onOpenCheckIns,
  onZoomToPoints,
}) {
  const zoomLevel = useContext(MapZoomContext);
  const hasGapLabels = selectedMember !== null || (!isDimmed && zoomLevel >= MIN_LABEL_ZOOM_LEVEL);
  const shownTasks = tasks.filter(
    (task) => selectedMember === null || task.assigneeIds.includes(selectedMember.id),
  );

  function openCluster(newestCheckIn, clusterCheckIns) {
    if (areAtSameSite(clusterCheckIns)) onOpenCheckIns(clusterCheckIns);
    else onZoomToPoints(clusterCheckIns);
  }

  return (
    <>
      {hasTaskAreas && !isDimmed
        ? shownTasks.map((task) => (
            <TaskAreaLayer
              key={task.id}
              task={task}
              color={task === selectedTask ? 'accent' : 'info'}
              isMuted={task !== selectedTask}
            />
          ))
        : null}
      {members.map((member) => (
        <MemberLayer
          key={member.id}
          member={member}
          isSelected={member === selectedMember}
          isDimmed={isDimmed || selectedMember !== null}
          onSelect={onSelectMember}
        />
      ))}
      {hasGapLabels ? (
        <MemberGapLabels members={members} selectedMember={selectedMember} checkIns={checkIns} />
      ) : null}
      {isDimmed ? null : <CheckInMarkers checkIns={checkIns} onPress={openCluster} />}
    </>
  );
}
