// Named WGS-84 positions. The check-in and the task area are those of Li Na's seeded tasks.

import { BLOCK_SIZE_M, convertFromGrid } from '../device/map/streetGrid.js';
import { METRO_EXIT } from '../seed/locations.js';

function getPointNorthOfMetro(distanceM) {
  return convertFromGrid({ ...METRO_EXIT, row: METRO_EXIT.row - distanceM / BLOCK_SIZE_M });
}

export const POSITIONS = {
  nearCheckIn: { label: '80 m from check-in', point: getPointNorthOfMetro(80) },
  farFromCheckIn: { label: '350 m from check-in', point: getPointNorthOfMetro(350) },
  insideArea: { label: 'Inside the task area', point: convertFromGrid({ column: 1, row: -2 }) },
  outsideArea: { label: 'Outside the task area', point: convertFromGrid({ column: -4, row: -2 }) },
  projectCenter: { label: 'Project center', point: convertFromGrid({ column: 0, row: 0 }) },
};
