import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { followUpFormSchema } from '../../domain/followUp.js';
import { useDevice } from '../context/DeviceContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useAction } from './useAction.js';

/** Returns the form's `control` and `isDirty`, and the `save` action, which ends with `onSaved()`. */
export function useFollowUpForm({ leadId, initialMethod, onSaved }) {
  const { database, leads } = useServices();
  const { haptics } = useDevice();
  const [id] = useState(database.createId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(followUpFormSchema),
    defaultValues: { method: initialMethod, note: '', nextAt: null },
  });

  const save = useAction(
    handleSubmit(async (values) => {
      await leads.addFollowUp({ ...values, id, leadId });
      haptics.playSuccess();
      onSaved();
    }),
  );

  return { control, isDirty: formState.isDirty, save };
}
