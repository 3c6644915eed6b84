import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext.js';
import { FONT_ASSETS } from '../../theme/fonts.js';

/** Loads the fonts and the phone's stored state. A font that fails falls back to the system's. */
export function useStartup() {
  const { start } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [state, setState] = useState({ isStarted: false, error: null });

  useEffect(() => {
    start().then(
      () => setState({ isStarted: true, error: null }),
      (error) => setState({ isStarted: false, error }),
    );
  }, [start]);

  return { isReady: state.isStarted && (areFontsLoaded || fontError !== null), error: state.error };
}
