// Creates or edits a task. A new task opens once it is saved.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useDevice } from '../../../context/DeviceContext.js';
import { useTaskForm } from '../../../hooks/task/useTaskForm.js';
import UnsavedChangesGuard from '../../app/UnsavedChangesGuard.js';
import AreaEditor from './AreaEditor.js';
import TaskFormSteps from './TaskFormSteps.js';

export default function TaskForm({ task, defaultValues, initialStep }) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const form = useTaskForm({ task, defaultValues, initialStep });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const { field: location } = useController({ control: form.control, name: 'location' });
  const [isAreaEditorOpen, setIsAreaEditorOpen] = useState(false);
  const { isSaved, taskId: savedTaskId } = form.submission;
  const isEditing = task !== undefined;

  useEffect(() => {
    if (!isSaved) return;
    haptics.playSuccess();
    if (isEditing) navigation.goBack();
    else navigation.replace('TaskDetail', { taskId: savedTaskId });
  }, [haptics, isEditing, isSaved, navigation, savedTaskId]);

  return (
    <>
      {isAreaEditorOpen ? (
        <AreaEditor
          location={location.value}
          canDrawPolygon={mode === 'route'}
          onChange={location.onChange}
          onClose={() => setIsAreaEditorOpen(false)}
        />
      ) : (
        <TaskFormSteps
          form={form}
          isEditing={isEditing}
          onOpenAreaEditor={() => setIsAreaEditorOpen(true)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty && !isSaved} />
    </>
  );
}
