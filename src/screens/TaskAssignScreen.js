// Assigns a new task, edits `taskId`, or duplicates `templateTaskId` for another day.

import {
  getDuplicateTaskValues,
  getNewTaskValues,
  getTaskValues,
} from '../../domain/task/taskForm.js';
import TaskPlaceholder from '../components/task/TaskPlaceholder.js';
import TaskForm from '../components/task/form/TaskForm.js';
import { useSession } from '../context/SessionContext.js';
import { useNow } from '../hooks/app/useClock.js';
import { useTask } from '../hooks/task/useTask.js';

function StoredTaskForm({ taskId, templateTaskId, now }) {
  const { task, ...status } = useTask(taskId ?? templateTaskId);

  if (task === null) return <TaskPlaceholder {...status} />;
  if (taskId) return <TaskForm task={task} defaultValues={getTaskValues(task)} />;
  return <TaskForm defaultValues={getDuplicateTaskValues(task, now)} initialStep="schedule" />;
}

export default function TaskAssignScreen({ route }) {
  const { taskId, templateTaskId, title, point } = route.params ?? {};
  const { utcOffsetMinutes } = useSession().project;
  const now = useNow();

  if (taskId || templateTaskId)
    return <StoredTaskForm taskId={taskId} templateTaskId={templateTaskId} now={now} />;
  return <TaskForm defaultValues={getNewTaskValues({ title, point, now, utcOffsetMinutes })} />;
}
