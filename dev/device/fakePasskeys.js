import { createStore } from 'zustand/vanilla';

/** Delegates to an authenticator with the adapter's `create` and `get`; null means unsupported. */
export function createFakePasskeys(initialAuthenticator) {
  const store = createStore(() => ({ authenticator: initialAuthenticator }));

  async function callAuthenticator(methodName, options) {
    const { authenticator } = store.getState();
    return authenticator === null
      ? { status: 'unsupported', credential: null }
      : authenticator[methodName](options);
  }

  return {
    isSupported: () => store.getState().authenticator !== null,
    create: (options) => callAuthenticator('create', options),
    get: (options) => callAuthenticator('get', options),

    store,
    setAuthenticator: (authenticator) => store.setState({ authenticator }),
  };
}
