// What the team does today: task areas, routes, positions and check-ins.

import TaskAreaLayer from '../task/TaskAreaLayer.js';
import MemberRoute from './MemberRoute.js';
import TeamMarkers from './TeamMarkers.js';

/** `isDimmed` leaves the foreground to the spots: only faded routes and positions remain. */
export default function TeamLayers({ selectedTask, ...markerProps }) {
  const { activity, selectedMember, isDimmed } = markerProps;
  const shownTasks = activity.tasks.filter(
    (task) => selectedMember === null || task.assigneeIds.includes(selectedMember.id),
  );

  return (
    <>
      {isDimmed
        ? null
        : shownTasks.map((task) => (
            <TaskAreaLayer
              key={task.id}
              task={task}
              color={task === selectedTask ? 'accent' : 'info'}
              isMuted={task !== selectedTask}
            />
          ))}
      {activity.members.map((member) => (
        <MemberRoute
          key={member.id}
          member={member}
          isSelected={member === selectedMember}
          isDimmed={isDimmed || selectedMember !== null}
        />
      ))}
      <TeamMarkers {...markerProps} />
    </>
  );
}
