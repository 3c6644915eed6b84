import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { usePreference } from '../app/usePreference.js';

/** A passkey is offered once per user and phone, after a sign-in by code that is not their first. */
export function usePasskeyOffer() {
  const { account, device } = useServices();
  const { userId, profile } = useSession();
  const returningPhone = useStore(account.store, (state) => state.returningPhone);
  const [offeredUserIds, setOfferedUserIds] = usePreference('passkeyOfferUserIds');

  const isOffered =
    profile !== null &&
    profile.phone === returningPhone &&
    !offeredUserIds.includes(userId) &&
    device.passkeys.isSupported();

  return { isOffered, closeOffer: () => setOfferedUserIds([...offeredUserIds, userId]) };
}
