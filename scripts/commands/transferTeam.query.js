export function buildCreatedOpenTasksQuery({ teamId, userId, limit }) {
  return {
    collection: 'tasks',
    filters: [
      ['teamId', '==', teamId],
      ['createdBy', '==', userId],
      ['status', '==', 'open'],
    ],
    limit,
  };
}
