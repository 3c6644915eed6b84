// Counts the points in a circle without visiting them all. The points are stored in grid order, so
// the cells of a row that are wholly inside the circle are counted by one subtraction, and only the
// points near its edge are tested.

/** A counting sort. The points of a cell are at `offsets[cellIndex]` up to the next offset. */
function sortByCell({ xValues, yValues }, cellIndexes, cellCount) {
  const offsets = new Uint32Array(cellCount + 1);
  for (const cellIndex of cellIndexes) offsets[cellIndex] += 1;
  for (let index = 1; index <= cellCount; index += 1) offsets[index] += offsets[index - 1];

  const sorted = { offsets, xValues: xValues.slice(), yValues: yValues.slice() };
  cellIndexes.forEach((cellIndex, index) => {
    offsets[cellIndex] -= 1;
    sorted.xValues[offsets[cellIndex]] = xValues[index];
    sorted.yValues[offsets[cellIndex]] = yValues[index];
  });
  return sorted;
}

function collectCoordinates(points, getPosition, maxOffset) {
  const coordinates = { xValues: [], yValues: [] };
  for (const point of points) {
    const { x, y } = getPosition(point);
    if (Math.abs(x) <= maxOffset && Math.abs(y) <= maxOffset) {
      coordinates.xValues.push(x);
      coordinates.yValues.push(y);
    }
  }
  return coordinates;
}

function getHalfChord(radius, distance) {
  return Math.sqrt(Math.max(0, radius ** 2 - distance ** 2));
}

/**
 * Returns a function that counts the `points` in a circle `{ x, y, radius }`. `getPosition(point)`
 * returns `{ x, y }`. A point beyond `maxOffset` from the origin on either axis is never counted.
 */
export function createPointCounter(points, getPosition, maxOffset) {
  const coordinates = collectCoordinates(points, getPosition, maxOffset);
  // The grid is square, with about one point per cell.
  const columnCount = Math.ceil(Math.sqrt(coordinates.xValues.length + 1));
  const cellSize = (2 * maxOffset) / columnCount;
  const toGridIndex = (value) =>
    Math.max(0, Math.min(Math.floor((value + maxOffset) / cellSize), columnCount - 1));
  const cellIndexes = coordinates.xValues.map(
    (x, index) => toGridIndex(coordinates.yValues[index]) * columnCount + toGridIndex(x),
  );
  const { offsets, xValues, yValues } = sortByCell(coordinates, cellIndexes, columnCount ** 2);

  function countByDistance({ x, y, radius }, startIndex, endIndex) {
    let count = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      count += Number((xValues[index] - x) ** 2 + (yValues[index] - y) ** 2 <= radius ** 2);
    }
    return count;
  }

  function countInRow(circle, rowIndex) {
    const { x, y, radius } = circle;
    const rowDistance = Math.abs((rowIndex + 0.5) * cellSize - maxOffset - y);
    const maxHalfChord = getHalfChord(radius, Math.max(0, rowDistance - cellSize / 2));
    const minHalfChord = getHalfChord(radius, rowDistance + cellSize / 2);

    const firstCellIndex = rowIndex * columnCount;
    const outerStart = offsets[firstCellIndex + toGridIndex(x - maxHalfChord)];
    const innerStart = offsets[firstCellIndex + toGridIndex(x - minHalfChord) + 1];
    const innerEnd = Math.max(innerStart, offsets[firstCellIndex + toGridIndex(x + minHalfChord)]);
    const outerEnd = offsets[firstCellIndex + toGridIndex(x + maxHalfChord) + 1];
    return (
      countByDistance(circle, outerStart, innerStart) +
      (innerEnd - innerStart) +
      countByDistance(circle, innerEnd, outerEnd)
    );
  }

  return (circle) => {
    const lastIndex = toGridIndex(circle.y + circle.radius);
    let count = 0;
    for (let index = toGridIndex(circle.y - circle.radius); index <= lastIndex; index += 1) {
      count += countInRow(circle, index);
    }
    return count;
  };
}
