// The fictitious city that the fake map draws and that seeded routes follow. A grid point is
// `{ column, row }`; streets run along whole columns and rows, and rows increase southward.

import { toRadians } from '../../../domain/geo.js';
import { convertFromDatum, convertToDatum } from '../../../domain/mapDatum.js';
import { CITY_DATUM, toCoordinate, toPosition } from './projection.js';

export const BLOCK_SIZE_M = 140;
export const GRID_ROTATION_DEGREES = -10;

const COSINE = Math.cos(toRadians(GRID_ROTATION_DEGREES));
const SINE = Math.sin(toRadians(GRID_ROTATION_DEGREES));
const PARK_RATIO = 0.09;

export function convertPositionToGrid({ x, y }) {
  return {
    column: (x * COSINE + y * SINE) / BLOCK_SIZE_M,
    row: (y * COSINE - x * SINE) / BLOCK_SIZE_M,
  };
}

/** Returns the grid point of a WGS-84 `point`. */
export function convertToGrid(point) {
  const { lat, lng } = convertToDatum(point, CITY_DATUM);
  return convertPositionToGrid(toPosition({ latitude: lat, longitude: lng }));
}

/** Returns the WGS-84 `{ lat, lng }` of a grid point. */
export function convertFromGrid({ column, row }) {
  const { latitude, longitude } = toCoordinate({
    x: (column * COSINE - row * SINE) * BLOCK_SIZE_M,
    y: (column * SINE + row * COSINE) * BLOCK_SIZE_M,
  });
  return convertFromDatum({ lat: latitude, lng: longitude }, CITY_DATUM);
}

export function isParkBlock({ column, row }) {
  const hash = Math.abs(Math.sin(column * 91.7 + row * 47.3 + 1) * 10_000) % 1;
  return hash < PARK_RATIO;
}

/** Returns the column of the river's center line at `row`. The river stays east of column 7. */
export function getRiverColumn(row) {
  return 8.6 + 0.9 * Math.sin(row / 3.2 - 1);
}
