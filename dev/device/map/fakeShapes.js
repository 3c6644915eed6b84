// Stand in for react-native-maps' Polyline, Polygon and Circle. The view that has the `testID` also
// has the shape's props, such as `coordinates`, so tests can read them.

import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { MapContext } from './MapContext.js';
import { toPosition } from './projection.js';

function Shape({ path, ...shapeProps }) {
  const { size } = useContext(MapContext);
  const {
    fillColor = 'none',
    strokeColor = '#000000',
    strokeWidth = 1,
    lineCap = 'round',
    lineJoin = 'round',
    lineDashPattern,
    zIndex = 0,
  } = shapeProps;

  return (
    <View {...shapeProps} style={[styles.shape, { zIndex }]}>
      <Svg width={size.width} height={size.height}>
        <Path
          d={path}
          fill={fillColor}
          stroke={strokeColor}
          strokeWidth={strokeWidth}
          strokeLinecap={lineCap}
          strokeLinejoin={lineJoin}
          strokeDasharray={lineDashPattern}
        />
      </Svg>
    </View>
  );
}

function useLinePath(coordinates) {
  const { projection } = useContext(MapContext);
  return coordinates
    .map((coordinate) => projection.toScreenPoint(toPosition(coordinate)))
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

export function FakePolyline(props) {
  return <Shape {...props} path={useLinePath(props.coordinates)} />;
}

export function FakePolygon(props) {
  const linePath = useLinePath(props.coordinates);
  return <Shape {...props} path={linePath && `${linePath}z`} />;
}

export function FakeCircle(props) {
  const { projection } = useContext(MapContext);
  const { x, y } = projection.toScreenPoint(toPosition(props.center));
  const radius = props.radius * projection.scale;
  const arc = `a${radius} ${radius} 0 1 0`;
  return (
    <Shape {...props} path={`M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`} />
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
