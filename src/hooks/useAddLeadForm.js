import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { addLeadSchema } from '../../domain/leadForm.js';
import { normalizePhone } from '../../domain/phone.js';
import { useDevice } from '../context/DeviceContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useAction } from './useAction.js';
import { useDuplicateCheck } from './useDuplicateCheck.js';

const DEFAULT_VALUES = { phone: '', name: '', intention: 'B', notes: '' };

/** `sourceTask` and `sourcePoint` are saved as they are at the moment of the tap. */
export function useAddLeadForm({ sourceTask, sourcePoint }) {
  const { database, leads } = useServices();
  const { haptics } = useDevice();
  const [leadId] = useState(database.createId);
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(addLeadSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const phoneText = useWatch({ control, name: 'phone' });
  const duplicateCheck = useDuplicateCheck({ phone: normalizePhone(phoneText), leadId });

  const save = useAction(
    handleSubmit(async (values) => {
      await leads.addLead({ ...values, id: leadId, sourceTask, sourcePoint });
      haptics.playSuccess();
      setIsSaved(true);
    }),
  );

  const { name: hasName, notes: hasNotes } = formState.dirtyFields;
  const hasNewPhone = phoneText !== '' && duplicateCheck.status !== 'duplicate';
  const hasUnsavedChanges = !isSaved && Boolean(hasName || hasNotes || hasNewPhone);
  return { leadId, control, setFocus, duplicateCheck, save, isSaved, hasUnsavedChanges };
}
