import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useDevice } from '../../context/DeviceContext.js';

/** Returns true while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
  const { appState } = useDevice();
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.getIsActive);
  return useIsFocused() && isAppActive;
}
