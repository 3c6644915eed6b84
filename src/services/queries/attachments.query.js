/** Every attachment of the project, incomplete ones included. */
export function buildAttachmentsQuery({ scope }) {
  return { collection: 'attachments', filters: [['projectId', '==', scope.projectId]] };
}
