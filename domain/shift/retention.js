/** Track points and route segments are deleted after this many days. */
export const ROUTE_RETENTION_DAYS = 90;
