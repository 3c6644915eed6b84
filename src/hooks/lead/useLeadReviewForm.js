import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { leadReviewFormSchema } from '../../../domain/lead/leadReview.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/** Returns the form's `control` and `isDirty`, and the `save` action, which ends with `onSaved()`. */
export function useLeadReviewForm({ leads, decision, onSaved }) {
  const { database, leads: leadsService } = useServices();
  const { haptics } = useDevice();
  const [id] = useState(database.createId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(leadReviewFormSchema),
    defaultValues: { reason: '' },
  });

  const save = useAction(
    handleSubmit(async ({ reason }) => {
      await leadsService.reviewLeads(leads, { id, decision, reason });
      haptics.playSuccess();
      onSaved();
    }),
  );

  return { control, isDirty: formState.isDirty, save };
}
