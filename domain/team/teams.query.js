// Team queries that both the app and the functions run.

export function buildActiveTeamsQuery({ projectId }) {
  return {
    collection: 'teams',
    filters: [
      ['projectId', '==', projectId],
      ['archivedAt', '==', null],
    ],
  };
}
