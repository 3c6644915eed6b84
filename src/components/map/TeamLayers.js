// What the team does today: task areas, routes and check-ins.

import { areAtSameSite } from '../../../domain/checkInClusters.js';
import TaskAreaLayer from '../task/TaskAreaLayer.js';
import CheckInMarkers from './CheckInMarkers.js';
import MemberLayer from './MemberLayer.js';

// With more members, gap labels would hide the map. The selected member's are always shown.
const MAX_LABELLED_MEMBER_COUNT = 30;

export default function TeamLayers({
  activity: { members, tasks, checkIns },
  selectedMember,
  onSelectMember,
  onOpenCheckIns,
  onZoomToPoints,
}) {
  const hasSelection = selectedMember !== null;
  const areAllGapsLabelled = !hasSelection && members.length <= MAX_LABELLED_MEMBER_COUNT;

  function openCluster(newestCheckIn, clusterCheckIns) {
    if (areAtSameSite(clusterCheckIns)) onOpenCheckIns(clusterCheckIns);
    else onZoomToPoints(clusterCheckIns);
  }

  return (
    <>
      {tasks.map((task) => (
        <TaskAreaLayer key={task.id} task={task} color="info" />
      ))}
      {members.map((member) => (
        <MemberLayer
          key={member.id}
          member={member}
          isSelected={member === selectedMember}
          isDimmed={hasSelection && member !== selectedMember}
          hasGapLabels={areAllGapsLabelled || member === selectedMember}
          onSelect={onSelectMember}
        />
      ))}
      <CheckInMarkers checkIns={checkIns} onPress={openCluster} />
    </>
  );
}
