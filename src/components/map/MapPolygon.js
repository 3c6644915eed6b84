// An area with the vertices `points`. Other props are those of react-native-maps' Polygon.

import { useMemo } from 'react';

import { useDevice } from '../../context/DeviceContext.js';
import { useMapDatum } from '../../hooks/map/useMapDatum.js';

export default function MapPolygon({ points, ...polygonProps }) {
  const { Polygon } = useDevice().map;
  const { toCoordinate } = useMapDatum();
  const coordinates = useMemo(() => points.map(toCoordinate), [points, toCoordinate]);

  return <Polygon coordinates={coordinates} {...polygonProps} />;
}
