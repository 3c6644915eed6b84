// The legs and gaps of a `buildRoute` result, with only the detail that the zoom level shows.

import { useContext, useMemo } from 'react';

import { simplifyLine } from '../../../domain/mapRegion.js';
import MapPolyline from './MapPolyline.js';
import { MapZoomContext } from './MapZoomContext.js';
import RouteGap from './RouteGap.js';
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
  hasGapLabels = true,
  testID = 'route-leg',
}) {
  return (
    <>
      {route.legs
        .filter((leg) => leg.length > 1)
        .map((leg) => (
          <RouteLeg
            key={leg[0].recordedAt}
            leg={leg}
            strokeColor={color}
            strokeWidth={isSelected ? 5 : 3.5}
            zIndex={isSelected ? SHAPE_Z_INDEXES.selectedRoute : SHAPE_Z_INDEXES.route}
            testID={testID}
          />
        ))}
      {route.gaps.map((gap) => (
        <RouteGap key={gap.from.recordedAt} gap={gap} hasLabel={hasGapLabels} />
      ))}
    </>
  );
}
