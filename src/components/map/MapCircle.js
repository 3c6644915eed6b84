// A circle of `radiusM` around `center`. Other props are those of react-native-maps' Circle.

import { useDevice } from '../../context/DeviceContext.js';
import { useMapDatum } from '../../hooks/map/useMapDatum.js';

export default function MapCircle({ center, radiusM, ...circleProps }) {
  const { Circle } = useDevice().map;
  const { toCoordinate } = useMapDatum();

  return <Circle center={toCoordinate(center)} radius={radiusM} {...circleProps} />;
}
