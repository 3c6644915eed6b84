import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { usePreference } from '../app/usePreference.js';

/** A passkey is offered once per user and phone: after a sign-in by code, once the user has a name. */
export function usePasskeyOffer() {
  const { account, device } = useServices();
  const { userId, profile } = useSession();
  const verifiedPhone = useStore(account.store, (state) => state.verifiedPhone);
  const [offeredUserIds, setOfferedUserIds] = usePreference('passkeyOfferUserIds');

  const isOffered =
    profile !== null &&
    profile.displayName !== null &&
    profile.phone === verifiedPhone &&
    !offeredUserIds.includes(userId) &&
    device.passkeys.isSupported();

  return { isOffered, closeOffer: () => setOfferedUserIds([...offeredUserIds, userId]) };
}
