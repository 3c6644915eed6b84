// A circle of `radiusM` around `center`. Other props are those of react-native-maps' Circle.

import { useDevice } from '../../context/DeviceContext.js';
import { useMapDatum } from '../../hooks/map/useMapDatum.js';
import { toStrokeLength } from './strokeLength.js';

export default function MapCircle({ center, radiusM, strokeWidth, ...circleProps }) {
  const { Circle } = useDevice().map;
  const { toCoordinate } = useMapDatum();

  return (
    <Circle
      center={toCoordinate(center)}
      radius={radiusM}
      strokeWidth={toStrokeLength(strokeWidth)}
      {...circleProps}
    />
  );
}
