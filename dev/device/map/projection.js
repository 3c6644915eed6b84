// The fake map's coordinate systems. A coordinate is `{ latitude, longitude }` in the map's datum,
// a position is `{ x, y }` in meters east and south of the city center, and a screen point is
// `{ x, y }` in the map view.

import { EARTH_RADIUS_M, toRadians } from '../../../domain/geo.js';
import { convertToDatum } from '../../../domain/mapDatum.js';

export const CITY_DATUM = 'gcj02';

const ORIGIN = convertToDatum({ lat: 31.2304, lng: 121.4737 }, CITY_DATUM);
const METERS_PER_LAT_DEGREE = toRadians(EARTH_RADIUS_M);
const METERS_PER_LNG_DEGREE = METERS_PER_LAT_DEGREE * Math.cos(toRadians(ORIGIN.lat));
const MIN_SCALE = 0.0001;
const MAX_SCALE = 4;
const MIN_VISIBLE_SIZE = 40;

export function toPosition({ latitude, longitude }) {
  return {
    x: (longitude - ORIGIN.lng) * METERS_PER_LNG_DEGREE,
    y: (ORIGIN.lat - latitude) * METERS_PER_LAT_DEGREE,
  };
}

export function toCoordinate({ x, y }) {
  return {
    latitude: ORIGIN.lat - y / METERS_PER_LAT_DEGREE,
    longitude: ORIGIN.lng + x / METERS_PER_LNG_DEGREE,
  };
}

/** Returns `{ center, widthM, heightM }` for a react-native-maps `region`. */
export function getRegionBounds(region) {
  return {
    center: toPosition(region),
    widthM: region.longitudeDelta * METERS_PER_LNG_DEGREE,
    heightM: region.latitudeDelta * METERS_PER_LAT_DEGREE,
  };
}

/** Returns the smallest region that contains `coordinates`. */
export function getEnclosingRegion(coordinates) {
  const latitudes = coordinates.map(({ latitude }) => latitude);
  const longitudes = coordinates.map(({ longitude }) => longitude);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** Returns `rectangle`, `{ x, y, width, height }`, reduced by the padding on each side. */
export function insetRectangle(rectangle, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  return {
    x: rectangle.x + left,
    y: rectangle.y + top,
    width: Math.max(MIN_VISIBLE_SIZE, rectangle.width - left - right),
    height: Math.max(MIN_VISIBLE_SIZE, rectangle.height - top - bottom),
  };
}

/** Returns the projection that fits `bounds` into `rectangle`. `scale` is in points per meter. */
export function createProjection({ center, widthM, heightM }, rectangle) {
  const fitScale = Math.min(rectangle.width / widthM, rectangle.height / heightM, MAX_SCALE);
  const scale = Math.max(fitScale, MIN_SCALE);
  const offsetX = rectangle.x + rectangle.width / 2 - center.x * scale;
  const offsetY = rectangle.y + rectangle.height / 2 - center.y * scale;

  return {
    scale,
    toScreenPoint: ({ x, y }) => ({ x: x * scale + offsetX, y: y * scale + offsetY }),
    fromScreenPoint: ({ x, y }) => ({ x: (x - offsetX) / scale, y: (y - offsetY) / scale }),
  };
}
