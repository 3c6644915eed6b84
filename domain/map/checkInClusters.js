import { orderBy } from 'es-toolkit/array/orderBy';
import Supercluster from 'supercluster';

import { calculateDistanceM } from '../geo.js';

const SAME_SITE_RADIUS_M = 300;
const WORLD_BOUNDS = [-180, -90, 180, 90];
// With `extent` equal to the tile size, `radius` is in screen points.
const CLUSTER_OPTIONS = { radius: 44, extent: 256, maxZoom: 22 };

/** Returns a function from a zoom level to `[{ point, checkIns }]`, each newest first. */
export function createCheckInClusterer(checkIns) {
  const index = new Supercluster(CLUSTER_OPTIONS).load(
    checkIns.map((checkIn) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [checkIn.lng, checkIn.lat] },
      properties: { checkIn },
    })),
  );

  function toCluster(feature) {
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const leaves = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const leafCheckIns = leaves.map((leaf) => leaf.properties.checkIn);
    const [lng, lat] = feature.geometry.coordinates;
    return { point: { lat, lng }, checkIns: orderBy(leafCheckIns, ['createdAt'], ['desc']) };
  }

  return (zoomLevel) => index.getClusters(WORLD_BOUNDS, zoomLevel).map(toCluster);
}

/** Returns false when `checkIns` are far enough apart for a closer view to separate them. */
export function areAtSameSite(checkIns) {
  return checkIns.every(
    (checkIn) => calculateDistanceM(checkIns[0], checkIn) <= SAME_SITE_RADIUS_M,
  );
}
