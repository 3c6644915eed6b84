import { sortBy } from 'es-toolkit/array/sortBy';
import Supercluster from 'supercluster';

import { calculateDistanceM } from '../geo.js';

const SAME_SITE_RADIUS_M = 300;
const WORLD_BOUNDS = [-180, -90, 180, 90];
// With `extent` equal to the tile size, `radius` is in screen points.
const CLUSTER_OPTIONS = { radius: 44, extent: 256 };

/**
 * Groups the `points` whose markers would overlap at `zoomLevel`. Each group keeps the order of
 * `points`, and the first points of two groups are at least one marker apart.
 */
export function listClusters(points, zoomLevel) {
  const index = new Supercluster({ ...CLUSTER_OPTIONS, minZoom: zoomLevel, maxZoom: zoomLevel });
  index.load(
    points.map(({ lat, lng }, pointIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { pointIndex },
    })),
  );

  return index.getClusters(WORLD_BOUNDS, zoomLevel).map((feature) => {
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const leaves = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const leafProperties = leaves.map((leaf) => leaf.properties);
    return sortBy(leafProperties, ['pointIndex']).map(({ pointIndex }) => points[pointIndex]);
  });
}

/** Returns false when `points` are far enough apart for a closer view to separate them. */
export function areAtSameSite(points) {
  return points.every((point) => calculateDistanceM(points[0], point) <= SAME_SITE_RADIUS_M);
}
