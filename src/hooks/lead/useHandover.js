import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useAction } from '../app/useAction.js';
import { useMembers } from '../team/useMembers.js';

/** `save` passes `leads` to the `recipient`, who is chosen from `teammates`. */
export function useHandover(leads, { onSaved }) {
  const { handOverLeads } = useServices().leads;
  const { haptics } = useDevice();
  const { profile } = useSession();
  const { members, isLoading, error, retry } = useMembers({ scope: profile });
  const [recipientId, selectRecipient] = useState(null);
  const teammates = members.filter(({ id }) => id !== profile.id);
  const recipient = teammates.find(({ id }) => id === recipientId) ?? null;

  const save = useAction(async () => {
    await handOverLeads(leads, recipient);
    haptics.playSuccess();
    onSaved();
  });

  return { teammates, recipient, selectRecipient, save, isLoading, error, retry };
}
