// Keeps the splash screen up until `children` can render.

import { useEffect } from 'react';

import { useDevice } from '../../context/DeviceContext.js';
import { useStartup } from '../../hooks/app/useStartup.js';

export default function StartupLoader({ children }) {
  const { splash } = useDevice();
  const { isReady, error } = useStartup();

  useEffect(() => {
    if (isReady) splash.hide();
  }, [isReady, splash]);

  if (error) throw error;
  return isReady ? children : null;
}
