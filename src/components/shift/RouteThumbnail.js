// The shape of a route without a map: its legs, dashed gaps, start and latest position.

import { useMemo } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { listConnectingGaps } from '../../../domain/shift/shiftRoute.js';
import { createBoxProjection } from '../../utils/boxProjection.js';
import { useTheme } from '../../context/ThemeContext.js';

const HALO_RADIUS = 9;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const DOTTED_LINE_PROPS = { ...LINE_PROPS, strokeWidth: 2, strokeDasharray: '1 5' };
const EMPTY_VIEW_BOX = '0 0 104 70';
const EMPTY_PATH = 'M6 60 L26 54 L23 34 L50 28 L55 46 L80 40 L77 20 L94 15';

function buildPath(lines, projectPoint) {
  const formatVertex = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return lines.map((line) => `M${line.map(projectPoint).map(formatVertex).join(' L')}`).join(' ');
}

function buildDrawing({ legs, gaps }, width, height) {
  if (legs.length === 0) return null;
  const points = legs.flat();
  const projectPoint = createBoxProjection(points, { width, height, padding: HALO_RADIUS });
  const gapLines = listConnectingGaps(gaps).map(({ from, to }) => [from, to]);
  return {
    legPath: buildPath(legs, projectPoint),
    gapPath: buildPath(gapLines, projectPoint),
    start: projectPoint(points[0]),
    end: projectPoint(points.at(-1)),
  };
}

export default function RouteThumbnail({ route, width, height }) {
  const { colors } = useTheme();
  const drawing = useMemo(() => buildDrawing(route, width, height), [route, width, height]);

  if (drawing === null) {
    return (
      <View aria-hidden>
        <Svg width={width} height={height} viewBox={EMPTY_VIEW_BOX}>
          <Path d={EMPTY_PATH} stroke={colors.buttonBorder} {...DOTTED_LINE_PROPS} />
          <Circle cx={94} cy={15} r={4} fill={colors.inputBorder} />
        </Svg>
      </View>
    );
  }

  const { legPath, gapPath, start, end } = drawing;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {gapPath ? <Path d={gapPath} stroke={colors.textSecondary} {...DOTTED_LINE_PROPS} /> : null}
        <Path d={legPath} stroke={colors.accent} strokeWidth={2.5} {...LINE_PROPS} />
        <Circle cx={start.x} cy={start.y} r={3} fill={colors.textPrimary} />
        <Circle cx={end.x} cy={end.y} r={HALO_RADIUS} fill={colors.accent} opacity={0.28} />
        <Circle cx={end.x} cy={end.y} r={4.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}
