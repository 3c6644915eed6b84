import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  followUpFormSchema,
  getFollowUpCreatedAt,
  getInitialNextAt,
} from '../../../domain/lead/followUp.js';
import { applyLeadChange, toFollowUpChange } from '../../../domain/lead/leadChange.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { useAction } from '../app/useAction.js';

/**
 * Returns the form's `control` and `isDirty`, and the `save` action, which ends with `onSaved()`.
 * `save.run(outcome)` takes an entry of `listCallOutcomes`, which needs no typed note.
 */
export function useFollowUpForm({ subject, onSaved }) {
  const { t } = useTranslation('lead');
  const { clock, database, leads, tasks } = useServices();
  const { haptics } = useDevice();
  const { userId: authorId } = useSession();
  const [id] = useState(database.createId);
  const { control, formState, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(followUpFormSchema),
    defaultValues: {
      method: 'call',
      note: '',
      nextAt: getInitialNextAt({ subject, authorId, nowMs: clock.now() }),
    },
  });

  async function saveFollowUp(values, marksLost) {
    const createdAt = getFollowUpCreatedAt({ subject, authorId, nowMs: clock.now() });
    const followUp = { ...values, id, createdAt };
    if (subject.isMajorAccount) await tasks.addMajorAccountFollowUp(subject, followUp);
    else await leads.addFollowUp({ ...followUp, leadId: subject.id });
    if (marksLost) {
      const contactedLead = applyLeadChange(subject, toFollowUpChange(followUp));
      await leads.setFieldStatus(contactedLead, 'lost', 'notInterested');
    }
    haptics.playSuccess();
    onSaved();
  }

  async function saveOutcome({ name, nextAt, marksLost }) {
    const note = joinCaption([t(`followUp.outcomes.${name}`), getValues('note').trim()]);
    const { data, error } = followUpFormSchema.safeParse({ method: 'call', note, nextAt });
    if (error) setError('note', { message: error.issues[0].message });
    else await saveFollowUp(data, marksLost);
  }

  const submitForm = handleSubmit((values) => saveFollowUp(values, false));
  const save = useAction((outcome) => (outcome ? saveOutcome(outcome) : submitForm()));

  return { control, isDirty: formState.isDirty, save };
}
