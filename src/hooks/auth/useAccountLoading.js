import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useIsConnected } from '../app/useConnection.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';

/** Returns the `error` that keeps the profile from loading, or null, and `retry`. */
export function useAccountLoading() {
  const { account } = useServices();
  const { error } = useSession();
  const isConnected = useIsConnected();
  return { error: isConnected ? error : OFFLINE_ERROR, retry: account.reloadProfile };
}
