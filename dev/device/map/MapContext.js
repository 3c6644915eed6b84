import { createContext } from 'react';

/** `{ projection, size, reattachCount }` of the enclosing fake map view. */
export const MapContext = createContext(null);
