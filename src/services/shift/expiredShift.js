// The shift that ended by itself at 23:59, until its user has seen the summary.

import { createStore } from 'zustand/vanilla';

import { createStoredValue } from '../storedValue.js';

export function createExpiredShift(storage) {
  const store = createStore(() => ({ shift: null }));
  const storedShift = createStoredValue(storage, 'expiredShift');

  return {
    store,

    async restore() {
      store.setState({ shift: await storedShift.read() });
    },

    async save(shift) {
      store.setState({ shift });
      await storedShift.write(shift);
    },

    async clear() {
      store.setState({ shift: null });
      await storedShift.remove();
    },
  };
}
