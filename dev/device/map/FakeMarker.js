// Stands in for react-native-maps' Marker.

import { useContext, useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MapContext } from './MapContext.js';
import { toCoordinate, toPosition } from './projection.js';
import { useDragResponder } from './useDragResponder.js';

const BOTTOM_CENTER = { x: 0.5, y: 1 };
const NO_OFFSET = { x: 0, y: 0 };
// Native maps draw every marker above every shape.
const BASE_Z_INDEX = 1000;

export default function FakeMarker({
  ref,
  coordinate,
  anchor = BOTTOM_CENTER,
  zIndex = 0,
  draggable = false,
  onPress,
  onDragEnd,
  accessibilityLabel,
  testID,
  children,
}) {
  const { projection } = useContext(MapContext);
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const [minBounds, setMinBounds] = useState({ minWidth: 0, minHeight: 0 });
  const { x, y } = projection.toScreenPoint(toPosition(coordinate));

  // The children are live views here, so there is no bitmap to capture again.
  useImperativeHandle(ref, () => ({ redraw() {} }));

  const responderProps = useDragResponder({
    onTap: () => onPress?.({ nativeEvent: { action: 'marker-press', coordinate } }),
    onDrag({ translation }) {
      if (draggable) setDragOffset(translation);
    },
    onDragEnd({ translation }) {
      if (!draggable) return;
      const position = projection.fromScreenPoint({ x: x + translation.x, y: y + translation.y });
      setDragOffset(NO_OFFSET);
      onDragEnd?.({ nativeEvent: { coordinate: toCoordinate(position) } });
    },
  });

  // On iOS a marker's bounds grow with its children and never shrink.
  function growBounds({ nativeEvent: { layout } }) {
    setMinBounds(({ minWidth, minHeight }) => ({
      minWidth: Math.max(minWidth, layout.width),
      minHeight: Math.max(minHeight, layout.height),
    }));
  }

  const transform = [
    { translateX: x + dragOffset.x },
    { translateY: y + dragOffset.y },
    { translateX: `${-100 * anchor.x}%` },
    { translateY: `${-100 * anchor.y}%` },
  ];

  return (
    <View
      {...(onPress || draggable ? responderProps : null)}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? 'button' : undefined}
      coordinate={coordinate}
      testID={testID}
      onLayout={Platform.OS === 'ios' ? growBounds : undefined}
      style={[styles.marker, minBounds, { transform, zIndex: BASE_Z_INDEX + zIndex }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0 },
});
