/** Returns a set of listeners whose `emit` resolves once every listener has finished. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async emit(value) {
      await Promise.all([...listeners].map((listener) => listener(value)));
    },
    getCount: () => listeners.size,
  };
}
