import { Dimensions } from 'react-native';

import { addCleanup } from './cleanup.js';

/** Changes the window's `width`, `height` or `fontScale` until the end of the test. */
export function setWindowMetrics(changes) {
  const initialMetrics = Dimensions.get('window');
  Dimensions.set({ window: { ...initialMetrics, ...changes } });
  addCleanup(() => Dimensions.set({ window: initialMetrics }));
}
