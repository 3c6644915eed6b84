// Stand in for react-native-maps' Polyline, Polygon and Circle. The view that has the `testID` also
// has the shape's props as they are shown, with lengths in screen points, so tests can read them.

import { useContext } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { MapContext } from './MapContext.js';
import { toPosition } from './projection.js';
import { useShownProps } from './reattachment.js';

// Android takes a circle's stroke and a dash in pixels, and other widths in screen points.
function fromNativeLength(length) {
  return Platform.OS === 'android' ? length / PixelRatio.get() : length;
}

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

export function FakePolyline(currentProps) {
  const props = useShownProps(currentProps);
  return (
    <Shape
      {...props}
      lineDashPattern={props.lineDashPattern?.map(fromNativeLength)}
      path={useLinePath(props.coordinates)}
    />
  );
}

export function FakePolygon(currentProps) {
  const props = useShownProps(currentProps);
  const linePath = useLinePath(props.coordinates);
  return <Shape {...props} path={linePath && `${linePath}z`} />;
}

export function FakeCircle(currentProps) {
  const props = useShownProps(currentProps);
  const { projection } = useContext(MapContext);
  const { x, y } = projection.toScreenPoint(toPosition(props.center));
  const radius = props.radius * projection.scale;
  const arc = `a${radius} ${radius} 0 1 0`;
  return (
    <Shape
      {...props}
      strokeWidth={fromNativeLength(props.strokeWidth ?? 1)}
      path={`M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`}
    />
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
