export function buildAccountFollowUpsQuery({ taskId }) {
  return { collection: 'accountFollowUps', filters: [['taskId', '==', taskId]] };
}
