import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  followUpFormSchema,
  getFollowUpCreatedAt,
  getInitialNextAt,
} from '../../../domain/lead/followUp.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useAction } from '../app/useAction.js';
import { useToday } from '../app/useClock.js';

/** Returns the form's `control` and `isDirty`, and the `save` action, which ends with `onSaved()`. */
export function useFollowUpForm({ lead, initialMethod, onSaved }) {
  const { clock, database, leads } = useServices();
  const { haptics } = useDevice();
  const { userId } = useSession();
  const today = useToday();
  const [id] = useState(database.createId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(followUpFormSchema),
    defaultValues: {
      method: initialMethod,
      note: '',
      nextAt: getInitialNextAt({ lead, authorId: userId, today }),
    },
  });

  const save = useAction(
    handleSubmit(async (values) => {
      const createdAt = getFollowUpCreatedAt({ lead, authorId: userId, nowMs: clock.now() });
      await leads.addFollowUp({ ...values, id, leadId: lead.id, createdAt });
      haptics.playSuccess();
      onSaved();
    }),
  );

  return { control, isDirty: formState.isDirty, save };
}
