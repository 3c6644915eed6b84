// Assigns new tasks, assigns `templateTaskId` again, or edits `taskId`, and with
// `includesRemainingDays` the rest of its series.

import {
  getDuplicateTaskValues,
  getNewTaskValues,
  getTaskValues,
} from '../../domain/task/taskForm.js';
import TaskPlaceholder from '../components/task/TaskPlaceholder.js';
import TaskForm from '../components/task/form/TaskForm.js';
import { useSession } from '../context/SessionContext.js';
import { useNow } from '../hooks/app/useClock.js';
import { useRemainingDays } from '../hooks/task/useRemainingDays.js';
import { useTask } from '../hooks/task/useTask.js';

function EditTaskForm({ task, includesRemainingDays }) {
  const remainingTasks = useRemainingDays(task);
  const editedTasks = includesRemainingDays ? remainingTasks : [task];
  return <TaskForm editedTasks={editedTasks} defaultValues={getTaskValues(task)} />;
}

function StoredTaskForm({ taskId, templateTaskId, includesRemainingDays, now }) {
  const { task, ...status } = useTask(taskId ?? templateTaskId);

  if (task === null) return <TaskPlaceholder {...status} />;
  if (taskId) return <EditTaskForm task={task} includesRemainingDays={includesRemainingDays} />;
  return <TaskForm defaultValues={getDuplicateTaskValues(task, now)} initialStep="schedule" />;
}

export default function TaskAssignScreen({ route: { params = {} } }) {
  const { utcOffsetMinutes } = useSession().project;
  const now = useNow();

  if (params.taskId || params.templateTaskId) return <StoredTaskForm {...params} now={now} />;
  return (
    <TaskForm
      defaultValues={getNewTaskValues({ ...params, now, utcOffsetMinutes })}
      isFromWeekPlan={params.dayStartTimes !== undefined}
    />
  );
}
