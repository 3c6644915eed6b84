// Assigns a new task, edits `taskId`, or duplicates `sourceTaskId` for another day.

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

function StoredTaskForm({ taskId, sourceTaskId, now }) {
  const { task, ...status } = useTask(taskId ?? sourceTaskId);

  if (task === null) return <TaskPlaceholder {...status} />;
  if (taskId) return <TaskForm task={task} defaultValues={getTaskValues(task)} />;
  return <TaskForm defaultValues={getDuplicateTaskValues(task, now)} initialStep="schedule" />;
}

export default function TaskAssignScreen({ route }) {
  const { taskId, sourceTaskId, title, point } = route.params ?? {};
  const { utcOffsetMinutes } = useSession().project;
  const now = useNow();

  if (taskId || sourceTaskId)
    return <StoredTaskForm taskId={taskId} sourceTaskId={sourceTaskId} now={now} />;
  return <TaskForm defaultValues={getNewTaskValues({ title, point, now, utcOffsetMinutes })} />;
}
