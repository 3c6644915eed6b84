// The native capabilities that the entry point hands to <App>.

import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

export function useDevice() {
  return useContext(DeviceContext);
}
