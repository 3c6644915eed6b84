export function buildCreatedOpenTasksQuery({ teamId, userId }) {
  return {
    collection: 'tasks',
    filters: [
      ['teamId', '==', teamId],
      ['createdBy', '==', userId],
      ['status', '==', 'open'],
    ],
  };
}

export function buildCreatedAttachmentsQuery({ projectId, userId }) {
  return {
    collection: 'attachments',
    filters: [
      ['projectId', '==', projectId],
      ['createdBy', '==', userId],
    ],
  };
}
