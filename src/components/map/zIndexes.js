// Stacking order on a map. Native maps draw every marker above every shape.

export const SHAPE_Z_INDEXES = { heat: 1, route: 2, selectedRoute: 3 };
export const MARKER_Z_INDEXES = { gapLabel: 1, checkIn: 2, member: 3, selectedMember: 4, spot: 5 };
