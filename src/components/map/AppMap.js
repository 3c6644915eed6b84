// The themed map. It and its layers take and return WGS-84 `{ lat, lng }` points.

import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getEnclosingRegion, getZoomLevel } from '../../../domain/map/mapRegion.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useMapDatum } from '../../hooks/map/useMapDatum.js';
import { MapZoomContext } from './MapZoomContext.js';

const PROJECT_SPAN = { latDelta: 0.02, lngDelta: 0.02 };
const CAMERA_DURATION_MS = 350;
// The library replaces a duration of 0 with its default.
const REDUCED_MOTION_DURATION_MS = 1;

/**
 * Opens on `initialPoints`, or on the project when there are none, and fills its parent unless
 * `style` gives it a height. `padding` is the part that other views cover. `onRegionChange`
 * receives `{ lat, lng, latDelta, lngDelta }` when the camera stops. `onGestureStart` is called
 * when the user touches the map. `ref` has `fitToPoints(points)` and `centerOn(point)`.
 */
export default function AppMap({
  ref,
  initialPoints = [],
  isInteractive = true,
  padding,
  onPress,
  onGestureStart,
  onRegionChange,
  accessibilityLabel,
  testID = 'map',
  style,
  children,
}) {
  const { MapView } = useDevice().map;
  const { project } = useSession();
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const { toCoordinate, toPoint } = useMapDatum();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : CAMERA_DURATION_MS;
  const mapRef = useRef(null);
  const isReadyRef = useRef(false);
  const pendingMoveRef = useRef(null);
  const [initialRegion] = useState(() =>
    initialPoints.length > 0
      ? getEnclosingRegion(initialPoints)
      : { lat: project.centerLat, lng: project.centerLng, ...PROJECT_SPAN },
  );
  const [reattachCount, setReattachCount] = useState(0);
  const [zoomLevel, setZoomLevel] = useState(getZoomLevel(initialRegion, width));

  function toMapRegion(region) {
    return {
      ...toCoordinate(region),
      latitudeDelta: region.latDelta,
      longitudeDelta: region.lngDelta,
    };
  }

  // Android ignores camera commands until the map is ready.
  function moveCamera(move) {
    if (isReadyRef.current) move(mapRef.current);
    else pendingMoveRef.current = move;
  }

  function handleMapReady() {
    if (isReadyRef.current) {
      // Android has attached the map again, and added each shape as it first was. Mount them anew.
      setReattachCount((count) => count + 1);
      return;
    }
    isReadyRef.current = true;
    // iOS sends no event for the initial region.
    onRegionChange?.(initialRegion);
    pendingMoveRef.current?.(mapRef.current);
  }

  function handleRegionChange(mapRegion) {
    // A map without a size, or across the antimeridian, has no usable span.
    if (mapRegion.longitudeDelta <= 0) return;
    const region = {
      ...toPoint(mapRegion),
      latDelta: mapRegion.latitudeDelta,
      lngDelta: mapRegion.longitudeDelta,
    };
    setZoomLevel(getZoomLevel(region, width));
    onRegionChange?.(region);
  }

  // Apple Maps does not report `isGesture`, so the container observes touches without claiming them.
  function observeTouch() {
    onGestureStart?.();
    return false;
  }

  useImperativeHandle(ref, () => ({
    fitToPoints(points) {
      if (points.length === 0) return;
      const mapRegion = toMapRegion(getEnclosingRegion(points));
      moveCamera((map) => map.animateToRegion(mapRegion, durationMs));
    },
    centerOn(point) {
      const camera = { center: toCoordinate(point) };
      moveCamera((map) => map.animateCamera(camera, { duration: durationMs }));
    },
  }));

  return (
    <View
      style={[styles.container, !isInteractive && styles.inert, style]}
      onStartShouldSetResponderCapture={observeTouch}
    >
      <MapZoomContext value={zoomLevel}>
        <MapView
          ref={mapRef}
          initialRegion={toMapRegion(initialRegion)}
          mapPadding={padding}
          customMapStyle={theme.map.customMapStyle}
          userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          onMapReady={handleMapReady}
          onRegionChangeComplete={handleRegionChange}
          onPress={(event) => onPress?.(toPoint(event.nativeEvent.coordinate))}
          accessibilityLabel={accessibilityLabel}
          testID={testID}
          style={StyleSheet.absoluteFill}
        >
          <Fragment key={reattachCount}>{children}</Fragment>
        </MapView>
      </MapZoomContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
