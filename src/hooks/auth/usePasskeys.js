import { orderBy } from 'es-toolkit/array/orderBy';

import { buildUserPasskeysQuery } from '../../../domain/auth/passkeys.query.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useAction } from '../app/useAction.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { usePasskeyOffer } from './usePasskeyOffer.js';

/** Returns the user's `passkeys`, newest first. */
export function usePasskeys() {
  const { userId } = useSession();
  const { data = [], ...status } = useLiveQuery(buildUserPasskeysQuery({ userId }));
  return { passkeys: orderBy(data, ['createdAt'], ['desc']), ...status };
}

/** A phone that has added a passkey is not offered one. */
export function usePasskeyRegistration() {
  const { device, passkeys } = useServices();
  const { closeOffer } = usePasskeyOffer();

  return useAction(async () => {
    if (!(await passkeys.register())) return;
    device.haptics.playSuccess();
    closeOffer();
  });
}

export function usePasskeyRemoval({ passkeyId, onRemoved }) {
  const { passkeys } = useServices();

  return useAction(async () => {
    await passkeys.remove(passkeyId);
    onRemoved();
  });
}
