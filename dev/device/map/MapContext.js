import { createContext } from 'react';

/** `{ projection, size }` of the enclosing fake map view. */
export const MapContext = createContext(null);
