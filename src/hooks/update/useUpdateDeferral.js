import { useEffect } from 'react';

import { updateDeferralStore } from '../../store/updateDeferralStore.js';

/** Holds back the Update screen while `hasUnsavedInput`, so that the form can still be saved. */
export function useUpdateDeferral(hasUnsavedInput) {
  useEffect(() => {
    if (!hasUnsavedInput) return undefined;
    const { addDeferral, removeDeferral } = updateDeferralStore.getState();
    addDeferral();
    return removeDeferral;
  }, [hasUnsavedInput]);
}
