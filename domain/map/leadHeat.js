// Bins lead source points into circles. Unlike a native heat map, they work on both platforms.

import { groupBy } from 'es-toolkit/array/groupBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { meanBy } from 'es-toolkit/math/meanBy';

import { EARTH_RADIUS_M, toRadians } from '../geo.js';
import { ERP_STATUSES } from '../lead/leadStatus.js';
import { QUALIFIED_INTENTIONS } from '../ranking/cohort.js';

export const MAX_BIN_COUNT = 80;

const CELLS_ACROSS_REGION = 11;
// The radius of the sparsest and of the densest bin, as a fraction of the cell size.
const MIN_RADIUS_RATIO = 0.35;
const MAX_RADIUS_RATIO = 0.9;

/** Returns the `leads` of a period after the writes that produced `writtenLeads`. */
export function mergeWrittenLeads(leads, writtenLeads, { startAt, endAt }) {
  return unionBy(writtenLeads, leads, (lead) => lead.id).filter(
    ({ deleted, createdAt }) => !deleted && createdAt >= startAt && createdAt < endAt,
  );
}

function matchesFilter({ intention, erpStatus }, filter) {
  if (filter === null) return true;
  if (filter === 'qualified') return QUALIFIED_INTENTIONS.includes(intention);
  return ERP_STATUSES.indexOf(erpStatus) >= ERP_STATUSES.indexOf(filter);
}

/** Leaves out excluded leads. `filter` is null, 'qualified' for A and B, or the lowest stage. */
export function listSourcePoints(leads, filter) {
  return leads
    .filter((lead) => lead.sourceLat !== null && !lead.exclusion && matchesFilter(lead, filter))
    .map((lead) => ({ lat: lead.sourceLat, lng: lead.sourceLng }));
}

function groupByCell(points, cellDegrees) {
  const getCellKey = ({ lat, lng }) =>
    `${Math.floor(lat / cellDegrees)}/${Math.floor(lng / cellDegrees)}`;
  return Object.values(groupBy(points, getCellKey));
}

/**
 * Returns at most MAX_BIN_COUNT `{ center, radiusM, count, weight }` for the `points` in `region`
 * and half its span around it. `weight` is 1 for the densest bin.
 */
export function buildHeatBins(points, region) {
  const nearbyPoints = points.filter(
    ({ lat, lng }) =>
      Math.abs(lat - region.lat) < region.latDelta && Math.abs(lng - region.lng) < region.lngDelta,
  );
  // A power of two keeps the grid still while the map pans.
  let cellDegrees = 2 ** Math.round(Math.log2(region.lngDelta / CELLS_ACROSS_REGION));
  let cells = groupByCell(nearbyPoints, cellDegrees);
  while (cells.length > MAX_BIN_COUNT) {
    cellDegrees *= 2;
    cells = groupByCell(nearbyPoints, cellDegrees);
  }

  const maxCount = Math.max(...cells.map((cellPoints) => cellPoints.length));
  return cells.map((cellPoints) => {
    const weight = cellPoints.length / maxCount;
    const radiusRatio = MIN_RADIUS_RATIO + (MAX_RADIUS_RATIO - MIN_RADIUS_RATIO) * weight;
    return {
      center: {
        lat: meanBy(cellPoints, ({ lat }) => lat),
        lng: meanBy(cellPoints, ({ lng }) => lng),
      },
      radiusM: radiusRatio * toRadians(cellDegrees) * EARTH_RADIUS_M,
      count: cellPoints.length,
      weight,
    };
  });
}
