import { createContext } from 'react';

/** The whole zoom level of the enclosing AppMap. */
export const MapZoomContext = createContext(null);
