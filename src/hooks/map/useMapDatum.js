import { useMemo } from 'react';

import { convertFromDatum, convertToDatum } from '../../../domain/mapDatum.js';
import { useSession } from '../../context/SessionContext.js';

/** Converts between WGS-84 points and react-native-maps coordinates in the project's datum. */
export function useMapDatum() {
  const { mapDatum } = useSession().project;

  return useMemo(
    () => ({
      toCoordinate(point) {
        const { lat, lng } = convertToDatum(point, mapDatum);
        return { latitude: lat, longitude: lng };
      },
      toPoint: ({ latitude, longitude }) =>
        convertFromDatum({ lat: latitude, lng: longitude }, mapDatum),
    }),
    [mapDatum],
  );
}
