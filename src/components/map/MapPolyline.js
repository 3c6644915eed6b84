// A line through `points`. Other props are those of react-native-maps' Polyline.

import { useMemo } from 'react';

import { useDevice } from '../../context/DeviceContext.js';
import { useMapDatum } from '../../hooks/map/useMapDatum.js';
import { toStrokeLength } from './strokeLength.js';

// With a round cap, Android draws each dash as a dot.
const DASHED_PROPS = { lineDashPattern: [7, 6].map(toStrokeLength), lineCap: 'butt' };
const SOLID_PROPS = { lineCap: 'round' };

export default function MapPolyline({ points, isDashed = false, ...polylineProps }) {
  const { Polyline } = useDevice().map;
  const { toCoordinate } = useMapDatum();
  const coordinates = useMemo(() => points.map(toCoordinate), [points, toCoordinate]);

  return (
    <Polyline
      coordinates={coordinates}
      lineJoin="round"
      {...(isDashed ? DASHED_PROPS : SOLID_PROPS)}
      {...polylineProps}
    />
  );
}
