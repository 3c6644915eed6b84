// Draws the visible part of the street grid as three paths: blocks, parks and the river.

import { partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { memo } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { DARK_MAP_THEME, LIGHT_MAP_THEME } from '../../../src/theme/mapTheme.js';
import {
  BLOCK_SIZE_M,
  GRID_ROTATION_DEGREES,
  convertPositionToGrid,
  getRiverColumn,
  isParkBlock,
} from './streetGrid.js';

const PALETTES = { light: LIGHT_MAP_THEME, dark: DARK_MAP_THEME };
// Blocks are merged until a cell is this large on screen, which bounds the number of cells.
const MIN_CELL_SIZE = 18;
const MAX_STREET_WIDTH = 22;
const RIVER_WIDTH_BLOCKS = 0.85;

function getVisibleIndexes(values, stride) {
  const firstIndex = (Math.floor(Math.min(...values) / stride) - 1) * stride;
  return range(firstIndex, Math.max(...values) + stride, stride);
}

function formatCellPath({ column, row }, { blockSize, cellSize, streetWidth }) {
  const radius = streetWidth * 0.8;
  const side = cellSize - streetWidth - 2 * radius;
  const left = column * blockSize + streetWidth / 2;
  const top = row * blockSize + streetWidth / 2;
  return [
    `M${left + radius} ${top}`,
    `h${side}q${radius} 0 ${radius} ${radius}`,
    `v${side}q0 ${radius} ${-radius} ${radius}`,
    `h${-side}q${-radius} 0 ${-radius} ${-radius}`,
    `v${-side}q0 ${-radius} ${radius} ${-radius}z`,
  ].join('');
}

function CityLayer({ projection, size, colorScheme }) {
  const palette = PALETTES[colorScheme];
  const blockSize = BLOCK_SIZE_M * projection.scale;
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(MIN_CELL_SIZE / blockSize)));
  const cellSize = blockSize * stride;
  const streetWidth = Math.min(MAX_STREET_WIDTH, cellSize * 0.12);

  const corners = [0, size.width].flatMap((x) =>
    [0, size.height].map((y) => convertPositionToGrid(projection.fromScreenPoint({ x, y }))),
  );
  const columns = getVisibleIndexes(
    corners.map(({ column }) => column),
    stride,
  );
  const rows = getVisibleIndexes(
    corners.map(({ row }) => row),
    stride,
  );
  const cells = columns.flatMap((column) => rows.map((row) => ({ column, row })));
  const [parkPath, blockPath] = partition(cells, isParkBlock).map((group) =>
    group.map((cell) => formatCellPath(cell, { blockSize, cellSize, streetWidth })).join(''),
  );

  const riverPoints = rows
    .flatMap((row) => [row, row + stride / 2])
    .map((row) => `${getRiverColumn(row) * blockSize} ${row * blockSize}`);
  const riverPath = `M${riverPoints.join('L')}`;
  const riverWidth = RIVER_WIDTH_BLOCKS * blockSize;
  const origin = projection.toScreenPoint({ x: 0, y: 0 });

  return (
    <Svg width={size.width} height={size.height}>
      <Rect width={size.width} height={size.height} fill={palette.road} />
      <G transform={`translate(${origin.x} ${origin.y}) rotate(${GRID_ROTATION_DEGREES})`}>
        <Path d={blockPath} fill={palette.land} />
        <Path d={parkPath} fill={palette.park} />
        <Path
          d={riverPath}
          fill="none"
          stroke={palette.road}
          strokeWidth={riverWidth + 2 * streetWidth}
        />
        <Path d={riverPath} fill="none" stroke={palette.water} strokeWidth={riverWidth} />
      </G>
    </Svg>
  );
}

export default memo(CityLayer);
