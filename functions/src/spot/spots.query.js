/** A project's A and B leads in a latitude band. The range also excludes a null source point. */
export function buildQualifiedLeadsQuery({ projectId, minLat, maxLat }) {
  return {
    collection: 'leads',
    filters: [
      ['projectId', '==', projectId],
      ['deleted', '==', false],
      ['intention', 'in', ['A', 'B']],
      ['sourceLat', '>=', minLat],
      ['sourceLat', '<=', maxLat],
    ],
    orderBy: [['sourceLat', 'asc']],
  };
}
