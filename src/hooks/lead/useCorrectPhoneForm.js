import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { addLeadSchema } from '../../../domain/lead/leadForm.js';
import { normalizePhone } from '../../../domain/phone.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { formatPhoneInput } from '../../utils/phoneInput.js';
import { useAction } from '../app/useAction.js';
import { useDuplicateCheck } from './useDuplicateCheck.js';

const phoneFormSchema = addLeadSchema.pick({ phone: true });

/** The form starts with the present number, because a typo is usually one digit. */
export function useCorrectPhoneForm(lead) {
  const { leads } = useServices();
  const { haptics } = useDevice();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { phone: formatPhoneInput(lead.phone, '') },
  });
  const typedPhone = normalizePhone(useWatch({ control, name: 'phone' }));
  const isChanged = typedPhone !== lead.phone;
  const duplicateCheck = useDuplicateCheck({
    phone: isChanged ? typedPhone : null,
    leadId: lead.id,
  });

  const save = useAction(
    handleSubmit(async ({ phone }) => {
      await leads.correctPhone(lead, phone);
      haptics.playSuccess();
      setIsSaved(true);
    }),
  );

  return {
    control,
    duplicateCheck,
    save,
    isSaved,
    canSave: isChanged && duplicateCheck.status !== 'duplicate',
    hasUnsavedChanges: isChanged && !isSaved && duplicateCheck.status !== 'duplicate',
  };
}
