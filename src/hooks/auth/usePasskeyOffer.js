import { union } from 'es-toolkit/array/union';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { usePreference } from '../app/usePreference.js';

/** A passkey is offered once per user and phone, after a sign-in by code that is not their first. */
export function usePasskeyOffer() {
  const { account, device } = useServices();
  const { userId, profile } = useSession();
  const returningUserPhone = useStore(account.store, (state) => state.returningUserPhone);
  const [offeredUserIds, setOfferedUserIds] = usePreference('passkeyOfferUserIds');

  const isOffered =
    profile !== null &&
    profile.phone === returningUserPhone &&
    !offeredUserIds.includes(userId) &&
    device.passkeys.isSupported();

  return { isOffered, closeOffer: () => setOfferedUserIds(union(offeredUserIds, [userId])) };
}
