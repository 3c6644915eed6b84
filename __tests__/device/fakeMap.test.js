import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { fakeMap } from '../../dev/device/map/fakeMap.js';
import { pressMarker } from '../support/map/mapSteps.js';

const { MapView, Marker, Polyline } = fakeMap;
const SOUTHWEST = { latitude: 31.22, longitude: 121.47 };
const NORTHEAST = { latitude: 31.24, longitude: 121.49 };

test('exposes the coordinates of a polyline by its testID', () => {
  render(
    <MapView>
      <Polyline testID="route" coordinates={[SOUTHWEST, NORTHEAST]} />
    </MapView>,
  );

  expect(screen.getByTestId('route')).toHaveProp('coordinates', [SOUTHWEST, NORTHEAST]);
});

test('presses a marker by its accessibility label', () => {
  const onPress = jest.fn();
  render(
    <MapView>
      <Marker coordinate={SOUTHWEST} accessibilityLabel="Li Na" onPress={onPress} />
    </MapView>,
  );

  pressMarker(screen.getByRole('button', { name: 'Li Na' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('reports the region that the camera moved to', () => {
  const mapRef = createRef();
  const onRegionChangeComplete = jest.fn();
  render(<MapView ref={mapRef} onRegionChangeComplete={onRegionChangeComplete} />);

  act(() =>
    mapRef.current.animateToRegion({
      latitude: 31.23,
      longitude: 121.48,
      latitudeDelta: 0.02,
      longitudeDelta: 0.02,
    }),
  );

  expect(onRegionChangeComplete.mock.lastCall[0]).toMatchObject({
    latitude: expect.closeTo(31.23, 6),
    longitude: expect.closeTo(121.48, 6),
    longitudeDelta: expect.closeTo(0.02, 6),
  });
});
