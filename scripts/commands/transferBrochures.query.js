export function buildProjectAttachmentsQuery({ projectId }) {
  return { collection: 'attachments', filters: [['projectId', '==', projectId]] };
}
