// Moves along the street grid, preferring the intersections that it has visited least.

import { minBy } from 'es-toolkit/array';

import { BLOCK_SIZE_M, convertFromGrid } from '../device/map/streetGrid.js';

const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

function isInBounds({ column, row }, { west, east, north, south }) {
  return column >= west && column <= east && row >= north && row <= south;
}

/** `start` is a grid point, and `bounds` is `{ west, east, north, south }` in columns and rows. */
export function createStreetWalker({ start, bounds, random }) {
  const visitCounts = new Map();
  let position = start;
  let target = { column: Math.round(start.column), row: Math.round(start.row) };

  const getKey = ({ column, row }) => `${column},${row}`;
  const getVisitCount = (intersection) => visitCounts.get(getKey(intersection)) ?? 0;

  function selectNextTarget() {
    visitCounts.set(getKey(target), getVisitCount(target) + 1);
    const neighbors = DIRECTIONS.map(([columnStep, rowStep]) => ({
      column: target.column + columnStep,
      row: target.row + rowStep,
    })).filter((neighbor) => isInBounds(neighbor, bounds));
    target = minBy(neighbors, (neighbor) => getVisitCount(neighbor) + random.nextFloat(0, 1));
  }

  return {
    /** Moves `distanceM`, or to the next intersection if that is nearer. Returns `{ lat, lng }`. */
    moveForward(distanceM) {
      const columnDelta = target.column - position.column;
      const rowDelta = target.row - position.row;
      const remainingM = Math.hypot(columnDelta, rowDelta) * BLOCK_SIZE_M;
      if (distanceM >= remainingM) {
        position = target;
        selectNextTarget();
      } else {
        position = {
          column: position.column + (columnDelta * distanceM) / remainingM,
          row: position.row + (rowDelta * distanceM) / remainingM,
        };
      }
      return convertFromGrid(position);
    },
  };
}
