import { useEffect, useState } from 'react';

import { useDevice } from '../../context/DeviceContext.js';
import { createErrorLogger } from '../../utils/errorLogger.js';

const logPermissionError = createErrorLogger('Reading the camera permission');

/** `permission` is null until it is read. It is read again on return from the phone's settings. */
export function useCameraPermission() {
  const { appState, camera } = useDevice();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => camera.getPermission().then(setPermission, logPermissionError);
    readPermission();
    return appState.subscribe(readPermission);
  }, [appState, camera]);

  const requestPermission = () =>
    camera.requestPermission().then(setPermission, logPermissionError);
  return { permission, requestPermission };
}
