// Creates tasks or edits `editedTasks`. Once saved, the first new task opens, or the week plan returns.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { listTasksOfDays } from '../../../../domain/task/weekPlan.js';
import { useSession } from '../../../context/SessionContext.js';
import { useDevice } from '../../../context/DeviceContext.js';
import { useTaskForm } from '../../../hooks/task/useTaskForm.js';
import UnsavedChangesGuard from '../../app/UnsavedChangesGuard.js';
import AreaEditor from './AreaEditor.js';
import TaskFormSteps from './TaskFormSteps.js';

export default function TaskForm({ editedTasks = [], defaultValues, initialStep, isFromWeekPlan }) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const form = useTaskForm({ editedTasks, defaultValues, initialStep });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const { field: location } = useController({ control: form.control, name: 'location' });
  const [isAreaEditorOpen, setIsAreaEditorOpen] = useState(false);
  const { utcOffsetMinutes } = useSession().project;
  const dayTasks = listTasksOfDays(form.otherTasks, form.windows, utcOffsetMinutes);
  const { isSaved } = form.submission;
  const openedTaskId = editedTasks.length > 0 || isFromWeekPlan ? null : form.firstTaskId;

  useEffect(() => {
    if (!isSaved) return;
    haptics.playSuccess();
    if (openedTaskId === null) navigation.goBack();
    else navigation.replace('TaskDetail', { taskId: openedTaskId });
  }, [haptics, isSaved, navigation, openedTaskId]);

  return (
    <>
      {isAreaEditorOpen ? (
        <AreaEditor
          location={location.value}
          dayTasks={dayTasks}
          canDrawPolygon={mode === 'route'}
          onChange={location.onChange}
          onClose={() => setIsAreaEditorOpen(false)}
        />
      ) : (
        <TaskFormSteps
          form={form}
          dayTasks={dayTasks}
          editedCount={editedTasks.length}
          onOpenAreaEditor={() => setIsAreaEditorOpen(true)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty && !isSaved} />
    </>
  );
}
