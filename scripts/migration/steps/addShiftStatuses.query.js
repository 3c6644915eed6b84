export function buildShiftSegmentsQuery({ shift }) {
  return { collection: 'routeSegments', filters: [['shiftId', '==', shift.id]] };
}
