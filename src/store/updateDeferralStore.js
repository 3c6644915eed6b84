// The number of open forms whose unsaved input keeps the Update screen from replacing them.

import { createStore } from 'zustand/vanilla';

export const updateDeferralStore = createStore((set) => ({
  deferralCount: 0,

  addDeferral: () => set(({ deferralCount }) => ({ deferralCount: deferralCount + 1 })),
  removeDeferral: () => set(({ deferralCount }) => ({ deferralCount: deferralCount - 1 })),
}));
