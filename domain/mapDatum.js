// Stored coordinates are WGS-84. Maps of mainland China are drawn in GCJ-02, about 500 m away.

import gcoord from 'gcoord';

const COORDINATE_SYSTEMS = { gcj02: gcoord.GCJ02, wgs84: gcoord.WGS84 };

export const MAP_DATUMS = Object.keys(COORDINATE_SYSTEMS);

function transformPoint(point, fromSystem, toSystem) {
  const [lng, lat] = gcoord.transform([point.lng, point.lat], fromSystem, toSystem);
  return { lat, lng };
}

/** Converts a WGS-84 `point` to `mapDatum`. */
export function convertToDatum(point, mapDatum) {
  return transformPoint(point, gcoord.WGS84, COORDINATE_SYSTEMS[mapDatum]);
}

/** Converts a `point` in `mapDatum` to WGS-84. */
export function convertFromDatum(point, mapDatum) {
  return transformPoint(point, COORDINATE_SYSTEMS[mapDatum], gcoord.WGS84);
}
