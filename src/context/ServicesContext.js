// The services that the entry point hands to <App>. Hooks read them; screens do not.

import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
