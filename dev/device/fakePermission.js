// The permission dialog shared by the camera and notification fakes.

import { createPermissionStore } from './permissionStore.js';

export function createFakePermission({ name, backingStorage, initialState }) {
  const { store, hydration } = createPermissionStore({
    name,
    backingStorage,
    initialState: {
      ...initialState,
      permission: { status: 'undetermined', canAskAgain: true },
      requestAnswer: 'granted',
    },
  });

  function setPermission(status) {
    store.setState({ permission: { status, canAskAgain: status !== 'denied' } });
  }

  async function getPermission() {
    await hydration;
    return store.getState().permission;
  }

  return {
    getPermission,
    async requestPermission() {
      const { status } = await getPermission();
      if (status === 'undetermined') {
        setPermission(store.getState().requestAnswer);
      }
      return getPermission();
    },

    store,
    setPermission,
    setRequestAnswer(requestAnswer) {
      store.setState({ requestAnswer });
    },
  };
}
