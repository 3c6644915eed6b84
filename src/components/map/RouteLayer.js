// The legs and dashed gaps of a `buildRoute` result, with only the detail that the zoom level shows.

import { useContext, useMemo } from 'react';

import { simplifyLine } from '../../../domain/map/mapRegion.js';
import { listConnectingGaps } from '../../../domain/shift/shiftRoute.js';
import { useTheme } from '../../context/ThemeContext.js';
import MapPolyline from './MapPolyline.js';
import { MapZoomContext } from './MapZoomContext.js';
import { SHAPE_Z_INDEXES } from './zIndexes.js';

// A short leg is cheap to draw, and is not sent to the native map again on each zoom.
const MAX_UNSIMPLIFIED_POINT_COUNT = 20;

function RouteLeg({ leg, ...polylineProps }) {
  const zoomLevel = useContext(MapZoomContext);
  const points = useMemo(
    () => (leg.length > MAX_UNSIMPLIFIED_POINT_COUNT ? simplifyLine(leg, zoomLevel) : leg),
    [leg, zoomLevel],
  );

  return <MapPolyline points={points} {...polylineProps} />;
}

export default function RouteLayer({
  route,
  color,
  isSelected = false,
  isDimmed = false,
  testID = 'route-leg',
}) {
  const { colors } = useTheme();

  return (
    <>
      {route.legs
        .filter((leg) => leg.length > 1)
        .map((leg) => (
          <RouteLeg
            key={leg[0].recordedAt}
            leg={leg}
            strokeColor={color}
            strokeWidth={isSelected ? 4.5 : 2.5}
            zIndex={isSelected ? SHAPE_Z_INDEXES.selectedRoute : SHAPE_Z_INDEXES.route}
            testID={testID}
          />
        ))}
      {listConnectingGaps(route.gaps).map((gap) => (
        <MapPolyline
          key={gap.from.recordedAt}
          isDashed
          points={[gap.from, gap.to]}
          strokeColor={isDimmed ? colors.buttonBorder : colors.textSecondary}
          strokeWidth={isSelected ? 3 : 2}
          zIndex={SHAPE_Z_INDEXES.route}
          testID="route-gap"
        />
      ))}
    </>
  );
}
