import NetInfo from '@react-native-community/netinfo';

// `isConnected` is null while unknown, when a request is worth trying.
const getIsOnline = ({ isConnected }) => isConnected !== false;

export function createNetwork() {
  // The default probe polls a Google host, which says nothing about the app's own backend.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // NetInfo.fetch answers from a cache that iOS does not update in the background.
    fetchIsOnline: async () => getIsOnline(await NetInfo.refresh()),

    /** Reports the current state, then each change. NetInfo itself repeats it on every refresh. */
    subscribe(listener) {
      let wasOnline = null;
      return NetInfo.addEventListener((state) => {
        const isOnline = getIsOnline(state);
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
