/** Places within this distance of the project can be suggested. */
export const SEARCH_RADIUS_M = 3000;
/** Leads and other places within this distance of a place count toward its rank. */
export const NEARBY_RADIUS_M = 300;
