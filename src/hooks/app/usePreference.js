import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';

/** Returns `[value, setValue]` for one key of the preferences store. */
export function usePreference(key) {
  const { preferences } = useServices();
  const value = useStore(preferences, (state) => state[key]);
  const setValue = useCallback(
    (nextValue) => preferences.setState({ [key]: nextValue }),
    [preferences, key],
  );
  return [value, setValue];
}
