import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { editLeadSchema, pickEditableFields } from '../../../domain/lead/leadFields.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

export function useEditLeadForm(lead) {
  const { leads } = useServices();
  const { haptics } = useDevice();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(editLeadSchema),
    defaultValues: pickEditableFields(lead),
  });
  const { isDirty } = formState;

  const save = useAction(
    handleSubmit(async (values) => {
      if (isDirty) await leads.editLead(lead, values);
      haptics.playSuccess();
      setIsSaved(true);
    }),
  );

  return { control, save, isSaved, hasUnsavedChanges: isDirty && !isSaved };
}
