// A marker that shows its children, centered on `point`.

import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useMapDatum } from '../../hooks/map/useMapDatum.js';

const CENTER = { x: 0.5, y: 0.5 };
// Lets the native views apply a render before they are captured.
const REDRAW_DELAY_MS = 100;

/**
 * Android shows a bitmap of the children, and tracking their changes would capture it repeatedly.
 * Change `redrawKey`, a primitive, whenever the children look different. With `onDragEnd(point)`
 * the marker is draggable.
 */
export default function MapMarker({
  point,
  redrawKey,
  onPress,
  onDragEnd,
  children,
  ...markerProps
}) {
  const { Marker } = useDevice().map;
  const { isDark } = useTheme();
  const { toCoordinate, toPoint } = useMapDatum();
  const markerRef = useRef(null);

  useEffect(() => {
    const timer = setTimeout(() => markerRef.current?.redraw(), REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [redrawKey, isDark]);

  return (
    <Marker
      // On iOS a marker's bounds never shrink, which would leave smaller children off center.
      key={Platform.OS === 'ios' ? String(redrawKey) : undefined}
      ref={markerRef}
      coordinate={toCoordinate(point)}
      anchor={CENTER}
      tracksViewChanges={false}
      stopPropagation
      draggable={Boolean(onDragEnd)}
      onPress={onPress && (() => onPress())}
      onDragEnd={onDragEnd && ((event) => onDragEnd(toPoint(event.nativeEvent.coordinate)))}
      {...markerProps}
    >
      {/* The marker takes its size from its first native child, which must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
