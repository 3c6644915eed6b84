import { orderBy } from 'es-toolkit/array/orderBy';

import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildOwnPasskeysQuery } from '../../services/queries/passkeys.query.js';
import { useAction } from '../app/useAction.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns the user's `passkeys`, newest first. */
export function usePasskeys() {
  const { userId } = useSession();
  const { data = [], ...status } = useLiveQuery(buildOwnPasskeysQuery({ userId }));
  return { passkeys: orderBy(data, ['createdAt'], ['desc']), ...status };
}

export function usePasskeyRegistration({ onRegistered } = {}) {
  const { device, passkeys } = useServices();

  return useAction(async () => {
    if (!(await passkeys.register())) return;
    device.haptics.playSuccess();
    onRegistered?.();
  });
}

export function usePasskeyRemoval({ passkeyId, onRemoved }) {
  const { passkeys } = useServices();

  return useAction(async () => {
    await passkeys.remove(passkeyId);
    onRemoved();
  });
}
