// Stands in for react-native-maps' MapView. Camera changes apply at once, without animation.

import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CityLayer from './CityLayer.js';
import { MapContext } from './MapContext.js';
import {
  createProjection,
  getEnclosingRegion,
  getRegionBounds,
  insetRectangle,
  toCoordinate,
  toPosition,
} from './projection.js';
import { useReattachCount } from './reattachment.js';
import { useDragResponder } from './useDragResponder.js';

// Applies until the first layout event, which Jest never sends.
const DEFAULT_SIZE = { width: 390, height: 600 };
const DEFAULT_BOUNDS = { center: { x: 0, y: 0 }, widthM: 2000, heightM: 2000 };
const ZOOM_PER_WHEEL_UNIT = 0.002;

export default function FakeMapView({
  ref,
  initialRegion,
  mapPadding,
  scrollEnabled = true,
  zoomEnabled = true,
  userInterfaceStyle,
  onMapReady,
  onRegionChangeComplete,
  onPress,
  accessibilityLabel,
  testID,
  style,
  children,
}) {
  const [size, setSize] = useState(DEFAULT_SIZE);
  // The camera is the requested bounds, so a request that precedes layout still fits the view.
  const [camera, setCamera] = useState(() =>
    initialRegion ? getRegionBounds(initialRegion) : DEFAULT_BOUNDS,
  );

  const reattachCount = useReattachCount();

  const { top, right, bottom, left } = mapPadding ?? {};
  const viewport = useMemo(
    () => insetRectangle({ x: 0, y: 0, ...size }, { top, right, bottom, left }),
    [size, top, right, bottom, left],
  );
  const projection = useMemo(() => createProjection(camera, viewport), [camera, viewport]);
  const context = useMemo(
    () => ({ projection, size, reattachCount }),
    [projection, size, reattachCount],
  );

  const getCoordinate = (screenPoint) => toCoordinate(projection.fromScreenPoint(screenPoint));

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => setCamera(getRegionBounds(region)),
    animateCamera: ({ center }) =>
      setCamera((current) => ({ ...current, center: toPosition(center) })),
  }));

  const reportReady = useEffectEvent(() => onMapReady?.());
  useEffect(() => {
    reportReady();
  }, [reattachCount]);

  const reportRegion = useEffectEvent(() => {
    const farCorner = { x: viewport.x + viewport.width, y: viewport.y + viewport.height };
    const region = getEnclosingRegion([viewport, farCorner].map(getCoordinate));
    onRegionChangeComplete?.(region);
  });
  useEffect(() => {
    if (!camera.isDragging) reportRegion();
  }, [camera, viewport]);

  const responderProps = useDragResponder({
    onTap: ({ location }) => onPress?.({ nativeEvent: { coordinate: getCoordinate(location) } }),
    onDrag({ movement }) {
      if (!scrollEnabled) return;
      setCamera((current) => ({
        ...current,
        center: {
          x: current.center.x - movement.x / projection.scale,
          y: current.center.y - movement.y / projection.scale,
        },
        isDragging: true,
      }));
    },
    onDragEnd() {
      if (!scrollEnabled) return;
      setCamera((current) => ({ ...current, isDragging: false }));
    },
  });

  function handleWheel({ deltaY }) {
    const metersPerPoint = Math.exp(deltaY * ZOOM_PER_WHEEL_UNIT) / projection.scale;
    const { width, height } = viewport;
    setCamera({
      ...camera,
      widthM: width * metersPerPoint,
      heightM: height * metersPerPoint,
    });
  }

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    // A map on an inactive screen has no size in the browser.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      {...responderProps}
      accessibilityLabel={accessibilityLabel}
      testID={testID}
      style={[styles.map, style]}
      onLayout={handleLayout}
      onWheel={zoomEnabled ? handleWheel : undefined}
    >
      <View style={StyleSheet.absoluteFill}>
        <CityLayer
          projection={projection}
          size={size}
          colorScheme={userInterfaceStyle === 'dark' ? 'dark' : 'light'}
        />
      </View>
      <MapContext value={context}>{children}</MapContext>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
});
