import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { INITIAL_LEAD_VALUES, addLeadSchema } from '../../../domain/lead/leadForm.js';
import { normalizePhone } from '../../../domain/phone.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useAction } from '../app/useAction.js';
import { useDuplicateCheck } from './useDuplicateCheck.js';

/**
 * `save` stores `sourceTask` and `sourcePoint` as they are at the moment of the tap. `merge` adds
 * the values to `duplicateCheck.existingLead` instead. Either one sets `savedLead`, which has an
 * `id` and can be restricted. `save.run(onSaved)` passes the lead to `onSaved` instead.
 */
export function useAddLeadForm({ sourceTask, sourcePoint }) {
  const { clock, database, leadMerge, leads } = useServices();
  const { haptics } = useDevice();
  const { userId } = useSession();
  const [leadId] = useState(database.createId);
  const [savedLead, setSavedLead] = useState(null);
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(addLeadSchema),
    defaultValues: INITIAL_LEAD_VALUES,
  });
  const phoneText = useWatch({ control, name: 'phone' });
  const duplicateCheck = useDuplicateCheck({ phone: normalizePhone(phoneText), leadId });

  const save = useAction((onSaved = setSavedLead) =>
    handleSubmit(async (values) => {
      await leads.addLead({ ...values, id: leadId, sourceTask, sourcePoint });
      haptics.playSuccess();
      onSaved({ id: leadId, name: values.name });
    })(),
  );

  const { existingLead } = duplicateCheck;
  const submitMerge = handleSubmit(async (values) => {
    const duplicateLead = { ...values, id: leadId, ownerId: userId, createdAt: clock.now() };
    await leadMerge.addMergedFollowUps({ duplicateLead, followUps: [], existingLead });
    // The sheet that confirms notes on a restricted lead plays its own haptic.
    if (!existingLead.isRestricted) haptics.playSuccess();
    setSavedLead(existingLead);
  });
  const merge = useAction(() => {
    if (getValues('name').trim() === '' && !existingLead.isRestricted)
      setValue('name', existingLead.name);
    return submitMerge();
  });

  const { name: hasName, notes: hasNotes } = formState.dirtyFields;
  const hasNewPhone = phoneText !== '' && duplicateCheck.status !== 'duplicate';
  const hasUnsavedChanges = savedLead === null && Boolean(hasName || hasNotes || hasNewPhone);
  return {
    control,
    setFocus,
    duplicateCheck,
    save,
    merge,
    savedLead,
    hasNotes,
    hasUnsavedChanges,
  };
}
