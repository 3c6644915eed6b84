import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit/object/pickBy';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { editLeadSchema, pickEditableFields } from '../../../domain/lead/leadFields.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';
import { useSourceTaskOptions } from './useSourceTaskOptions.js';

/** Saves only what the user changed, so an edit that arrives while the form is open is kept. */
export function useEditLeadForm(lead) {
  const { leads } = useServices();
  const { haptics } = useDevice();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(editLeadSchema),
    defaultValues: pickEditableFields(lead),
  });
  const { defaultValues, isDirty } = formState;
  const tasks = useSourceTaskOptions(lead);
  const [chosenTaskId, selectTask] = useState(undefined);
  const taskId = chosenTaskId === undefined ? lead.sourceTaskId : chosenTaskId;
  const task = tasks.find(({ id }) => id === taskId) ?? null;

  const save = useAction(
    handleSubmit(async (values) => {
      await leads.editLead(lead, {
        ...pickBy(values, (value, fieldName) => value !== defaultValues[fieldName]),
        sourceTaskId: task?.id ?? null,
        sourceTaskTitle: task?.title ?? null,
      });
      haptics.playSuccess();
      setIsSaved(true);
    }),
  );

  return {
    control,
    sourceTask: { tasks, task, onChange: selectTask },
    save,
    isSaved,
    hasUnsavedChanges: (isDirty || taskId !== lead.sourceTaskId) && !isSaved,
  };
}
