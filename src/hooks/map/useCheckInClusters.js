import { useMemo } from 'react';

import { listClusters } from '../../../domain/map/markerClusters.js';
import { arrangeMarkers } from '../../utils/mapBoxes.js';

/**
 * Returns `{ lat, lng, offsetY, checkIns }` for each marker of `checkIns`, which are newest first.
 * `offsetY` keeps it clear of the markers on `fixedPoints`.
 */
export function useCheckInClusters({ checkIns, fixedPoints, zoomLevel }) {
  const clusters = useMemo(() => listClusters(checkIns, zoomLevel), [checkIns, zoomLevel]);
  const points = clusters.map(([newestCheckIn]) => newestCheckIn);
  return arrangeMarkers({ points, fixedPoints, zoomLevel }).map((box, index) => ({
    ...box,
    checkIns: clusters[index],
  }));
}
